import { ENTITIES } from '../../domain/entities/index.js';
import { getScope } from '../../domain/sync/visibility.js';
import { filterKeys, KEYS, PREFIXES } from './memberStorage.js';
import { createRecordBuckets, parseBucketKey } from './recordBuckets.js';

/** The `current` tier is read before the first screen; `history` follows in the background. */
export const TIERS = { current: 'current', history: 'history' };

// Home shows these even when they are closed.
const HOME_ENTITIES = ['riskSnapshot'];

const EMPTY_CHECKPOINT = { cursor: null, lastSyncedAt: null };

/**
 * The phone's copy of the server's records, as `{ [entity]: Map<id, record> }`, and its cursor.
 * A change copies only the tables that it touches, and a large Map is several times faster to copy
 * than an object. It applies in memory and `flush` stores it.
 */
export function createConfirmedRecords(storage, keys) {
  const bucketKeys = filterKeys(keys, PREFIXES.records);
  const buckets = createRecordBuckets(storage, bucketKeys);
  let tables = {};
  let checkpoint = EMPTY_CHECKPOINT;
  let isStoredCheckpointObsolete = false;

  const getRecord = (entity, id) => tables[entity]?.get(id) ?? null;

  function updateTables(changes) {
    if (changes.length === 0) return;
    const changedTables = {};
    for (const { entity, id, record } of changes) {
      changedTables[entity] ??= new Map(tables[entity]);
      if (record) changedTables[entity].set(id, record);
      else changedTables[entity].delete(id);
    }
    tables = { ...tables, ...changedTables };
  }

  function getTier(entity, record) {
    const isHistory =
      !HOME_ENTITIES.includes(entity) && getScope(entity, record, getRecord).isClosed;
    return isHistory ? TIERS.history : TIERS.current;
  }

  function isNew({ entity, id, version, record }) {
    if (record) return version > buckets.getVersion(id);
    // A record that the member can no longer see is removed at its unchanged version.
    return getRecord(entity, id) !== null && version >= buckets.getVersion(id);
  }

  /** Applies the `{ entity, id, version, record }` changes that are not older than the copy. */
  function merge(changes) {
    // A newer server can send an entity that this version of the app does not know.
    const newChanges = changes.filter((change) => change.entity in ENTITIES && isNew(change));
    updateTables(newChanges);
    for (const { entity, id, version, record } of newChanges) {
      if (record) buckets.setEntry(getTier(entity, record), entity, { version, record });
      else buckets.deleteEntry(id);
    }
  }

  async function readTier(tier) {
    const tierKeys = bucketKeys.filter((key) => parseBucketKey(key).tier === tier);
    const entryLists = await storage.readMany(tierKeys);
    const changes = tierKeys.flatMap((key, index) => {
      const { entity } = parseBucketKey(key);
      const entries = buckets.restoreBucket(key, entryLists[index]);
      return entries.map(({ record }) => ({ entity, id: record.id, record }));
    });
    updateTables(changes);
  }

  return {
    getRecord,
    getTables: () => tables,
    getVersion: buckets.getVersion,
    getCheckpoint: () => checkpoint,
    merge,

    /** Unreadable records are not lost: without a cursor, the next pull sends all of them. */
    async loadTier(tier) {
      try {
        if (tier === TIERS.current) {
          checkpoint = (await storage.read(KEYS.checkpoint)) ?? EMPTY_CHECKPOINT;
        }
        await readTier(tier);
      } catch {
        checkpoint = { ...checkpoint, cursor: null };
      }
    },

    replaceAll(changes) {
      isStoredCheckpointObsolete = true;
      buckets.clear();
      tables = {};
      merge(changes);
    },

    setCheckpoint(values) {
      checkpoint = { ...checkpoint, ...values };
    },

    /** Writes the cursor after its records, so a stored cursor never covers an unstored record. */
    async flush() {
      if (isStoredCheckpointObsolete) await storage.remove([KEYS.checkpoint]);
      isStoredCheckpointObsolete = false;
      await buckets.flush();
      await storage.write(KEYS.checkpoint, checkpoint);
    },
  };
}
