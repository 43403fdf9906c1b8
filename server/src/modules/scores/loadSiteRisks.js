import moment from 'moment-timezone';
import { computeSiteScore, getRiskBand, getScoreWindowStart } from '../../../../domain/risk.js';
import {
  estimateHours,
  estimateSiteHours,
  HISTORY_MONTHS,
} from '../../risk-model/probability/exposure.js';
import { findOrganization } from '../organizations/organizationQueries.js';
import { getSiteDate, getSiteDayStart } from '../siteTime.js';
import { selectSiteHistories } from './historyQueries.js';
import { selectSiteTotals } from './scoreQueries.js';

const getMonthStart = (date) => moment.utc(date).startOf('month');

function getSiteWindows(site, now) {
  const date = getSiteDate(site, now);
  const firstMonth = getMonthStart(date).subtract(HISTORY_MONTHS, 'months').format('YYYY-MM-DD');
  return {
    siteId: site.id,
    timeZone: site.timeZone,
    date,
    windowStart: getSiteDayStart(site, getScoreWindowStart(date)),
    firstMonth,
    historyStart: getSiteDayStart(site, firstMonth),
  };
}

const toHistoryMonth = ({ month, workerDays, enteredHours, recordableCount }, date) => ({
  monthsAgo: getMonthStart(date).diff(getMonthStart(month), 'months'),
  hours: enteredHours ?? estimateHours(workerDays),
  isEntered: enteredHours !== null,
  recordableCount,
});

/** Returns each site's current score, as a snapshot's `values`, and its input to the model. */
export async function loadSiteRisks(database, orgId, sites, now) {
  const windows = sites.map((site) => getSiteWindows(site, now));
  const { industry } = await findOrganization(database, orgId);
  const totalsBySiteId = await selectSiteTotals(database, orgId, windows);
  const historyRows = await selectSiteHistories(database, orgId, windows);

  return windows.map(({ siteId, date }, index) => {
    const { scoreInputs, highestHazardScore, memberCount } = totalsBySiteId.get(siteId);
    const score = computeSiteScore(scoreInputs);
    const headcount = sites[index].headcount ?? Math.max(1, memberCount);
    const history = historyRows
      .filter((row) => row.siteId === siteId)
      .map((row) => toHistoryMonth(row, date));
    return {
      values: { siteId, date, score, scoreInputs, headcount },
      modelInput: {
        industry,
        siteScore: score,
        hasCriticalHazard: getRiskBand(highestHazardScore) === 'critical',
        siteHours: estimateSiteHours(headcount, history),
        history,
      },
    };
  });
}
