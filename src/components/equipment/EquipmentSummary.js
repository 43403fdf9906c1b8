import { CONDITION_STYLES } from '../../config/equipment';
import { useRecord } from '../../hooks/useRecords';
import { formatDayOffset, needsInspection } from '../../utils/equipmentEntries';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';
import { formatDate, formatRelativeDate } from '../../utils/siteTime';
import { Badge, Card, ListGroup, ListRow, Row, Stack, Text } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';
import { LabelRow } from './LabelRow';

export function EquipmentSummary({ entry }) {
  const { equipment, schedule } = entry;
  return (
    <Card>
      <Row wrap>
        <Badge {...CONDITION_STYLES[equipment.status]} />
        {needsInspection(entry) && <Badge {...CONDITION_STYLES[schedule.state]} />}
        <SyncStateBadge record={equipment} />
      </Row>
      <Stack gap="xxs">
        <Text variant="title" role="heading">
          {equipment.name}
        </Text>
        <Text color="textSecondary">
          {joinDetails(`Tag ${equipment.tagCode}`, equipment.category)}
        </Text>
      </Stack>
    </Card>
  );
}

function describeLastInspection({ equipment, lastInspectedDate, today }) {
  const { inspectionIntervalDays } = equipment;
  if (!lastInspectedDate) {
    return {
      title: `Every ${formatCount(inspectionIntervalDays, 'day')}`,
      subtitle: 'Periodic inspection',
    };
  }
  return {
    title: formatRelativeDate(lastInspectedDate, today),
    subtitle: `Last ${inspectionIntervalDays}-day inspection`,
  };
}

export function EquipmentFacts({ entry }) {
  const { equipment, schedule } = entry;
  const site = useRecord('site', equipment.siteId);
  return (
    <ListGroup>
      <ListRow
        icon="location-outline"
        title={joinDetails(site?.name, equipment.location)}
        subtitle="Location"
      />
      <ListRow icon="shield-checkmark-outline" {...describeLastInspection(entry)} />
      {schedule.dueDate && (
        <ListRow
          icon="calendar-outline"
          tone={schedule.state === 'overdue' ? 'high' : undefined}
          title={formatDate(schedule.dueDate)}
          subtitle={`Inspection due ${formatDayOffset(schedule.daysUntilDue)}`}
        />
      )}
      {equipment.status !== 'retired' && <LabelRow equipment={equipment} />}
    </ListGroup>
  );
}
