const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;
const ANDROID_DEFAULT_CAPACITY_BYTES = 6 * 1024 * 1024;

const countBytes = (text) => new TextEncoder().encode(text).length;

/**
 * AsyncStorage in memory, with Android's limits: a value over 2 MB can be written but not read, and
 * a write fails once `capacityBytes` is used. `beforeRead(key)` and `beforeWrite(key)` can be
 * replaced to inject a failure; the latter also precedes each removal.
 */
export function createFakeAsyncStorage({ capacityBytes = ANDROID_DEFAULT_CAPACITY_BYTES } = {}) {
  const entries = new Map();

  function readValue(key) {
    storage.beforeRead(key);
    if (entries.get(key)?.byteCount > ANDROID_READ_LIMIT_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return entries.get(key)?.value ?? null;
  }

  function removeValue(key) {
    storage.beforeWrite(key);
    storage.usedBytes -= entries.get(key)?.byteCount ?? 0;
    entries.delete(key);
  }

  const storage = {
    capacityBytes,
    usedBytes: 0,
    beforeRead: (_key) => {},
    beforeWrite: (_key) => {},

    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    removeItem: async (key) => removeValue(key),
    multiRemove: async (keys) => keys.forEach(removeValue),

    async setItem(key, value) {
      storage.beforeWrite(key);
      const byteCount = countBytes(value);
      const addedBytes = byteCount - (entries.get(key)?.byteCount ?? 0);
      if (addedBytes > 0 && storage.usedBytes + addedBytes > storage.capacityBytes) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      storage.usedBytes += addedBytes;
      entries.set(key, { value, byteCount });
    },
  };
  return storage;
}
