import { useMemo, useState } from 'react';
import { createRecordMatcher } from '../../../domain/search';
import { EmptyState, IconButton, ListScreen, Text } from '../../components/common';
import { OlderSearchFooter } from '../../components/records/OlderSearchFooter';
import { ReportRow } from '../../components/records/ReportRow';
import { INCIDENT_STATUS_STYLES, INCIDENT_TYPE_STYLES } from '../../config/incidents';
import { useHasPermission } from '../../hooks/useMember';
import { useOlderSearch } from '../../hooks/useOlderSearch';
import { useIsLoadingRecords, useRecords } from '../../hooks/useRecords';
import { useSiteFilter } from '../../hooks/useSiteFilter';
import { useSyncNow } from '../../hooks/useSync';
import { compareTimes } from '../../utils/compare';
import { createCountOptions, createOptions } from '../../utils/createOptions';

const TYPE_OPTIONS = [{ value: null, label: 'Any type' }, ...createOptions(INCIDENT_TYPE_STYLES)];

const getTypeStyle = (incident) => INCIDENT_TYPE_STYLES[incident.type];

/** The optional route parameter `siteId` presets the site filter. */
export function IncidentListScreen({ navigation, route }) {
  const seesAllIncidents = useHasPermission('investigateIncidents');
  const { siteId, isSiteShown, siteFilters } = useSiteFilter(route.params?.siteId);
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState(null);
  const [type, setType] = useState(null);
  const olderSearch = useOlderSearch('incident', useRecords('incident'), { query, siteId });
  const incidents = olderSearch.records;

  const isMatch = createRecordMatcher('incident', query);
  const newestFirst = useMemo(
    () => [...incidents].sort((left, right) => compareTimes(right.occurredAt, left.occurredAt)),
    [incidents],
  );
  const matches = newestFirst.filter(
    (record) =>
      (!siteId || record.siteId === siteId) && (!type || record.type === type) && isMatch(record),
  );

  const noRecordsTitle = olderSearch.isAvailable ? 'No recent incidents' : 'No incidents yet';

  const openForm = () =>
    navigation.navigate('IncidentForm', { initialValues: siteId ? { siteId } : {} });

  return (
    <ListScreen
      title="Incidents"
      right={<IconButton icon="add" label="New incident" onPress={openForm} />}
      search={{ value: query, onChange: setQuery }}
      chips={{
        options: createCountOptions(INCIDENT_STATUS_STYLES, matches, 'status'),
        value: status,
        onChange: setStatus,
      }}
      filters={[
        { label: 'Type', options: TYPE_OPTIONS, value: type, onChange: setType },
        ...siteFilters,
      ]}
      items={matches.filter((record) => !status || record.status === status)}
      renderItem={(record) => (
        <ReportRow
          record={record}
          title={record.description}
          category={getTypeStyle(record).label}
          time={record.occurredAt}
          tone={record.status === 'closed' ? 'neutral' : getTypeStyle(record).tone}
          badge={INCIDENT_STATUS_STYLES[record.status]}
          isSiteShown={isSiteShown}
          onPress={() => navigation.navigate('IncidentDetail', { id: record.id })}
        />
      )}
      listFooter={
        <>
          {!seesAllIncidents && (
            <Text variant="secondary" align="center">
              You see only the incidents that you reported.
            </Text>
          )}
          {(!status || status === 'closed') && <OlderSearchFooter search={olderSearch} />}
        </>
      }
      empty={
        <EmptyState
          icon="medkit-outline"
          title={incidents.length === 0 ? noRecordsTitle : 'No incidents match these filters'}
          action={{ title: 'Report an incident', icon: 'add', onPress: openForm }}
        />
      }
      isLoading={useIsLoadingRecords()}
      onRefresh={useSyncNow()}
    />
  );
}
