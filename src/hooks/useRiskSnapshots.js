import { useMemo } from 'react';
import { useRecords } from './useRecords';

/** Returns the site's daily snapshots, the newest first. */
export function useRiskSnapshots(siteId) {
  const snapshots = useRecords('riskSnapshot');
  return useMemo(
    () =>
      snapshots
        .filter((snapshot) => snapshot.siteId === siteId)
        .sort((left, right) => right.date.localeCompare(left.date)),
    [snapshots, siteId],
  );
}
