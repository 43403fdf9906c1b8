import { use, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectRecord, selectRecords, selectRecordsById } from '../store/slices/recordsSlice';
import { selectIsLoadingRecords } from '../store/slices/syncSlice';
import { appendOlderRecords, OlderRecordsContext } from './olderRecordsContext';

/** Returns an entity's records with unsent work applied, unsorted. Filter them in `useMemo`. */
export function useRecords(entity) {
  const storedRecords = useSelector((state) => selectRecords(state, entity));
  const olderRecords = use(OlderRecordsContext).recordsByEntity[entity];
  return useMemo(
    () => appendOlderRecords(storedRecords, olderRecords),
    [storedRecords, olderRecords],
  );
}

export const useRecordsById = (entity) => useSelector((state) => selectRecordsById(state, entity));

/** Returns the record with unsent work applied, or null. */
export function useRecord(entity, id) {
  const storedRecord = useSelector((state) => selectRecord(state, entity, id));
  const olderRecords = use(OlderRecordsContext).recordsByEntity[entity];
  return storedRecord ?? olderRecords?.find((record) => record.id === id) ?? null;
}

/** While true, a missing record or an empty list shows a skeleton instead of its empty state. */
export const useIsLoadingRecords = () => useSelector(selectIsLoadingRecords);
