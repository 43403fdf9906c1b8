import { isInAudience } from '../../../../domain/audience.js';
import { ApiError } from '../../../../domain/errors.js';
import { applyItem } from '../../../../domain/sync/applyItem.js';
import { getReferencedIds } from '../../../../domain/sync/parseItem.js';
import {
  assertNoRejectedDependency,
  createItemResult,
} from '../../../../domain/sync/pushResults.js';
import { verifyPhotoUploads } from '../media/photoAttachments.js';
import { HANDLERS } from './handlers.js';
import { deleteReceipts, insertReceipts } from './receiptQueries.js';
import { runWriteTransaction } from './WriteTransaction.js';

const getItemRecordIds = (item) => [item.recordId, ...getReferencedIds(item.entity, item.payload)];

// The member is read under the counter's lock, so a role change always precedes or follows an item.
function createItemStore({ now, getRecord, getVersion, isDeleted }, memberId) {
  return { member: getRecord('member', memberId), now, getRecord, getVersion, isDeleted };
}

// An earlier item of the same push can deactivate its sender.
function assertActive({ id, active }) {
  if (!active) throw new ApiError('forbidden', `Member ${id} is deactivated`);
}

// Other records derive their IDs from a record's own, so reusing its ID would reach them.
function assertCanReuseId({ entity, recordId, op, baseValues }, member, transaction) {
  if (op !== 'upsert' || baseValues || !transaction.isDeleted(entity, recordId)) return;
  if (isInAudience(member, transaction.getAudience(entity, recordId))) return;
  throw new ApiError('forbidden', `Member ${member.id} may not create ${entity} ${recordId} again`);
}

/** Stages the item's changes and returns null, or stages nothing and returns the ApiError. */
async function stageItem(transaction, memberId, item, rejectedRecordIds) {
  try {
    assertNoRejectedDependency(item, rejectedRecordIds);
    const store = createItemStore(transaction, memberId);
    assertActive(store.member);
    assertCanReuseId(item, store.member, transaction);
    const changes = applyItem(item, store);
    if (changes.length > 0) {
      await verifyPhotoUploads(changes[0], transaction);
      await HANDLERS[item.entity].verify?.(changes[0], transaction);
    }
    for (const change of changes) transaction.stageChange(change);
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}

async function applyItems(transaction, memberId, items) {
  const { database, orgId } = transaction;
  const [newReceipts] = await Promise.all([
    insertReceipts(database, { orgId, memberId, itemIds: items.map(({ id }) => id) }),
    transaction.loadRecords([memberId, ...items.flatMap(getItemRecordIds)]),
  ]);
  if (!transaction.getRecord('member', memberId).active) {
    throw new ApiError('member_deactivated', `Member ${memberId} is deactivated`);
  }

  const unappliedItemIds = new Set(newReceipts.map(({ itemId }) => itemId));
  const rejectedRecordIds = new Set();
  const results = [];
  for (const item of items) {
    const isReplay = !unappliedItemIds.has(item.id);
    const error = isReplay ? null : await stageItem(transaction, memberId, item, rejectedRecordIds);
    if (!error) unappliedItemIds.delete(item.id);
    else if (error.code !== 'conflict') rejectedRecordIds.add(item.recordId);
    results.push(createItemResult(item, error, createItemStore(transaction, memberId)));
  }

  // Only a success keeps its receipt, so that a rejected item is checked again on its next attempt.
  if (unappliedItemIds.size > 0) {
    await deleteReceipts(database, { orgId, memberId, itemIds: [...unappliedItemIds] });
  }
  // A request that timed out can still arrive, and must not undo the item that replaced its own.
  const replacedItemIds = items.flatMap((item) => item.replacedItemIds ?? []);
  if (replacedItemIds.length > 0) {
    await insertReceipts(database, { orgId, memberId, itemIds: replacedItemIds });
  }
  return results;
}

/** Applies `items` in order, in one transaction, and returns one result for each. */
export const pushItems = (services, member, items) =>
  runWriteTransaction(services, member.orgId, (transaction) =>
    applyItems(transaction, member.id, items),
  );
