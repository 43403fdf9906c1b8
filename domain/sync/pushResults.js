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
  const { id, entity, recordId } = item;
  if (error && error.code !== 'conflict')
    return { id, status: error.status, error: error.toJSON() };
  const record = getRecord(entity, recordId);
  const isVisible = record !== null && canSeeRecord(member, entity, record, getRecord);
  return {
    id,
    status: error?.status ?? 200,
    version: getVersion(entity, recordId),
    record: isVisible ? record : null,
    error: error?.toJSON(),
  };
}

export const getPushStatus = (results) =>
  results.some((result) => result.status === 409) ? 409 : 200;
