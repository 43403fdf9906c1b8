import { useState } from 'react';
import { Button, EmptyState, ListGroup, ListRow, ListScreen, Text } from '../../components/common';
import { ImportButton } from '../../components/imports/ImportButton';
import { SyncStateBadge } from '../../components/sync/SyncStateBadge';
import { useHasPermission } from '../../hooks/useMember';
import { useIsLoadingRecords, useRecords } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';
import { compareNames } from '../../utils/compare';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';
import { createSection } from '../../utils/listSections';
import { matchesSearch } from '../../utils/matchesSearch';

const MAX_SITES_WITHOUT_SEARCH = 6;

/** "Chicago time", because the city alone would read as the site's address. */
function describeTimeZone(timeZone) {
  const [, ...locations] = timeZone.replaceAll('_', ' ').split('/');
  return locations.length > 0 ? `${locations.at(-1)} time` : timeZone;
}

function SiteRow({ site, onPress }) {
  const headcount = site.headcount && formatCount(site.headcount, 'person', 'people');
  return (
    <ListGroup>
      <ListRow
        icon={site.archived ? 'archive' : 'location'}
        tone={site.archived ? undefined : 'info'}
        title={site.name}
        subtitle={joinDetails(headcount, describeTimeZone(site.timeZone))}
        right={<SyncStateBadge record={site} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}

export function SiteListScreen({ navigation }) {
  const sites = useRecords('site');
  const canManage = useHasPermission('manageSites');
  const isLoading = useIsLoadingRecords();
  const syncNow = useSyncNow();
  const [query, setQuery] = useState('');

  const matchingSites = sites
    .filter((site) => matchesSearch(query, site.name))
    .sort((left, right) => compareNames(left.name, right.name));
  const archivedSites = matchingSites.filter((site) => site.archived);
  const search = { value: query, onChange: setQuery, placeholder: 'Search sites' };

  return (
    <ListScreen
      title="Sites"
      right={canManage && <ImportButton entity="site" />}
      items={[
        ...matchingSites.filter((site) => !site.archived),
        ...createSection('Archived', archivedSites),
      ]}
      renderItem={(site) => (
        <SiteRow
          site={site}
          onPress={canManage ? () => navigation.navigate('SiteForm', { id: site.id }) : undefined}
        />
      )}
      search={sites.length > MAX_SITES_WITHOUT_SEARCH ? search : undefined}
      empty={
        <EmptyState
          icon="location-outline"
          title="You have no site yet"
          message="Ask an admin to give you access to one."
        />
      }
      listFooter={
        !canManage &&
        sites.length > 0 && <Text variant="secondary">Ask an admin if you need another site.</Text>
      }
      isLoading={isLoading}
      onRefresh={syncNow}
      footer={
        canManage && (
          <Button icon="add" title="Add site" onPress={() => navigation.navigate('SiteForm')} />
        )
      }
    />
  );
}
