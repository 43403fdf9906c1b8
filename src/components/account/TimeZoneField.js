import { useMemo } from 'react';
import { formatTimeZone, getTimeZoneNames } from '../../utils/siteTime';
import { SelectField } from '../common';

// Leaves out legacy aliases such as "EST5EDT" and "Etc/GMT+5", whose sign is reversed.
const REGION_PATTERN =
  /^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/)/;

export function TimeZoneField({ value, ...fieldProps }) {
  const options = useMemo(() => {
    const regionNames = getTimeZoneNames().filter((name) => REGION_PATTERN.test(name));
    const names = new Set([value, ...regionNames]);
    return [...names].map((name) => ({ value: name, label: formatTimeZone(name) }));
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
