import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { getEntityDisplay } from '../../config/entities';
import { getErrorMessage } from '../../config/messages';
import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { selectFailedDependency } from '../../store/slices/syncSlice';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';
import { ListGroup, ListRow } from '../common';
import { selectEntryTitle, useEntryTitle } from './useEntryTitle';

function describeChange({ op, baseValues, pendingPhotoKeys }) {
  if (pendingPhotoKeys.length > 0) return formatCount(pendingPhotoKeys.length, 'photo');
  if (op === 'delete') return 'Deleted';
  return baseValues ? 'Changed' : 'New';
}

/** Returns why `item` is delayed by something other than the connection, or null. */
function selectDelayReason(state, item) {
  const failedItem = selectFailedDependency(state, item.id);
  if (failedItem)
    return `Waiting for “${selectEntryTitle(state, failedItem)}”, which failed to send.`;
  return item.lastError ? `Trying again. ${getErrorMessage(item.lastError)}` : null;
}

export function PendingItemRow({ entry: item }) {
  const navigation = useNavigation();
  const isSolo = useIsSoloOrganization();
  const title = useEntryTitle(item);
  const delayReason = useSelector((state) => selectDelayReason(state, item));
  const formatSiteTime = useFormatSiteTime();
  const { icon, tone, detailRoute, pendingHint } = getEntityDisplay(item.entity);
  const canOpen = detailRoute !== undefined && item.op !== 'delete';

  function getSubtitle() {
    const hint = !isSolo && !item.baseValues && pendingHint;
    if (hint || delayReason) return [hint, delayReason].filter(Boolean).join(' ');
    return joinDetails(describeChange(item), formatSiteTime(item.performedAt));
  }

  return (
    <ListGroup>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={getSubtitle()}
        onPress={
          canOpen ? () => navigation.navigate(detailRoute, { id: item.recordId }) : undefined
        }
      />
    </ListGroup>
  );
}
