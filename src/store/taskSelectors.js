import { findLinkedTask } from '../../domain/taskLinks';
import { expandRecurrence } from '../../domain/tasks';
import { selectDrafts } from './slices/draftsSlice';
import { selectRecord, selectRecords } from './slices/recordsSlice';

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
