import { Screen } from '../../components/common';

export function ReportScreen() {
  return <Screen isTab title="Report" />;
}
