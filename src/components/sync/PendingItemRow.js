import { useNavigation } from '@react-navigation/native';
import { getEntityDisplay } from '../../config/entities';
import { getErrorMessage } from '../../config/messages';
import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';
import { ListGroup, ListRow } from '../common';
import { useEntryTitle } from './useEntryTitle';

function describeChange({ op, baseValues, pendingPhotoKeys }) {
  if (pendingPhotoKeys.length > 0) return formatCount(pendingPhotoKeys.length, 'photo');
  if (op === 'delete') return 'Deleted';
  return baseValues ? 'Changed' : 'New';
}

export function PendingItemRow({ entry: item }) {
  const navigation = useNavigation();
  const isSolo = useIsSoloOrganization();
  const title = useEntryTitle(item);
  const formatSiteTime = useFormatSiteTime();
  const { icon, tone, detailRoute, pendingHint } = getEntityDisplay(item.entity);
  const canOpen = detailRoute !== undefined && item.op !== 'delete';

  function getSubtitle() {
    if (item.lastError) return `Trying again. ${getErrorMessage(item.lastError)}`;
    const details = joinDetails(describeChange(item), formatSiteTime(item.performedAt));
    return (!isSolo && !item.baseValues && pendingHint) || details;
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
