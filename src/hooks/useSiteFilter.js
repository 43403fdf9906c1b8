import { useState } from 'react';
import { useSites } from './useSites';

/** Returns a list's `siteId` (null for all) and `siteFilters`, which is empty with one site. */
export function useSiteFilter(initialSiteId = null) {
  const sites = useSites();
  const [siteId, setSiteId] = useState(initialSiteId);
  const hasSeveralSites = sites.length > 1;
  const options = [
    { value: null, label: 'All sites' },
    ...sites.map((site) => ({ value: site.id, label: site.name })),
  ];
  return {
    siteId,
    isSiteShown: hasSeveralSites && !siteId,
    siteFilters: hasSeveralSites
      ? [{ label: 'Site', options, value: siteId, onChange: setSiteId }]
      : [],
  };
}
