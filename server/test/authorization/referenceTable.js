import { START_TIME } from '../support/testServer.js';

const buildCrew = (values) => ({ crew: [{ name: 'Lee Chen', signedAt: START_TIME, ...values }] });

const TASK_PLAN_REFERENCES = {
  siteId: 'site',
  assigneeId: 'member',
  equipmentId: ['equipment', (id) => ({ type: 'inspection', equipmentId: id })],
};
const SITE_LIST_REFERENCE = ['site', (id) => ({ siteIds: [id] })];
const PHOTO_REFERENCE = ['photo', (key) => ({ photoKeys: [key] })];

/**
 * By entity and field path, what an ID in a payload names: the target, or the target with a
 * function that puts an ID into a payload. A target outside the member's reach is refused.
 */
export const REFERENCE_TABLE = {
  member: {
    siteIds: SITE_LIST_REFERENCE,
    successorId: ['member', (id) => ({ active: false, successorId: id })],
  },
  invite: { siteIds: SITE_LIST_REFERENCE },
  equipment: { siteId: 'site' },
  inspection: { equipmentId: 'equipment', photoKeys: PHOTO_REFERENCE },
  jha: { siteId: 'site', 'crew.memberId': ['member', (id) => buildCrew({ memberId: id })] },
  jhaSignature: { jhaId: 'jha', memberId: 'member' },
  hazard: { siteId: 'site', ownerId: 'member', photoKeys: PHOTO_REFERENCE },
  observation: { siteId: 'site', photoKeys: PHOTO_REFERENCE },
  incident: { siteId: 'site', jhaId: 'jha', equipmentId: 'equipment', photoKeys: PHOTO_REFERENCE },
  investigationNote: { incidentId: 'incident' },
  controlAction: {
    hazardId: 'hazard',
    incidentId: ['incident', (id) => ({ hazardId: null, incidentId: id })],
    assigneeId: 'member',
  },
  taskRecurrence: TASK_PLAN_REFERENCES,
  safetyTask: { ...TASK_PLAN_REFERENCES, recurrenceId: 'taskRecurrence' },
  checklist: { siteId: 'site' },
  injuryCase: { siteId: 'site' },
  siteHours: { siteId: 'site' },
};

/** A crew can include a member of another site, and a task's assignee cannot. */
export const CROSS_SITE_REFERENCES = ['jha.crew.memberId', 'jhaSignature.memberId'];

/** A task link never gets finished work refused, so a foreign one is accepted with no effect. */
export const TASK_LINK_ENTITIES = ['jha', 'inspection', 'observation', 'checklist'];
