import { getReferencedIds } from '../../domain/sync/parseItem.js';
import { isCreation } from './outbox.js';

const getCreatedIds = (item) => [
  ...(isCreation(item) ? [item.recordId] : []),
  ...item.effects.filter((effect) => effect.isCreation).map((effect) => effect.id),
];

/**
 * Tracks which items must wait for others. An item waits if an earlier one that changes its record
 * is held back, or if it refers to a record whose creation has not been released.
 *
 * @param {object[]} items Visit them in order, calling `hold` or `release` for each.
 */
export function createDependencyTracker(items) {
  const heldRecordIds = new Set();
  const uncreatedRecordIds = new Set(items.flatMap(getCreatedIds));

  function refersToUncreatedRecord(item) {
    if (item.op === 'delete' || uncreatedRecordIds.size === 0) return false;
    const ownIds = [item.recordId, ...getCreatedIds(item)];
    return getReferencedIds(item.entity, item.payload).some(
      (id) => uncreatedRecordIds.has(id) && !ownIds.includes(id),
    );
  }

  return {
    mustWait: (item) => heldRecordIds.has(item.recordId) || refersToUncreatedRecord(item),

    hold(item) {
      heldRecordIds.add(item.recordId);
      for (const { id } of item.effects) heldRecordIds.add(id);
    },

    release(item) {
      for (const id of getCreatedIds(item)) uncreatedRecordIds.delete(id);
    },
  };
}
