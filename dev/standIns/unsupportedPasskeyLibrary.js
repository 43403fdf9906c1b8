/** For Expo Go, which lacks the native module. The app then offers one-time codes only. */
export const unsupportedPasskeyLibrary = { isSupported: () => false };
