/**
 * Turns a user's write into the record's new list of outbox items. Each function checks the write
 * with the server's own rules and throws the ApiError that the server would answer.
 *
 * `context` is `{ member, now, getRecord, createId }`, where `getRecord` includes unsent work.
 */
import { ENTITIES } from '../../domain/entities/index.js';
import { isEqual } from '../../domain/equality.js';
import { ApiError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/limits.js';
import { applyItem } from '../../domain/sync/applyItem.js';
import { parsePayload } from '../../domain/sync/parseItem.js';
import { isCreation, isFailed } from './outbox.js';

const pickFields = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

const checkItem = (item, context) => applyItem(item, { ...context, isDeleted: () => false });

const describeEffects = (changes) =>
  changes.map(({ id, previous }) => ({ id, isCreation: previous === null }));

function createItem(values, { createId, now }) {
  const storedPhotoKeys = values.baseValues?.photoKeys ?? [];
  const photoKeys = values.payload?.photoKeys ?? [];
  return {
    id: createId(),
    op: 'upsert',
    performedAt: now,
    isDraft: false,
    effects: [],
    replacedItemIds: [],
    pendingPhotoKeys: photoKeys.filter((key) => !storedPhotoKeys.includes(key)),
    attempts: 0,
    lastError: null,
    ...values,
  };
}

/** Returns one new item that does what `items`, all upserts of one record, do in order. */
function mergeItems(items, context) {
  const { entity, recordId, sequence, performedAt, baseValues } = items[0];
  const values = {
    entity,
    recordId,
    sequence,
    performedAt,
    isDraft: items.at(-1).isDraft,
    effects: items.flatMap((item) => item.effects),
    payload: Object.assign({}, ...items.map((item) => item.payload)),
    baseValues: baseValues && Object.assign({}, ...items.map((item) => item.baseValues).reverse()),
  };
  return createItem(values, context);
}

const isFailedUpsert = (recordItems) =>
  recordItems.length > 0 &&
  isFailed(recordItems[0]) &&
  recordItems.every((item) => item.op === 'upsert');

function appendItem(recordItems, item, context) {
  if (isFailedUpsert(recordItems)) return [mergeItems([...recordItems, item], context)];
  // A draft is sent whole, so it supersedes the versions that are still queued.
  const isSuperseded = (queuedItem) => queuedItem.isDraft && queuedItem.op === 'upsert';
  return [...recordItems.filter((queuedItem) => !isSuperseded(queuedItem)), item];
}

function splitPhotos(item, context) {
  const { entity, recordId, payload } = item;
  const photoValues = { payload: { photoKeys: payload.photoKeys }, baseValues: { photoKeys: [] } };
  return [
    { ...item, payload: { ...payload, photoKeys: [] }, pendingPhotoKeys: [] },
    createItem({ entity, recordId, ...photoValues }, context),
  ];
}

/** Plans a creation, or the replacement of a draft or of a creation that failed. */
export function planCreation(recordItems, write, context) {
  const { entity, id: recordId, values, sendsPhotosSeparately } = write;
  if (isFailedUpsert(recordItems)) return planUpdate(recordItems, write, context);
  const input = { entity, recordId, op: 'upsert', payload: values, baseValues: null };
  const [change, ...effectChanges] = checkItem(input, context);
  if (!change || change.changedFields.length === 0) return recordItems;

  const payload = parsePayload(input, context.now).values;
  const isDraft = ENTITIES[entity].isDraft(payload);
  const effects = describeEffects(effectChanges);
  const item = createItem({ ...input, payload, isDraft, effects }, context);
  if (!sendsPhotosSeparately || item.pendingPhotoKeys.length === 0) {
    return appendItem(recordItems, item, context);
  }
  const [textItem, photoItem] = splitPhotos(item, context);
  return [...appendItem(recordItems, textItem, context), photoItem];
}

/** The record does not exist on the server, so the edit is checked as a creation. */
function planFailedCreationEdit(recordItems, { entity, id, values }, context) {
  const getRecord = (otherEntity, otherId) =>
    otherId === id ? null : context.getRecord(otherEntity, otherId);
  const write = { entity, id, values: { ...context.getRecord(entity, id), ...values } };
  const [item] = planCreation([], write, { ...context, getRecord });
  const { sequence, performedAt, effects } = recordItems[0];
  return [{ ...item, sequence, performedAt, effects: [...effects, ...item.effects] }];
}

export function planUpdate(recordItems, write, context) {
  const { entity, id: recordId, values, initialValues = {} } = write;
  const record = context.getRecord(entity, recordId);
  if (!record) throw new ApiError('record_not_found', `${entity} ${recordId} does not exist`);
  if (isFailedUpsert(recordItems) && isCreation(recordItems[0])) {
    return planFailedCreationEdit(recordItems, write, context);
  }
  if (ENTITIES[entity].isDraft(record) && !isFailedUpsert(recordItems)) {
    return planCreation(recordItems, { ...write, values: { ...record, ...values } }, context);
  }

  const editedFields = Object.keys(values).filter(
    (name) => !(name in initialValues) || !isEqual(values[name], initialValues[name]),
  );
  const payload = pickFields(values, editedFields);
  const input = { entity, recordId, op: 'upsert', payload, baseValues: record };
  const [change, ...effectChanges] = checkItem(input, context);
  if (!change) return recordItems;

  const parsedValues = parsePayload(input, context.now).values;
  const changedFields = change.changedFields.filter((name) => name in parsedValues);
  const baseValues = parsePayload(
    { ...input, payload: pickFields({ ...record, ...initialValues }, changedFields) },
    // The base is compared with stored values, so a slow device clock must not clamp it.
    undefined,
  ).values;
  const itemValues = {
    ...input,
    payload: pickFields(parsedValues, changedFields),
    baseValues,
    effects: describeEffects(effectChanges),
  };
  return appendItem(recordItems, createItem(itemValues, context), context);
}

export function planDeletion(recordItems, { entity, id: recordId, reason }, context) {
  const record = context.getRecord(entity, recordId);
  if (!record) return recordItems;
  const isDraft = ENTITIES[entity].isDraft(record);
  const input = {
    entity,
    recordId,
    op: 'delete',
    payload: reason === undefined ? null : { reason },
    baseValues: isDraft ? { status: 'draft' } : null,
    isDraft,
  };
  checkItem(input, context);
  const keptItems = isDraft || isFailedUpsert(recordItems) ? [] : recordItems;
  return [...keptItems, createItem(input, context)];
}

/** Names the items that a plan drops in the first one that it adds, in case they are in transit. */
export function linkReplacedItems(previousItems, plannedItems) {
  const replacedItemIds = previousItems
    .filter((item) => !plannedItems.includes(item))
    .flatMap((item) => [...item.replacedItemIds, item.id])
    .slice(-LIMITS.replacedItemsPerItem);
  const newItem = plannedItems.find((item) => !previousItems.includes(item));
  return plannedItems.map((item) => (item === newItem ? { ...item, replacedItemIds } : item));
}

/** Later items edit the record that a creation makes, so they are discarded with it. */
export function planDiscard(recordItems, itemId) {
  const index = recordItems.findIndex((item) => item.id === itemId);
  if (index === -1) return recordItems;
  if (isCreation(recordItems[index])) return recordItems.slice(0, index);
  return recordItems.filter((item) => item.id !== itemId);
}
