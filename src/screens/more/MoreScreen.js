import { Screen } from '../../components/common';

export function MoreScreen() {
  return <Screen isTab title="More" />;
}
