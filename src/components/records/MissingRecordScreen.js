import { use } from 'react';
import { OlderRecordsContext } from '../../hooks/olderRecordsContext';
import { useIsLoadingRecords } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';
import { EmptyState, Screen, SkeletonList } from '../common';

/** What a detail screen shows while its record is loading, or when it is not on this phone. */
export function MissingRecordScreen({ title, noun }) {
  const { status, reload } = use(OlderRecordsContext);
  const isLoading = useIsLoadingRecords() || status === 'loading';
  const syncNow = useSyncNow();

  function reloadRecord() {
    reload();
    return syncNow();
  }

  return (
    <Screen title={title} onRefresh={reloadRecord}>
      {isLoading ? (
        <SkeletonList heights={[200, 120, 120]} />
      ) : (
        <EmptyState
          icon="document-outline"
          title={`This ${noun} isn’t on this phone`}
          message={
            status === 'failed'
              ? 'Older records need a connection. Connect and sync to look for it.'
              : 'It may have been deleted, or it hasn’t synced yet.'
          }
          secondaryAction={{ title: 'Sync now', icon: 'sync', onPress: reloadRecord }}
        />
      )}
    </Screen>
  );
}
