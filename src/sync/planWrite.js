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

const isFailedUpsert = (recordItems) =>
  recordItems.length > 0 &&
  isFailed(recordItems[0]) &&
  recordItems.every((item) => item.op === 'upsert');

function appendItem(recordItems, item) {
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
    return appendItem(recordItems, item);
  }
  const [textItem, photoItem] = splitPhotos(item, context);
  return [...appendItem(recordItems, textItem), photoItem];
}

function pickEditedValues({ values, initialValues = {} }) {
  const editedFields = Object.keys(values).filter(
    (name) => !(name in initialValues) || !isEqual(values[name], initialValues[name]),
  );
  return pickFields(values, editedFields);
}

/** Returns a context in which the record `id` is `record`. */
const replaceRecord = (context, id, record) => ({
  ...context,
  getRecord: (entity, otherId) => (otherId === id ? record : context.getRecord(entity, otherId)),
});

/** The record does not exist on the server, so the edit is checked as a creation. */
function planFailedCreationEdit(record, { entity, id, values }, context) {
  const write = { entity, id, values: { ...record, ...values } };
  return planCreation([], write, replaceRecord(context, id, null));
}

/** The server has none of the queued changes, so they and the edit are checked as one update. */
function planFailedUpdateEdit(recordItems, record, write, context) {
  const queuedValues = Object.assign({}, ...recordItems.map((item) => item.payload));
  const baseValues = Object.assign({}, ...recordItems.map((item) => item.baseValues).reverse());
  const mergedWrite = {
    ...write,
    values: { ...queuedValues, ...pickEditedValues(write) },
    initialValues: { ...write.initialValues, ...baseValues },
  };
  const storedRecord = { ...record, ...baseValues };
  return planUpdate([], mergedWrite, replaceRecord(context, write.id, storedRecord));
}

/** Returns one item in place of a failed item and those behind it, or none if the edit undoes them. */
function planFailedItemEdit(recordItems, record, write, context) {
  const [failedItem] = recordItems;
  const plannedItems = isCreation(failedItem)
    ? planFailedCreationEdit(record, write, context)
    : planFailedUpdateEdit(recordItems, record, write, context);
  return plannedItems.map((item) => ({
    ...item,
    sequence: failedItem.sequence,
    performedAt: failedItem.performedAt,
    effects: [...recordItems, item].flatMap(({ effects }) => effects),
  }));
}

export function planUpdate(recordItems, write, context) {
  const { entity, id: recordId, values, initialValues = {} } = write;
  const record = context.getRecord(entity, recordId);
  if (!record) throw new ApiError('record_not_found', `${entity} ${recordId} does not exist`);
  if (isFailedUpsert(recordItems)) return planFailedItemEdit(recordItems, record, write, context);
  if (ENTITIES[entity].isDraft(record)) {
    return planCreation(recordItems, { ...write, values: { ...record, ...values } }, context);
  }

  const payload = pickEditedValues(write);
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
  return appendItem(recordItems, createItem(itemValues, context));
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
