import { useNavigation } from '@react-navigation/native';
import { getEntityDisplay } from '../../config/entities';
import { getErrorMessage } from '../../config/messages';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { useSiteDate, useSiteTimeZone } from '../../hooks/useSites';
import { formatRelativeTime } from '../../utils/siteTime';
import { ListGroup, ListRow } from '../common';
import { useEntryTitle } from './useEntryTitle';

function describeChange({ op, baseValues, pendingPhotoKeys }) {
  const photoCount = pendingPhotoKeys.length;
  if (photoCount > 0) return photoCount === 1 ? '1 photo' : `${photoCount} photos`;
  if (op === 'delete') return 'Deleted';
  return baseValues ? 'Changed' : 'New';
}

export function PendingItemRow({ entry: item }) {
  const navigation = useNavigation();
  const isSolo = useIsSoloOrganization();
  const title = useEntryTitle(item);
  const time = formatRelativeTime(item.performedAt, useSiteTimeZone(), useSiteDate());
  const { icon, tone, detailRoute, pendingHint } = getEntityDisplay(item.entity);
  const canOpen = detailRoute !== undefined && item.op !== 'delete';

  function getSubtitle() {
    if (item.lastError) return `Trying again. ${getErrorMessage(item.lastError)}`;
    return (!isSolo && !item.baseValues && pendingHint) || `${describeChange(item)} · ${time}`;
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
