import { addAudienceMember } from '../audience.js';
import {
  boolean,
  calendarDate,
  instant,
  optional,
  reference,
  requiredText,
  uuid,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { canAccessSite } from '../permissions.js';
import { changesOnly, defineEntity, validateAssignee } from './defineEntity.js';
import { canEditHazard } from './hazard.js';
import { canInvestigateIncident } from './incident.js';

function getParent({ hazardId, incidentId }) {
  if (hazardId) return { entity: 'hazard', id: hazardId };
  return incidentId ? { entity: 'incident', id: incidentId } : null;
}

function getParentRecord(action, getRecord) {
  const parent = getParent(action);
  return parent && getRecord(parent.entity, parent.id);
}

function canManageAction(member, action, getRecord) {
  const parent = getParentRecord(action, getRecord);
  // An assignee still sees the action after its parent moves to another site.
  if (!parent || !canAccessSite(member, parent.siteId)) return false;
  return action.hazardId ? canEditHazard(member, parent) : canInvestigateIncident(member, parent);
}

/** A step toward fixing a hazard or an incident; exactly one of the two is its parent. */
export const controlAction = defineEntity({
  fields: {
    hazardId: optional(reference('hazard')),
    incidentId: optional(reference('incident')),
    text: requiredText(LIMITS.sentenceLength),
    assigneeId: optional(reference('member')),
    dueDate: optional(calendarDate()),
    done: boolean(),
  },
  derivedFields: { doneAt: optional(instant()), doneBy: optional(uuid()) },
  immutableFields: ['hazardId', 'incidentId'],
  authorField: 'authorId',
  needsDeletionReason: false,
  getParent,
  getAudience: (record, parentAudience) => addAudienceMember(parentAudience, record.assigneeId),
  isClosed: (record, isParentClosed) => record.done && isParentClosed,
  derive({ member, next, performedAt }) {
    if (!next.done) return { doneAt: null, doneBy: null };
    return next.doneAt ? {} : { doneAt: performedAt, doneBy: member.id };
  },
  canWrite(change) {
    const { member, previous, next, getRecord } = change;
    if (canManageAction(member, next, getRecord)) return true;
    return previous?.assigneeId === member.id && changesOnly(change, ['done']);
  },
  canDelete: ({ member, previous, getRecord }) => canManageAction(member, previous, getRecord),
  validate(change) {
    const { next, changedFields, getRecord } = change;
    if (Boolean(next.hazardId) === Boolean(next.incidentId)) {
      return [{ path: 'hazardId', code: 'invalid' }];
    }
    // An assignee marks an incident's action done without having the incident on their phone.
    if (!changedFields.includes('assigneeId')) return [];
    return validateAssignee(change, 'assigneeId', getParentRecord(next, getRecord).siteId);
  },
});
