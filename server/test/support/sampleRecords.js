/**
 * A valid record of every entity. Each function takes `{ site, admin, supervisor, author }`, where
 * `author` is a worker of `site`, and creates whatever the record refers to.
 */
import { randomUUID } from 'node:crypto';
import { getSiteHoursId } from '../../../domain/entities/siteHours.js';
import * as payloads from './payloads.js';
import { addMember, createEmail } from './team.js';
import { buildCreation } from './TestClient.js';
import { START_TIME } from './testServer.js';

let monthIndex = 0;
// A site has one record of hours for each month.
const takeUnusedMonth = () => new Date(Date.UTC(2026, -monthIndex++)).toISOString().slice(0, 10);

const createParentId = async (entity, team) => (await createSample(entity, team)).id;

/** By entity, the member who pushes the sample and its payload. */
const PUSHED_SAMPLES = {
  site: ['admin', () => ({ name: 'Quarry', timeZone: 'America/Chicago' })],
  invite: ['admin', () => ({ email: createEmail(), role: 'worker' })],
  equipment: ['admin', ({ site }) => payloads.buildEquipment(site, { tagCode: randomUUID() })],
  inspection: [
    'author',
    async (team) => payloads.buildInspection(await createSample('equipment', team), 'fail'),
  ],
  checklistTemplate: ['admin', () => ({ category: randomUUID(), items: ['Guards in place'] })],
  jha: ['author', ({ site }) => payloads.buildJha(site)],
  jhaSignature: [
    'author',
    async (team) => ({
      jhaId: await createParentId('jha', team),
      name: 'Dana Reyes',
      signedAt: START_TIME,
    }),
  ],
  jhaTemplate: [
    'supervisor',
    ({ site }) => ({ name: 'Gutter repair', steps: payloads.buildJha(site).steps }),
  ],
  hazard: ['author', ({ site }) => payloads.buildHazard(site)],
  observation: ['author', ({ site }) => payloads.buildObservation(site)],
  incident: ['author', ({ site }) => payloads.buildIncident(site, { type: 'injury' })],
  investigationNote: [
    'supervisor',
    async (team) => ({ incidentId: await createParentId('incident', team), text: 'Worn forks' }),
  ],
  controlAction: [
    'supervisor',
    async (team) => ({ hazardId: await createParentId('hazard', team), text: 'Fit a cover' }),
  ],
  safetyTask: ['supervisor', ({ site }) => payloads.buildTask(site)],
  checklist: [
    'author',
    ({ site }) => ({ siteId: site.id, title: 'Exits', items: [{ label: 'Clear', checked: true }] }),
  ],
  injuryCase: ['admin', ({ site }) => payloads.buildInjuryCase(site)],
  siteHours: [
    'admin',
    ({ site }) => ({
      siteId: site.id,
      month: takeUnusedMonth(),
      hours: 1600,
      averageEmployees: 10,
    }),
  ],
};

async function findRecord(client, entity, isMatch) {
  return (await client.listRecords(entity)).find(isMatch);
}

/** Entities that no push can create: a payload that attempts it, and how the server creates one. */
const SERVER_SAMPLES = {
  organization: {
    buildPayload: () => ({ name: 'Second Builders', industry: 'construction' }),
    create: ({ admin }) => findRecord(admin, 'organization', Boolean),
  },
  member: {
    buildPayload: () => ({ displayName: 'Dana Reyes', role: 'admin' }),
    create: async ({ admin, site }) => (await addMember(admin, { siteIds: [site.id] })).member,
  },
  taskRecurrence: {
    buildPayload: ({ site }) => payloads.buildTask(site),
    async create(team) {
      const { recurrenceId } = await createSample('safetyTask', team, { repeatWeekly: true });
      return findRecord(team.admin, 'taskRecurrence', ({ id }) => id === recurrenceId);
    },
  },
  notification: {
    buildPayload: () => ({ read: false }),
    async create(team) {
      const task = await createSample('safetyTask', team, { assigneeId: team.author.member.id });
      return findRecord(team.author, 'notification', ({ targetId }) => targetId === task.id);
    },
  },
  riskSnapshot: {
    buildPayload: ({ site }) => ({ siteId: site.id, date: '2027-01-12', score: 0 }),
    create: ({ admin, site }) =>
      findRecord(admin, 'riskSnapshot', ({ siteId }) => siteId === site.id),
  },
};

/** Returns the push item that creates a sample, or attempts to. */
export async function buildSampleCreation(entity, team, values) {
  const buildPayload = SERVER_SAMPLES[entity]?.buildPayload ?? PUSHED_SAMPLES[entity][1];
  const payload = { ...(await buildPayload(team)), ...values };
  const id = entity === 'siteHours' ? getSiteHoursId(payload.siteId, payload.month) : randomUUID();
  return buildCreation(entity, payload, id);
}

export async function createSample(entity, team, values) {
  if (entity in SERVER_SAMPLES) return SERVER_SAMPLES[entity].create(team);
  const [authorName] = PUSHED_SAMPLES[entity];
  return team[authorName].pushAccepted(await buildSampleCreation(entity, team, values));
}
