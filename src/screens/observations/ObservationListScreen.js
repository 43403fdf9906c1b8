import { useMemo, useState } from 'react';
import { createRecordMatcher } from '../../../domain/search';
import { EmptyState, IconButton, ListScreen } from '../../components/common';
import { OlderSearchFooter } from '../../components/records/OlderSearchFooter';
import { ReportRow } from '../../components/records/ReportRow';
import { OBSERVATION_CATEGORY_STYLES, OBSERVATION_KIND_STYLES } from '../../config/observations';
import { useGetMemberName } from '../../hooks/useMembers';
import { useOlderSearch } from '../../hooks/useOlderSearch';
import { useIsLoadingRecords, useRecords } from '../../hooks/useRecords';
import { useSiteFilter } from '../../hooks/useSiteFilter';
import { useSyncNow } from '../../hooks/useSync';
import { compareTimes } from '../../utils/compare';
import { createCountOptions, createOptions } from '../../utils/createOptions';

const CATEGORY_OPTIONS = [
  { value: null, label: 'Any category' },
  ...createOptions(OBSERVATION_CATEGORY_STYLES),
];

const getCategoryLabel = (observation) => OBSERVATION_CATEGORY_STYLES[observation.category].label;

/** The optional route parameters `siteId` and `kind` preset the filters. */
export function ObservationListScreen({ navigation, route }) {
  const getMemberName = useGetMemberName();
  const { siteId, isSiteShown, siteFilters } = useSiteFilter(route.params?.siteId);
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState(route.params?.kind ?? null);
  const [category, setCategory] = useState(null);
  const olderSearch = useOlderSearch('observation', useRecords('observation'), { query, siteId });
  const observations = olderSearch.records;

  const isMatch = createRecordMatcher('observation', query, getMemberName);
  const newestFirst = useMemo(
    () => [...observations].sort((left, right) => compareTimes(right.createdAt, left.createdAt)),
    [observations],
  );
  const matches = newestFirst.filter(
    (record) =>
      (!siteId || record.siteId === siteId) &&
      (!category || record.category === category) &&
      isMatch(record),
  );

  const noRecordsTitle = olderSearch.isAvailable
    ? 'No recent observations'
    : 'No observations yet — log the first one';

  const openForm = () =>
    navigation.navigate('ObservationForm', { initialValues: siteId ? { siteId } : {} });

  return (
    <ListScreen
      title="Observations"
      right={<IconButton icon="add" label="New observation" onPress={openForm} />}
      search={{ value: query, onChange: setQuery }}
      chips={{
        options: createCountOptions(OBSERVATION_KIND_STYLES, matches, 'kind'),
        value: kind,
        onChange: setKind,
      }}
      filters={[
        { label: 'Category', options: CATEGORY_OPTIONS, value: category, onChange: setCategory },
        ...siteFilters,
      ]}
      items={matches.filter((record) => !kind || record.kind === kind)}
      renderItem={(record) => (
        <ReportRow
          record={record}
          title={record.note || getCategoryLabel(record)}
          category={record.note && getCategoryLabel(record)}
          time={record.createdAt}
          tone={OBSERVATION_KIND_STYLES[record.kind].tone}
          badge={OBSERVATION_KIND_STYLES[record.kind]}
          isSiteShown={isSiteShown}
          onPress={() => navigation.navigate('ObservationDetail', { id: record.id })}
        />
      )}
      listFooter={<OlderSearchFooter search={olderSearch} />}
      empty={
        <EmptyState
          icon="eye-outline"
          title={observations.length === 0 ? noRecordsTitle : 'No observations match these filters'}
          action={{ title: 'Log an observation', icon: 'add', onPress: openForm }}
        />
      }
      isLoading={useIsLoadingRecords()}
      onRefresh={useSyncNow()}
    />
  );
}
