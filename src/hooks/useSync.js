import { useCallback } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  selectIsOnline,
  selectLastSyncedAt,
  selectSyncStatus,
  syncNow,
} from '../store/slices/syncSlice';

export const useIsOnline = () => useSelector(selectIsOnline);

/** Returns the server's time at the last complete sync, or null before the first one. */
export const useLastSyncedAt = () => useSelector(selectLastSyncedAt);

/** Unlike `useLastSyncedAt`, it does not render its component again after each sync. */
export const useHasSynced = () => useSelector((state) => selectLastSyncedAt(state) !== null);

export const useSyncStatus = () => useSelector(selectSyncStatus, shallowEqual);

/** Returns an async function for `onRefresh` and "Sync now". It never rejects. */
export function useSyncNow() {
  const dispatch = useDispatch();
  return useCallback(() => dispatch(syncNow()), [dispatch]);
}
