import { useNavigation } from '@react-navigation/native';
import { useSiteDate, useSiteTimeZone } from '../../hooks/useSites';
import { useSyncNow, useSyncStatus } from '../../hooks/useSync';
import { joinDetails } from '../../utils/joinDetails';
import { formatRelativeTime } from '../../utils/siteTime';
import { Button, Card, IconTile, RowContent, Touchable } from '../common';
import { describeSyncStatus } from '../sync/describeSyncStatus';

export function SyncCard() {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const syncNow = useSyncNow();
  const timeZone = useSiteTimeZone();
  const today = useSiteDate();
  const { label, icon, tone } = describeSyncStatus(status);
  const lastSyncText = status.lastSyncedAt
    ? `Last sync: ${formatRelativeTime(status.lastSyncedAt, timeZone, today)}`
    : 'Not synced yet';
  return (
    <Card>
      <Touchable label={`Sync status: ${label}`} onPress={() => navigation.navigate('Sync')}>
        <RowContent
          hasChevron
          left={<IconTile icon={icon} tone={tone} size={48} />}
          title={label}
          subtitle={joinDetails(status.pendingCount === 0 && '0 pending', lastSyncText)}
        />
      </Touchable>
      <Button isCompact variant="secondary" icon="sync" title="Sync now" onPress={syncNow} />
    </Card>
  );
}
