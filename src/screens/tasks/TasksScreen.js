import { EmptyState, Screen } from '../../components/common';

export function TasksScreen() {
  return (
    <Screen isTab title="Tasks">
      <EmptyState icon="checkbox-outline" title="No tasks this week" />
    </Screen>
  );
}
