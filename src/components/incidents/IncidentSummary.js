import {
  INCIDENT_STATUS_STYLES,
  INCIDENT_TYPE_STYLES,
  SEVERE_OUTCOME_LABELS,
} from '../../config/incidents';
import { useUnsentCreation } from '../../hooks/useUnsentCreation';
import { Badge, Card, IconTile, Row, Text } from '../common';
import { ReportSyncBadge } from '../records/ReportSyncBadge';

export function IncidentSummary({ incident }) {
  // `DeliveryBanner` reports an unsent creation.
  const unsentCreation = useUnsentCreation(incident.id);
  const { label, icon, tone } = INCIDENT_TYPE_STYLES[incident.type];
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={42} />
        <Text flex variant="title" role="heading">
          {label}
        </Text>
      </Row>
      <Row wrap>
        <Badge {...INCIDENT_STATUS_STYLES[incident.status]} />
        {!incident.injury && <Badge label="No one hurt" />}
        {incident.injury && incident.type !== 'injury' && (
          <Badge tone="danger" icon="medkit" label="Someone was hurt" />
        )}
        {incident.severeOutcomes?.map((outcome) => (
          <Badge
            key={outcome}
            tone="danger"
            icon="alert-circle"
            label={SEVERE_OUTCOME_LABELS[outcome]}
          />
        ))}
        {!unsentCreation && <ReportSyncBadge record={incident} />}
      </Row>
      <Text selectable>{incident.description}</Text>
    </Card>
  );
}
