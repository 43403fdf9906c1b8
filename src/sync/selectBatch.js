import { LIMITS } from '../../domain/limits.js';
import { getReferencedIds } from '../../domain/sync/parseItem.js';
import { isCreation } from './outbox.js';

const MAX_BYTES_PER_CODE_UNIT = 3;

export const toWireItem = ({ id, entity, recordId, op, payload, baseValues, performedAt }) => ({
  id,
  entity,
  recordId,
  op,
  payload,
  baseValues,
  performedAt,
});

/** Whether `item` refers to one of `recordIds`, other than its own record. */
export const refersToAny = (item, recordIds) =>
  recordIds.size > 0 &&
  item.op === 'upsert' &&
  getReferencedIds(item.entity, item.payload).some(
    (id) => id !== item.recordId && recordIds.has(id),
  );

/**
 * Returns the next items to push, in order. An item that is not ready holds back only the later
 * items of its record and, if it is a creation, the items that refer to that record.
 */
export function selectBatch(items, { isReady, maxItemCount }) {
  const batch = [];
  const blockedRecordIds = new Set();
  const uncreatedRecordIds = new Set(items.filter(isCreation).map((item) => item.recordId));
  let byteCount = 0;

  for (const item of items) {
    const isBlocked = blockedRecordIds.has(item.recordId) || refersToAny(item, uncreatedRecordIds);
    if (isBlocked || !isReady(item)) {
      blockedRecordIds.add(item.recordId);
      continue;
    }
    byteCount += JSON.stringify(item).length * MAX_BYTES_PER_CODE_UNIT;
    if (batch.length === maxItemCount || byteCount > LIMITS.pushBytes) break;
    batch.push(item);
    uncreatedRecordIds.delete(item.recordId);
  }
  return batch;
}
