import { useNavigation } from '@react-navigation/native';
import { useRecords } from '../../hooks/useRecords';
import { SectionHeader } from '../common';
import { HazardRow } from '../hazards/HazardRow';

/** The open hazards that this item's failed inspections created. */
export function EquipmentHazards({ equipmentId }) {
  const navigation = useNavigation();
  const hazards = useRecords('hazard').filter(
    (hazard) => hazard.equipmentId === equipmentId && hazard.status === 'open',
  );
  if (hazards.length === 0) return null;
  return (
    <>
      <SectionHeader title="Open hazards" />
      {hazards.map((hazard) => (
        <HazardRow
          key={hazard.id}
          hazard={hazard}
          onPress={() => navigation.navigate('HazardDetail', { id: hazard.id })}
        />
      ))}
    </>
  );
}
