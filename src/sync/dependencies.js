import { getReferencedIds } from '../../domain/sync/parseItem.js';
import { isCreation, isFailed } from './outbox.js';

const getCreatedIds = (item) => [
  ...(isCreation(item) ? [item.recordId] : []),
  ...item.effects.filter((effect) => effect.isCreation).map((effect) => effect.id),
];

const getChangedIds = (item) => [item.recordId, ...item.effects.map((effect) => effect.id)];

/** Returns the IDs of the other records that must exist on the server before `item` is applied. */
function getRequiredIds(item) {
  if (item.op === 'delete') return [];
  const ownIds = [item.recordId, ...getCreatedIds(item)];
  return getReferencedIds(item.entity, item.payload).filter((id) => !ownIds.includes(id));
}

/**
 * Tracks which items must wait for others. An item waits if an earlier one that changes its record
 * is held back, or if it refers to a record whose creation has not been released.
 *
 * @param {object[]} items Visit them in order, calling `hold` or `release` for each.
 */
export function createDependencyTracker(items) {
  const heldRecordIds = new Set();
  const uncreatedRecordIds = new Set(items.flatMap(getCreatedIds));

  const refersToUncreatedRecord = (item) =>
    uncreatedRecordIds.size > 0 && getRequiredIds(item).some((id) => uncreatedRecordIds.has(id));

  return {
    mustWait: (item) => heldRecordIds.has(item.recordId) || refersToUncreatedRecord(item),

    hold(item) {
      for (const id of getChangedIds(item)) heldRecordIds.add(id);
    },

    release(item) {
      for (const id of getCreatedIds(item)) uncreatedRecordIds.delete(id);
    },
  };
}

/** Maps the ID of each item that waits for a failed item, directly or not, to that failed item. */
export function findFailedDependencies(items) {
  const failedItemsByItemId = new Map();
  const failedItemsByChangedId = new Map();
  const failedItemsByCreatedId = new Map();

  const findFailedDependency = (item) =>
    failedItemsByChangedId.get(item.recordId) ??
    failedItemsByCreatedId.get(getRequiredIds(item).find((id) => failedItemsByCreatedId.has(id)));

  for (const item of items) {
    const failedItem = isFailed(item) ? item : findFailedDependency(item);
    if (!failedItem) continue;
    if (failedItem !== item) failedItemsByItemId.set(item.id, failedItem);
    for (const id of getChangedIds(item)) failedItemsByChangedId.set(id, failedItem);
    for (const id of getCreatedIds(item)) failedItemsByCreatedId.set(id, failedItem);
  }
  return failedItemsByItemId;
}
