import { ApiError } from '../../../../domain/errors.js';
import { applyItem } from '../../../../domain/sync/applyItem.js';
import { getReferencedIds } from '../../../../domain/sync/parseItem.js';
import {
  assertNoRejectedDependency,
  createItemResult,
} from '../../../../domain/sync/pushResults.js';
import { insertReceipts, selectReceipts } from './counterQueries.js';
import { HANDLERS } from './handlers.js';
import { runWriteTransaction } from './WriteTransaction.js';

const getItemRecordIds = (item) => [item.recordId, ...getReferencedIds(item.entity, item.payload)];

// The member is read under the counter's lock, so a role change always precedes or follows an item.
function createStore({ now, getRecord, getVersion, isDeleted }, memberId) {
  return { member: getRecord('member', memberId), now, getRecord, getVersion, isDeleted };
}

/** Stages the item's changes and returns null, or stages nothing and returns the ApiError. */
async function stageItem(transaction, memberId, item, rejectedRecordIds) {
  try {
    assertNoRejectedDependency(item, rejectedRecordIds);
    const changes = applyItem(item, createStore(transaction, memberId));
    if (changes.length > 0) await HANDLERS[item.entity].verify?.(changes[0], transaction);
    for (const change of changes) transaction.stageChange(change);
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}

async function applyItems(transaction, memberId, items) {
  const { database, orgId } = transaction;
  await transaction.loadRecords([memberId, ...items.flatMap(getItemRecordIds)]);
  if (!transaction.getRecord('member', memberId).active) {
    throw new ApiError('member_deactivated', `Member ${memberId} is deactivated`);
  }

  const itemIds = items.map(({ id }) => id);
  const receipts = await selectReceipts(database, { orgId, memberId, itemIds });
  const replayedItemIds = new Set(receipts.map(({ itemId }) => itemId));
  const appliedItemIds = new Set();
  const rejectedRecordIds = new Set();
  const results = [];
  for (const item of items) {
    let error = null;
    if (!replayedItemIds.has(item.id) && !appliedItemIds.has(item.id)) {
      error = await stageItem(transaction, memberId, item, rejectedRecordIds);
      if (!error) appliedItemIds.add(item.id);
      else if (error.code !== 'conflict') rejectedRecordIds.add(item.recordId);
    }
    results.push(createItemResult(item, error, createStore(transaction, memberId)));
  }

  await insertReceipts(database, { orgId, memberId, itemIds: [...appliedItemIds] });
  return results;
}

/** Applies `items` in order, in one transaction, and returns one result for each. */
export const pushItems = (services, member, items) =>
  runWriteTransaction(services, member.orgId, (transaction) =>
    applyItems(transaction, member.id, items),
  );
