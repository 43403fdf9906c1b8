import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getWeekday, getWeekStart } from '../../../domain/dates';
import { createTaskLink } from '../../../domain/taskLinks';
import { Button, Chip, EmptyState, ListScreen, Row, TextLink } from '../../components/common';
import { SiteSwitcherSheet } from '../../components/home/SiteSwitcherSheet';
import { OlderSearchFooter } from '../../components/records/OlderSearchFooter';
import { TaskRow } from '../../components/tasks/TaskRow';
import { WeekStrip } from '../../components/tasks/WeekStrip';
import { useHasPermission, useMember } from '../../hooks/useMember';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { useIsLoadingRecords } from '../../hooks/useRecords';
import { useCurrentSite, useSites } from '../../hooks/useSites';
import { useSiteDate, useSiteDates } from '../../hooks/useSiteTime';
import { useSyncNow } from '../../hooks/useSync';
import { useOpenTask, useWeekTasks } from '../../hooks/useTasks';
import { addSectionHeaders, createSection } from '../../utils/listSections';
import { formatDate, formatWeekday } from '../../utils/siteTime';

function NoTasksState({ weekStart, selectedDate, today, isMineOnly, onAddTask }) {
  const isPast = selectedDate ? selectedDate < today : weekStart < getWeekStart(today);
  const weekName = weekStart === getWeekStart(today) ? 'this week' : 'that week';
  const period = selectedDate ? 'on this day' : weekName;
  if (isMineOnly) {
    return <EmptyState icon="checkbox-outline" title={`Nothing is assigned to you ${period}`} />;
  }
  if (isPast) return <EmptyState icon="checkbox-outline" title={`No tasks ${period}`} />;
  return (
    <EmptyState
      icon="checkbox-outline"
      title={onAddTask ? `No tasks ${period} — plan the first one` : `No tasks ${period}`}
      message={onAddTask ? undefined : 'Tasks that your supervisor plans show up here.'}
      action={onAddTask && { title: 'Plan a task', icon: 'add', onPress: onAddTask }}
    />
  );
}

/** The route parameter `weekStart` holds the week on screen; without it, the current week shows. */
export function TasksScreen({ navigation, route }) {
  const member = useMember();
  const sites = useSites();
  const site = useCurrentSite();
  const today = useSiteDate();
  const datesBySiteId = useSiteDates();
  const isSolo = useIsSoloOrganization();
  const canManage = useHasPermission('manageTasks') && site !== null;
  const isLoading = useIsLoadingRecords();
  const syncNow = useSyncNow();
  const openTask = useOpenTask();
  const [isMineOnly, setIsMineOnly] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const [isSwitchingSite, setIsSwitchingSite] = useState(false);
  const [pressedDate, setPressedDate] = useState(null);

  const weekStart = route.params?.weekStart ?? getWeekStart(today);
  const isCurrentWeek = weekStart === getWeekStart(today);
  const selectedDate = pressedDate && getWeekStart(pressedDate) === weekStart ? pressedDate : null;
  const listedSites = useMemo(
    () => sites.filter(({ id }) => isMineOnly || id === site.id),
    [isMineOnly, site, sites],
  );
  const spansSites = listedSites.length > 1;
  const canSwitchSite = sites.length > 1 && !spansSites;
  const scopeName = spansSites ? 'All your sites' : site?.name;
  const week = useWeekTasks(listedSites, weekStart);
  const matchesAssignee = (task) => !isMineOnly || task.assigneeId === member.id;
  const tasks = week.tasks.filter(matchesAssignee);
  const listedTasks = tasks.filter((task) => !selectedDate || task.dueDate === selectedDate);
  const missedTasks =
    isCurrentWeek && !selectedDate ? week.missedTasks.filter(matchesAssignee) : [];
  const items = [
    ...addSectionHeaders(listedTasks, (task) => formatWeekday(task.dueDate, today)),
    ...createSection('Missed earlier', missedTasks),
  ];

  const showWeek = (nextWeekStart) => navigation.setParams({ weekStart: nextWeekStart });

  function addTask() {
    const weekday = getWeekday(selectedDate ?? (isCurrentWeek ? today : weekStart));
    setPressedDate(null);
    navigation.navigate('TaskForm', {
      initialValues: { weekStart, weekday },
      showsWeekAfterSave: true,
    });
  }

  function renderTask(task) {
    const isEditable = canManage && isEditing && task.status === 'pending';
    const editTask = () => navigation.navigate('TaskForm', createTaskLink(task));
    return (
      <TaskRow
        task={task}
        today={datesBySiteId[task.siteId]}
        siteName={spansSites ? sites.find(({ id }) => id === task.siteId).name : undefined}
        dateText={task.weekStart < weekStart ? formatDate(task.dueDate, 'ddd, MMM D') : undefined}
        isEditing={isEditable}
        onPress={isEditable ? editTask : () => openTask(task)}
      />
    );
  }

  const header = (
    <>
      <WeekStrip
        weekStart={weekStart}
        tasks={tasks}
        today={today}
        selectedDate={selectedDate}
        onChangeWeek={showWeek}
        onSelectDate={setPressedDate}
      />
      <Row wrap>
        {!isSolo && (
          <>
            <Chip label="Everyone" isSelected={!isMineOnly} onPress={() => setIsMineOnly(false)} />
            <Chip label="Mine" isSelected={isMineOnly} onPress={() => setIsMineOnly(true)} />
          </>
        )}
        {!isCurrentWeek && <Chip label="This week" onPress={() => showWeek(null)} />}
        {canManage && (isEditing || items.length > 0) && (
          <Row justify="flex-end" style={styles.editLink}>
            <TextLink
              icon={isEditing ? 'checkmark' : 'create-outline'}
              title={isEditing ? 'Finish' : 'Edit'}
              label={isEditing ? 'Finish editing' : 'Edit tasks'}
              onPress={() => setIsEditing(!isEditing)}
            />
          </Row>
        )}
      </Row>
    </>
  );

  return (
    <>
      <ListScreen
        isTab
        title="Tasks"
        eyebrow={sites.length > 1 ? scopeName : undefined}
        titleLabel={canSwitchSite ? `Tasks. Switch site: ${site.name}` : undefined}
        onTitlePress={canSwitchSite ? () => setIsSwitchingSite(true) : undefined}
        right={canManage && <Button isCompact title="Add task" icon="add" onPress={addTask} />}
        header={header}
        items={items}
        renderItem={renderTask}
        isLoading={isLoading}
        onRefresh={syncNow}
        listFooter={week.olderSearch && <OlderSearchFooter search={week.olderSearch} />}
        empty={
          !week.olderSearch && (
            <NoTasksState
              weekStart={weekStart}
              selectedDate={selectedDate}
              today={today}
              isMineOnly={isMineOnly}
              onAddTask={canManage ? addTask : undefined}
            />
          )
        }
      />
      {isSwitchingSite && (
        <SiteSwitcherSheet
          sites={sites}
          currentSiteId={site.id}
          onClose={() => setIsSwitchingSite(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ editLink: { flexGrow: 1 } });
