const KEY_PREFIX = 'fakeSecureStore:';

/** Keeps secrets unencrypted in `webStorage`, since a browser has no keychain. */
export function createFakeSecureStore(webStorage) {
  return {
    getItem: async (key) => webStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => webStorage.setItem(KEY_PREFIX + key, value),
    removeItem: async (key) => webStorage.removeItem(KEY_PREFIX + key),
  };
}
