import {
  calendarDate,
  integer,
  list,
  oneOf,
  optional,
  reference,
  requiredText,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { hasPermission } from '../permissions.js';
import { hasRecurrenceEnded, TASK_TYPES } from '../tasks.js';
import { defineEntity, validateAssignee } from './defineEntity.js';

export const TASK_PLAN_FIELDS = {
  siteId: reference('site'),
  title: requiredText(LIMITS.titleLength),
  type: oneOf(TASK_TYPES),
  assigneeId: optional(reference('member')),
  weekday: integer(1, 7),
  equipmentId: optional(reference('equipment')),
  checklistItems: list(requiredText(LIMITS.titleLength), LIMITS.itemsPerTaskChecklist),
};

export function validateTaskPlan(change) {
  const { siteId, type, equipmentId } = change.next;
  if (equipmentId && type !== 'inspection') return [{ path: 'equipmentId', code: 'invalid' }];
  return validateAssignee(change, 'assigneeId', siteId);
}

/** Repeats a task every week. Saving a task with `repeatWeekly` creates it. */
export const taskRecurrence = defineEntity({
  fields: {
    ...TASK_PLAN_FIELDS,
    // The first week without a task; null while it repeats.
    endWeekStart: optional(calendarDate()),
  },
  // The first week that the weekly job has not stored.
  derivedFields: { nextWeekStart: calendarDate() },
  immutableFields: ['siteId'],
  isClosed: hasRecurrenceEnded,
  canWrite: ({ member, previous }) => previous !== null && hasPermission(member, 'manageTasks'),
  canDelete: () => false,
  validate: validateTaskPlan,
});
