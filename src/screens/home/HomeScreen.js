import { EmptyState, Screen } from '../../components/common';

export function HomeScreen() {
  return (
    <Screen isTab title="Home">
      <EmptyState icon="home-outline" title="No data yet" />
    </Screen>
  );
}
