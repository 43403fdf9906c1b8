import { EmptyState, Screen } from '../../components/common';

export function EquipmentScreen() {
  return (
    <Screen isTab title="Equipment">
      <EmptyState icon="construct-outline" title="No equipment yet" />
    </Screen>
  );
}
