/** The parts of push handling that do not depend on how records are stored. */
import { ApiError } from '../errors.js';
import { canSeeRecord } from './visibility.js';

/** An item builds on the earlier items for its record, so it cannot apply if one was rejected. */
export function assertNoRejectedDependency(item, rejectedRecordIds) {
  if (!rejectedRecordIds.has(item.recordId)) return;
  const message = `An earlier item for ${item.entity} ${item.recordId} was rejected`;
  throw new ApiError('dependency_rejected', message);
}

/**
 * Returns the push result for `item`. A success or a conflict carries the stored record, which is
 * null if it is deleted or `member` may not see it.
 *
 * @param {ApiError | null} error
 * @param {object} store `{ member, getRecord(entity, id), getVersion(entity, id) }`
 */
export function createItemResult(item, error, { member, getRecord, getVersion }) {
  const result = error
    ? { id: item.id, status: error.status, error: error.toJSON() }
    : { id: item.id, status: 200 };
  if (error && error.code !== 'conflict') return result;
  const record = getRecord(item.entity, item.recordId);
  const isVisible = record !== null && canSeeRecord(member, item.entity, record, getRecord);
  const version = getVersion(item.entity, item.recordId);
  return { ...result, version, record: isVisible ? record : null };
}

export const getPushStatus = (results) =>
  results.some((result) => result.status === 409) ? 409 : 200;
