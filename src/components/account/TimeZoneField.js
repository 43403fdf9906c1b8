import { useMemo } from 'react';
import { formatTimeZone, getTimeZoneNames } from '../../utils/siteTime';
import { SelectField } from '../common';

// Listed first, and found by the names that people in the US know them by.
const US_ZONE_DESCRIPTIONS = {
  'America/New_York': 'US Eastern Time',
  'America/Chicago': 'US Central Time',
  'America/Denver': 'US Mountain Time',
  'America/Phoenix': 'US Mountain Time in Arizona',
  'America/Los_Angeles': 'US Pacific Time',
  'America/Anchorage': 'US Alaska Time',
  'Pacific/Honolulu': 'US Hawaii Time',
};

export function TimeZoneField({ value, ...fieldProps }) {
  const options = useMemo(() => {
    const names = new Set([
      value,
      ...Object.keys(US_ZONE_DESCRIPTIONS),
      ...getTimeZoneNames().sort(),
      'UTC',
    ]);
    return [...names].map((name) => ({
      value: name,
      label: formatTimeZone(name),
      description: US_ZONE_DESCRIPTIONS[name],
    }));
  }, [value]);

  return (
    <SelectField
      label="Time zone"
      hint="Decides when a day ends and work becomes overdue."
      options={options}
      value={value}
      {...fieldProps}
    />
  );
}
