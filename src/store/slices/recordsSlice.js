/**
 * Records as the user sees them: the server's, with unsent work applied. A record that unsent work
 * changes has `syncState`, which is `pending` or `failed`.
 *
 * Each write is checked by the server's rules first. It resolves with the record once it is in
 * storage, or rejects with an error that has a `code` and, for invalid input, `details.problems`.
 */
import { createSelector } from '@reduxjs/toolkit';
import { isFailed } from '../../sync/outbox';
import { getProjectedRecord, projectOutbox } from '../../sync/projectOutbox';
import { createEngineThunk, selectOutboxItems } from './syncSlice';

const EMPTY_TABLE = new Map();
const EMPTY_OVERLAY_TABLE = {};

/**
 * Creates a record, or replaces a draft. Repeating a call with the same `id` queues nothing more.
 * With `sendsPhotosSeparately`, the record is pushed without waiting for its photos.
 */
export const createRecord = (entity, id, values, { sendsPhotosSeparately = false } = {}) =>
  createEngineThunk((engine) => engine.createRecord({ entity, id, values, sendsPhotosSeparately }));

/**
 * Queues the fields of `values` that differ from the record. A form passes the `initialValues` that
 * it opened with, so that it does not undo what someone else changed while it was open.
 */
export const updateRecord = (entity, id, values, { initialValues } = {}) =>
  createEngineThunk((engine) => engine.updateRecord({ entity, id, values, initialValues }));

export const deleteRecord = (entity, id, { reason } = {}) =>
  createEngineThunk((engine) => engine.deleteRecord({ entity, id, reason }));

const selectTables = (state) => state.sync.tables;

const selectOverlay = createSelector(
  [
    selectTables,
    selectOutboxItems,
    (state) => state.sync.member,
    (state) => state.sync.expectedEffects,
  ],
  (tables, items, member, expectedEffects) => {
    const overlay = projectOutbox({ tables, items, member, expectedEffects });
    const failedRecordIds = new Set(items.filter(isFailed).map((item) => item.recordId));
    for (const table of Object.values(overlay)) {
      for (const [id, record] of Object.entries(table)) {
        const syncState = failedRecordIds.has(id) ? 'failed' : 'pending';
        table[id] = record && { ...record, syncState };
      }
    }
    return overlay;
  },
);

/** Returns the record, or null. */
export const selectRecord = (state, entity, id) =>
  getProjectedRecord(selectTables(state), selectOverlay(state), entity, id);

/** Like `selectRecord`, but also returns a record whose deletion has not been sent. */
export const selectLastKnownRecord = (state, entity, id) =>
  selectRecord(state, entity, id) ?? selectTables(state)[entity]?.get(id) ?? null;

/** Returns an entity's records, unsorted. The array changes only when one of them may have. */
export const selectRecords = createSelector(
  [
    (state, entity) => selectTables(state)[entity] ?? EMPTY_TABLE,
    (state, entity) => selectOverlay(state)[entity] ?? EMPTY_OVERLAY_TABLE,
  ],
  (table, overlayTable) => [
    ...[...table.values()].filter((record) => !(record.id in overlayTable)),
    ...Object.values(overlayTable).filter(Boolean),
  ],
);

export const selectRecordsById = createSelector([selectRecords], (records) =>
  Object.fromEntries(records.map((record) => [record.id, record])),
);

/** Returns the server's records of every entity, without unsent work. It is not memoized. */
export const selectConfirmedRecords = (state) =>
  Object.values(selectTables(state)).flatMap((table) => [...table.values()]);

export function selectMember(state) {
  const { member } = state.sync;
  return member && (selectRecord(state, 'member', member.id) ?? member);
}

export function selectOrganization(state) {
  const { organization } = state.session;
  return organization && (selectRecord(state, 'organization', organization.id) ?? organization);
}
