import { createAction, createSelector } from '@reduxjs/toolkit';
import { CONNECTION_ERROR_CODES } from '../../services/apiClient';
import { findFailedDependencies } from '../../sync/dependencies';
import { isFailed } from '../../sync/outbox';
import { sessionChanged } from './sessionSlice';

const CLOCK_WARNING_THRESHOLD_MS = 10 * 60_000;

export const syncStateChanged = createAction('sync/stateChanged');
export const connectivityChanged = createAction('sync/connectivityChanged');

/** Mirrors the sync engine's state, and adds `isOnline`. */
const initialState = {
  member: null,
  tables: {},
  items: [],
  notices: [],
  expectedEffects: [],
  lastSyncedAt: null,
  isHistoryLoaded: false,
  isSyncing: false,
  isStorageFailing: false,
  errorCode: null,
  clockOffsetMs: 0,
  photoUpload: null,
  isOnline: true,
};

// A plain reducer, because Immer would visit and freeze every record that a pull adds.
export function syncReducer(state = initialState, { type, payload }) {
  switch (type) {
    case sessionChanged.type:
      return { ...initialState, ...payload.syncState, isOnline: state.isOnline };
    case connectivityChanged.type:
      return { ...state, isOnline: payload };
    case syncStateChanged.type: {
      // NetInfo is sometimes wrong, so the outcome of a sync overrides it.
      const hasFinished = state.isSyncing && !payload.isSyncing;
      const isOnline = hasFinished
        ? !CONNECTION_ERROR_CODES.includes(payload.errorCode)
        : state.isOnline;
      return { ...payload, isOnline };
    }
    default:
      return state;
  }
}

export const createEngineThunk =
  (callEngine) =>
  (_dispatch, _getState, { connection }) =>
    callEngine(connection.engine);

/** Always tries, whatever NetInfo says. Never rejects; the outcome is in `selectSyncStatus`. */
export const syncNow = () => createEngineThunk(async (engine) => engine?.syncNow());
export const retryItem = (item) => createEngineThunk((engine) => engine.retryItem(item));
export const discardItem = (item) => createEngineThunk((engine) => engine.discardItem(item));
export const dismissNotice = (id) => createEngineThunk((engine) => engine.dismissNotice(id));

export const selectOutboxItems = (state) => state.sync.items;
export const selectNotices = (state) => state.sync.notices;
export const selectIsOnline = (state) => state.sync.isOnline;
export const selectLastSyncedAt = (state) => state.sync.lastSyncedAt;

/** Returns `{ key, progress }` of the photo that is being uploaded, or null. */
export const selectPhotoUpload = (state) => state.sync.photoUpload;

/** True while stored records are being read, and during the first pull on this phone. */
export const selectIsLoadingRecords = ({ sync }) =>
  !sync.isHistoryLoaded || (sync.lastSyncedAt === null && sync.errorCode === null);

export const selectFailedItems = createSelector([selectOutboxItems], (items) =>
  items.filter(isFailed),
);

const selectFailedDependencies = createSelector([selectOutboxItems], findFailedDependencies);

/** Returns the failed item that blocks the item `itemId`, or null. */
export const selectFailedDependency = (state, itemId) =>
  selectFailedDependencies(state).get(itemId) ?? null;

/** The first item of each record that is waiting to be sent, drafts and failed records excluded. */
export const selectPendingItems = createSelector(
  [selectOutboxItems, selectFailedItems],
  (items, failedItems) => {
    const listedRecordIds = new Set(failedItems.map((item) => item.recordId));
    return items.filter(({ isDraft, recordId }) => {
      if (isDraft || listedRecordIds.has(recordId)) return false;
      listedRecordIds.add(recordId);
      return true;
    });
  },
);

/** Returns how many other records wait for the failed item `itemId`. */
export const selectBlockedRecordCount = (state, itemId) =>
  selectPendingItems(state).filter(({ id }) => selectFailedDependency(state, id)?.id === itemId)
    .length;

export const selectSyncStatus = createSelector(
  [(state) => state.sync, selectPendingItems, selectFailedItems],
  (sync, pendingItems, failedItems) => ({
    isOnline: sync.isOnline,
    isSyncing: sync.isSyncing,
    isStorageFailing: sync.isStorageFailing,
    isClockWrong: Math.abs(sync.clockOffsetMs) > CLOCK_WARNING_THRESHOLD_MS,
    errorCode: sync.errorCode,
    lastSyncedAt: sync.lastSyncedAt,
    pendingCount: pendingItems.length,
    failedCount: failedItems.length,
    noticeCount: sync.notices.length,
  }),
);
