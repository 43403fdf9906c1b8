import { ListGroup, ListRow, Screen } from '../../components/common';
import { PersonAvatar } from '../../components/members/PersonAvatar';
import { MenuSection } from '../../components/more/MenuSection';
import { SignOutButton } from '../../components/more/SignOutButton';
import { SyncCard } from '../../components/more/SyncCard';
import { MORE_SECTIONS } from '../../config/moreMenu';
import { ROLE_LABELS } from '../../config/roles';
import { useMember, useOrganization } from '../../hooks/useMember';
import { useSyncNow } from '../../hooks/useSync';
import { joinDetails } from '../../utils/joinDetails';

export function MoreScreen({ navigation }) {
  const member = useMember();
  const organization = useOrganization();
  const syncNow = useSyncNow();
  return (
    <Screen isTab title="More" onRefresh={syncNow}>
      <ListGroup>
        <ListRow
          left={<PersonAvatar name={member.displayName} size={48} isFilled />}
          title={member.displayName}
          subtitle={joinDetails(ROLE_LABELS[member.role], organization.name)}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListGroup>
      <SyncCard />
      {MORE_SECTIONS.map((section) => (
        <MenuSection key={section.title} {...section} />
      ))}
      <SignOutButton />
    </Screen>
  );
}
