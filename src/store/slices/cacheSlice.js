/** Small values that the member can do without, such as the last answer of a report. */
import { createSlice } from '@reduxjs/toolkit';
import { filterKeys, PREFIXES } from '../../sync/memberStorage';
import { sessionChanged } from './sessionSlice';

const cacheSlice = createSlice({
  name: 'cache',
  initialState: {},
  reducers: {
    valueCached(state, { payload }) {
      state[payload.key] = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionChanged, (_state, { payload }) => payload.cache ?? {}),
});

export const cacheReducer = cacheSlice.reducer;

export async function readCache(memberStorage) {
  try {
    const keys = filterKeys(await memberStorage.listKeys(), PREFIXES.cache);
    const entries = await memberStorage.readMany(keys);
    return Object.fromEntries(entries.map((entry) => [entry.key, entry]));
  } catch {
    return {};
  }
}

/** A value that cannot be stored still lasts until the app closes. */
export const saveCachedValue =
  (key, value) =>
  async (dispatch, _getState, { connection, clock }) => {
    const entry = { key, value, savedAt: clock.now().toISOString() };
    dispatch(cacheSlice.actions.valueCached(entry));
    await connection.memberStorage?.write(PREFIXES.cache + key, entry).catch(() => {});
  };

/** Caches what `sendRequest(api)` resolves with, unless the member has signed out meanwhile. */
export const refreshCachedValue =
  (key, sendRequest) =>
  async (dispatch, _getState, { connection }) => {
    const { api } = connection;
    const value = await sendRequest(api);
    if (connection.api === api) await dispatch(saveCachedValue(key, value));
    return value;
  };

/** Returns `{ value, savedAt }`, or undefined. */
export const selectCachedValue = (state, key) => state.cache[key];
