// Android writes a value of any size but cannot read one over about 2 MB. A UTF-16 code unit takes
// at most 3 bytes in UTF-8.
const MAX_VALUE_LENGTH = 500_000;

export class StorageError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'StorageError';
    this.code = 'storage_failed';
  }
}

/**
 * Stores JSON values in `storage` (AsyncStorage) under keys that start with `prefix`.
 * Every failure, and every call after `close`, rejects with a StorageError.
 */
export function createJsonStorage(storage, prefix) {
  let isClosed = false;

  async function runOperation(description, operation) {
    if (isClosed) throw new StorageError(`Cannot ${description}: storage "${prefix}" is closed`);
    try {
      return await operation();
    } catch (cause) {
      throw new StorageError(`Cannot ${description} in "${prefix}": ${cause.message}`, { cause });
    }
  }

  const addPrefix = (key) => prefix + key;

  const writeJson = (key, json) =>
    runOperation(`write "${key}"`, () => {
      if (json.length > MAX_VALUE_LENGTH) {
        throw new RangeError(`length ${json.length} exceeds ${MAX_VALUE_LENGTH}`);
      }
      return storage.setItem(addPrefix(key), json);
    });

  return {
    listKeys: () =>
      runOperation('list keys', async () =>
        (await storage.getAllKeys())
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length)),
      ),

    /** Resolves with null if `key` is absent. */
    read: (key) =>
      runOperation(`read "${key}"`, async () => JSON.parse(await storage.getItem(addPrefix(key)))),

    /** Resolves with the values in the order of `keys`, all of which must exist. */
    readMany: (keys) =>
      runOperation(`read ${keys.length} keys`, async () => {
        if (keys.length === 0) return [];
        const jsonByKey = new Map(await storage.multiGet(keys.map(addPrefix)));
        return keys.map((key) => {
          // Android's multiGet can report a failed read as a null value.
          const json = jsonByKey.get(addPrefix(key));
          if (!json) throw new Error(`key "${key}" has no value`);
          return JSON.parse(json);
        });
      }),

    write: (key, value) => writeJson(key, JSON.stringify(value)),
    writeJson,

    remove: (keys) =>
      runOperation(`remove ${keys.length} keys`, async () => {
        if (keys.length > 0) await storage.multiRemove(keys.map(addPrefix));
      }),

    close() {
      isClosed = true;
    },
  };
}
