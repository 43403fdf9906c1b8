import { delMany, get, getMany, keys, set } from 'idb-keyval';

/** AsyncStorage on IndexedDB. Its own web build uses localStorage, which holds only about 5 MB. */
export const browserStorage = {
  getAllKeys: () => keys(),
  getItem: async (key) => (await get(key)) ?? null,
  setItem: (key, value) => set(key, value),
  multiRemove: (removedKeys) => delMany(removedKeys),

  async multiGet(requestedKeys) {
    const values = await getMany(requestedKeys);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
};
