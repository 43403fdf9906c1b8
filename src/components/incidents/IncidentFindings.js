import { useNavigation } from '@react-navigation/native';
import { getEntityDisplay, getRecordTitle } from '../../config/entities';
import { INCIDENT_CAUSE_STYLES } from '../../config/incidents';
import { useRecord } from '../../hooks/useRecords';
import { Badge, Card, ListRow, Row, Text, TextLink } from '../common';

function LinkedRecordRow({ entity, id }) {
  const navigation = useNavigation();
  const record = useRecord(entity, id);
  const { label, icon, detailRoute } = getEntityDisplay(entity);
  return (
    <ListRow
      icon={icon}
      title={getRecordTitle(entity, record)}
      subtitle={record ? label : 'Not on this phone'}
      onPress={() => navigation.navigate(detailRoute, { id })}
    />
  );
}

/** The causes of an incident, and the JHA and the equipment that it is linked to. */
export function IncidentFindings({ incident, canEdit }) {
  const navigation = useNavigation();
  const { id, causes, causeSummary, jhaId, equipmentId } = incident;
  const isEmpty = causes.length === 0 && !causeSummary && !jhaId && !equipmentId;
  if (isEmpty && !canEdit) return null;
  return (
    <Card title="Findings">
      {isEmpty && <Text color="textSecondary">No causes recorded yet.</Text>}
      {causes.length > 0 && (
        <Row wrap>
          {causes.map((cause) => (
            <Badge key={cause} tone="info" label={INCIDENT_CAUSE_STYLES[cause].label} />
          ))}
        </Row>
      )}
      {causeSummary !== '' && <Text selectable>{causeSummary}</Text>}
      {jhaId && <LinkedRecordRow entity="jha" id={jhaId} />}
      {equipmentId && <LinkedRecordRow entity="equipment" id={equipmentId} />}
      {canEdit && (
        <TextLink
          icon={isEmpty ? 'add' : 'create-outline'}
          title={isEmpty ? 'Add findings' : 'Edit findings'}
          onPress={() => navigation.navigate('IncidentFindings', { id })}
        />
      )}
    </Card>
  );
}
