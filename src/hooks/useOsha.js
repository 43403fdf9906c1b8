import { useMemo } from 'react';
import {
  getRecordingDeadline,
  listCaseReports,
  listIncidentReports,
} from '../../domain/osha/deadlines';
import { getYear, selectYearCases } from '../../domain/osha/log';
import { listYearMonths, getMonth } from '../../domain/osha/rates';
import { groupByField } from '../utils/groupByField';
import { getSiteDate } from '../utils/siteTime';
import { useHasPermission, useOrganization } from './useMember';
import { useRecords } from './useRecords';
import { useSiteDate } from './useSites';

const RETAINED_YEAR_COUNT = 5;

const compareByDueTime = (left, right) => left.dueAt.localeCompare(right.dueAt);

export const useIsOshaEnabled = () => Boolean(useOrganization()?.isOshaEnabled);

/** True for an admin of an organization that keeps OSHA records. */
export function useKeepsOshaRecords() {
  const canManageCases = useHasPermission('manageInjuryCases');
  return useIsOshaEnabled() && canManageCases;
}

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

/** Returns the cases and hours of `year` at `sites`. */
export function useYearRecords(year, sites) {
  const injuryCases = useRecords('injuryCase');
  const listSiteEntries = groupByField(useRecords('siteHours'), 'siteId');
  const today = useSiteDate();
  const siteIds = sites.map(({ id }) => id);
  return {
    injuryCases: selectYearCases(injuryCases, { year, siteIds }),
    hoursEntries: siteIds.flatMap(listSiteEntries).filter(({ month }) => getYear(month) === year),
    missingMonthCount: sites
      .filter((site) => !site.archived)
      .reduce(
        (sum, site) => sum + countMissingMonths(site, listSiteEntries(site.id), year, today),
        0,
      ),
  };
}

function listReminders(incidents, injuryCases) {
  const injuries = incidents.filter(({ injury }) => injury);
  const listCases = groupByField(injuryCases, 'incidentId');
  const attachSource = (reports, route, { id, siteId }, incidentId) =>
    reports.map((report) => ({ ...report, route, id, siteId, incidentId }));
  const dueReports = [
    ...injuries.flatMap((incident) =>
      attachSource(
        listIncidentReports(incident, listCases(incident.id)),
        'IncidentDetail',
        incident,
        incident.id,
      ),
    ),
    ...injuryCases.flatMap((injuryCase) =>
      attachSource(
        listCaseReports(injuryCase),
        'InjuryCaseDetail',
        injuryCase,
        injuryCase.incidentId,
      ),
    ),
  ];
  const dueCases = injuries
    .filter((incident) => listCases(incident.id).length === 0)
    .map((incident) => ({ incident, dueAt: getRecordingDeadline(incident) }));
  return {
    dueReports: dueReports.sort(compareByDueTime),
    dueCases: dueCases.sort(compareByDueTime),
  };
}

/** Returns `dueReports`, to be made to OSHA, and `dueCases`, the injuries that have no case yet. */
export function useOshaReminders() {
  const incidents = useRecords('incident');
  const injuryCases = useRecords('injuryCase');
  return useMemo(() => listReminders(incidents, injuryCases), [incidents, injuryCases]);
}
