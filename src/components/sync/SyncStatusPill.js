import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSyncStatus } from '../../hooks/useSync';
import { Badge, Touchable } from '../common';
import { describeSyncStatus } from './describeSyncStatus';

// With less room, "Synced" would push the screen's title onto a second line.
const MIN_WIDTH_WITH_SYNCED_LABEL = 350;

export function SyncStatusPill() {
  const navigation = useNavigation();
  const description = describeSyncStatus(useSyncStatus());
  const { width, fontScale } = useWindowDimensions();
  const isIconOnly =
    description.tone === 'success' && width / fontScale < MIN_WIDTH_WITH_SYNCED_LABEL;
  return (
    <Touchable
      label={`Sync status: ${description.label}`}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}
    >
      <Badge {...description} label={isIconOnly ? null : description.label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', flexShrink: 1 },
});
