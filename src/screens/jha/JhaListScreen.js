import { useState } from 'react';
import { addDays } from '../../../domain/dates';
import { EmptyState, IconButton, ListScreen } from '../../components/common';
import { createJhaMatcher } from '../../components/jha/createJhaMatcher';
import { JhaRow } from '../../components/jha/JhaRow';
import { OlderSearchFooter } from '../../components/records/OlderSearchFooter';
import { useCanReviewJhas, useJhaDrafts, useSubmittedJhas } from '../../hooks/useJhas';
import { useMember } from '../../hooks/useMember';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { useOlderSearch } from '../../hooks/useOlderSearch';
import { useIsLoadingRecords } from '../../hooks/useRecords';
import { useSiteFilter } from '../../hooks/useSiteFilter';
import { useSiteDate } from '../../hooks/useSiteTime';
import { useSyncNow } from '../../hooks/useSync';

const isDraft = (jha) => jha.status === 'draft';

const FILTERS = {
  all: { label: 'All', emptyTitle: 'No JHAs yet — plan your first job', isIncluded: () => true },
  toReview: {
    label: 'To review',
    emptyTitle: 'Nothing is waiting for review',
    isIncluded: (jha) => jha.status === 'submitted' && !jha.isOlder,
  },
  mine: {
    label: 'Mine',
    emptyTitle: 'You aren’t on any JHA yet',
    isIncluded: (jha, memberId) =>
      isDraft(jha) ||
      jha.authorId === memberId ||
      jha.crew.some((entry) => entry.memberId === memberId),
  },
  drafts: { label: 'Drafts', emptyTitle: 'You have no drafts', isIncluded: isDraft },
};

const PERIOD_OPTIONS = [
  { value: null, label: 'Any date' },
  { value: 1, label: 'Today' },
  { value: 7, label: 'Last 7 days' },
  { value: 30, label: 'Last 30 days' },
];

/** The optional route parameters `filter`, a key of FILTERS, and `siteId` preset the filters. */
export function JhaListScreen({ navigation, route }) {
  const drafts = useJhaDrafts();
  const submittedJhas = useSubmittedJhas();
  const member = useMember();
  const today = useSiteDate();
  const isSolo = useIsSoloOrganization();
  const canReview = useCanReviewJhas();
  const isLoading = useIsLoadingRecords();
  const syncNow = useSyncNow();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');
  const { siteId, isSiteShown, siteFilters } = useSiteFilter(route.params?.siteId);
  const [dayCount, setDayCount] = useState(null);
  const olderSearch = useOlderSearch('jha', submittedJhas, { query, siteId });

  const firstDate = dayCount && addDays(today, 1 - dayCount);
  const jhas = [...drafts, ...olderSearch.records]
    .filter((jha) => !siteId || jha.siteId === siteId)
    .filter((jha) => !firstDate || (jha.date >= firstDate && jha.date <= today))
    .filter(createJhaMatcher(query));
  const listJhas = (key) => jhas.filter((jha) => FILTERS[key].isIncluded(jha, member.id));

  const filterOptions = ['all', canReview && 'toReview', !isSolo && 'mine', 'drafts']
    .filter(Boolean)
    .map((key) => ({ value: key, label: `${FILTERS[key].label} ${listJhas(key).length}` }));
  const filters = [
    { label: 'Date', options: PERIOD_OPTIONS, value: dayCount, onChange: setDayCount },
    ...siteFilters,
  ];

  const startJha = () =>
    navigation.navigate('JhaStart', { initialValues: siteId ? { siteId } : {} });

  return (
    <ListScreen
      title="JHAs"
      right={<IconButton icon="add" label="New JHA" onPress={startJha} />}
      search={{ value: query, onChange: setQuery, placeholder: 'Job or person' }}
      chips={{ options: filterOptions, value: filter, onChange: setFilter }}
      filters={filters}
      items={listJhas(filter)}
      getKey={(jha) => `${jha.status}/${jha.id}`}
      renderItem={(jha) => (
        <JhaRow
          jha={jha}
          isSiteShown={isSiteShown}
          onPress={() =>
            navigation.navigate(isDraft(jha) ? 'JhaForm' : 'JhaDetail', { id: jha.id })
          }
        />
      )}
      listFooter={
        ['all', 'mine'].includes(filter) && !dayCount && <OlderSearchFooter search={olderSearch} />
      }
      empty={
        <EmptyState
          icon="clipboard-outline"
          title={
            jhas.length === 0 && (siteId || dayCount)
              ? 'No JHAs match these filters'
              : FILTERS[filter].emptyTitle
          }
          action={{ title: 'Start a JHA', icon: 'add', onPress: startJha }}
        />
      }
      isLoading={isLoading}
      onRefresh={syncNow}
    />
  );
}
