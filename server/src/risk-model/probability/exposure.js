import { FORECAST_DAYS } from '../../../../domain/prediction.js';

/** How far back a site's history is read. */
export const HISTORY_MONTHS = 36;

const FULL_TIME_HOURS_PER_DAY = 2000 / 365;
const RECENT_MONTHS = 3;

/** @param {number} workerDays Calendar days of employment, summed over full-time workers. */
export const estimateHours = (workerDays) => workerDays * FULL_TIME_HOURS_PER_DAY;

export const estimateCrewHours = (crewSize) => estimateHours(crewSize * FORECAST_DAYS);

/** Returns a site's hours in the forecast period: as recently entered, or else from `headcount`. */
export function estimateSiteHours(headcount, history) {
  const recentMonths = history.filter(
    ({ isEntered, monthsAgo }) => isEntered && monthsAgo >= 1 && monthsAgo <= RECENT_MONTHS,
  );
  if (recentMonths.length === 0) return estimateCrewHours(headcount);
  const totalHours = recentMonths.reduce((sum, { hours }) => sum + hours, 0);
  return Math.max(estimateCrewHours(1), totalHours / recentMonths.length);
}
