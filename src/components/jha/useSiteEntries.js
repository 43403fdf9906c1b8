import { useMemo } from 'react';
import { useMemberOptions } from '../pickers/useMemberOptions';

/** Returns an unsigned crew entry for each active member of the site, by name. */
export function useSiteEntries(siteId) {
  const options = useMemberOptions(siteId, null);
  return useMemo(
    () => options.map(({ value, label }) => ({ memberId: value, name: label, signedAt: null })),
    [options],
  );
}
