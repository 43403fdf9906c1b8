import { useNavigation } from '@react-navigation/native';
import { getAccessibleSiteIds } from '../../../domain/permissions';
import { getEntityDisplay } from '../../config/entities';
import { ROLE_LABELS } from '../../config/roles';
import { useMember } from '../../hooks/useMember';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';
import { Avatar, Badge, ListGroup, ListRow } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';
import { InviteBadge } from './InviteBadge';

function describeSites(person, sitesById) {
  const siteIds = getAccessibleSiteIds(person);
  if (siteIds === null) return 'All sites';
  return siteIds.length === 1 ? sitesById[siteIds[0]]?.name : formatCount(siteIds.length, 'site');
}

function PersonBadge({ entity, person }) {
  const member = useMember();
  if (person.syncState) return <SyncStateBadge record={person} />;
  if (entity === 'invite') return <InviteBadge invite={person} />;
  if (!person.active) return <Badge tone="neutral" label="Deactivated" />;
  return person.id === member.id ? <Badge tone="neutral" label="You" /> : null;
}

/** A row of the members list, for a member or an invite. */
export function PersonRow({ entity, person, name, sitesById }) {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        left={<Avatar name={name} size={40} />}
        title={name}
        subtitle={joinDetails(ROLE_LABELS[person.role], describeSites(person, sitesById))}
        right={<PersonBadge entity={entity} person={person} />}
        onPress={() => navigation.navigate(getEntityDisplay(entity).detailRoute, { id: person.id })}
      />
    </ListGroup>
  );
}
