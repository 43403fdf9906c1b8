import { useEffect, useMemo, useState } from 'react';
import { ENTITIES } from '../../domain/entities/index';
import { getRetentionStart } from '../../domain/sync/visibility';
import { OlderRecordsContext } from '../hooks/olderRecordsContext';
import { useIsLoadingRecords, useRecord } from '../hooks/useRecords';
import { useCallApi } from '../hooks/useRequest';
import { useServices } from '../hooks/useServices';
import { useIsOnline } from '../hooks/useSync';
import { getRecordWithChildren } from '../services/historyApi';

/** A record that changed lately stays on the phone after its old signatures, actions or notes go. */
const canLackChildren = (entity, record, now) =>
  ENTITIES[entity].isClosed(record, false) && record.createdAt < getRetentionStart(now);

function groupOlderRecords(entity, { record, isOlder, children }) {
  const recordsByEntity = {};
  for (const entry of isOlder ? [{ entity, record }, ...children] : children) {
    recordsByEntity[entry.entity] ??= [];
    recordsByEntity[entry.entity].push({ ...entry.record, isOlder: true });
  }
  return recordsByEntity;
}

function useOlderRecords(entity, id) {
  const { clock } = useServices();
  const callApi = useCallApi();
  const isOnline = useIsOnline();
  const storedRecord = useRecord(entity, id);
  const isLoadingRecords = useIsLoadingRecords();
  const [result, setResult] = useState(null);
  const [reloadCount, setReloadCount] = useState(0);

  const isNeeded = storedRecord
    ? canLackChildren(entity, storedRecord, clock.now().toISOString())
    : !isLoadingRecords;
  const ownResult = isNeeded && result?.id === id ? result : null;
  const shouldLoad = isNeeded && !ownResult?.recordsByEntity;

  useEffect(() => {
    if (!shouldLoad) return undefined;
    let isCurrent = true;
    callApi(getRecordWithChildren, entity, id)
      .then(
        (response) => ({
          status: 'complete',
          recordsByEntity: groupOlderRecords(entity, response),
        }),
        (error) => ({ status: error.code === 'not_found' ? 'complete' : 'failed' }),
      )
      .then((outcome) => isCurrent && setResult({ id, ...outcome }));
    return () => {
      isCurrent = false;
    };
  }, [callApi, entity, id, shouldLoad, isOnline, reloadCount]);

  return useMemo(
    () => ({
      recordsByEntity: ownResult?.recordsByEntity ?? {},
      status: ownResult?.status ?? (isNeeded ? 'loading' : 'complete'),
      reload: () => setReloadCount((count) => count + 1),
    }),
    [ownResult, isNeeded],
  );
}

/** Returns a detail screen that asks the server for what the phone no longer keeps of its record. */
export function withOlderRecord(entity, DetailScreen) {
  return function OlderRecordScreen(screenProps) {
    const olderRecords = useOlderRecords(entity, screenProps.route.params.id);
    return (
      <OlderRecordsContext value={olderRecords}>
        <DetailScreen {...screenProps} />
      </OlderRecordsContext>
    );
  };
}
