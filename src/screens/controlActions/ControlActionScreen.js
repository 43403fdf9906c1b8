import { useDispatch } from 'react-redux';
import {
  Badge,
  Button,
  Card,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Text,
} from '../../components/common';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { SyncStateBadge } from '../../components/sync/SyncStateBadge';
import { getEntityDisplay, getRecordTitle } from '../../config/entities';
import { useForm } from '../../hooks/useForm';
import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useMember } from '../../hooks/useMember';
import { useGetMemberName } from '../../hooks/useMembers';
import { useRecord } from '../../hooks/useRecords';
import { useSiteDate } from '../../hooks/useSiteTime';
import { useSyncNow } from '../../hooks/useSync';
import { updateRecord } from '../../store/slices/recordsSlice';
import { joinDetails } from '../../utils/joinDetails';
import { formatRelativeDate } from '../../utils/siteTime';

function StatusBadge({ action: { done, dueDate }, today }) {
  if (done) return <Badge tone="success" icon="checkmark-circle" label="Done" />;
  if (dueDate && dueDate < today) return <Badge tone="danger" icon="time" label="Overdue" />;
  return <Badge tone="info" icon="ellipse-outline" label="To do" />;
}

/** One action alone, because its assignee may not be allowed to see its incident. */
export function ControlActionScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const form = useForm();
  const action = useRecord('controlAction', route.params.id);
  const parentEntity = action?.hazardId ? 'hazard' : 'incident';
  const parent = useRecord(parentEntity, action?.hazardId ?? action?.incidentId);
  const member = useMember();
  const getMemberName = useGetMemberName();
  const formatSiteTime = useFormatSiteTime(parent?.siteId);
  const today = useSiteDate(parent?.siteId);
  const syncNow = useSyncNow();
  if (!action) return <MissingRecordScreen title="Action" noun="action" />;

  const { id, text, assigneeId, authorId, dueDate, done, doneAt, doneBy } = action;
  const { icon, tone, label, detailRoute } = getEntityDisplay(parentEntity);
  const toggleDone = () =>
    form.submit(() => dispatch(updateRecord('controlAction', id, { done: !done })));

  return (
    <Screen
      title="Action"
      footer={
        assigneeId === member.id && (
          <Button
            variant={done ? 'secondary' : 'primary'}
            title={done ? 'Mark as not done' : 'Mark as done'}
            onPress={toggleDone}
          />
        )
      }
      onRefresh={syncNow}
    >
      <Card>
        <Row wrap>
          <StatusBadge action={action} today={today} />
          <SyncStateBadge record={action} />
        </Row>
        <Text variant="title" role="heading">
          {text}
        </Text>
        {done && (
          <Text variant="secondary">
            {joinDetails(`Done by ${getMemberName(doneBy)}`, formatSiteTime(doneAt))}
          </Text>
        )}
      </Card>
      <ListGroup>
        {parent && (
          <ListRow
            icon={icon}
            tone={tone}
            title={getRecordTitle(parentEntity, parent)}
            titleLineCount={2}
            subtitle={label}
            onPress={() => navigation.navigate(detailRoute, { id: parent.id })}
          />
        )}
        {assigneeId && (
          <ListRow icon="person-outline" title={getMemberName(assigneeId)} subtitle="Assignee" />
        )}
        {dueDate && (
          <ListRow
            icon="calendar-outline"
            title={formatRelativeDate(dueDate, today)}
            subtitle="Due"
          />
        )}
        <ListRow icon="create-outline" title={getMemberName(authorId)} subtitle="Added by" />
      </ListGroup>
    </Screen>
  );
}
