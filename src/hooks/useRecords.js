import { useSelector } from 'react-redux';
import { selectRecord, selectRecords, selectRecordsById } from '../store/slices/recordsSlice';
import { selectIsLoadingRecords } from '../store/slices/syncSlice';

/** Returns an entity's records with unsent work applied, unsorted. Filter them in `useMemo`. */
export const useRecords = (entity) => useSelector((state) => selectRecords(state, entity));

export const useRecordsById = (entity) => useSelector((state) => selectRecordsById(state, entity));

/** Returns the record with unsent work applied, or null. */
export const useRecord = (entity, id) => useSelector((state) => selectRecord(state, entity, id));

/** While true, a missing record or an empty list shows a skeleton instead of its empty state. */
export const useIsLoadingRecords = () => useSelector(selectIsLoadingRecords);
