import { isUuid } from '../../domain/ids.js';
import { createConfirmedRecords, TIERS } from './confirmedRecords.js';
import { migrateStorage, readUnsentWork } from './memberStorage.js';
import { createNotices } from './notices.js';
import { createOutbox } from './outbox.js';
import {
  linkReplacedItems,
  planCreation,
  planDeletion,
  planDiscard,
  planUpdate,
} from './planWrite.js';
import { getProjectedRecord, projectOutbox } from './projectOutbox.js';
import { createRetrySchedule } from './retrySchedule.js';
import { createSyncLoop } from './syncLoop.js';

/**
 * Opens one member's records and outbox. It resolves once open records are in memory; closed ones
 * follow in the background. It rejects if unsent work cannot be read.
 *
 * @param {object} options
 * @param {object} options.storage From `createMemberStorage`.
 * @param {object} options.api `{ pushItems(items), pullChanges(cursor) }`, bound to the member's token.
 * @param {object} options.member Used until the first pull delivers the member's record.
 * @param {(key: string) => Promise<string>} options.uploadPhoto See uploadPhotos.js.
 * @param {(entity: string, record: object | null) => string} options.getRecordTitle For notices.
 * @param {(state: object) => void} options.onChange Receives `getState()` after each change.
 */
export async function openSyncEngine(options) {
  const { storage, clock, timers, createId, onChange } = options;
  await migrateStorage(storage);
  const keys = await storage.listKeys();
  const records = createConfirmedRecords(storage, keys);
  const [unsentWork] = await Promise.all([
    readUnsentWork(storage, keys),
    records.loadTier(TIERS.current),
  ]);
  const outbox = createOutbox(storage, unsentWork.items);
  const notices = createNotices(storage, unsentWork.notices);
  const retries = createRetrySchedule({ outbox, timers, onDue: () => sync() });

  let isClosed = false;
  let expectedEffects = [];
  let status = {
    isHistoryLoaded: false,
    isSyncing: false,
    isStorageFailing: false,
    errorCode: null,
    clockOffsetMs: 0,
    photoUpload: null,
  };

  const getMember = () => records.getRecord('member', options.member.id) ?? options.member;

  const getState = () => ({
    ...status,
    member: getMember(),
    tables: records.getTables(),
    items: outbox.getItems(),
    notices: notices.getAll(),
    lastSyncedAt: records.getCheckpoint().lastSyncedAt,
    expectedEffects,
  });

  function publishState() {
    if (!isClosed) onChange(getState());
  }

  function setStatus(values) {
    status = { ...status, ...values };
    publishState();
  }

  // The timeout lets the first screen render before the closed records are parsed.
  const historyLoaded = new Promise((resolve) => timers.setTimeout(resolve, 0))
    .then(() => records.loadTier(TIERS.history))
    .then(() => setStatus({ isHistoryLoaded: true }));

  const sync = createSyncLoop({
    ...options,
    records,
    outbox,
    notices,
    retries,
    historyLoaded,
    getMember,
    publishState,
    setStatus,
    assertOpen() {
      if (isClosed) throw new Error(`The sync engine of member ${options.member.id} is closed`);
    },
    addExpectedEffects(effects) {
      if (effects.length > 0) expectedEffects = [...expectedEffects, ...effects];
    },
    clearExpectedEffects() {
      if (expectedEffects.length > 0) expectedEffects = [];
    },
    // Confirmed records can be pulled again, so full storage must not stop the outbox from emptying.
    async flushRecords() {
      const isStorageFailing = await records.flush().then(
        () => false,
        () => true,
      );
      status = { ...status, isStorageFailing };
    },
  });

  function createRecordReader() {
    const state = getState();
    const overlay = projectOutbox(state);
    return (entity, id) => getProjectedRecord(state.tables, overlay, entity, id);
  }

  /** Resolves, once the write is in storage, with the record as the phone now shows it. */
  async function queueWrite(planWrite, write) {
    if (!isUuid(write.id)) throw new TypeError(`Expected id to be a UUID, received ${write.id}`);
    await historyLoaded;
    await outbox.updateRecords([write.id], (recordItems) => {
      const getRecord = createRecordReader();
      const member = getRecord('member', options.member.id) ?? options.member;
      const now = new Date(clock.now()).toISOString();
      const plannedItems = planWrite(recordItems, write, { member, now, getRecord, createId });
      return linkReplacedItems(recordItems, plannedItems);
    });
    const record = createRecordReader()(write.entity, write.id);
    publishState();
    sync();
    return record;
  }

  return {
    storedDrafts: unsentWork.drafts,
    getState,
    createRecord: (write) => queueWrite(planCreation, write),
    updateRecord: (write) => queueWrite(planUpdate, write),
    deleteRecord: (write) => queueWrite(planDeletion, write),
    sync,

    /** Syncs without waiting for the backoff of rejected items. */
    syncNow() {
      retries.cancelAll();
      return sync();
    },

    async retryItem(item) {
      await outbox.updateItem(item, { attempts: 0, lastError: null });
      publishState();
      await sync();
    },

    async discardItem({ id, recordId }) {
      await outbox.updateRecords([recordId], (recordItems) => planDiscard(recordItems, id));
      publishState();
      sync();
    },

    async dismissNotice(id) {
      await notices.remove(id);
      publishState();
    },

    /** After this, no response that is still in flight reaches storage or `onChange`. */
    close() {
      isClosed = true;
      retries.cancelAll();
      storage.close();
    },
  };
}
