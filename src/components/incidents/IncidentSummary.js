import { useSelector } from 'react-redux';
import {
  INCIDENT_STATUS_STYLES,
  INCIDENT_TYPE_STYLES,
  SEVERE_OUTCOME_LABELS,
} from '../../config/incidents';
import { selectOutboxItems } from '../../store/slices/syncSlice';
import { isCreation } from '../../sync/outbox';
import { Badge, Card, IconTile, Row, Text } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';

// `DeliveryBanner` reports the unsent report, and `PhotoGallery` the unsent photos.
const isUnsentEdit = (item) => !isCreation(item) && item.pendingPhotoKeys.length === 0;

export function IncidentSummary({ incident }) {
  const hasUnsentEdit = useSelector((state) =>
    selectOutboxItems(state).some((item) => item.recordId === incident.id && isUnsentEdit(item)),
  );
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
        {hasUnsentEdit && <SyncStateBadge record={incident} />}
      </Row>
      <Text selectable>{incident.description}</Text>
    </Card>
  );
}
