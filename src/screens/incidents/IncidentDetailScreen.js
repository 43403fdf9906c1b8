import { canInvestigateIncident, hasSevereOutcome } from '../../../domain/entities/incident';
import { IconButton, ListRow, Screen } from '../../components/common';
import { ControlActions } from '../../components/controlActions/ControlActions';
import { CallNowBanner } from '../../components/incidents/CallNowBanner';
import { DeliveryBanner } from '../../components/incidents/DeliveryBanner';
import { IncidentFindings } from '../../components/incidents/IncidentFindings';
import { IncidentSummary } from '../../components/incidents/IncidentSummary';
import { IncidentTimeline } from '../../components/incidents/IncidentTimeline';
import { IncidentCases, IncidentReportPrompts } from '../../components/osha/IncidentCases';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { DeleteRecordButton } from '../../components/records/DeleteRecordButton';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { OlderRecordBanner } from '../../components/records/OlderRecordBanner';
import { ReportFacts } from '../../components/records/ReportFacts';
import { ShareRecordButton } from '../../components/records/ShareRecordButton';
import { StatusButtons } from '../../components/records/StatusButtons';
import { useControlActions } from '../../hooks/useControlActions';
import { useMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';

const TRANSITIONS = {
  open: [
    { status: 'closed', title: 'Close incident', variant: 'secondary' },
    { status: 'investigating', title: 'Investigate' },
  ],
  investigating: [{ status: 'closed', title: 'Close incident' }],
  closed: [{ status: 'investigating', title: 'Reopen', variant: 'secondary' }],
};

export function IncidentDetailScreen({ navigation, route }) {
  const { id, isJustReported } = route.params;
  const incident = useRecord('incident', id);
  const actions = useControlActions('incidentId', id);
  const member = useMember();
  const syncNow = useSyncNow();
  if (!incident) return <MissingRecordScreen title="Incident" noun="incident" />;

  const { siteId, reporterId, status, peopleInvolved } = incident;
  const canInvestigate = !incident.isOlder && canInvestigateIncident(member, incident);
  const canEdit = canInvestigate && status !== 'closed';
  const needsCall = hasSevereOutcome(incident) && status === 'open' && reporterId === member.id;
  const openForm = () => navigation.navigate('IncidentForm', { id });

  return (
    <Screen
      title="Incident"
      right={
        <>
          {canEdit && <IconButton icon="create-outline" label="Edit incident" onPress={openForm} />}
          <ShareRecordButton entity="incident" record={incident} />
        </>
      }
      footer={
        canInvestigate && (
          <StatusButtons
            entity="incident"
            record={incident}
            transitions={TRANSITIONS}
            actionNoun="corrective action"
          />
        )
      }
      onRefresh={syncNow}
    >
      {needsCall && <CallNowBanner />}
      <IncidentReportPrompts incident={incident} />
      <DeliveryBanner incidentId={id} isJustReported={isJustReported} />
      <OlderRecordBanner record={incident} />
      <IncidentSummary incident={incident} />
      <PhotoGallery photoKeys={incident.photoKeys} />
      <ReportFacts siteId={siteId} time={incident.occurredAt} authorId={reporterId}>
        {peopleInvolved.length > 0 && (
          <ListRow
            icon="people-outline"
            title={peopleInvolved.join(', ')}
            subtitle="People involved"
          />
        )}
      </ReportFacts>
      <IncidentCases incident={incident} />
      <IncidentFindings incident={incident} canEdit={canEdit} />
      {(canEdit || actions.length > 0) && (
        <ControlActions
          title="Corrective actions"
          parentField="incidentId"
          parent={incident}
          canManage={canEdit}
        />
      )}
      <IncidentTimeline incident={incident} canAddNote={canInvestigate} />
      <DeleteRecordButton entity="incident" id={id} noun="incident" />
    </Screen>
  );
}
