import { useNavigation } from '@react-navigation/native';
import { getAccessibleSiteIds } from '../../../domain/permissions';
import { getEntityDisplay } from '../../config/entities';
import { ROLE_LABELS } from '../../config/roles';
import { useMember } from '../../hooks/useMember';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';
import { Badge, ListGroup, ListRow } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';
import { InviteBadge } from './InviteBadge';
import { PersonAvatar } from './PersonAvatar';

// With less room than this, the badge moves below the text and does not shorten it.
const MIN_NAME_WIDTH = 140;
const MIN_ADDRESS_WIDTH = 220;

function describeSites(person, sitesById) {
  const siteIds = getAccessibleSiteIds(person);
  if (siteIds === null) return 'All sites';
  return siteIds.length === 1 ? sitesById[siteIds[0]]?.name : formatCount(siteIds.length, 'site');
}

function PersonBadge({ entity, person }) {
  if (person.syncState) return <SyncStateBadge record={person} />;
  if (entity === 'invite') return <InviteBadge invite={person} />;
  if (person.active) return null;
  return <Badge tone="neutral" label={person.userId === null ? 'Deleted' : 'Deactivated'} />;
}

/** A row of the members list, for a member or an invite. */
export function PersonRow({ entity, person, name, sitesById }) {
  const navigation = useNavigation();
  const isViewer = useMember().id === person.id;
  return (
    <ListGroup>
      <ListRow
        left={<PersonAvatar name={name} size={40} />}
        title={name}
        titleLineCount={person.displayName ? undefined : 1}
        minTextWidth={person.displayName ? MIN_NAME_WIDTH : MIN_ADDRESS_WIDTH}
        subtitle={joinDetails(
          isViewer && 'You',
          ROLE_LABELS[person.role],
          describeSites(person, sitesById),
        )}
        right={<PersonBadge entity={entity} person={person} />}
        onPress={() => navigation.navigate(getEntityDisplay(entity).detailRoute, { id: person.id })}
      />
    </ListGroup>
  );
}
