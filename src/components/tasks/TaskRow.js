import { getTaskStatus } from '../../../domain/tasks';
import { TASK_STATUS_STYLES, TASK_TYPE_STYLES } from '../../config/tasks';
import { joinDetails } from '../../utils/joinDetails';
import { Badge, Icon, Row, StripeRow } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';
import { useAssigneeName } from './useAssigneeName';
import { useRepeatsAfter } from './useRepeatsAfter';

/**
 * `today` is the date at the task's site. `dateText` replaces the task's type, for a list that is
 * not grouped by day, and `siteName` its assignee, for a list of one member's tasks.
 */
export function TaskRow({ task, today, dateText, siteName, isEditing = false, onPress }) {
  const statusStyle = TASK_STATUS_STYLES[getTaskStatus(task, today)];
  const assigneeName = useAssigneeName(task.assigneeId);
  const isRepeating = useRepeatsAfter(task);
  const details = joinDetails(
    dateText ?? TASK_TYPE_STYLES[task.type].label,
    siteName ?? assigneeName,
  );
  return (
    <StripeRow
      tone={statusStyle.tone}
      title={task.title}
      titleLineCount={2}
      isSubtitleWide={!isEditing}
      subtitle={details}
      subtitleIcon={isRepeating ? 'repeat' : undefined}
      label={isEditing ? `Edit ${task.title}` : `${task.title}, ${details}, ${statusStyle.label}`}
      right={isEditing ? <Icon name="create-outline" tone="info" /> : <Badge {...statusStyle} />}
      onPress={onPress}
    >
      {task.syncState && (
        <Row>
          <SyncStateBadge record={task} />
        </Row>
      )}
    </StripeRow>
  );
}
