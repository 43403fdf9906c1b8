import { isRecordable } from './classification.js';

/** The hours that 100 full-time workers work in a year. */
const BASE_HOURS = 200_000;
const DART_CLASSES = ['days_away', 'restricted'];

const toMonthIndex = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

const toMonth = (monthIndex) =>
  `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}-01`;

/** A month is named by its first date. */
export const getMonth = (date) => `${date.slice(0, 7)}-01`;

export const addMonths = (month, monthCount) => toMonth(toMonthIndex(month) + monthCount);

export const listYearMonths = (year) =>
  Array.from({ length: 12 }, (_value, index) => toMonth(year * 12 + index));

/** Totals `siteHours` records. The average is over the months entered, rounded up as OSHA asks. */
export function sumSiteHours(entries) {
  const sumField = (field) => entries.reduce((sum, entry) => sum + entry[field], 0);
  const monthCount = new Set(entries.map(({ month }) => month)).size;
  return {
    monthCount,
    hours: sumField('hours'),
    averageEmployees: monthCount === 0 ? 0 : Math.ceil(sumField('averageEmployees') / monthCount),
  };
}

/** Returns TRIR and DART with their case counts. Without hours, both rates are null. */
export function computeRates(injuryCases, hours) {
  const recordableCount = injuryCases.filter(isRecordable).length;
  const dartCount = injuryCases.filter(({ classification }) =>
    DART_CLASSES.includes(classification),
  ).length;
  const toRate = (caseCount) => (hours > 0 ? (caseCount * BASE_HOURS) / hours : null);
  return { recordableCount, dartCount, trir: toRate(recordableCount), dart: toRate(dartCount) };
}

/**
 * Returns the rates of up to 12 months, ending with the last that has hours, or null if none has.
 * A case counts only against the hours of its own site and month. `omittedCount` is the number of
 * recordable cases since `firstMonth` that have no such hours.
 */
export function computeRecentRates(injuryCases, entries) {
  const months = entries.map(({ month }) => month).sort();
  const lastMonth = months.at(-1);
  if (!lastMonth) return null;
  const firstMonth = months.find((month) => month > addMonths(lastMonth, -12));
  const recentEntries = entries.filter(({ month }) => month >= firstMonth);
  const recentCases = injuryCases.filter(({ injuryDate }) => injuryDate >= firstMonth);
  const enteredKeys = new Set(recentEntries.map(({ siteId, month }) => `${siteId}/${month}`));
  const hasHours = ({ siteId, injuryDate }) => enteredKeys.has(`${siteId}/${getMonth(injuryDate)}`);

  const { hours } = sumSiteHours(recentEntries);
  const rates = computeRates(recentCases.filter(hasHours), hours);
  const omittedCount = recentCases.filter(isRecordable).length - rates.recordableCount;
  return { firstMonth, lastMonth, hours, omittedCount, ...rates };
}
