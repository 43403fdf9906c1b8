import { useMemo } from 'react';
import { hasScoreData } from '../../domain/risk';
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

/** Maps the ID of each site that has a snapshot to its latest score, or to null if no record counts toward it. */
export function useLatestScoresBySiteId() {
  const snapshots = useRecords('riskSnapshot');
  return useMemo(() => {
    const oldestFirst = [...snapshots].sort((left, right) => compareTimes(left.date, right.date));
    return new Map(
      oldestFirst.map(({ siteId, score, scoreInputs }) => [
        siteId,
        hasScoreData(scoreInputs) ? score : null,
      ]),
    );
  }, [snapshots]);
}
