import { useNavigation } from '@react-navigation/native';
import { canInvestigateIncident } from '../../../domain/entities/incident';
import { LIMITS } from '../../../domain/limits';
import { createSevereEvents } from '../../../domain/osha/deadlines';
import { truncateText } from '../../../domain/truncateText';
import { useHasPermission, useMember } from '../../hooks/useMember';
import { useIsOshaEnabled, useKeepsOshaRecords } from '../../hooks/useOsha';
import { useOshaReminders } from '../../hooks/useOshaReminders';
import { useRecords } from '../../hooks/useRecords';
import { useSiteTimeZone } from '../../hooks/useSiteTime';
import { getSiteDate } from '../../utils/siteTime';
import { Button, SectionHeader } from '../common';
import { InjuryCaseRow } from './InjuryCaseRow';
import { CaseDueBanner } from './OshaReminders';
import { ReportPrompts } from './ReportPrompts';

function createCaseValues(incident, incidentCases, timeZone) {
  const recordedNames = incidentCases.map(({ employeeName }) => employeeName);
  return {
    incidentId: incident.id,
    siteId: incident.siteId,
    employeeName: incident.peopleInvolved.find((name) => !recordedNames.includes(name)) ?? '',
    injuryDate: getSiteDate(incident.occurredAt, timeZone),
    // iOS ignores every key, backspace included, in a field whose text exceeds its `maxLength`.
    description: truncateText(incident.description, LIMITS.sentenceLength),
    incidentAt: incident.occurredAt,
    severeEvents: incidentCases.length === 0 ? createSevereEvents(incident) : [],
  };
}

/** A supervisor can't see whether the call was noted, so theirs lasts until the investigation starts. */
export function IncidentReportPrompts({ incident }) {
  const member = useMember();
  const isEnabled = useIsOshaEnabled();
  const canSeeCases = useHasPermission('manageInjuryCases');
  const { dueReports } = useOshaReminders();
  const isShown =
    canSeeCases || (canInvestigateIncident(member, incident) && incident.status === 'open');
  if (!isEnabled || !isShown) return null;
  return (
    <ReportPrompts reports={dueReports.filter(({ incidentId }) => incidentId === incident.id)} />
  );
}

export function IncidentCases({ incident }) {
  const navigation = useNavigation();
  const keepsRecords = useKeepsOshaRecords();
  const timeZone = useSiteTimeZone(incident.siteId);
  const incidentCases = useRecords('injuryCase').filter(
    ({ incidentId }) => incidentId === incident.id,
  );
  const dueCase = useOshaReminders().dueCases.find((entry) => entry.incident.id === incident.id);
  if (!keepsRecords || (!incident.injury && incidentCases.length === 0)) return null;

  const openForm = () =>
    navigation.navigate('InjuryCaseForm', {
      initialValues: createCaseValues(incident, incidentCases, timeZone),
    });

  return (
    <>
      <SectionHeader title="OSHA cases · admins only" />
      {dueCase && <CaseDueBanner dueCase={dueCase} title="Add a case for each injured person" />}
      {incidentCases.map((injuryCase) => (
        <InjuryCaseRow key={injuryCase.id} injuryCase={injuryCase} />
      ))}
      <Button
        variant="secondary"
        icon="add"
        title={dueCase ? 'Add a case' : 'Add another person’s case'}
        onPress={openForm}
      />
    </>
  );
}
