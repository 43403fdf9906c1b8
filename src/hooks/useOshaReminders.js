import { useMemo } from 'react';
import {
  getRecordingDeadline,
  listCaseReports,
  listIncidentReports,
} from '../../domain/osha/deadlines';
import { groupByField } from '../utils/groupByField';
import { useRecords } from './useRecords';

const compareByDueTime = (left, right) => left.dueAt.localeCompare(right.dueAt);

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
