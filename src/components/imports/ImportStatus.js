import { getErrorMessage } from '../../config/messages';
import { useIsOnline } from '../../hooks/useSync';
import { Banner, ProgressBar, Stack, Text } from '../common';

/** The upload's progress, or why the import cannot go on. `activity` names the server's part. */
export function ImportStatus({ importState: { progress, error }, activity }) {
  const isOnline = useIsOnline();
  if (progress !== null) {
    return (
      <Stack gap="xs">
        <Text variant="secondary" align="center" aria-live="polite">
          {progress < 1 ? 'Sending the file' : activity}…
        </Text>
        <ProgressBar value={progress} label="Upload" />
      </Stack>
    );
  }
  if (!isOnline) return <Banner tone="warning" icon="cloud-offline" message="Needs connection" />;
  return error && <Banner tone="danger" message={getErrorMessage(error)} />;
}
