import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';
import { OSHA_PHONE_NUMBER, SEVERE_EVENT_STYLES } from '../../config/osha';
import { useKeepsOshaRecords } from '../../hooks/useOsha';
import { useServices } from '../../hooks/useServices';
import { useSiteTimeZone } from '../../hooks/useSiteTime';
import { formatDateTime } from '../../utils/siteTime';
import { Button, ButtonRow, Card, showToast, Text } from '../common';

const callOsha = () =>
  Linking.openURL(`tel:${OSHA_PHONE_NUMBER}`).catch(() =>
    showToast({ tone: 'danger', title: `This device can’t call. Dial ${OSHA_PHONE_NUMBER}.` }),
  );

function ReportPrompt({ report, isLinked }) {
  const { outcome, deadlineHours, dueAt, siteId, route, id } = report;
  const navigation = useNavigation();
  const { clock } = useServices();
  const canRecordCall = useKeepsOshaRecords();
  const dueTime = formatDateTime(dueAt, useSiteTimeZone(siteId));
  const isOverdue = new Date(dueAt) < clock.now();
  return (
    <Card tone="danger" icon="call" title={`Report to OSHA within ${deadlineHours} hours`}>
      <Text variant="heading" tone="danger">
        {`${SEVERE_EVENT_STYLES[outcome].label}: ${isOverdue ? 'was due' : 'due'} by ${dueTime}`}
      </Text>
      <Text variant="secondary" tone="danger">
        {`Midrail doesn’t report to OSHA, so call them yourself. ${canRecordCall ? 'Then note' : 'An admin then notes'} the call in the person’s case.`}
      </Text>
      <ButtonRow>
        <Button
          isCompact
          variant="danger"
          icon="call"
          title={OSHA_PHONE_NUMBER}
          label={`Call ${OSHA_PHONE_NUMBER}`}
          onPress={callOsha}
        />
        {isLinked && (
          <Button
            isCompact
            variant="secondary"
            title="See details"
            onPress={() => navigation.navigate(route, { id })}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

/** With `isLinked`, each prompt opens the record that its `route` and `id` name. */
export const ReportPrompts = ({ reports, isLinked }) =>
  reports.map((report) => (
    <ReportPrompt key={`${report.id}/${report.outcome}`} report={report} isLinked={isLinked} />
  ));
