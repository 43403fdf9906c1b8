import { useNavigation } from '@react-navigation/native';
import { useInspections } from '../../hooks/useInspections';
import { Card, EmptyState, ListGroup, SectionHeader, TextLink } from '../common';
import { InspectionRow } from './InspectionRow';

const RECENT_INSPECTION_COUNT = 5;

/** An item's latest inspections, with a link to all of them. */
export function InspectionHistory({ entry }) {
  const navigation = useNavigation();
  const inspections = useInspections(entry.id).slice(0, RECENT_INSPECTION_COUNT);
  const wasInspected = Boolean(entry.equipment.lastPassedAt ?? entry.equipment.lastFailedAt);
  const openHistory = () => navigation.navigate('InspectionList', { equipmentId: entry.id });
  return (
    <>
      <SectionHeader
        title="Inspections"
        right={wasInspected && <TextLink title="See all" onPress={openHistory} />}
      />
      {inspections.length === 0 ? (
        <Card>
          <EmptyState
            isCompact
            icon="shield-checkmark-outline"
            title={wasInspected ? 'No recent inspections' : 'No inspections yet'}
          />
        </Card>
      ) : (
        <ListGroup>
          {inspections.map((inspection) => (
            <InspectionRow
              key={inspection.id}
              inspection={inspection}
              entry={entry}
              onPress={() => navigation.navigate('InspectionDetail', { id: inspection.id })}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
