import { addWeeks, pickTaskPlan } from '../../domain/tasks';
import { deleteDraft } from './slices/draftsSlice';
import { createRecord, deleteRecord, selectRecord, updateRecord } from './slices/recordsSlice';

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

export const deleteTask = (id) => async (dispatch) => {
  await dispatch(deleteDraft('safetyTask', id));
  await dispatch(deleteRecord('safetyTask', id));
};
