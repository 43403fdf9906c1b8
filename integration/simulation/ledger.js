import { isCreation, isFailed } from '../../src/sync/outbox.js';

const MARKER_PATTERN = /^marker-\d+$/;

/** Returns the markers in a record or payload. A deletion is marked by its record's ID. */
export const findMarkers = (values) =>
  Object.values(values ?? {}).filter((value) => MARKER_PATTERN.test(value));

export const getDeletionMarker = (recordId) => `deletion-${recordId}`;

export const getItemMarkers = ({ op, recordId, payload }) =>
  op === 'delete' ? [getDeletionMarker(recordId)] : findMarkers(payload);

/** Remembers every write that a phone reported as saved, and what its user then did about it. */
export function createLedger() {
  let markerCount = 0;
  const savedWrites = [];
  const withdrawnMarkers = new Set();
  const conflictMarkers = new Set();

  function withdrawItems(items, keptMarkers = []) {
    for (const marker of items.flatMap(getItemMarkers)) {
      if (!keptMarkers.includes(marker)) withdrawnMarkers.add(marker);
    }
  }

  return {
    savedWrites,
    /** Writes that their own author replaced, deleted or discarded before they were accepted. */
    withdrawnMarkers,
    /** Writes that were shown to their author as a conflict. */
    conflictMarkers,

    createMarker: () => `marker-${++markerCount}`,

    recordSave(phone, { method, entity, id, marker, values }, queuedItems) {
      const recordItems = queuedItems.filter((item) => item.recordId === id);
      withdrawItems(recordItems.filter((item) => item.isDraft && item.op === 'upsert'));
      if (recordItems.some(isFailed)) {
        // The edit and the queued items become one item, which keeps each field's last value.
        const lastValues = Object.assign({}, ...recordItems.map((item) => item.payload), values);
        withdrawItems(recordItems, method === 'deleteRecord' ? [] : findMarkers(lastValues));
      }
      const savedMarker = method === 'deleteRecord' ? getDeletionMarker(id) : marker;
      savedWrites.push({ phone, method, entity, id, marker: savedMarker });
    },

    recordDiscard(item, queuedItems) {
      const recordItems = queuedItems.filter(({ recordId }) => recordId === item.recordId);
      withdrawItems(isCreation(item) ? recordItems : [item]);
    },

    recordNotice: (notice) =>
      getItemMarkers(notice).forEach((marker) => conflictMarkers.add(marker)),
  };
}
