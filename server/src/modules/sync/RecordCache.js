import { getReferencedIds } from '../../../../domain/sync/parseItem.js';
import { selectFeedRows } from './feedQueries.js';

const toKey = (entity, id) => `${entity}:${id}`;

const toEntry = (row) => ({
  entity: row.entity,
  id: row.id,
  version: row.version,
  record: JSON.parse(row.record),
  parentId: row.parentId,
  audience: { siteId: row.siteId, minimumRole: row.minimumRole, memberIds: row.memberIds },
  isClosed: row.isClosed,
});

export const toFeedRow = (entry, orgId, now) => ({
  orgId,
  entity: entry.entity,
  recordId: entry.id,
  version: entry.version,
  record: entry.record && JSON.stringify(entry.record),
  parentId: entry.parentId,
  siteId: entry.audience.siteId,
  minimumRole: entry.audience.minimumRole,
  memberIds: entry.audience.memberIds,
  isClosed: entry.isClosed,
  updatedAt: entry.record?.updatedAt ?? now,
});

/**
 * The records that one transaction has read or written. The domain rules read records
 * synchronously, so `load` fetches them first, in as few queries as possible.
 */
export class RecordCache {
  #database;
  #orgId;
  #entries = new Map();
  #loadedIds = new Set();

  constructor(database, orgId) {
    this.#database = database;
    this.#orgId = orgId;
  }

  /** Loads the records with these IDs, of any entity, and the records that they refer to. */
  async load(requestedIds) {
    const ids = [...new Set(requestedIds)].filter((id) => !this.#loadedIds.has(id));
    if (ids.length === 0) return;
    const rows = await selectFeedRows(this.#database, { orgId: this.#orgId, ids });
    const entries = rows.map(toEntry);
    for (const id of ids) this.#loadedIds.add(id);
    for (const entry of entries) this.setEntry(entry);
    await this.load(
      entries
        .filter(({ entity, record }) => record && entity !== 'member')
        .flatMap(({ entity, record }) => getReferencedIds(entity, record)),
    );
  }

  /** Returns the entry, whose `record` is null if deleted, or undefined if none is known. */
  getEntry(entity, id) {
    return this.#entries.get(toKey(entity, id));
  }

  setEntry(entry) {
    this.#loadedIds.add(entry.id);
    this.#entries.set(toKey(entry.entity, entry.id), entry);
  }
}
