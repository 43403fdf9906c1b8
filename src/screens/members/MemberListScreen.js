import { useMemo, useState } from 'react';
import { canAccessSite } from '../../../domain/permissions';
import { Button, EmptyState, ListScreen } from '../../components/common';
import { ImportButton } from '../../components/imports/ImportButton';
import { PersonRow } from '../../components/members/PersonRow';
import { ROLE_OPTIONS } from '../../config/roles';
import { useIsLoadingRecords, useRecords, useRecordsById } from '../../hooks/useRecords';
import { useSites } from '../../hooks/useSites';
import { useSyncNow } from '../../hooks/useSync';
import { compareNames } from '../../utils/compare';
import { matchesSearch } from '../../utils/matchesSearch';

const GROUPS = {
  current: {
    label: 'Current',
    emptyTitle: 'No members loaded',
    emptyMessage: 'Pull down to sync.',
    includes: ({ person }) => person.active !== false,
  },
  invited: {
    label: 'Invited',
    emptyTitle: 'No open invites',
    emptyMessage: 'An invite is listed here until it is accepted.',
    includes: ({ entity }) => entity === 'invite',
  },
  deactivated: {
    label: 'Deactivated',
    emptyTitle: 'Nobody is deactivated',
    emptyMessage: 'People who leave are listed here.',
    includes: ({ person }) => person.active === false,
  },
};

const createEntry = (entity, person) => ({
  id: person.id,
  entity,
  person,
  name: person.displayName || person.email,
});

function describeEmptyList(people, { includes, emptyTitle, emptyMessage }) {
  if (people.length === 1) {
    const message = 'Invite a colleague to share JHAs, reports and equipment with them.';
    return { title: 'It’s just you so far', message };
  }
  if (people.some(includes))
    return { title: 'Nobody matches', message: 'Try another role or site.' };
  return { title: emptyTitle, message: emptyMessage };
}

function usePeople() {
  const members = useRecords('member');
  const invites = useRecords('invite');
  return useMemo(
    () =>
      [
        ...members.map((member) => createEntry('member', member)),
        ...invites.map((invite) => createEntry('invite', invite)),
      ].sort((left, right) => compareNames(left.name, right.name)),
    [members, invites],
  );
}

export function MemberListScreen({ navigation }) {
  const people = usePeople();
  const sites = useSites();
  const sitesById = useRecordsById('site');
  const isLoading = useIsLoadingRecords();
  const syncNow = useSyncNow();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState('current');
  const [role, setRole] = useState(null);
  const [siteId, setSiteId] = useState(null);

  const isOnlyPerson = people.length === 1;
  const items = people.filter(
    (entry) =>
      GROUPS[group].includes(entry) &&
      (!role || entry.person.role === role) &&
      (!siteId || canAccessSite(entry.person, siteId)) &&
      matchesSearch(query, entry.name, entry.person.email),
  );
  const groupOptions = Object.entries(GROUPS).map(([value, { label, includes }]) => ({
    value,
    label: `${label} ${people.filter(includes).length}`,
  }));
  const siteOptions = sites.map(({ id, name }) => ({ value: id, label: name }));
  const controls = {
    search: { value: query, onChange: setQuery, placeholder: 'Name or e-mail' },
    chips: { options: groupOptions, value: group, onChange: setGroup },
    filters: [
      {
        label: 'Role',
        options: [{ value: null, label: 'Any role' }, ...ROLE_OPTIONS],
        value: role,
        onChange: setRole,
      },
      {
        label: 'Site',
        options: [{ value: null, label: 'Any site' }, ...siteOptions],
        value: siteId,
        onChange: setSiteId,
      },
    ],
  };

  return (
    <ListScreen
      title="Members"
      right={<ImportButton entity="member" />}
      items={isOnlyPerson ? [] : items}
      renderItem={(entry) => <PersonRow {...entry} sitesById={sitesById} />}
      isLoading={isLoading}
      onRefresh={syncNow}
      empty={<EmptyState icon="people-outline" {...describeEmptyList(people, GROUPS[group])} />}
      footer={
        <Button
          icon="person-add"
          title="Invite someone"
          onPress={() => navigation.navigate('InviteForm')}
        />
      }
      {...(!isOnlyPerson && controls)}
    />
  );
}
