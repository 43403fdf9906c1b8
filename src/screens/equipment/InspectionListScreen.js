import { useState } from 'react';
import { createRecordMatcher } from '../../../domain/search';
import { EmptyState, ListGroup, ListScreen } from '../../components/common';
import { InspectionRow } from '../../components/equipment/InspectionRow';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { OlderSearchFooter } from '../../components/records/OlderSearchFooter';
import { useEquipmentEntry } from '../../hooks/useEquipment';
import { useInspections } from '../../hooks/useInspections';
import { useGetMemberName } from '../../hooks/useMembers';
import { useOlderSearch } from '../../hooks/useOlderSearch';
import { useRecord } from '../../hooks/useRecords';

function InspectionList({ equipment, navigation }) {
  const entry = useEquipmentEntry(equipment);
  const getMemberName = useGetMemberName();
  const [query, setQuery] = useState('');
  const storedInspections = useInspections(equipment.id);
  const olderSearch = useOlderSearch('inspection', storedInspections, {
    query,
    equipmentId: equipment.id,
  });

  return (
    <ListScreen
      title={`Inspections of ${equipment.name}`}
      search={{ value: query, onChange: setQuery, placeholder: 'Fault, note, name' }}
      items={olderSearch.records.filter(createRecordMatcher('inspection', query, getMemberName))}
      renderItem={(inspection) => (
        <ListGroup>
          <InspectionRow
            inspection={inspection}
            entry={entry}
            onPress={() => navigation.navigate('InspectionDetail', { id: inspection.id })}
          />
        </ListGroup>
      )}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title={olderSearch.status === 'complete' ? 'No inspections' : 'No recent inspections'}
        />
      }
      listFooter={<OlderSearchFooter search={olderSearch} />}
    />
  );
}

export function InspectionListScreen({ navigation, route }) {
  const equipment = useRecord('equipment', route.params.equipmentId);
  if (!equipment) return <MissingRecordScreen title="Inspections" noun="item" />;
  return <InspectionList equipment={equipment} navigation={navigation} />;
}
