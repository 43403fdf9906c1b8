import { LIMITS } from '../../domain/limits.js';
import { projectItem } from '../../domain/sync/projectItem.js';
import { createDependencyTracker } from './dependencies.js';
import { selectBatch, toWireItem } from './selectBatch.js';

// The server refused the request's content as a whole, so sending it again cannot succeed.
const REFUSED_REQUEST_CODES = ['invalid_request', 'payload_too_large'];

function createConflictNotice({ records, getRecordTitle }, item, { record, error }) {
  const { id, entity, recordId, op, payload, performedAt } = item;
  const lastKnownRecord = record ?? records.getRecord(entity, recordId);
  return {
    id,
    kind: 'conflict',
    entity,
    recordId,
    op,
    payload,
    performedAt,
    conflictingFields: error.details?.fields ?? [],
    serverRecord: record,
    // Names the record once it is no longer on the phone, as when the conflict is its deletion.
    recordTitle: getRecordTitle(entity, lastKnownRecord ?? payload),
  };
}

function getEffects({ records, getMember }, item) {
  const changes = projectItem(item, { member: getMember(), getRecord: records.getRecord });
  return changes.slice(1).map(({ entity, id, next }) => ({ entity, id, next }));
}

/** Returns the items that the server decided, and those that it rejected for their own content. */
function classifyResults(batch, results) {
  const resultById = new Map(results.map((result) => [result.id, result]));
  const dependencies = createDependencyTracker(batch);
  const settled = [];
  const rejected = [];
  for (const item of batch) {
    const result = resultById.get(item.id);
    if (result.status === 200 || result.status === 409) {
      settled.push({ item, result });
      dependencies.release(item);
    } else {
      if (!dependencies.mustWait(item)) rejected.push({ item, result });
      dependencies.hold(item);
    }
  }
  return { settled, rejected };
}

async function applyResults(context, batch, results) {
  const { records, outbox, notices, retries } = context;
  const { settled, rejected } = classifyResults(batch, results);

  const changeByRecordId = new Map();
  const effects = [];
  for (const { item, result } of settled) {
    const isQueued = () => outbox.getItems().some(({ id }) => id === item.id);
    if (result.status === 200) effects.push(...getEffects(context, item));
    else if (isQueued()) await notices.add(createConflictNotice(context, item, result));
    const { version, record } = result;
    changeByRecordId.set(item.recordId, {
      entity: item.entity,
      id: item.recordId,
      version,
      record,
    });
  }
  records.merge([...changeByRecordId.values()]);
  context.addExpectedEffects(effects);
  await context.flushRecords();
  await outbox.removeItems(settled.map(({ item }) => item));

  for (const { item, result } of rejected) await retries.recordRejection(item, result.error);
  context.publishState();
}

/** Pushes every item that is ready. Rejects, with no attempt used, if a request fails. */
export async function pushItems(context) {
  const { api, outbox, retries } = context;
  const isReady = (item) => retries.isDue(item) && item.pendingPhotoKeys.length === 0;
  let maxItemCount = LIMITS.itemsPerPush;

  for (;;) {
    const batch = selectBatch(outbox.getItems(), { isReady, maxItemCount });
    if (batch.length === 0) return;
    try {
      const results = await api.pushItems(batch.map(toWireItem));
      context.assertOpen();
      await applyResults(context, batch, results);
    } catch (error) {
      if (!REFUSED_REQUEST_CODES.includes(error.code)) throw error;
      if (batch.length === 1) await retries.recordRejection(batch[0], error);
      maxItemCount = Math.ceil(batch.length / 2);
    }
  }
}
