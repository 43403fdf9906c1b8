import { canChangeHazardStatus, canEditHazard } from '../../../domain/entities/hazard';
import { Banner, Card, IconButton, Screen, Text } from '../../components/common';
import { ControlActions } from '../../components/controlActions/ControlActions';
import { InspectionLink } from '../../components/equipment/InspectionLink';
import { HazardAssignment } from '../../components/hazards/HazardAssignment';
import { HazardHistory } from '../../components/hazards/HazardHistory';
import { HazardStatusButtons } from '../../components/hazards/HazardStatusButtons';
import { HazardSummary } from '../../components/hazards/HazardSummary';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { DeleteRecordButton } from '../../components/records/DeleteRecordButton';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { OlderRecordBanner } from '../../components/records/OlderRecordBanner';
import { ShareRecordButton } from '../../components/records/ShareRecordButton';
import { useMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';
import { useUnsentCreation } from '../../hooks/useUnsentCreation';

export function HazardDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const hazard = useRecord('hazard', id);
  const unsentInspection = useUnsentCreation(hazard?.inspectionId);
  const member = useMember();
  const syncNow = useSyncNow();
  if (!hazard) return <MissingRecordScreen title="Hazard" noun="hazard" />;

  // The server creates a failed inspection's hazard, so it cannot be changed before that is sent.
  const isReadOnly = Boolean(unsentInspection) || hazard.isOlder;
  const canEdit = !isReadOnly && canEditHazard(member, hazard) && hazard.status !== 'closed';
  const openForm = () => navigation.navigate('HazardForm', { id });

  return (
    <Screen
      title="Hazard"
      right={
        <>
          {canEdit && <IconButton icon="create-outline" label="Edit hazard" onPress={openForm} />}
          <ShareRecordButton entity="hazard" record={hazard} />
        </>
      }
      footer={
        !isReadOnly &&
        canChangeHazardStatus(member, hazard) && <HazardStatusButtons hazard={hazard} />
      }
      onRefresh={syncNow}
    >
      <OlderRecordBanner record={hazard} />
      <HazardSummary hazard={hazard} />
      {Boolean(unsentInspection) && (
        <Banner
          icon="cloud-upload"
          message="You can change this hazard once its inspection is sent."
        />
      )}
      <InspectionLink hazard={hazard} />
      <PhotoGallery photoKeys={hazard.photoKeys} />
      <HazardAssignment hazard={hazard} canEdit={canEdit} />
      {hazard.controlPlan !== '' && (
        <Card title="Control plan">
          <Text>{hazard.controlPlan}</Text>
        </Card>
      )}
      <ControlActions parentField="hazardId" parent={hazard} canManage={canEdit} />
      <HazardHistory hazard={hazard} />
      {!isReadOnly && <DeleteRecordButton entity="hazard" id={id} noun="hazard" />}
    </Screen>
  );
}
