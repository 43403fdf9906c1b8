import { getErrorMessage } from '../../config/messages';
import { useSyncNow, useSyncStatus } from '../../hooks/useSync';
import { Banner, Button, Card, IconTile, Row, Stack, Text } from '../common';
import { describeSyncStatus } from './describeSyncStatus';
import { useLastSyncText } from './useLastSyncText';

// A sync repeats by itself, so these messages do not ask the user to try again.
function describeSyncError({ errorCode, isOnline }) {
  if (errorCode === 'storage_failed') return getErrorMessage({ code: errorCode });
  return isOnline
    ? 'The server is busy or has a problem.\nMidrail keeps trying.'
    : 'Can’t reach the server.\nMidrail keeps trying.';
}

export function SyncSummary() {
  const status = useSyncStatus();
  const syncNow = useSyncNow();
  const lastSyncText = useLastSyncText();
  const { label, icon, tone } = describeSyncStatus(status);
  const hasUnsentWork = status.pendingCount + status.failedCount > 0;

  return (
    <Stack>
      <Card>
        <Row gap="md">
          <IconTile icon={icon} tone={tone} />
          <Stack flex gap="xxs" aria-live="polite">
            <Text variant="heading">{label}</Text>
            {hasUnsentWork && <Text variant="secondary">Saved on this phone</Text>}
            <Text variant="secondary">{lastSyncText}</Text>
          </Stack>
        </Row>
        <Button variant="secondary" icon="sync" title="Sync now" onPress={syncNow} />
        {status.errorCode !== null && (
          <Text variant="secondary" align="center">
            {describeSyncError(status)}
          </Text>
        )}
      </Card>
      {status.isClockWrong && (
        <Banner
          tone="warning"
          icon="time"
          title="This phone’s clock is wrong"
          message="Your records may show the wrong time. Turn on automatic date and time in Settings."
        />
      )}
      {status.isStorageFailing && (
        <Banner
          tone="warning"
          title="This phone is out of space"
          message="New work may not save, and some records won’t open offline. Free up some space."
        />
      )}
    </Stack>
  );
}
