import { useNavigation } from '@react-navigation/native';
import { useHasPermission } from '../../hooks/useMember';
import { EmptyState } from '../common';

export function NoEquipmentState() {
  const navigation = useNavigation();
  const canManage = useHasPermission('manageEquipment');
  if (!canManage) {
    return (
      <EmptyState
        icon="construct-outline"
        title="No equipment yet"
        message="Items appear here once an admin adds them to your site."
      />
    );
  }
  return (
    <EmptyState
      icon="construct-outline"
      title="No equipment yet — add your first item"
      action={{
        title: 'Add equipment',
        icon: 'add',
        onPress: () => navigation.navigate('EquipmentForm'),
      }}
      secondaryAction={{
        title: 'Import a spreadsheet',
        onPress: () => navigation.navigate('Import', { entity: 'equipment' }),
      }}
    />
  );
}
