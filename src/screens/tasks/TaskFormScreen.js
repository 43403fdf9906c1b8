import { useDispatch } from 'react-redux';
import { getWeekday, getWeekStart } from '../../../domain/dates';
import { TASK_PLAN_FIELDS } from '../../../domain/entities/taskRecurrence';
import { parseFields } from '../../../domain/parseFields';
import { getDueDate, getFirstOpenWeekStart, pickTaskPlan } from '../../../domain/tasks';
import {
  Button,
  ListGroup,
  NoPermissionState,
  Screen,
  SegmentedControl,
  showToast,
  SwitchRow,
} from '../../components/common';
import { DiscardDraftButton } from '../../components/records/DiscardDraftButton';
import { TaskPlanFields } from '../../components/tasks/TaskPlanFields';
import { TaskRemovalLinks } from '../../components/tasks/TaskRemovalLinks';
import { useRepeatsAfter } from '../../components/tasks/useRepeatsAfter';
import { useDraft } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { useHasPermission, useMember } from '../../hooks/useMember';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { useCurrentSite } from '../../hooks/useSites';
import { useSiteDate } from '../../hooks/useSiteTime';
import { useTask } from '../../hooks/useTasks';
import { createRecord } from '../../store/slices/recordsSlice';
import { updateTask } from '../../store/taskThunks';
import { formatDate } from '../../utils/siteTime';

const EMPTY_VALUES = {
  title: '',
  type: null,
  equipmentId: null,
  checklistItems: [],
  repeatWeekly: false,
};

const REQUIRED_MESSAGES = {
  title: 'Say what needs doing',
  type: 'Choose a type',
  siteId: 'Choose a site',
  equipmentId: 'Choose the equipment to inspect',
  checklistItems: 'Add at least one item',
};

const SCOPE_OPTIONS = [
  { value: true, label: 'Every week' },
  { value: false, label: 'This week only' },
];

function useInitialValues(task, initialValues) {
  const member = useMember();
  const isSolo = useIsSoloOrganization();
  const siteId = useCurrentSite()?.id ?? null;
  const today = useSiteDate();
  if (task) return { ...task, originalTask: task, includesUpcomingWeeks: true };
  const assigneeId = isSolo ? member.id : null;
  const schedule = { weekday: getWeekday(today), weekStart: getWeekStart(today) };
  return { ...EMPTY_VALUES, siteId, assigneeId, ...schedule, ...initialValues };
}

/** Drops what the chosen type does not use, and moves a new task out of the past. */
function toTaskValues(values, today) {
  const { type, weekday, weekStart, repeatWeekly, originalTask } = values;
  const firstWeekStart = originalTask ? weekStart : getFirstOpenWeekStart(weekday, today);
  const checklistItems = values.checklistItems.map((item) => item.trim()).filter(Boolean);
  return {
    ...pickTaskPlan(values),
    equipmentId: type === 'inspection' ? values.equipmentId : null,
    checklistItems: type === 'checklist' ? checklistItems : [],
    weekStart: weekStart > firstWeekStart ? weekStart : firstWeekStart,
    repeatWeekly,
  };
}

// The API accepts a task without these, but a person planning one should give them.
function findMissingDetails({ type, equipmentId, checklistItems }) {
  if (type === 'inspection' && !equipmentId) return [{ path: 'equipmentId', code: 'required' }];
  const lacksItems = type === 'checklist' && checklistItems.length === 0;
  return lacksItems ? [{ path: 'checklistItems', code: 'required' }] : [];
}

function TaskForm({ navigation, route: { params = {} } }) {
  const dispatch = useDispatch();
  const task = useTask(params);
  const form = useForm(REQUIRED_MESSAGES);
  const initialValues = useInitialValues(task, params.initialValues);
  const draft = useDraft('safetyTask', task?.id ?? params.id, initialValues);
  const { originalTask } = draft.values;
  const isRepeating = useRepeatsAfter(originalTask);
  const today = useSiteDate(draft.values.siteId);
  const taskValues = toTaskValues(draft.values, today);
  const dueText = `Due ${formatDate(getDueDate(taskValues), 'dddd, MMM D')}`;

  // Repeating a task of a past week would fill the weeks since with overdue tasks.
  const canStartRepeating =
    !originalTask?.recurrenceId && taskValues.weekStart >= getWeekStart(today);
  const includesUpcomingWeeks = isRepeating && draft.values.includesUpcomingWeeks;
  const queueTask = () =>
    dispatch(
      originalTask
        ? updateTask(originalTask, taskValues, { includesUpcomingWeeks })
        : createRecord('safetyTask', draft.id, taskValues),
    );

  async function saveTask() {
    const { problems } = parseFields(TASK_PLAN_FIELDS, taskValues);
    if (form.showProblems([...problems, ...findMissingDetails(taskValues)])) return;
    if (!(await form.submit(() => draft.submit(queueTask)))) return;
    if (params.showsWeekAfterSave) {
      navigation.popTo('Tabs', { screen: 'Tasks', params: { weekStart: taskValues.weekStart } });
    } else {
      navigation.goBack();
    }
    showToast({ title: 'Task saved', message: dueText });
  }

  return (
    <Screen
      title={originalTask ? 'Edit task' : 'New task'}
      right={draft.saveLabel}
      form={form}
      footer={<Button title={originalTask ? 'Save changes' : 'Save task'} onPress={saveTask} />}
    >
      <TaskPlanFields draft={draft} isSiteLocked={Boolean(originalTask)} weekdayHint={dueText} />
      {isRepeating && (
        <SegmentedControl
          label="Apply changes to"
          options={SCOPE_OPTIONS}
          hint={
            includesUpcomingWeeks
              ? 'Changes this task and every week that hasn’t begun'
              : 'Other weeks stay as they are'
          }
          {...draft.bindField('includesUpcomingWeeks')}
        />
      )}
      {canStartRepeating && (
        <ListGroup>
          <SwitchRow
            title="Repeat weekly"
            subtitle="It comes back every week"
            {...draft.bindField('repeatWeekly')}
          />
        </ListGroup>
      )}
      <DiscardDraftButton draft={draft} title={originalTask ? 'Discard changes' : undefined} />
      {originalTask && task && <TaskRemovalLinks task={task} />}
    </Screen>
  );
}

/**
 * Route parameters: a task link or the `id` of a task or draft to edit, or `initialValues` for a
 * new task. With `showsWeekAfterSave`, saving opens the Tasks tab at the task's week.
 */
export function TaskFormScreen(screenProps) {
  if (useHasPermission('manageTasks')) return <TaskForm {...screenProps} />;
  return (
    <Screen title="Task">
      <NoPermissionState message="Supervisors and admins plan tasks." />
    </Screen>
  );
}
