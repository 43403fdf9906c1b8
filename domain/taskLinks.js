/** A JHA, inspection, observation or checklist completes the task that its `taskLink` names. */
import { getWeekday } from './dates.js';
import { calendarDate, object, optional, uuid } from './fields.js';
import { isUuid } from './ids.js';
import { canAccessSite, includeFormerSites } from './permissions.js';
import { expandRecurrence, isUpcomingWeek } from './tasks.js';

/** The task may not be stored yet, so the link also holds what is needed to expand it. */
export const taskLinkField = optional(
  object({ id: uuid(), recurrenceId: optional(uuid()), weekStart: optional(calendarDate()) }),
);

export const createTaskLink = ({ id, recurrenceId, weekStart }) => ({
  id,
  recurrenceId,
  weekStart,
});

export const getTaskLinkIds = ({ taskLink }) =>
  [taskLink?.id, taskLink?.recurrenceId].filter(isUuid);

/** Returns the stored or upcoming task that a link names, or null if it was removed. */
export function findLinkedTask({ id, recurrenceId, weekStart }, getRecord) {
  const storedTask = getRecord('safetyTask', id);
  if (storedTask) return storedTask;
  const recurrence = recurrenceId && getRecord('taskRecurrence', recurrenceId);
  if (!recurrence || !isUpcomingWeek(recurrence, weekStart)) return null;
  const task = expandRecurrence(recurrence, weekStart);
  return task.id === id && getWeekday(weekStart) === 1 ? task : null;
}

function canCompleteTask({ entity, member, next, performedAt }, task) {
  // Of two submissions the one performed first counts, whichever of them syncs first.
  const isEarliest = task.status === 'pending' || performedAt < task.completedAt;
  return (
    isEarliest &&
    task.type === entity &&
    (task.equipmentId === null || task.equipmentId === next.equipmentId) &&
    canAccessSite(includeFormerSites(member), task.siteId)
  );
}

/**
 * Returns the write that completes the linked task when `change` submits its record. A link that no
 * longer fits has no effect, so a change of plan never causes finished work to be rejected.
 */
export function getTaskCompletionEffects(change) {
  const { id, member, previous, next, performedAt, getRecord } = change;
  const isSubmission = next.status !== 'draft' && (!previous || previous.status === 'draft');
  const task = isSubmission && next.taskLink && findLinkedTask(next.taskLink, getRecord);
  if (!task || !canCompleteTask(change, task)) return [];
  const completion = { linkedRecordId: id, completedAt: performedAt, completedBy: member.id };
  return [
    { entity: 'safetyTask', id: task.id, values: { ...task, ...completion, status: 'done' } },
  ];
}
