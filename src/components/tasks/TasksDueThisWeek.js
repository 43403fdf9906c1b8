import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { getWeekStart } from '../../../domain/dates';
import { useHasPermission, useMember } from '../../hooks/useMember';
import { useSiteDate } from '../../hooks/useSiteTime';
import { useOpenTask, useWeekTasks } from '../../hooks/useTasks';
import { formatCount } from '../../utils/formatCount';
import { formatWeekday } from '../../utils/siteTime';
import { Banner, PromptCard, SectionHeader, TextLink } from '../common';
import { TaskRow } from './TaskRow';

const MAX_ROW_COUNT = 3;

function NoOpenTasksCard({ hasTasks }) {
  const navigation = useNavigation();
  const canManage = useHasPermission('manageTasks');
  if (hasTasks) {
    return <PromptCard icon="checkmark-done" tone="success" title="This week’s tasks are done" />;
  }
  return (
    <PromptCard
      icon="checkbox"
      title={canManage ? 'No tasks this week — plan the first one' : 'No tasks this week'}
      action={canManage && { title: 'Plan a task', onPress: () => navigation.navigate('TaskForm') }}
    />
  );
}

/** Home's section: the week's open tasks at `site`, the member's own first. */
export function TasksDueThisWeek({ site }) {
  const navigation = useNavigation();
  const member = useMember();
  const today = useSiteDate(site.id);
  const sites = useMemo(() => [site], [site]);
  const { tasks, missedTasks } = useWeekTasks(sites, getWeekStart(today));
  const openTask = useOpenTask();
  const isOwn = (task) => task.assigneeId === member.id;
  const openTasks = tasks
    .filter((task) => task.status === 'pending')
    .sort((left, right) => isOwn(right) - isOwn(left));
  const showWeek = () =>
    navigation.navigate('Tabs', { screen: 'Tasks', params: { weekStart: null } });

  return (
    <>
      <SectionHeader
        title="Due this week"
        right={
          openTasks.length > 0 && (
            <TextLink
              align="right"
              title={`All ${openTasks.length}`}
              label="All tasks"
              onPress={showWeek}
            />
          )
        }
      />
      {openTasks.slice(0, MAX_ROW_COUNT).map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          today={today}
          dateText={formatWeekday(task.dueDate, today)}
          onPress={() => openTask(task)}
        />
      ))}
      {openTasks.length === 0 && <NoOpenTasksCard hasTasks={tasks.length > 0} />}
      {missedTasks.length > 0 && (
        <Banner
          tone="warning"
          icon="time"
          title={`${formatCount(missedTasks.length, 'task')} missed in earlier weeks`}
          onPress={showWeek}
        />
      )}
    </>
  );
}
