import { RETENTION_DAYS } from '../../../domain/limits';
import { getErrorMessage } from '../../config/messages';
import { useIsOnline } from '../../hooks/useSync';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';
import { formatDate } from '../../utils/siteTime';
import { Button, Stack, Text } from '../common';

function describeSearch({ status, error, foundCount, reachedMonth }) {
  const found = `${formatCount(foundCount, 'older record')} found`;
  if (status === 'failed') return getErrorMessage(error);
  if (status === 'complete') {
    return foundCount === 0 ? 'No older records found' : `${found} in total`;
  }
  if (!reachedMonth) return `This phone keeps finished records for ${RETENTION_DAYS}\u00a0days.`;
  return joinDetails(found, `Searched back to ${formatDate(`${reachedMonth}-01`, 'MMMM YYYY')}`);
}

/** Ends a list that can have older records. `search` comes from `useOlderSearch`. */
export function OlderSearchFooter({ search, onStart = search.start }) {
  const isOnline = useIsOnline();
  if (!search.isAvailable) return null;

  const onlineTitle = search.reachedMonth ? 'Search further back' : 'Search older records';
  return (
    <Stack gap="sm">
      <Text
        variant="secondary"
        align="center"
        aria-live="polite"
        tone={search.status === 'failed' ? 'danger' : undefined}
      >
        {describeSearch(search)}
      </Text>
      {search.status !== 'complete' && (
        <Button
          variant="secondary"
          icon={isOnline ? 'time-outline' : 'cloud-offline-outline'}
          title={isOnline ? onlineTitle : 'Needs connection'}
          isDisabled={!isOnline}
          isLoading={search.status === 'searching'}
          onPress={onStart}
        />
      )}
    </Stack>
  );
}
