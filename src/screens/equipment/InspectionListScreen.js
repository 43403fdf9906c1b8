import { Button, EmptyState, ListGroup, ListScreen } from '../../components/common';
import { InspectionRow } from '../../components/equipment/InspectionRow';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { useEquipmentEntry } from '../../hooks/useEquipment';
import { useInspectionHistory } from '../../hooks/useInspections';
import { useRecord } from '../../hooks/useRecords';
import { useIsOnline } from '../../hooks/useSync';

function InspectionList({ equipment, navigation }) {
  const entry = useEquipmentEntry(equipment);
  const isOnline = useIsOnline();
  const { inspections, isComplete, loadOlder } = useInspectionHistory(equipment.id);

  function openInspection(inspection) {
    const olderRecord = inspection.isOlder ? inspection : undefined;
    navigation.navigate('InspectionDetail', { id: inspection.id, olderRecord });
  }

  return (
    <ListScreen
      title={`Inspections of ${equipment.name}`}
      items={inspections}
      renderItem={(inspection) => (
        <ListGroup>
          <InspectionRow
            inspection={inspection}
            entry={entry}
            onPress={() => openInspection(inspection)}
          />
        </ListGroup>
      )}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title={isComplete ? 'No inspections' : 'No recent inspections'}
        />
      }
      listFooter={
        !isComplete && (
          <Button
            variant="secondary"
            title={isOnline ? 'Load older inspections' : 'Older inspections need a connection'}
            isDisabled={!isOnline}
            onPress={loadOlder}
          />
        )
      }
    />
  );
}

export function InspectionListScreen({ navigation, route }) {
  const equipment = useRecord('equipment', route.params.equipmentId);
  if (!equipment) return <MissingRecordScreen title="Inspections" noun="item" />;
  return <InspectionList equipment={equipment} navigation={navigation} />;
}
