import { isPrivacyCase, isRecordable } from '../../../domain/osha/classification';
import { countCaseDays, isCountingDays, MAX_COUNTED_DAYS } from '../../../domain/osha/dayCounts';
import { listCaseReports } from '../../../domain/osha/deadlines';
import { getCaseNumber } from '../../../domain/osha/log';
import {
  Badge,
  Card,
  Grid,
  IconButton,
  ListGroup,
  ListRow,
  MetricTile,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/common';
import { ClassificationBanner } from '../../components/osha/ClassificationBanner';
import { ReportPrompts } from '../../components/osha/ReportPrompts';
import { DeleteRecordButton } from '../../components/records/DeleteRecordButton';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { SyncStateBadge } from '../../components/sync/SyncStateBadge';
import {
  CASE_TYPE_STYLES,
  FINDING_STYLES,
  SEVERE_EVENT_STYLES,
  TREATMENT_OPTIONS,
} from '../../config/osha';
import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useRecord } from '../../hooks/useRecords';
import { useSiteDate } from '../../hooks/useSiteTime';
import { useSyncNow } from '../../hooks/useSync';
import { joinDetails } from '../../utils/joinDetails';
import { formatDate } from '../../utils/siteTime';

function DayCounts({ injuryCase }) {
  const today = useSiteDate(injuryCase.siteId);
  const { daysAway, daysRestricted } = countCaseDays(injuryCase, today);
  const isCapped = daysAway + daysRestricted === MAX_COUNTED_DAYS;
  return (
    <>
      <Grid minItemWidth={130}>
        <MetricTile label="Days away" value={daysAway} />
        <MetricTile label="Days restricted" value={daysRestricted} />
      </Grid>
      {isCapped && (
        <Text variant="secondary">{`The count stops at ${MAX_COUNTED_DAYS} days in all.`}</Text>
      )}
      {isCountingDays(injuryCase, today) && (
        <Text variant="secondary">Still counting. Edit the case to add the return date.</Text>
      )}
    </>
  );
}

function CaseFacts({ injuryCase, navigation }) {
  const { siteId, incidentId, injuryDate, location, treatments, findings, severeEvents } =
    injuryCase;
  const site = useRecord('site', siteId);
  const formatSiteTime = useFormatSiteTime(siteId);
  return (
    <ListGroup>
      <ListRow
        icon="calendar-outline"
        title={formatDate(injuryDate)}
        subtitle="Date of injury or onset"
      />
      <ListRow icon="location-outline" title={location} subtitle={site?.name} />
      {treatments.length === 0 && (
        <ListRow icon="bandage-outline" title="None" subtitle="Care given or advised" />
      )}
      {TREATMENT_OPTIONS.filter(({ value }) => treatments.includes(value)).map(
        ({ value, label, description }) => (
          <ListRow key={value} icon="bandage-outline" title={label} subtitle={description} />
        ),
      )}
      {findings.map((finding) => (
        <ListRow
          key={finding}
          icon="pulse"
          title={FINDING_STYLES[finding].label}
          subtitle="Diagnosis or event"
        />
      ))}
      {severeEvents.map(({ outcome, occurredAt, reportedAt }) => (
        <ListRow
          key={outcome}
          icon="alert-circle-outline"
          tone="danger"
          title={SEVERE_EVENT_STYLES[outcome].label}
          subtitle={joinDetails(
            formatSiteTime(occurredAt),
            reportedAt && `An admin noted telling OSHA: ${formatSiteTime(reportedAt)}`,
          )}
        />
      ))}
      {incidentId && (
        <ListRow
          icon="medkit-outline"
          title="See the incident"
          onPress={() => navigation.navigate('IncidentDetail', { id: incidentId })}
        />
      )}
    </ListGroup>
  );
}

export function InjuryCaseDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const injuryCase = useRecord('injuryCase', id);
  const syncNow = useSyncNow();
  if (!injuryCase) return <MissingRecordScreen title="Case" noun="case" />;

  const { siteId, employeeName, jobTitle, description, caseType, absences } = injuryCase;
  const openForm = () => navigation.navigate('InjuryCaseForm', { id });

  return (
    <Screen
      title={`Case ${getCaseNumber(injuryCase)}`}
      right={<IconButton icon="create-outline" label="Edit case" onPress={openForm} />}
      onRefresh={syncNow}
    >
      <ReportPrompts
        reports={listCaseReports(injuryCase).map((report) => ({ ...report, id, siteId }))}
      />
      <Card>
        <Row wrap>
          <Badge label={CASE_TYPE_STYLES[caseType].label} tone="neutral" />
          {isPrivacyCase(injuryCase) && (
            <Badge icon="lock-closed" label="Privacy case" tone="info" />
          )}
          <SyncStateBadge record={injuryCase} />
        </Row>
        <Stack gap="xxs">
          <Text variant="title" role="heading">
            {employeeName}
          </Text>
          <Text color="textSecondary">{jobTitle}</Text>
        </Stack>
        <Text>{description}</Text>
      </Card>
      <ClassificationBanner classification={injuryCase.classification} />
      {isRecordable(injuryCase) && absences.length > 0 && <DayCounts injuryCase={injuryCase} />}
      <CaseFacts injuryCase={injuryCase} navigation={navigation} />
      {isRecordable(injuryCase) && (
        <Text variant="secondary">
          OSHA also requires form 301, or an equivalent, within 7 days. Midrail doesn’t make that
          form.
        </Text>
      )}
      <DeleteRecordButton entity="injuryCase" id={id} noun="case" />
    </Screen>
  );
}
