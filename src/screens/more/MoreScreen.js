import { Avatar, ListGroup, ListRow, Screen } from '../../components/common';
import { AppearanceControl } from '../../components/more/AppearanceControl';
import { MenuSection } from '../../components/more/MenuSection';
import { SignOutButton } from '../../components/more/SignOutButton';
import { SyncSummary } from '../../components/more/SyncSummary';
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
          left={<Avatar name={member.displayName} size={48} isFilled />}
          title={member.displayName}
          subtitle={joinDetails(ROLE_LABELS[member.role], organization.name)}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListGroup>
      <SyncSummary />
      {MORE_SECTIONS.map((section) => (
        <MenuSection key={section.title} {...section} />
      ))}
      <AppearanceControl />
      <SignOutButton />
    </Screen>
  );
}
