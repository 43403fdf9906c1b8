import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../hooks/useSync';
import { Badge, Touchable } from '../common';
import { describeSyncStatus } from './describeSyncStatus';

export function SyncStatusPill() {
  const navigation = useNavigation();
  const description = describeSyncStatus(useSyncStatus());
  return (
    <Touchable
      label={`Sync status: ${description.label}`}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}
    >
      <Badge {...description} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
});
