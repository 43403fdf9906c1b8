import { getInspectionHazardId } from '../../../domain/entities/inspection';
import {
  Badge,
  Card,
  ListGroup,
  ListRow,
  Row,
  Screen,
  SectionHeader,
  Stack,
  Text,
} from '../../components/common';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { DeleteRecordButton } from '../../components/records/DeleteRecordButton';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { OlderRecordBanner } from '../../components/records/OlderRecordBanner';
import { ShareRecordButton } from '../../components/records/ShareRecordButton';
import { ReportSyncBadge } from '../../components/records/ReportSyncBadge';
import {
  INSPECTION_KIND_LABELS,
  INSPECTION_RESULT_STYLES,
  RESULT_STYLES,
} from '../../config/equipment';
import { useGetMemberName } from '../../hooks/useMembers';
import { useRecord } from '../../hooks/useRecords';
import { useSiteTimeZone } from '../../hooks/useSiteTime';
import { joinDetails } from '../../utils/joinDetails';
import { formatDateTime } from '../../utils/siteTime';

/** "7 passed · 1 failed" */
function describeAnswers(items) {
  const describeCount = (result, label) => {
    const count = items.filter((item) => item.result === result).length;
    return count > 0 && `${count} ${label}`;
  };
  return joinDetails(
    describeCount('pass', 'passed'),
    describeCount('fail', 'failed'),
    describeCount('na', 'N/A'),
  );
}

export function InspectionDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const inspection = useRecord('inspection', id);
  const equipment = useRecord('equipment', inspection?.equipmentId);
  const hazard = useRecord('hazard', getInspectionHazardId(id));
  const timeZone = useSiteTimeZone(equipment?.siteId);
  const getMemberName = useGetMemberName();
  if (!inspection) return <MissingRecordScreen title="Inspection" noun="inspection" />;

  return (
    <Screen
      title="Inspection"
      right={<ShareRecordButton entity="inspection" record={inspection} />}
    >
      <OlderRecordBanner record={inspection} />

      <Card>
        <Row wrap>
          <Badge {...INSPECTION_RESULT_STYLES[inspection.result]} />
          <Badge label={INSPECTION_KIND_LABELS[inspection.kind]} />
          <ReportSyncBadge record={inspection} />
        </Row>
        <Stack gap="xxs">
          <Text variant="title" role="heading">
            {equipment?.name ?? 'Equipment'}
          </Text>
          <Text color="textSecondary">
            {joinDetails(
              getMemberName(inspection.inspectorId),
              formatDateTime(inspection.createdAt, timeZone),
            )}
          </Text>
        </Stack>
        {inspection.note !== '' && <Text>{inspection.note}</Text>}
      </Card>
      {equipment && (
        <ListGroup>
          <ListRow
            icon="construct-outline"
            title="See the equipment"
            subtitle={`Tag ${equipment.tagCode}`}
            onPress={() =>
              navigation.navigate('EquipmentDetail', { id: equipment.id }, { pop: true })
            }
          />
          {hazard && (
            <ListRow
              icon="warning-outline"
              title="See the hazard"
              subtitle={hazard.title}
              onPress={() => navigation.navigate('HazardDetail', { id: hazard.id })}
            />
          )}
        </ListGroup>
      )}
      <SectionHeader
        title="Checklist"
        right={<Text variant="secondary">{describeAnswers(inspection.items)}</Text>}
      />
      <ListGroup>
        {inspection.items.map(({ label, result, note }, index) => (
          <ListRow
            key={index}
            title={label}
            titleVariant="strong"
            subtitle={note}
            subtitleTone={result === 'fail' ? 'danger' : undefined}
            trailing={<Badge {...RESULT_STYLES[result]} />}
          />
        ))}
      </ListGroup>
      <PhotoGallery photoKeys={inspection.photoKeys} />
      <DeleteRecordButton entity="inspection" id={id} noun="inspection" />
    </Screen>
  );
}
