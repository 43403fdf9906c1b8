import { addDays } from '../../../domain/dates';

const CHART_DAY_COUNT = 12 * 7;

/**
 * Returns one entry for each of the 12 weeks' days, ending with the newest forecast. `probability`
 * is null on a day without one. The industry average extends over those days.
 *
 * @param {object[]} snapshots Snapshots that have a forecast, the newest first.
 */
export function buildChartDays(snapshots) {
  const snapshotsByDate = new Map(snapshots.map((snapshot) => [snapshot.date, snapshot]));
  const days = [];
  let typicalProbability = null;
  for (let offset = 0; offset < CHART_DAY_COUNT; offset += 1) {
    const date = addDays(snapshots[0].date, -offset);
    const snapshot = snapshotsByDate.get(date);
    typicalProbability = snapshot?.typicalProbability ?? typicalProbability;
    days.unshift({ date, probability: snapshot?.probability ?? null, typicalProbability });
  }
  return days;
}
