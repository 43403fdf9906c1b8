import { useDispatch } from 'react-redux';
import { Button, Card, ListGroup, ListRow, Screen } from '../../components/common';
import { ControlActionRow } from '../../components/controlActions/ControlActionRow';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { SyncStateBadge } from '../../components/sync/SyncStateBadge';
import { getEntityDisplay, getRecordTitle } from '../../config/entities';
import { useForm } from '../../hooks/useForm';
import { useMember } from '../../hooks/useMember';
import { useGetMemberName } from '../../hooks/useMembers';
import { useRecord } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';
import { updateRecord } from '../../store/slices/recordsSlice';

/** One action alone, because its assignee may not be allowed to see its incident. */
export function ControlActionScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const form = useForm();
  const action = useRecord('controlAction', route.params.id);
  const parentEntity = action?.hazardId ? 'hazard' : 'incident';
  const parent = useRecord(parentEntity, action?.hazardId ?? action?.incidentId);
  const member = useMember();
  const getMemberName = useGetMemberName();
  const syncNow = useSyncNow();
  if (!action) return <MissingRecordScreen title="Action" noun="action" />;

  const { icon, tone, label, detailRoute } = getEntityDisplay(parentEntity);
  const isAssignee = action.assigneeId === member.id;
  const markDone = () =>
    form.submit(() => dispatch(updateRecord('controlAction', action.id, { done: true })));

  return (
    <Screen
      title="Action"
      footer={isAssignee && !action.done && <Button title="Mark as done" onPress={markDone} />}
      onRefresh={syncNow}
    >
      <Card title={action.done ? 'Done' : 'To do'} right={<SyncStateBadge record={action} />}>
        <ControlActionRow action={action} siteId={parent?.siteId} canComplete={isAssignee} />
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
        <ListRow icon="person-outline" title={getMemberName(action.authorId)} subtitle="Added by" />
      </ListGroup>
    </Screen>
  );
}
