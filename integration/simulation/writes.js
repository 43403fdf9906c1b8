/**
 * What users save. Each builder returns `{ method, entity, id?, values? }`, or nothing if the phone
 * has no suitable record. `marker` is unique, which lets the write be traced to the server.
 */
import { buildJha } from '../../server/test/support/payloads.js';

const DELETABLE_ENTITIES = ['hazard', 'jha', 'controlAction', 'observation'];
const TAG_COUNT = 6;

const buildCreation = (entity, parent, getValues) =>
  parent && { method: 'createRecord', entity, values: getValues(parent) };

const buildUpdate = (entity, record, values) =>
  record && { method: 'updateRecord', entity, id: record.id, values };

const isDraft = (jha) => jha.status === 'draft';

export const WRITES = {
  reportHazard: {
    weight: 8,
    build: (phone, marker) =>
      buildCreation('hazard', phone.pickRecord('site'), (site) => ({
        siteId: site.id,
        title: marker,
        likelihood: phone.random.drawInteger(1, 5),
        severity: 3,
      })),
  },
  editHazard: {
    weight: 14,
    build: (phone, marker) =>
      buildUpdate('hazard', phone.pickRecord('hazard'), {
        [phone.random.pickElement(['title', 'controlPlan'])]: marker,
      }),
  },
  changeHazardStatus: {
    weight: 5,
    build: (phone, marker) =>
      buildUpdate('hazard', phone.pickRecord('hazard'), {
        controlPlan: marker,
        status: phone.random.pickElement(['open', 'controlled', 'closed']),
      }),
  },
  moveHazard: {
    weight: 0.5,
    build: (phone, marker) =>
      buildUpdate('hazard', phone.pickRecord('hazard'), {
        controlPlan: marker,
        siteId: phone.pickRecord('site')?.id,
      }),
  },
  addAction: {
    weight: 4,
    build: (phone, marker) =>
      buildCreation('controlAction', phone.pickRecord('hazard'), (hazard) => ({
        hazardId: hazard.id,
        text: marker,
      })),
  },
  startJha: {
    weight: 4,
    build: (phone, marker) =>
      buildCreation('jha', phone.pickRecord('site'), (site) =>
        buildJha(site, { jobTitle: marker, status: 'draft' }),
      ),
  },
  editJha: {
    weight: 7,
    build: (phone, marker) =>
      buildUpdate('jha', phone.pickRecord('jha', isDraft), {
        jobTitle: marker,
        status: phone.random.pickElement(['draft', 'submitted']),
      }),
  },
  reviewJha: {
    weight: 2,
    build: (phone, marker) =>
      buildUpdate(
        'jha',
        phone.pickRecord('jha', (jha) => jha.status === 'submitted'),
        { status: 'reviewed', reviewComment: marker },
      ),
  },
  logObservation: {
    weight: 4,
    build: (phone, marker) =>
      buildCreation('observation', phone.pickRecord('site'), (site) => ({
        siteId: site.id,
        kind: 'at_risk',
        category: 'housekeeping',
        note: marker,
      })),
  },
  reportIncident: {
    weight: 4,
    build: (phone, marker) =>
      buildCreation('incident', phone.pickRecord('site'), (site) => ({
        siteId: site.id,
        type: 'near_miss',
        occurredAt: phone.getTime().toISOString(),
        description: marker,
      })),
  },
  // Tags repeat, so the server rejects some items that the phone has accepted.
  addEquipment: {
    weight: 3,
    build: (phone, marker) =>
      buildCreation('equipment', phone.pickRecord('site'), (site) => ({
        siteId: site.id,
        name: 'Forklift',
        location: marker,
        tagCode: `TAG-${phone.random.drawInteger(1, TAG_COUNT)}`,
      })),
  },
  inspectEquipment: {
    weight: 4,
    build: (phone, marker) =>
      buildCreation('inspection', phone.pickRecord('equipment'), (equipment) => ({
        equipmentId: equipment.id,
        note: marker,
        items: [
          { label: 'Forks', result: phone.random.pickElement(['pass', 'fail']), note: 'Bent' },
        ],
      })),
  },
  inviteMember: {
    weight: 2,
    build: (_phone, marker) => ({
      method: 'createRecord',
      entity: 'invite',
      values: { email: `${marker}@example.com`, displayName: marker, role: 'worker' },
    }),
  },
  changeRole: {
    weight: 3,
    build: (phone, marker) =>
      buildUpdate(
        'member',
        phone.pickRecord('member', (member) => member.role !== 'admin'),
        {
          displayName: marker,
          role: phone.random.pickElement(['worker', 'supervisor']),
          siteIds: phone.random.pickElement([
            null,
            ...phone.getRecords('site').map(({ id }) => [id]),
          ]),
        },
      ),
  },
  deleteRecord: {
    weight: 4,
    build(phone) {
      const entity = phone.random.pickElement(DELETABLE_ENTITIES);
      const record = phone.pickRecord(entity);
      return record && { method: 'deleteRecord', entity, id: record.id, reason: 'Duplicate' };
    },
  },
};
