import { useThemePreference } from '../../hooks/useThemePreference';
import { Card, SectionHeader, SegmentedControl, showErrorToast } from '../common';

const OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceControl() {
  const [preference, savePreference] = useThemePreference();
  return (
    <>
      <SectionHeader title="Appearance" />
      <Card>
        <SegmentedControl
          label="Appearance"
          isLabelHidden
          options={OPTIONS}
          value={preference}
          onChange={(value) => savePreference(value).catch(showErrorToast)}
        />
      </Card>
    </>
  );
}
