import { useNavigation } from '@react-navigation/native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSyncNow, useSyncStatus } from '../../hooks/useSync';
import { Button, Card, IconTile, RowContent, Touchable } from '../common';
import { describeSyncStatus } from '../sync/describeSyncStatus';
import { useLastSyncText } from '../sync/useLastSyncText';

export function SyncCard() {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const syncNow = useSyncNow();
  const lastSyncText = useLastSyncText();
  const isLargeText = useIsLargeText();
  const { label, icon, tone } = describeSyncStatus(status);
  return (
    <Card>
      <Touchable label={`Sync status: ${label}`} onPress={() => navigation.navigate('Sync')}>
        <RowContent
          hasChevron
          left={!isLargeText && <IconTile icon={icon} tone={tone} size={48} />}
          title={label}
          subtitle={status.pendingCount === 0 ? `0 pending\n${lastSyncText}` : lastSyncText}
        />
      </Touchable>
      <Button isCompact variant="secondary" icon="sync" title="Sync now" onPress={syncNow} />
    </Card>
  );
}
