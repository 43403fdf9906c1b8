import { PREFIXES } from './memberStorage.js';

const MAX_ENTRIES_PER_BUCKET = 250;
const MAX_BUCKET_LENGTH = 250_000;

/** A key is `records/<tier>/<entity>/<index>`. */
export function parseBucketKey(key) {
  const [, tier, entity, index] = key.split('/');
  return { tier, entity, index: Number(index) };
}

/**
 * Spreads `{ version, record }` entries over storage values of bounded size, and writes only the
 * values that changed.
 *
 * @param {string[]} storedKeys The bucket keys that exist in `storage`.
 */
export function createRecordBuckets(storage, storedKeys) {
  const bucketByRecordId = new Map();
  const newestBucketByGroup = new Map();
  const dirtyBuckets = new Set();
  const knownKeys = new Set(storedKeys);
  let obsoleteKeys = [];
  let nextIndex = Math.max(-1, ...storedKeys.map((key) => parseBucketKey(key).index)) + 1;

  function createBucket(group, index) {
    const bucket = {
      key: `${PREFIXES.records}${group}/${index}`,
      group,
      index,
      entries: new Map(),
    };
    knownKeys.add(bucket.key);
    if (index > (newestBucketByGroup.get(group)?.index ?? -1)) {
      newestBucketByGroup.set(group, bucket);
    }
    return bucket;
  }

  function deleteEntry(id) {
    const bucket = bucketByRecordId.get(id);
    if (!bucket) return;
    bucket.entries.delete(id);
    bucketByRecordId.delete(id);
    dirtyBuckets.add(bucket);
  }

  function addEntry(bucket, entry) {
    const { id } = entry.record;
    if (bucketByRecordId.get(id) !== bucket) deleteEntry(id);
    bucket.entries.set(id, entry);
    bucketByRecordId.set(id, bucket);
  }

  function findBucketWithSpace(group) {
    const bucket = newestBucketByGroup.get(group);
    const hasSpace = bucket && bucket.entries.size < MAX_ENTRIES_PER_BUCKET;
    return hasSpace ? bucket : createBucket(group, nextIndex++);
  }

  function splitBucket(bucket) {
    const sibling = createBucket(bucket.group, nextIndex++);
    const entries = [...bucket.entries.values()];
    for (const entry of entries.slice(Math.ceil(entries.length / 2))) addEntry(sibling, entry);
    dirtyBuckets.add(sibling);
  }

  async function flushBucket(bucket) {
    const json = JSON.stringify([...bucket.entries.values()]);
    if (json.length > MAX_BUCKET_LENGTH && bucket.entries.size > 1) return splitBucket(bucket);
    await (bucket.entries.size > 0
      ? storage.writeJson(bucket.key, json)
      : storage.remove([bucket.key]));
    dirtyBuckets.delete(bucket);
  }

  const getVersion = (id) => bucketByRecordId.get(id)?.entries.get(id).version ?? -1;

  return {
    getVersion,
    deleteEntry,

    /** Registers a stored bucket and returns its entries, less any that another one supersedes. */
    restoreBucket(key, entries) {
      const { tier, entity, index } = parseBucketKey(key);
      const bucket = createBucket(`${tier}/${entity}`, index);
      // A record is in two buckets if the app was killed while it moved between them.
      const currentEntries = entries.filter(
        ({ record, version }) => version > getVersion(record.id),
      );
      if (currentEntries.length < entries.length) dirtyBuckets.add(bucket);
      for (const entry of currentEntries) addEntry(bucket, entry);
      return currentEntries;
    },

    setEntry(tier, entity, entry) {
      const group = `${tier}/${entity}`;
      const currentBucket = bucketByRecordId.get(entry.record.id);
      const bucket = currentBucket?.group === group ? currentBucket : findBucketWithSpace(group);
      addEntry(bucket, entry);
      dirtyBuckets.add(bucket);
    },

    clear() {
      obsoleteKeys = [...obsoleteKeys, ...knownKeys];
      for (const collection of [bucketByRecordId, newestBucketByGroup, dirtyBuckets, knownKeys]) {
        collection.clear();
      }
    },

    async flush() {
      await storage.remove(obsoleteKeys);
      obsoleteKeys = [];
      // Newest first, so the entries that a split moves are stored before their source drops them.
      while (dirtyBuckets.size > 0) {
        const newestBucket = [...dirtyBuckets].reduce((left, right) =>
          left.index > right.index ? left : right,
        );
        await flushBucket(newestBucket);
      }
    },
  };
}
