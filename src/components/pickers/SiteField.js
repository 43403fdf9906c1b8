import { useRecord } from '../../hooks/useRecords';
import { useSites } from '../../hooks/useSites';
import { SelectField } from '../common';

/** Chooses one of the member's sites. The current value stays listed even if it is archived. */
export function SiteField({ value, ...selectProps }) {
  const sites = useSites();
  const selectedSite = useRecord('site', value);
  const isSelectedSiteMissing = selectedSite && !sites.some((site) => site.id === value);
  const listedSites = isSelectedSiteMissing ? [selectedSite, ...sites] : sites;
  return (
    <SelectField
      label="Site"
      icon="location-outline"
      placeholder="Choose a site"
      options={listedSites.map((site) => ({ value: site.id, label: site.name }))}
      value={value}
      {...selectProps}
    />
  );
}
