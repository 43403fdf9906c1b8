import { addWeeks, hasRecurrenceEnded } from '../../../domain/tasks';
import { useRecord } from '../../hooks/useRecords';

/** Whether more tasks will follow `task` from its recurrence. */
export function useRepeatsAfter(task) {
  const recurrence = useRecord('taskRecurrence', task?.recurrenceId);
  if (!recurrence || hasRecurrenceEnded(recurrence)) return false;
  return recurrence.endWeekStart === null || recurrence.endWeekStart > addWeeks(task.weekStart, 1);
}
