import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useLastSyncedAt } from '../../hooks/useSync';

export function useLastSyncText() {
  const lastSyncedAt = useLastSyncedAt();
  const formatSiteTime = useFormatSiteTime();
  return lastSyncedAt ? `Last sync: ${formatSiteTime(lastSyncedAt)}` : 'Not synced yet';
}
