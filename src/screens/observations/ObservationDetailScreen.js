import { LIMITS } from '../../../domain/limits';
import { truncateText } from '../../../domain/truncateText';
import { Badge, Button, Card, ListRow, Row, Screen, Text } from '../../components/common';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { DeleteRecordButton } from '../../components/records/DeleteRecordButton';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { OlderRecordBanner } from '../../components/records/OlderRecordBanner';
import { ReportFacts } from '../../components/records/ReportFacts';
import { ShareRecordButton } from '../../components/records/ShareRecordButton';
import { SyncStateBadge } from '../../components/sync/SyncStateBadge';
import { OBSERVATION_CATEGORY_STYLES, OBSERVATION_KIND_STYLES } from '../../config/observations';
import { useMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSyncNow } from '../../hooks/useSync';
import { formatCoordinates } from '../../utils/formatCoordinates';

export function ObservationDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const { photoFiles } = useServices();
  const observation = useRecord('observation', id);
  const member = useMember();
  const syncNow = useSyncNow();
  if (!observation) return <MissingRecordScreen title="Observation" noun="observation" />;

  const { siteId, kind, note, photoKeys } = observation;
  const categoryLabel = OBSERVATION_CATEGORY_STYLES[observation.category].label;

  function openHazardForm() {
    const initialValues = {
      siteId,
      title: truncateText((note || categoryLabel).split('\n')[0], LIMITS.titleLength),
      // A member can attach only the photos that they took.
      photoKeys: photoKeys.filter((key) => photoFiles.getUri(member.id, key)),
    };
    navigation.navigate('HazardForm', { initialValues });
  }

  return (
    <Screen
      title="Observation"
      right={<ShareRecordButton entity="observation" record={observation} />}
      footer={
        kind === 'at_risk' && (
          <Button icon="warning-outline" title="Create hazard" onPress={openHazardForm} />
        )
      }
      onRefresh={syncNow}
    >
      <OlderRecordBanner record={observation} />
      <Card>
        <Row wrap>
          <Badge {...OBSERVATION_KIND_STYLES[kind]} />
          <SyncStateBadge record={observation} />
        </Row>
        <Text variant="title" role="heading">
          {categoryLabel}
        </Text>
        {note !== '' && <Text selectable>{note}</Text>}
      </Card>
      <PhotoGallery photoKeys={photoKeys} />
      <ReportFacts siteId={siteId} time={observation.createdAt} authorId={observation.authorId}>
        {observation.lat !== null && observation.lng !== null && (
          <ListRow
            icon="navigate-outline"
            title={formatCoordinates(observation)}
            subtitle="Location"
          />
        )}
      </ReportFacts>
      <DeleteRecordButton entity="observation" id={id} noun="observation" />
    </Screen>
  );
}
