import { useMemo } from 'react';
import { compareTimes } from '../utils/compare';
import { useRecords } from './useRecords';

/** Returns the site's daily snapshots, the newest first. */
export function useRiskSnapshots(siteId) {
  const snapshots = useRecords('riskSnapshot');
  return useMemo(
    () =>
      snapshots
        .filter((snapshot) => snapshot.siteId === siteId)
        .sort((left, right) => compareTimes(right.date, left.date)),
    [snapshots, siteId],
  );
}
