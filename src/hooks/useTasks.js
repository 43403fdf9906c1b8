import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { getRetentionStart } from '../../domain/sync/visibility';
import { createTaskLink } from '../../domain/taskLinks';
import { listTasksThrough } from '../../domain/tasks';
import { TASK_TYPE_STYLES } from '../config/tasks';
import { selectTask, selectTaskDraftId } from '../store/taskSelectors';
import { compareNames, compareTimes } from '../utils/compare';
import { useOlderSearch } from './useOlderSearch';
import { useRecords } from './useRecords';
import { useServices } from './useServices';
import { useSiteDates } from './useSiteTime';

const compareTasks = (left, right) =>
  compareTimes(left.dueDate, right.dueDate) || compareNames(left.title, right.title);

/**
 * Returns the tasks of one week at `sites`, and those left pending in earlier weeks, by due date.
 * `olderSearch` is null unless the week's done tasks can have left the phone.
 */
export function useWeekTasks(sites, weekStart) {
  const isOlderWeek = weekStart < getRetentionStart(useServices().clock.now().toISOString());
  const olderSearch = useOlderSearch('safetyTask', useRecords('safetyTask'), {
    siteId: sites.length === 1 ? sites[0].id : null,
    weekStart,
  });
  const storedTasks = olderSearch.records;
  const recurrences = useRecords('taskRecurrence');
  const week = useMemo(() => {
    const isAtSite = (record) => sites.some(({ id }) => id === record.siteId);
    const tasks = listTasksThrough(
      storedTasks.filter(isAtSite),
      recurrences.filter(isAtSite),
      weekStart,
    );
    const isMissed = (task) => task.weekStart < weekStart && task.status === 'pending';
    return {
      tasks: tasks.filter((task) => task.weekStart === weekStart).sort(compareTasks),
      missedTasks: tasks.filter(isMissed).sort(compareTasks),
    };
  }, [recurrences, sites, storedTasks, weekStart]);
  return { ...week, olderSearch: isOlderWeek ? olderSearch : null };
}

/** Returns the task for a route's parameters; see `selectTask`. */
export const useTask = (link) => useSelector((state) => selectTask(state, link), shallowEqual);

/** Returns a function that opens the form that completes a task, or its unfinished draft. */
export function useStartTask() {
  const navigation = useNavigation();
  const store = useStore();
  const datesBySiteId = useSiteDates();
  return (task) => {
    const { route, getInitialValues } = TASK_TYPE_STYLES[task.type];
    const today = datesBySiteId[task.siteId];
    const id = selectTaskDraftId(store.getState(), task);
    const initialValues = { ...getInitialValues(task, today), taskLink: createTaskLink(task) };
    navigation.navigate(route, id ? { id } : { initialValues });
  };
}

/** Like `useStartTask`, but a task that is done, or has no equipment yet, opens its details. */
export function useOpenTask() {
  const navigation = useNavigation();
  const startTask = useStartTask();
  return (task) => {
    const needsEquipment = task.type === 'inspection' && task.equipmentId === null;
    if (task.isOlder) {
      navigation.navigate('OlderTaskDetail', { id: task.id });
    } else if (task.status === 'done' || needsEquipment) {
      navigation.navigate('TaskDetail', createTaskLink(task));
    } else {
      startTask(task);
    }
  };
}
