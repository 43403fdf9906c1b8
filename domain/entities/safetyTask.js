import { getWeekday } from '../dates.js';
import {
  boolean,
  calendarDate,
  instant,
  oneOf,
  optional,
  reference,
  uuid,
  withDefault,
} from '../fields.js';
import { deriveId } from '../ids.js';
import { hasPermission } from '../permissions.js';
import { addWeeks, getDueDate, pickTaskPlan } from '../tasks.js';
import { defineEntity } from './defineEntity.js';
import { TASK_PLAN_FIELDS, validateTaskPlan } from './taskRecurrence.js';

export const STORED_TASK_STATUSES = ['pending', 'done'];

const canManageTask = ({ member, previous }) =>
  hasPermission(member, 'manageTasks') && previous?.status !== 'done';

/** Turning `repeatWeekly` on starts the task's recurrence, and turning it off ends it. */
function getRecurrenceEffects({ previous, next, getRecord }) {
  if (!next.recurrenceId) return [];
  const write = { entity: 'taskRecurrence', id: next.recurrenceId };
  const nextWeekStart = addWeeks(next.weekStart, 1);
  if (!getRecord(write.entity, write.id)) {
    return next.repeatWeekly
      ? [{ ...write, values: { ...pickTaskPlan(next), nextWeekStart } }]
      : [];
  }
  if (!previous || previous.repeatWeekly === next.repeatWeekly) return [];
  return [{ ...write, values: { endWeekStart: next.repeatWeekly ? null : nextWeekStart } }];
}

/** One task in one week. Only its linked record completes it; see taskLinks.js. */
export const safetyTask = defineEntity({
  fields: {
    ...TASK_PLAN_FIELDS,
    weekStart: calendarDate(),
    repeatWeekly: boolean(),
    recurrenceId: optional(reference('taskRecurrence')),
  },
  derivedFields: {
    dueDate: calendarDate(),
    status: withDefault(oneOf(STORED_TASK_STATUSES), 'pending'),
    linkedRecordId: optional(uuid()),
    // When the work was performed, which can be long before it synced.
    completedAt: optional(instant()),
    completedBy: optional(uuid()),
  },
  immutableFields: ['siteId'],
  needsDeletionReason: false,
  isClosed: (record) => record.status === 'done',
  derive: ({ id, next }) => ({
    dueDate: getDueDate(next),
    recurrenceId: next.recurrenceId ?? (next.repeatWeekly ? deriveId(id, 'taskRecurrence') : null),
  }),
  canWrite: canManageTask,
  canDelete: canManageTask,
  validate: (change) =>
    getWeekday(change.next.weekStart) === 1
      ? validateTaskPlan(change)
      : [{ path: 'weekStart', code: 'invalid' }],
  getEffects: getRecurrenceEffects,
});
