import { getEntityDisplay } from '../../config/entities';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenNotification } from '../../hooks/useNotifications';
import { useRecord } from '../../hooks/useRecords';
import { Card, IconTile, Row, Stack, Text } from '../common';

const FAILED_INSPECTION_STYLE = { icon: 'close-circle', tone: 'danger' };

/** Inside the app, the record's own title replaces the text that was safe for a lock screen. */
export function NotificationRow({ notification, timeText }) {
  const { title, body, read, targetEntity, targetId } = notification;
  const openNotification = useOpenNotification();
  const isLargeText = useIsLargeText();
  const record = useRecord(targetEntity, targetId);
  const equipment = useRecord('equipment', targetEntity === 'inspection' && record?.equipmentId);
  const { getTitle, ...display } = getEntityDisplay(targetEntity);
  const { icon, tone } = targetEntity === 'inspection' ? FAILED_INSPECTION_STYLE : display;
  const summary = equipment?.name ?? (record ? getTitle(record) : body);
  return (
    <Card
      label={[!read && 'Unread', title, summary, timeText].filter(Boolean).join(', ')}
      onPress={() => openNotification(notification)}
    >
      <Row gap="md" align="flex-start">
        {!isLargeText && <IconTile icon={icon} tone={read ? 'neutral' : tone} />}
        <Stack flex gap="xxs">
          <Text variant={read ? 'strong' : 'heading'}>{title}</Text>
          <Text numberOfLines={2}>{summary}</Text>
          <Text variant="secondary">{timeText}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
