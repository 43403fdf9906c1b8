/** The words for TRIR and DART, on screens and in the Insights PDF. */
import { INDUSTRY_RATES, INDUSTRY_RATES_YEAR } from '../../domain/osha/industryRates';
import { formatCount } from './formatCount';
import { formatNumber } from './formatNumber';
import { joinDetails } from './joinDetails';
import { formatDate } from './siteTime';

export const RATES_EXPLANATION = `Recordable cases, and those with days away or restricted, per 100 full-time workers. Industry rates: U.S. Bureau of Labor Statistics, ${INDUSTRY_RATES_YEAR}.`;

function describeRate(label, rate, caseCount, industryRate) {
  const tone = rate > industryRate ? 'warning' : 'success';
  return {
    label,
    value: rate === null ? '–' : rate.toFixed(2),
    caption: formatCount(caseCount, 'case'),
    badge: { label: `Industry ${industryRate.toFixed(1)}`, tone: rate === null ? 'neutral' : tone },
  };
}

/** Returns the props of a MetricTile for each rate in a result of `computeRates`. */
export const describeRates = (rates, industry) => [
  describeRate('TRIR', rates.trir, rates.recordableCount, INDUSTRY_RATES[industry].trir),
  describeRate('DART', rates.dart, rates.dartCount, INDUSTRY_RATES[industry].dart),
];

/** Says which months, hours and cases a result of `computeRecentRates` covers. */
export function describeRateCoverage({ firstMonth, lastMonth, hours, omittedCount }) {
  const months = [...new Set([firstMonth, lastMonth])].map((month) =>
    formatDate(month, 'MMM YYYY'),
  );
  return joinDetails(
    months.join(' to '),
    `${formatNumber(hours)} hours`,
    omittedCount > 0 && `Leaves out ${formatCount(omittedCount, 'case')} with no hours entered`,
  );
}
