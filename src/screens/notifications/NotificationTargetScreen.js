import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Screen, SkeletonList } from '../../components/common';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { getEntityDisplay } from '../../config/entities';
import { useRecord } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';

/** Syncs a notification's record, named by `entity` and `id`, and gives way to its own screen. */
export function NotificationTargetScreen({ navigation, route }) {
  const { entity, id } = route.params;
  const { label, detailRoute } = getEntityDisplay(entity);
  const isOnPhone = useRecord(entity, id) !== null;
  const isFocused = useIsFocused();
  const syncNow = useSyncNow();
  const [hasSynced, setHasSynced] = useState(false);

  useEffect(() => {
    syncNow().then(() => setHasSynced(true));
  }, [syncNow]);

  useEffect(() => {
    // `replace` acts on the focused screen, whichever screen calls it.
    if (isOnPhone && isFocused) navigation.replace(detailRoute, { id });
  }, [detailRoute, id, isFocused, isOnPhone, navigation]);

  if (hasSynced && !isOnPhone) {
    return <MissingRecordScreen title={label} noun={label.toLowerCase()} />;
  }
  return (
    <Screen title={label}>
      <SkeletonList heights={[200, 120, 120]} />
    </Screen>
  );
}
