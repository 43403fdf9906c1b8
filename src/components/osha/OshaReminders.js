import { useNavigation } from '@react-navigation/native';
import { useKeepsOshaRecords } from '../../hooks/useOsha';
import { useOshaReminders } from '../../hooks/useOshaReminders';
import { useSiteDate, useSiteTimeZone } from '../../hooks/useSiteTime';
import { formatCount } from '../../utils/formatCount';
import { formatDueDate } from '../../utils/formatDueDate';
import { getSiteDate } from '../../utils/siteTime';
import { Banner } from '../common';
import { ReportPrompts } from './ReportPrompts';

export function CaseDueBanner({ dueCase: { incident, dueAt }, title, onPress }) {
  const dueDate = getSiteDate(dueAt, useSiteTimeZone(incident.siteId));
  const today = useSiteDate(incident.siteId);
  return (
    <Banner
      tone={dueDate < today ? 'danger' : 'warning'}
      icon="time"
      title={title}
      message={`${formatDueDate(dueDate, today)}. A recordable case goes on the log within 7 days.`}
      onPress={onPress}
    />
  );
}

function DueReminders() {
  const navigation = useNavigation();
  const { dueReports, dueCases } = useOshaReminders();
  const [firstDueCase] = dueCases;
  return (
    <>
      <ReportPrompts reports={dueReports} isLinked />
      {firstDueCase && (
        <CaseDueBanner
          dueCase={firstDueCase}
          title={`${formatCount(dueCases.length, 'injury', 'injuries')} to classify for OSHA`}
          onPress={() => navigation.navigate('IncidentDetail', { id: firstDueCase.incident.id })}
        />
      )}
    </>
  );
}

/** An admin's deadlines at every site. */
export const OshaReminders = () => useKeepsOshaRecords() && <DueReminders />;
