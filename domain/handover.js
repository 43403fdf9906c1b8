import { canAccessSite } from './permissions.js';
import { hasRecurrenceEnded } from './tasks.js';

const getOwnSiteId = (record) => record.siteId;

/** By entity, the work that passes to a successor when the member in `field` is deactivated. */
export const HANDOVER_RULES = {
  hazard: {
    field: 'ownerId',
    isOpen: (hazard) => hazard.status !== 'closed',
    getSiteId: getOwnSiteId,
  },
  controlAction: {
    field: 'assigneeId',
    isOpen: (action) => !action.done,
    getSiteId: ({ hazardId, incidentId }, getRecord) =>
      (getRecord('hazard', hazardId) ?? getRecord('incident', incidentId))?.siteId,
  },
  safetyTask: {
    field: 'assigneeId',
    isOpen: (task) => task.status !== 'done',
    getSiteId: getOwnSiteId,
  },
  taskRecurrence: {
    field: 'assigneeId',
    isOpen: (recurrence) => !hasRecurrenceEnded(recurrence),
    getSiteId: getOwnSiteId,
  },
};

export function isOpenWorkOf(memberId, entity, record) {
  const { field, isOpen } = HANDOVER_RULES[entity];
  return record[field] === memberId && isOpen(record);
}

/** Returns the values that give `record` to the first of `candidates` who can work at its site. */
export function getHandoverValues(entity, record, candidates, getRecord) {
  const { field, getSiteId } = HANDOVER_RULES[entity];
  const siteId = getSiteId(record, getRecord);
  const assignee = candidates.find((member) => member?.active && canAccessSite(member, siteId));
  return { [field]: assignee?.id ?? null };
}
