import { ChecklistFormScreen } from '../../screens/tasks/ChecklistFormScreen';
import { TaskDetailScreen } from '../../screens/tasks/TaskDetailScreen';
import { TaskFormScreen } from '../../screens/tasks/TaskFormScreen';
import { withOlderRecord } from '../withOlderRecord';

export const taskRoutes = {
  TaskDetail: TaskDetailScreen,
  // Not TaskDetail itself, which also opens upcoming tasks that the server has not stored.
  OlderTaskDetail: withOlderRecord('safetyTask', TaskDetailScreen),
  TaskForm: TaskFormScreen,
  ChecklistForm: ChecklistFormScreen,
};
