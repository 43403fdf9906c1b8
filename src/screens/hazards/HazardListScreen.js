import { useMemo, useState } from 'react';
import { HAZARD_STATUSES } from '../../../domain/entities/hazard';
import { getRiskBand } from '../../../domain/risk';
import { createRecordMatcher } from '../../../domain/search';
import { EmptyState, IconButton, ListScreen } from '../../components/common';
import { HazardRow } from '../../components/hazards/HazardRow';
import { OlderSearchFooter } from '../../components/records/OlderSearchFooter';
import { HAZARD_STATUS_STYLES } from '../../config/hazards';
import { RISK_BAND_STYLES } from '../../config/risk';
import { useOlderSearch } from '../../hooks/useOlderSearch';
import { useIsLoadingRecords, useRecords } from '../../hooks/useRecords';
import { useSiteFilter } from '../../hooks/useSiteFilter';
import { useSyncNow } from '../../hooks/useSync';
import { compareTimes } from '../../utils/compare';

const BAND_OPTIONS = [
  { value: null, label: 'Any risk' },
  ...Object.entries(RISK_BAND_STYLES).map(([value, { label }]) => ({ value, label })),
];

const compareByUrgency = (left, right) =>
  right.riskScore - left.riskScore || compareTimes(right.createdAt, left.createdAt);

function createStatusOptions(hazards) {
  return HAZARD_STATUSES.map((status) => {
    const count = hazards.filter((hazard) => hazard.status === status).length;
    return { value: status, label: `${HAZARD_STATUS_STYLES[status].label} ${count}` };
  });
}

/** The optional route parameters `siteId` and `band` preset the filters. */
export function HazardListScreen({ navigation, route }) {
  const isLoading = useIsLoadingRecords();
  const syncNow = useSyncNow();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('open');
  const [band, setBand] = useState(route.params?.band ?? null);
  const { siteId, isSiteShown, siteFilters } = useSiteFilter(route.params?.siteId);
  const olderSearch = useOlderSearch('hazard', useRecords('hazard'), { query, siteId });
  const hazards = olderSearch.records;

  const isMatch = createRecordMatcher('hazard', query);
  const sortedHazards = useMemo(() => [...hazards].sort(compareByUrgency), [hazards]);
  const matchingHazards = sortedHazards.filter(
    (hazard) =>
      (!siteId || hazard.siteId === siteId) &&
      (!band || getRiskBand(hazard.riskScore) === band) &&
      isMatch(hazard),
  );

  const filters = [
    { label: 'Risk', options: BAND_OPTIONS, value: band, onChange: setBand },
    ...siteFilters,
  ];
  const emptyTitle =
    hazards.length === 0 && !olderSearch.isAvailable
      ? 'No hazards yet — report the first one'
      : `No ${status} hazards${band || siteId ? ' match these filters' : ''}`;

  const openForm = () =>
    navigation.navigate('HazardForm', { initialValues: siteId ? { siteId } : {} });

  // Only closed hazards leave the phone.
  function searchOlderHazards() {
    setStatus('closed');
    olderSearch.start();
  }

  return (
    <ListScreen
      title="Hazards"
      right={<IconButton icon="add" label="New hazard" onPress={openForm} />}
      search={{ value: query, onChange: setQuery }}
      chips={{ options: createStatusOptions(matchingHazards), value: status, onChange: setStatus }}
      filters={filters}
      items={matchingHazards.filter((hazard) => hazard.status === status)}
      renderItem={(hazard) => (
        <HazardRow
          hazard={hazard}
          isSiteShown={isSiteShown}
          onPress={() => navigation.navigate('HazardDetail', { id: hazard.id })}
        />
      )}
      listFooter={
        (status === 'closed' || query !== '') && (
          <OlderSearchFooter search={olderSearch} onStart={searchOlderHazards} />
        )
      }
      empty={
        <EmptyState
          icon="warning-outline"
          title={emptyTitle}
          action={{ title: 'Report a hazard', icon: 'add', onPress: openForm }}
        />
      }
      isLoading={isLoading}
      onRefresh={syncNow}
    />
  );
}
