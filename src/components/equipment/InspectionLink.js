import { useNavigation } from '@react-navigation/native';
import { useRecord } from '../../hooks/useRecords';
import { ListGroup, ListRow } from '../common';

/** On a hazard that a failed inspection opened: what failed, and links to both records. */
export function InspectionLink({ hazard }) {
  const navigation = useNavigation();
  const equipment = useRecord('equipment', hazard.equipmentId);
  const inspection = useRecord('inspection', hazard.inspectionId);
  if (!equipment) return null;
  const failures = inspection?.items.filter(({ result }) => result === 'fail') ?? [];
  return (
    <ListGroup>
      {failures.map(({ label, note }, index) => (
        <ListRow
          key={index}
          icon="close-circle"
          tone="danger"
          title={label}
          subtitle={note}
          onPress={() => navigation.navigate('InspectionDetail', { id: inspection.id })}
        />
      ))}
      <ListRow
        icon="construct-outline"
        title={equipment.name}
        subtitle={`Tag ${equipment.tagCode}`}
        onPress={() => navigation.navigate('EquipmentDetail', { id: equipment.id })}
      />
    </ListGroup>
  );
}
