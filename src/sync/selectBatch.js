import { LIMITS } from '../../domain/limits.js';
import { createDependencyTracker } from './dependencies.js';

const MAX_BYTES_PER_CODE_UNIT = 3;

export const toWireItem = (item) => ({
  id: item.id,
  entity: item.entity,
  recordId: item.recordId,
  op: item.op,
  payload: item.payload,
  baseValues: item.baseValues,
  performedAt: item.performedAt,
  replacedItemIds: item.replacedItemIds,
});

/** Returns the next items to push, in order: those that are ready and wait for no other item. */
export function selectBatch(items, { isReady, maxItemCount }) {
  const dependencies = createDependencyTracker(items);
  const batch = [];
  let byteCount = 0;

  for (const item of items) {
    if (!isReady(item) || dependencies.mustWait(item)) {
      dependencies.hold(item);
      continue;
    }
    byteCount += JSON.stringify(item).length * MAX_BYTES_PER_CODE_UNIT;
    if (batch.length === maxItemCount || byteCount > LIMITS.pushBytes) break;
    batch.push(item);
    dependencies.release(item);
  }
  return batch;
}
