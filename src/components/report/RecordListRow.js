import { useNavigation } from '@react-navigation/native';
import { hasPermission } from '../../../domain/permissions';
import { useMember } from '../../hooks/useMember';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { useRecords } from '../../hooks/useRecords';
import { Badge, ListRow } from '../common';

// A title is one word, so its badge wraps below it before the word would split.
const MAX_CHARACTER_WIDTH = 11;

function CountBadge({ entity, isCounted, suffix, tone, permission, isHiddenWhenSolo }) {
  const member = useMember();
  const isSolo = useIsSoloOrganization();
  const count = useRecords(entity).filter(isCounted).length;
  const isHidden =
    count === 0 ||
    (isHiddenWhenSolo && isSolo) ||
    (permission && !hasPermission(member, permission));
  return isHidden ? null : <Badge tone={tone} label={`${count} ${suffix}`} />;
}

export function RecordListRow({ entity, title, icon, route, badge }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icon}
      title={title}
      minTextWidth={title.length * MAX_CHARACTER_WIDTH}
      right={badge && <CountBadge entity={entity} {...badge} />}
      onPress={() => navigation.navigate(route)}
    />
  );
}
