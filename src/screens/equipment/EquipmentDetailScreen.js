import { canReturnToService } from '../../../domain/equipment';
import { Button, ButtonRow, IconButton, Screen } from '../../components/common';
import { EquipmentHazards } from '../../components/equipment/EquipmentHazards';
import {
  EquipmentStatusActions,
  ReturnToServiceButton,
} from '../../components/equipment/EquipmentStatusActions';
import { EquipmentFacts, EquipmentSummary } from '../../components/equipment/EquipmentSummary';
import { InspectionHistory } from '../../components/equipment/InspectionHistory';
import { ServiceBanner } from '../../components/equipment/ServiceBanner';
import { DeleteRecordButton } from '../../components/records/DeleteRecordButton';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { useEquipmentEntry } from '../../hooks/useEquipment';
import { useInspectionDraft } from '../../hooks/useInspections';
import { useHasPermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';

function EquipmentDetail({ equipment, navigation }) {
  const { id, status } = equipment;
  const entry = useEquipmentEntry(equipment);
  const canManage = useHasPermission('manageEquipment');
  const inspectionDraft = useInspectionDraft({ equipmentId: id });
  const syncNow = useSyncNow();
  const isReturnable = canManage && status === 'out_of_service' && canReturnToService(equipment);

  const openForm = () => navigation.navigate('EquipmentForm', { id });
  const openInspection = () =>
    navigation.navigate('InspectionForm', { initialValues: { equipmentId: id } });

  return (
    <Screen
      title="Equipment"
      right={
        canManage && <IconButton icon="create-outline" label="Edit equipment" onPress={openForm} />
      }
      onRefresh={syncNow}
      footer={
        status !== 'retired' && (
          <ButtonRow>
            <Button
              variant={isReturnable ? 'secondary' : 'primary'}
              title={inspectionDraft ? 'Continue inspection' : 'Inspect'}
              onPress={openInspection}
            />
            {isReturnable && <ReturnToServiceButton equipment={equipment} />}
          </ButtonRow>
        )
      }
    >
      <EquipmentSummary entry={entry} />
      <ServiceBanner equipment={equipment} />
      <EquipmentFacts entry={entry} />
      <EquipmentHazards equipmentId={id} />
      <InspectionHistory entry={entry} />
      {canManage && <EquipmentStatusActions equipment={equipment} onEdit={openForm} />}
      <DeleteRecordButton entity="equipment" id={id} noun="item" />
    </Screen>
  );
}

export function EquipmentDetailScreen({ navigation, route }) {
  const equipment = useRecord('equipment', route.params.id);
  if (!equipment) return <MissingRecordScreen title="Equipment" noun="item" />;
  return <EquipmentDetail equipment={equipment} navigation={navigation} />;
}
