import { useIsLoadingRecords } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';
import { EmptyState, Screen, SkeletonList } from '../common';

/** What a detail screen shows while its record is loading, or when it is not on this phone. */
export function MissingRecordScreen({ title, noun }) {
  const isLoading = useIsLoadingRecords();
  const syncNow = useSyncNow();
  return (
    <Screen title={title} onRefresh={syncNow}>
      {isLoading ? (
        <SkeletonList heights={[200, 120, 120]} />
      ) : (
        <EmptyState
          icon="document-outline"
          title={`This ${noun} isn’t on this phone`}
          message="It may have been deleted, or it hasn’t synced yet."
          secondaryAction={{ title: 'Sync now', icon: 'sync', onPress: syncNow }}
        />
      )}
    </Screen>
  );
}
