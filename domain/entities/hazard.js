import {
  calendarDate,
  instant,
  integer,
  list,
  object,
  oneOf,
  optional,
  photoKeys,
  rating,
  reference,
  requiredText,
  text,
  uuid,
  withDefault,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { hasPermission } from '../permissions.js';
import { computeRiskScore } from '../risk.js';
import { changesOnly, defineEntity, validateAssignee } from './defineEntity.js';

export const HAZARD_STATUSES = ['open', 'controlled', 'closed'];

const HISTORY_FIELDS = ['status', 'ownerId', 'likelihood', 'severity', 'dueDate'];
const DETAIL_FIELDS = ['title', 'likelihood', 'severity', 'dueDate', 'controlPlan', 'photoKeys'];

export const canEditHazard = (member, hazard) =>
  hasPermission(member, 'manageHazards') || [hazard.ownerId, hazard.reporterId].includes(member.id);

export const canChangeHazardStatus = (member, hazard) =>
  hasPermission(member, 'manageHazards') ||
  (hazard.ownerId === member.id && hazard.status !== 'closed');

function createHistoryEntries({ member, previous, next, performedAt }) {
  const fields = previous ? HISTORY_FIELDS : ['status', 'ownerId'];
  return fields
    .map((field) => ({
      at: performedAt,
      by: member.id,
      field,
      from: previous?.[field] ?? null,
      to: next[field],
    }))
    .filter(({ from, to }) => from !== to);
}

export const hazard = defineEntity({
  fields: {
    siteId: reference('site'),
    title: requiredText(LIMITS.titleLength),
    likelihood: rating(),
    severity: rating(),
    ownerId: optional(reference('member')),
    dueDate: optional(calendarDate()),
    controlPlan: text(LIMITS.paragraphLength),
    status: withDefault(oneOf(HAZARD_STATUSES), 'open'),
    photoKeys: photoKeys(),
  },
  derivedFields: {
    riskScore: integer(1, 25),
    // Both are set on a hazard that a failed inspection opened.
    equipmentId: optional(uuid()),
    inspectionId: optional(uuid()),
    // When the hazard last left the open status.
    controlledAt: optional(instant()),
    history: list(
      object({ at: instant(), by: uuid(), field: oneOf(HISTORY_FIELDS), from: {}, to: {} }),
    ),
  },
  authorField: 'reporterId',
  acceptsLateReports: true,
  isClosed: (record) => record.status === 'closed',
  derive(change) {
    const { next, performedAt } = change;
    return {
      riskScore: computeRiskScore(next),
      controlledAt: next.status === 'open' ? null : (next.controlledAt ?? performedAt),
      history: [...next.history, ...createHistoryEntries(change)],
    };
  },
  canWrite(change) {
    const { member, previous, next } = change;
    if (hasPermission(member, 'manageHazards')) return true;
    if (!previous) return next.status === 'open' || next.ownerId === member.id;
    if (canChangeHazardStatus(member, previous)) {
      return changesOnly(change, [...DETAIL_FIELDS, 'status']);
    }
    return canEditHazard(member, previous) && changesOnly(change, DETAIL_FIELDS);
  },
  validate: (change) => validateAssignee(change, 'ownerId', change.next.siteId),
});
