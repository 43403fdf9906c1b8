/** The words for TRIR and DART, on screens and in the Insights PDF. */
import { INDUSTRY_RATES, INDUSTRY_RATES_YEAR } from '../../domain/osha/industryRates';
import { formatCount } from './formatCount';
import { formatNumber } from './formatNumber';
import { joinDetails } from './joinDetails';
import { formatDate } from './siteTime';

export const RATES_EXPLANATION = `TRIR counts recordable cases per 100 full-time workers. DART counts those with days away or restricted work. Industry rates: U.S. Bureau of Labor Statistics, ${INDUSTRY_RATES_YEAR}.`;

function getComparisonStyle(rate, industryRate) {
  if (rate === null) return { tone: 'neutral' };
  return rate > industryRate
    ? { tone: 'warning', icon: 'warning' }
    : { tone: 'success', icon: 'checkmark-circle' };
}

function describeRate(label, rate, caseCount, industryRate) {
  return {
    label,
    value: rate === null ? '–' : rate.toFixed(2),
    caption: formatCount(caseCount, 'case'),
    badge: {
      label: `Industry ${industryRate.toFixed(1)}`,
      ...getComparisonStyle(rate, industryRate),
    },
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
