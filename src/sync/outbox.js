import { PREFIXES } from './memberStorage.js';

export const MAX_RETRY_COUNT = 5;

/**
 * @typedef {object} OutboxItem
 * @property {string} id The idempotency key.
 * @property {number} sequence Position in the outbox.
 * @property {string} entity
 * @property {string} recordId
 * @property {'upsert' | 'delete'} op
 * @property {object | null} payload
 * @property {object | null} baseValues
 * @property {string} performedAt
 * @property {string[]} replacedItemIds Queued items that this one took the place of.
 * @property {boolean} isDraft Whether the item only saves or deletes a draft.
 * @property {{ id: string, isCreation: boolean }[]} effects Other records that the item changes.
 * @property {string[]} pendingPhotoKeys Photos to upload before the item can be pushed.
 * @property {number} attempts How many times the server rejected the item.
 * @property {{ code: string, details?: object } | null} lastError
 */

export const isFailed = (item) => item.attempts > MAX_RETRY_COUNT;

export const isCreation = (item) => item.op === 'upsert' && !item.baseValues;

/**
 * Unsent items in order. All items of a record share one storage value, so that replacing several
 * of them is one atomic write. Memory changes only after that write succeeds.
 */
export function createOutbox(storage, storedItems) {
  let items = storedItems;
  let nextSequence = (items.at(-1)?.sequence ?? 0) + 1;
  let lastUpdate = Promise.resolve();

  async function storeItems(recordIds, updateItems) {
    const emptiedRecordIds = new Set();
    for (const recordId of recordIds) {
      const recordItems = updateItems(items.filter((item) => item.recordId === recordId)).map(
        (item) => (item.sequence ? item : { ...item, sequence: nextSequence++ }),
      );
      if (recordItems.length === 0) {
        emptiedRecordIds.add(recordId);
        continue;
      }
      await storage.write(PREFIXES.outbox + recordId, recordItems);
      items = [...items.filter((item) => item.recordId !== recordId), ...recordItems].sort(
        (left, right) => left.sequence - right.sequence,
      );
    }
    if (emptiedRecordIds.size === 0) return;
    await storage.remove([...emptiedRecordIds].map((recordId) => PREFIXES.outbox + recordId));
    items = items.filter((item) => !emptiedRecordIds.has(item.recordId));
  }

  /** Replaces each record's items with `updateItems(recordItems)`. Updates run one at a time. */
  function updateRecords(recordIds, updateItems) {
    const update = lastUpdate.then(() => storeItems(recordIds, updateItems));
    lastUpdate = update.catch(() => {});
    return update;
  }

  return {
    getItems: () => items,
    updateRecords,

    updateItem: ({ id, recordId }, values) =>
      updateRecords([recordId], (recordItems) =>
        recordItems.map((item) => (item.id === id ? { ...item, ...values } : item)),
      ),

    removeItems(removedItems) {
      const removedIds = new Set(removedItems.map((item) => item.id));
      return updateRecords(new Set(removedItems.map((item) => item.recordId)), (recordItems) =>
        recordItems.filter((item) => !removedIds.has(item.id)),
      );
    },
  };
}
