import { Card, ListGroup, ListRow, Screen } from '../../components/common';
import { ControlActionRow } from '../../components/controlActions/ControlActionRow';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { SyncStateBadge } from '../../components/sync/SyncStateBadge';
import { getEntityDisplay, getRecordTitle } from '../../config/entities';
import { useMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';

/** One action alone, because its assignee may not be allowed to see its incident. */
export function ControlActionScreen({ navigation, route }) {
  const action = useRecord('controlAction', route.params.id);
  const parentEntity = action?.hazardId ? 'hazard' : 'incident';
  const parent = useRecord(parentEntity, action?.hazardId ?? action?.incidentId);
  const member = useMember();
  const syncNow = useSyncNow();
  if (!action) return <MissingRecordScreen title="Action" noun="action" />;

  const { icon, tone, label, detailRoute } = getEntityDisplay(parentEntity);
  return (
    <Screen title="Action" onRefresh={syncNow}>
      <Card title="To do" right={<SyncStateBadge record={action} />}>
        <ControlActionRow
          action={action}
          siteId={parent?.siteId}
          canComplete={action.assigneeId === member.id}
        />
      </Card>
      {parent && (
        <ListGroup>
          <ListRow
            icon={icon}
            tone={tone}
            title={getRecordTitle(parentEntity, parent)}
            titleLineCount={2}
            subtitle={label}
            onPress={() => navigation.navigate(detailRoute, { id: parent.id })}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
