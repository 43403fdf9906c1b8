import { ChecklistFormScreen } from '../../screens/tasks/ChecklistFormScreen';
import { TaskDetailScreen } from '../../screens/tasks/TaskDetailScreen';
import { TaskFormScreen } from '../../screens/tasks/TaskFormScreen';

export const taskRoutes = {
  TaskDetail: TaskDetailScreen,
  TaskForm: TaskFormScreen,
  ChecklistForm: ChecklistFormScreen,
};
