import { ROLE_DESCRIPTIONS, ROLE_OPTIONS } from '../../config/roles';
import { useRecords } from '../../hooks/useRecords';
import { compareNames } from '../../utils/compare';
import { SegmentedControl, SelectField } from '../common';

const SCOPE_OPTIONS = [
  { value: 'all', label: 'All sites' },
  { value: 'chosen', label: 'Only some' },
];

export const ACCESS_REQUIRED_MESSAGES = { siteIds: 'Choose at least one site' };

/** An admin sees all sites, so sites chosen before the role was are dropped. */
export const getAccessValues = ({ role, siteIds }) => ({
  role,
  siteIds: role === 'admin' ? null : siteIds,
});

function SiteAccessFields({ values, setValues, bindField }) {
  const { siteIds } = values;
  const options = useRecords('site')
    .filter((site) => !site.archived || siteIds?.includes(site.id))
    .sort((left, right) => compareNames(left.name, right.name))
    .map(({ id, name, archived }) => ({
      value: id,
      label: name,
      description: archived ? 'Archived' : undefined,
    }));
  if (options.length === 1 && siteIds === null) return null;

  return (
    <>
      <SegmentedControl
        label="Works at"
        hint={siteIds === null ? 'Includes sites that you add later.' : undefined}
        options={SCOPE_OPTIONS}
        value={siteIds === null ? 'all' : 'chosen'}
        onChange={(scope) => setValues({ siteIds: scope === 'all' ? null : (siteIds ?? []) })}
      />
      {siteIds !== null && (
        <SelectField
          isMultiple
          label="Sites"
          icon="location-outline"
          placeholder="Choose sites"
          options={options}
          {...bindField('siteIds')}
        />
      )}
    </>
  );
}

/** The role and sites of a member or an invite. `formValues` is from `useFormValues` or `useDraft`. */
export function AccessFields({ formValues }) {
  const { role } = formValues.values;
  return (
    <>
      <SegmentedControl
        label="Role"
        hint={ROLE_DESCRIPTIONS[role]}
        options={ROLE_OPTIONS}
        {...formValues.bindField('role')}
      />
      {role !== 'admin' && <SiteAccessFields {...formValues} />}
    </>
  );
}
