import { ENTITIES } from '../entities/index.js';
import { isEqual } from '../equality.js';
import { ApiError, assertNoProblems } from '../errors.js';
import { requiredText } from '../fields.js';
import { LIMITS } from '../limits.js';
import { parseValidFields } from '../parseFields.js';
import { includeFormerSites } from '../permissions.js';
import { buildChange, includeEffects } from './buildChange.js';
import { getPerformedAt, parsePayload } from './parseItem.js';
import { canSeeRecord } from './visibility.js';

const DELETION_FIELDS = { reason: requiredText(LIMITS.sentenceLength) };

const createForbiddenError = ({ op, entity, recordId }, member) =>
  new ApiError('forbidden', `Member ${member.id} may not ${op} ${entity} ${recordId}`);

function createMissingRecordError(item, { isDeleted }) {
  const { entity, recordId } = item;
  if (isDeleted(entity, recordId)) {
    return new ApiError('conflict', `${entity} ${recordId} was deleted`, { fields: [] });
  }
  return new ApiError('record_not_found', `${entity} ${recordId} does not exist`);
}

function assertNoConflict(item, { previous, changedFields }, values) {
  const fields = changedFields.filter(
    (field) => field in values && !isEqual(previous[field], item.baseValues?.[field]),
  );
  if (fields.length === 0) return;
  const message = `${item.entity} ${item.recordId} has newer values for ${fields.join(', ')}`;
  throw new ApiError('conflict', message, { fields });
}

/** An update that asks only for values the server derives would succeed and change nothing. */
function assertNoDerivedChange({ entity, recordId, payload, baseValues }, previous) {
  if (!baseValues || !payload) return;
  const fields = Object.keys(ENTITIES[entity].derivedFields).filter(
    (field) => payload[field] !== undefined && !isEqual(previous[field], payload[field]),
  );
  if (fields.length === 0) return;
  throw new ApiError('forbidden', `Only the server writes ${fields} of ${entity} ${recordId}`);
}

function canReferTo({ member, getRecord }, entity, record, isLateReport) {
  if (!isLateReport) return canSeeRecord(member, entity, record, getRecord);
  const viewer = includeFormerSites(member);
  return (
    canSeeRecord(viewer, entity, record, getRecord) || ENTITIES[entity].wasVisibleTo(viewer, record)
  );
}

function assertReferences(references, change, isLateReport) {
  for (const { path, entity, id } of references) {
    if (!change.changedFields.includes(path.split('.')[0])) continue;
    const record = change.getRecord(entity, id);
    if (!record) assertNoProblems([{ path, code: 'reference_not_found' }]);
    if (!canReferTo(change, entity, record, isLateReport)) {
      throw new ApiError('forbidden', `${path} names ${entity} ${id}, which is not accessible`);
    }
  }
}

function applyUpsert(item, previous, context) {
  const definition = ENTITIES[item.entity];
  const { member, now } = context;
  if (!previous && item.baseValues) throw createMissingRecordError(item, context);

  const { values, problems, references } = parsePayload(item, now);
  assertNoProblems(problems);
  const change = buildChange({ entity: item.entity, id: item.recordId, previous, values }, context);

  // A draft is replaced by the last write to arrive, so submitting one counts as a creation.
  const isUpdate = previous !== null && !definition.isDraft(previous);
  if (isUpdate) {
    if (change.changedFields.length === 0) {
      assertNoDerivedChange(item, previous);
      return [];
    }
    assertNoConflict(item, change, values);
    const isFixed = (field) => definition.immutableFields.includes(field);
    if (change.changedFields.some(isFixed)) throw createForbiddenError(item, member);
  }

  assertReferences(references, change, !isUpdate && definition.acceptsLateReports);
  if (!definition.canWrite(change)) throw createForbiddenError(item, member);
  assertNoProblems(definition.validate(change));
  if (JSON.stringify(values).length > LIMITS.recordLength) {
    assertNoProblems([{ path: '', code: 'record_too_large', limit: LIMITS.recordLength }]);
  }
  return includeEffects(change, context);
}

function applyDelete(item, previous, { member, getRecord }) {
  if (!previous) return [];
  const definition = ENTITIES[item.entity];
  const change = { entity: item.entity, id: item.recordId, member, previous, next: null };
  if (definition.isDraft(previous)) return [change];
  if (item.baseValues && definition.isDraft(item.baseValues)) {
    const message = `${item.entity} ${item.recordId} is no longer a draft`;
    throw new ApiError('conflict', message, { fields: ['status'] });
  }
  if (!definition.canDelete({ member, previous, getRecord })) {
    throw createForbiddenError(item, member);
  }
  if (!definition.needsDeletionReason) return [change];
  const { reason } = parseValidFields(DELETION_FIELDS, item.payload ?? {});
  return [{ ...change, reason }];
}

/**
 * Checks one outbox item against every rule and returns the changes to store, each with `entity`,
 * `id`, `previous` and `next` (null for a deletion). The list is empty if nothing would change.
 *
 * @param {object} item `{ entity, recordId, op, payload, baseValues, performedAt? }`
 * @param {object} store `{ member, now, getRecord(entity, id), isDeleted(entity, id) }`
 * @throws {ApiError} With status 403, 409 or 422.
 */
export function applyItem(item, store) {
  const { member, now, getRecord } = store;
  const context = { ...store, orgId: member.orgId, performedAt: getPerformedAt(item, now) };
  const previous = getRecord(item.entity, item.recordId);
  if (previous && !canSeeRecord(member, item.entity, previous, getRecord)) {
    throw createForbiddenError(item, member);
  }
  return item.op === 'delete'
    ? applyDelete(item, previous, context)
    : applyUpsert(item, previous, context);
}
