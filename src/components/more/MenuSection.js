import { useNavigation } from '@react-navigation/native';
import { hasPermission } from '../../../domain/permissions';
import { useMember } from '../../hooks/useMember';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { ListGroup, ListRow, SectionHeader } from '../common';

export function MenuSection({ title, items }) {
  const navigation = useNavigation();
  const member = useMember();
  const isSolo = useIsSoloOrganization();
  const allowedItems = items.filter(
    ({ permission }) => !permission || hasPermission(member, permission),
  );
  if (allowedItems.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {allowedItems.map(({ route, permission, soloTitle, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            onPress={() => navigation.navigate(route)}
            {...rowProps}
            title={(isSolo && soloTitle) || rowProps.title}
          />
        ))}
      </ListGroup>
    </>
  );
}
