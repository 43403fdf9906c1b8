import { ENTITY_NAMES } from '../../../../domain/entities/index.js';
import { isEqual } from '../../../../domain/equality.js';
import { buildChange } from '../../../../domain/sync/buildChange.js';
import { getScope } from '../../../../domain/sync/visibility.js';
import { runTransaction } from '../../db/database.js';
import { resyncMembersWhoLostAccess } from '../members/memberAccess.js';
import { markStaleScores } from '../scores/scoreListener.js';
import { splitIntoBatches } from './bulkStatements.js';
import { lockCounter, updateCounter } from './counterQueries.js';
import { selectChildren } from './feedQueries.js';
import { CHANGE_LISTENERS, HANDLERS } from './handlers.js';
import { RecordCache, toFeedRow } from './RecordCache.js';
import { deleteRecords, upsertRecords } from './recordQueries.js';

/**
 * The only way to write synced records. Changes are staged in memory, each with its own version,
 * and written in bulk by `flush`, together with their side effects.
 */
class WriteTransaction {
  #cache;
  #storedCounter;
  #stagedEntries = new Map();
  #stagedChanges = [];
  #scopeChanges = [];

  constructor(services, database, orgId, counter) {
    this.services = services;
    /** A Drizzle database inside the transaction. Call `flush` before querying staged records. */
    this.database = database;
    this.orgId = orgId;
    this.counter = { ...counter };
    this.#storedCounter = counter;
    this.now = services.clock.now();
    this.#cache = new RecordCache(database, orgId);
  }

  /** Makes records readable by `getRecord`. An existing record must be loaded before it is saved. */
  loadRecords = (ids) => this.#cache.load(ids);
  getRecord = (entity, id) => this.#cache.getEntry(entity, id)?.record ?? null;
  getVersion = (entity, id) => this.#cache.getEntry(entity, id)?.version;
  getAudience = (entity, id) => this.#cache.getEntry(entity, id)?.audience;
  isDeleted = (entity, id) => this.#cache.getEntry(entity, id)?.record === null;

  enqueueJobs = (taskName, payloads) =>
    this.services.jobQueue.enqueue(this.database, taskName, payloads);

  /** Creates or updates a record from trusted `values`, with no checks, and returns it. */
  saveRecord(entity, id, values, member = null) {
    const { orgId, now, getRecord } = this;
    const change = buildChange(
      { entity, id, previous: getRecord(entity, id), values },
      { orgId, member, performedAt: now, now, getRecord },
    );
    this.stageChange(change);
    return change.next;
  }

  deleteRecord(entity, id) {
    this.stageChange({ entity, id, previous: this.getRecord(entity, id), next: null });
  }

  /** Stages a change that the domain has built. */
  stageChange(change) {
    this.#stagedChanges.push(change);
    this.#stageRecord(change.entity, change.id, change.next);
  }

  /** Writes what is staged, then whatever that causes, until nothing is left. */
  async flush() {
    while (this.#stagedEntries.size > 0) {
      const entries = [...this.#stagedEntries.values()];
      const changes = this.#stagedChanges.splice(0);
      const scopeChanges = this.#scopeChanges.splice(0);
      this.#stagedEntries.clear();

      markStaleScores(changes, this);
      // The counter goes first: after a failed statement, no later one is left to be sent.
      await Promise.all([this.#writeCounter(), this.#writeEntries(entries)]);
      await this.#propagateScopeChanges(scopeChanges);
      await this.#runSideEffects(changes);
    }
    await this.#writeCounter();
  }

  #stageRecord(entity, id, record) {
    const before = this.#cache.getEntry(entity, id);
    // A deletion keeps the record's last audience, so that those phones receive it.
    const { parentId, audience, isClosed } = record ? this.#getScope(entity, record) : before;
    const version = ++this.counter.version;
    const after = { entity, id, version, record, parentId, audience, isClosed };
    this.#cache.setEntry(after);
    this.#stagedEntries.set(`${entity}:${id}`, after);

    const hasSameScope =
      before?.isClosed === after.isClosed && isEqual(before.audience, after.audience);
    if (before && (!record || !hasSameScope)) this.#scopeChanges.push({ before, after });
  }

  #getScope(entity, record) {
    const { parent, audience, isClosed } = getScope(entity, record, this.getRecord);
    return { parentId: parent?.id ?? null, audience, isClosed };
  }

  async #writeCounter() {
    if (isEqual(this.#storedCounter, this.counter)) return;
    this.#storedCounter = { ...this.counter };
    await updateCounter(this.database, { orgId: this.orgId, ...this.counter });
  }

  async #writeEntries(entries) {
    const { database, orgId, now } = this;
    for (const entity of ENTITY_NAMES) {
      const { table } = HANDLERS[entity];
      const ownEntries = entries.filter((entry) => entry.entity === entity);
      const deletedIds = ownEntries.filter(({ record }) => !record).map(({ id }) => id);
      if (deletedIds.length > 0) await deleteRecords(database, table, orgId, deletedIds);
      for (const batch of splitIntoBatches(ownEntries)) {
        const feedRows = batch.map((entry) => toFeedRow(entry, orgId, now));
        await upsertRecords(database, entity, table, feedRows);
      }
    }
  }

  /** Children are deleted with their parent, and follow its audience and its closed state. */
  async #propagateScopeChanges(scopeChanges) {
    if (scopeChanges.length === 0) return;
    await resyncMembersWhoLostAccess(this, scopeChanges);
    const parentIds = scopeChanges.map(({ after }) => after.id);
    const children = await selectChildren(this.database, { orgId: this.orgId, parentIds });
    await this.loadRecords(children.map(({ id }) => id));
    for (const { entity, id } of children) {
      const record = this.getRecord(entity, id);
      const { parent } = getScope(entity, record, this.getRecord);
      if (this.isDeleted(parent.entity, parent.id)) this.deleteRecord(entity, id);
      else this.#stageRecord(entity, id, record);
    }
  }

  async #runSideEffects(changes) {
    for (const entity of new Set(changes.map((change) => change.entity))) {
      const ownChanges = changes.filter((change) => change.entity === entity);
      await HANDLERS[entity].onChanges?.(ownChanges, this);
    }
    for (const listener of CHANGE_LISTENERS) await listener(changes, this);
  }
}

/** Runs `work(transaction)` inside the open transaction `database`, holding the counter's lock. */
export async function writeRecords(services, database, orgId, work) {
  const counter = await lockCounter(database, orgId);
  const transaction = new WriteTransaction(services, database, orgId, counter);
  const result = await work(transaction);
  await transaction.flush();
  return result;
}

/** Runs `work(transaction)` in a new transaction that can write the organization's records. */
export const runWriteTransaction = (services, orgId, work) =>
  runTransaction(services.database, (database) => writeRecords(services, database, orgId, work));
