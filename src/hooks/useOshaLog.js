import { useMemo } from 'react';
import { getYear, selectYearCases } from '../../domain/osha/log';
import { computeRecentRates, getMonth, listYearMonths } from '../../domain/osha/rates';
import { groupByField } from '../utils/groupByField';
import { getSiteDate } from '../utils/siteTime';
import { useKeepsOshaRecords } from './useOsha';
import { useRecords } from './useRecords';
import { useSiteDate } from './useSiteTime';

const RETAINED_YEAR_COUNT = 5;

/** Returns the options for this year, the five that OSHA may ask for, and any earlier with a case. */
export function useYearOptions() {
  const currentYear = getYear(useSiteDate());
  const caseYears = useRecords('injuryCase').map(({ injuryDate }) => getYear(injuryDate));
  const retainedYears = Array.from(
    { length: RETAINED_YEAR_COUNT + 1 },
    (_value, index) => currentYear - index,
  );
  return [...new Set([...retainedYears, ...caseYears])]
    .sort((left, right) => right - left)
    .map((year) => ({ value: year, label: String(year) }));
}

/** Archived sites are included, because their records must stay available. */
export function useLogSites() {
  const sites = useRecords('site');
  return useMemo(
    () => [...sites].sort((left, right) => left.name.localeCompare(right.name)),
    [sites],
  );
}

/** Counts the site's finished months of `year` without hours, from its first month in use. */
function countMissingMonths(site, siteEntries, year, today) {
  const enteredMonths = siteEntries.map(({ month }) => month);
  const [firstMonth] = [
    ...enteredMonths,
    getMonth(getSiteDate(site.createdAt, site.timeZone)),
  ].sort();
  return listYearMonths(year).filter(
    (month) => month >= firstMonth && month < getMonth(today) && !enteredMonths.includes(month),
  ).length;
}

/** Returns the cases and hours of `year` at `sites`, and which of those sites lack hours. */
export function useYearRecords(year, sites) {
  const injuryCases = useRecords('injuryCase');
  const listSiteEntries = groupByField(useRecords('siteHours'), 'siteId');
  const today = useSiteDate();
  const siteIds = sites.map(({ id }) => id);
  const countSiteMissingMonths = (site) =>
    site.archived ? 0 : countMissingMonths(site, listSiteEntries(site.id), year, today);
  return {
    injuryCases: selectYearCases(injuryCases, { year, siteIds }),
    hoursEntries: siteIds.flatMap(listSiteEntries).filter(({ month }) => getYear(month) === year),
    missingMonthCount: sites.reduce((sum, site) => sum + countSiteMissingMonths(site), 0),
    incompleteSites: sites.filter((site) => countSiteMissingMonths(site) > 0),
  };
}

/** Returns `computeRecentRates` at `siteId` or at all sites. Null unless the member keeps the log. */
export function useRecentRates(siteId) {
  const isAtSite = (record) => !siteId || record.siteId === siteId;
  const injuryCases = useRecords('injuryCase').filter(isAtSite);
  const entries = useRecords('siteHours').filter(isAtSite);
  return useKeepsOshaRecords() ? computeRecentRates(injuryCases, entries) : null;
}
