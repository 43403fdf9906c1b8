import { useEffect, useMemo, useState } from 'react';
import { getRetentionStart } from '../../domain/sync/visibility';
import { searchHistory } from '../services/historyApi';
import { appendOlderRecords } from './olderRecordsContext';
import { useOrganization } from './useMember';
import { useCallApi } from './useRequest';
import { useServices } from './useServices';

/** `status` is `idle`, `searching`, `paused` between pages, `failed` or `complete`. */
const IDLE_SEARCH = { status: 'idle', records: [], next: null, error: null };

function addPage(search, { records, next }) {
  // The server scans a bounded number of records a request, so an empty page is not the end.
  const statusBeforeEnd = records.length === 0 ? 'searching' : 'paused';
  return {
    ...search,
    next,
    status: next ? statusBeforeEnd : 'complete',
    records: appendOlderRecords(
      search.records,
      records.map((record) => ({ ...record, isOlder: true })),
    ),
  };
}

/**
 * Extends a list's `storedRecords` with those that the phone no longer keeps. Returns `records`, for
 * the list to sort and filter as usual, and the state that `OlderSearchFooter` shows. Changing the
 * query or a filter ends the search.
 */
export function useOlderSearch(
  entity,
  storedRecords,
  { query = '', siteId, equipmentId, weekStart },
) {
  const callApi = useCallApi();
  const { clock } = useServices();
  const organization = useOrganization();
  const trimmedQuery = query.trim();
  const key = JSON.stringify([trimmedQuery, siteId, equipmentId, weekStart]);
  const [search, setSearch] = useState({ ...IDLE_SEARCH, key });
  if (search.key !== key) setSearch({ ...IDLE_SEARCH, key });

  useEffect(() => {
    if (search.status !== 'searching') return undefined;
    let isCurrent = true;
    const params = {
      query: trimmedQuery,
      siteId,
      equipmentId,
      weekStart,
      cursor: search.next?.cursor,
    };
    callApi(searchHistory, entity, params)
      .then(
        (page) => addPage(search, page),
        (error) => ({ ...search, status: 'failed', error }),
      )
      .then((nextSearch) => isCurrent && setSearch(nextSearch));
    return () => {
      isCurrent = false;
    };
  }, [callApi, entity, search, trimmedQuery, siteId, equipmentId, weekStart]);

  const records = useMemo(
    () => appendOlderRecords(storedRecords, search.records),
    [storedRecords, search.records],
  );
  return {
    records,
    /** Whether the organization is old enough to have older records. */
    isAvailable: organization.createdAt < getRetentionStart(clock.now().toISOString()),
    status: search.status,
    error: search.error,
    foundCount: search.records.length,
    reachedMonth: search.next?.month,
    start: () => setSearch({ ...search, status: 'searching' }),
  };
}
