import { findLinkedTask } from '../../../domain/taskLinks';
import { addWeeks, expandRecurrence, pickTaskPlan } from '../../../domain/tasks';
import { selectDrafts } from './draftsSlice';
import { createRecord, selectRecord, selectRecords, updateRecord } from './recordsSlice';

/** Returns the task that a task link names, or the next task of the recurrence `id`, or null. */
export function selectTask(state, link) {
  const getRecord = (entity, id) => selectRecord(state, entity, id);
  const recurrence = getRecord('taskRecurrence', link.id);
  const taskLink = recurrence ? expandRecurrence(recurrence, recurrence.nextWeekStart) : link;
  return findLinkedTask(taskLink, getRecord);
}

/** Returns the ID of the draft that the member has started for `task` and its equipment, or undefined. */
export function selectTaskDraftId(state, task) {
  const isForTask = (values) =>
    values.taskLink?.id === task.id && (values.equipmentId ?? null) === task.equipmentId;
  const draft =
    selectDrafts(state).find(({ kind, values }) => kind === task.type && isForTask(values)) ??
    selectRecords(state, task.type).find(
      (record) => record.status === 'draft' && isForTask(record),
    );
  return draft?.id;
}

/** Applies `values` to `task` and, with `includesUpcomingWeeks`, to its recurrence. */
export const updateTask =
  (task, values, { includesUpcomingWeeks }) =>
  async (dispatch, getState) => {
    const options = { initialValues: task };
    const changesRecurrence = includesUpcomingWeeks && task.recurrenceId !== null;
    if (selectRecord(getState(), 'safetyTask', task.id)) {
      await dispatch(updateRecord('safetyTask', task.id, values, options));
    } else if (!changesRecurrence) {
      await dispatch(createRecord('safetyTask', task.id, { ...task, ...values }));
    }
    if (changesRecurrence) {
      const plan = pickTaskPlan(values);
      await dispatch(updateRecord('taskRecurrence', task.recurrenceId, plan, options));
    }
  };

/** Ends the recurrence of `task`, which is then the last one unless later ones are stored. */
export const stopRepeatingAfter = (task) =>
  updateRecord('taskRecurrence', task.recurrenceId, { endWeekStart: addWeeks(task.weekStart, 1) });
