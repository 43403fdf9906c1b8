import { useState } from 'react';
import { createTaskLink } from '../../../domain/taskLinks';
import { getTaskStatus } from '../../../domain/tasks';
import {
  Badge,
  Button,
  Card,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Text,
} from '../../components/common';
import { EquipmentField } from '../../components/equipment/EquipmentField';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { OlderRecordBanner } from '../../components/records/OlderRecordBanner';
import { SyncStateBadge } from '../../components/sync/SyncStateBadge';
import { TaskCompletion } from '../../components/tasks/TaskCompletion';
import { TaskRemovalLinks } from '../../components/tasks/TaskRemovalLinks';
import { useAssigneeName } from '../../components/tasks/useAssigneeName';
import { useRepeatsAfter } from '../../components/tasks/useRepeatsAfter';
import { TASK_STATUS_STYLES, TASK_TYPE_STYLES } from '../../config/tasks';
import { useForm } from '../../hooks/useForm';
import { useHasPermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { useSiteDate } from '../../hooks/useSiteTime';
import { useSyncNow } from '../../hooks/useSync';
import { useStartTask, useTask } from '../../hooks/useTasks';
import { formatDate } from '../../utils/siteTime';

function TaskSummary({ task }) {
  const { label, icon } = TASK_TYPE_STYLES[task.type];
  const today = useSiteDate(task.siteId);
  const site = useRecord('site', task.siteId);
  const equipment = useRecord('equipment', task.equipmentId);
  const assigneeName = useAssigneeName(task.assigneeId);
  const isRepeating = useRepeatsAfter(task);
  const isCurrentYear = task.dueDate.slice(0, 4) === today.slice(0, 4);
  return (
    <>
      <Card>
        <Row wrap>
          <Badge {...TASK_STATUS_STYLES[getTaskStatus(task, today)]} />
          <Badge label={label} icon={icon} tone="neutral" />
          <SyncStateBadge record={task} />
        </Row>
        <Text variant="title" role="heading">
          {task.title}
        </Text>
      </Card>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={formatDate(task.dueDate, isCurrentYear ? 'dddd, MMM D' : 'dddd, MMM D, YYYY')}
          subtitle={isRepeating ? 'Due · Repeats weekly' : 'Due'}
        />
        {assigneeName && <ListRow icon="person-outline" title={assigneeName} subtitle="Assignee" />}
        {equipment && (
          <ListRow icon="construct-outline" title={equipment.name} subtitle="Equipment" />
        )}
        {site && <ListRow icon="location-outline" title={site.name} subtitle="Site" />}
      </ListGroup>
    </>
  );
}

function ChecklistPreview({ items }) {
  if (items.length === 0) return null;
  return (
    <Card title="Items to check">
      {items.map((item, index) => (
        <Row key={index} accessible align="flex-start">
          <Text color="textSecondary">•</Text>
          <Text flex>{item}</Text>
        </Row>
      ))}
    </Card>
  );
}

/** Route parameters: a task link, or the `id` of a stored task or of a recurrence. */
export function TaskDetailScreen({ navigation, route }) {
  const olderTask = useRecord('safetyTask', route.params.id);
  const task = useTask(route.params) ?? olderTask;
  const canManage = useHasPermission('manageTasks') && !task?.isOlder;
  const startTask = useStartTask();
  const syncNow = useSyncNow();
  const form = useForm();
  const [chosenEquipmentId, setChosenEquipmentId] = useState(null);
  if (!task) return <MissingRecordScreen title="Task" noun="task" />;

  const isPending = task.status === 'pending';
  const needsEquipment = isPending && task.type === 'inspection' && task.equipmentId === null;
  const openForm = () => navigation.navigate('TaskForm', createTaskLink(task));

  function startTaskWithEquipment() {
    if (needsEquipment && !chosenEquipmentId) {
      form.showErrors({ equipmentId: 'Choose the equipment to inspect' });
    } else {
      startTask({ ...task, equipmentId: task.equipmentId ?? chosenEquipmentId });
    }
  }

  return (
    <Screen
      title="Task"
      form={form}
      right={
        canManage &&
        isPending && <IconButton icon="create-outline" label="Edit task" onPress={openForm} />
      }
      footer={
        isPending && (
          <Button title={TASK_TYPE_STYLES[task.type].startTitle} onPress={startTaskWithEquipment} />
        )
      }
      onRefresh={syncNow}
    >
      <OlderRecordBanner record={task} />
      <TaskSummary task={task} />
      {needsEquipment && (
        <EquipmentField
          name="equipmentId"
          siteId={task.siteId}
          value={chosenEquipmentId}
          onChange={setChosenEquipmentId}
        />
      )}
      {isPending ? (
        <ChecklistPreview items={task.checklistItems} />
      ) : (
        <TaskCompletion task={task} />
      )}
      {canManage && <TaskRemovalLinks task={task} />}
    </Screen>
  );
}
