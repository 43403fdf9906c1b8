import { useState } from 'react';
import { Button, ListGroup, ListRow, ListScreen } from '../../components/common';
import { ImportButton } from '../../components/imports/ImportButton';
import { SyncStateBadge } from '../../components/sync/SyncStateBadge';
import { useIsLoadingRecords, useRecords } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';
import { matchesSearch } from '../../utils/matchesSearch';
import { formatTimeZone } from '../../utils/siteTime';

const MAX_SITES_WITHOUT_SEARCH = 6;

function SiteRow({ site, onPress }) {
  const headcount = site.headcount && formatCount(site.headcount, 'person', 'people');
  return (
    <ListGroup>
      <ListRow
        icon={site.archived ? 'archive' : 'location'}
        tone={site.archived ? undefined : 'info'}
        title={site.name}
        subtitle={joinDetails(headcount, formatTimeZone(site.timeZone))}
        right={<SyncStateBadge record={site} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}

export function SiteListScreen({ navigation }) {
  const sites = useRecords('site');
  const isLoading = useIsLoadingRecords();
  const syncNow = useSyncNow();
  const [query, setQuery] = useState('');

  const matchingSites = sites
    .filter((site) => matchesSearch(query, site.name))
    .sort((left, right) => left.name.localeCompare(right.name));
  const archivedSites = matchingSites.filter((site) => site.archived);
  const search = { value: query, onChange: setQuery, placeholder: 'Search sites' };

  return (
    <ListScreen
      title="Sites"
      right={<ImportButton entity="site" />}
      items={[
        ...matchingSites.filter((site) => !site.archived),
        ...(archivedSites.length > 0 ? [{ sectionTitle: 'Archived' }, ...archivedSites] : []),
      ]}
      renderItem={(site) => (
        <SiteRow site={site} onPress={() => navigation.navigate('SiteForm', { id: site.id })} />
      )}
      search={sites.length > MAX_SITES_WITHOUT_SEARCH ? search : undefined}
      isLoading={isLoading}
      onRefresh={syncNow}
      footer={
        <Button icon="add" title="Add site" onPress={() => navigation.navigate('SiteForm')} />
      }
    />
  );
}
