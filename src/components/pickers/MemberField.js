import { SelectField } from '../common';
import { useMemberOptions } from './useMemberOptions';

/** Chooses a member, or several with `isMultiple`, among those who work at `siteId`. */
export function MemberField({ siteId, value, ...selectProps }) {
  const options = useMemberOptions(siteId, value);
  return (
    <SelectField
      icon="person-outline"
      placeholder="Choose a person"
      options={options}
      value={value}
      {...selectProps}
    />
  );
}
