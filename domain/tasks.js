/** The weekly schedule. Dates are site dates; a week is named by its Monday, `weekStart`. */
import { addDays, countDaysBetween, getWeekday, getWeekStart } from './dates.js';
import { deriveId } from './ids.js';

export const TASK_TYPES = ['jha', 'inspection', 'observation', 'checklist'];

/** How far back a recurrence is expanded when its earlier weeks were never stored. */
const MAX_CATCH_UP_WEEK_COUNT = 12;

export const addWeeks = (weekStart, weekCount) => addDays(weekStart, weekCount * 7);

export const getDueDate = ({ weekStart, weekday }) => addDays(weekStart, weekday - 1);

/** Returns the first week in which `weekday` has not passed. */
export const getFirstOpenWeekStart = (weekday, today) =>
  addWeeks(getWeekStart(today), weekday < getWeekday(today) ? 1 : 0);

/** Overdue is never stored, so it is right on a phone that has not synced. */
export const getTaskStatus = (task, today) =>
  task.status === 'pending' && task.dueDate < today ? 'overdue' : task.status;

/** Returns the values that a recurrence and its tasks share. */
export function pickTaskPlan(source) {
  const { siteId, title, type, assigneeId, weekday, equipmentId, checklistItems } = source;
  return { siteId, title, type, assigneeId, weekday, equipmentId, checklistItems };
}

/** Whether `recurrence` has a task in that week which the weekly job has yet to store. */
export const isUpcomingWeek = ({ nextWeekStart, endWeekStart }, weekStart) =>
  weekStart >= nextWeekStart && (endWeekStart === null || weekStart < endWeekStart);

export const hasRecurrenceEnded = (recurrence) =>
  !isUpcomingWeek(recurrence, recurrence.nextWeekStart);

/** Returns the task of `recurrence` in one week. Every phone and server derives the same one. */
export const expandRecurrence = (recurrence, weekStart) => ({
  ...pickTaskPlan(recurrence),
  id: deriveId(recurrence.id, `safetyTask:${weekStart}`),
  recurrenceId: recurrence.id,
  repeatWeekly: true,
  weekStart,
  dueDate: getDueDate({ weekStart, weekday: recurrence.weekday }),
  status: 'pending',
});

/** Returns the tasks of `recurrence` that the weekly job stores once `lastWeekStart` begins. */
export function expandRecurrenceThrough(recurrence, lastWeekStart) {
  const weekCount = countDaysBetween(recurrence.nextWeekStart, lastWeekStart) / 7;
  const tasks = [];
  for (let weeksAgo = Math.min(weekCount, MAX_CATCH_UP_WEEK_COUNT); weeksAgo >= 0; weeksAgo -= 1) {
    const weekStart = addWeeks(lastWeekStart, -weeksAgo);
    if (isUpcomingWeek(recurrence, weekStart)) tasks.push(expandRecurrence(recurrence, weekStart));
  }
  return tasks;
}

/** Returns the tasks of `lastWeekStart` and earlier weeks, whether or not they are stored yet. */
export function listTasksThrough(storedTasks, recurrences, lastWeekStart) {
  const storedIds = new Set(storedTasks.map((task) => task.id));
  const expandedTasks = recurrences
    .flatMap((recurrence) => expandRecurrenceThrough(recurrence, lastWeekStart))
    .filter((task) => !storedIds.has(task.id));
  return [...storedTasks.filter((task) => task.weekStart <= lastWeekStart), ...expandedTasks];
}
