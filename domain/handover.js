import { canWorkAtSite } from './permissions.js';
import { hasRecurrenceEnded } from './tasks.js';

const getOwnSiteId = (record) => record.siteId;

/** By entity, the work that passes on when the member in `field` is deactivated or leaves its site. */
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

/** True if `record` is open work of `member`, whose state or sites no longer allow them to do it. */
export function needsHandover(member, entity, record, getRecord) {
  const { field, isOpen, getSiteId } = HANDOVER_RULES[entity];
  if (record[field] !== member.id || !isOpen(record)) return false;
  return !canWorkAtSite(member, getSiteId(record, getRecord));
}

/** Returns the values that give `record` to the first of `candidates` who can work at its site. */
export function getHandoverValues(entity, record, candidates, getRecord) {
  const { field, getSiteId } = HANDOVER_RULES[entity];
  const siteId = getSiteId(record, getRecord);
  const assignee = candidates.find((member) => member && canWorkAtSite(member, siteId));
  return { [field]: assignee?.id ?? null };
}
