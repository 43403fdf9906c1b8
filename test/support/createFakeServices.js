import { randomUUID } from 'node:crypto';
import { createFakeAsyncStorage } from '../../dev/standIns/createFakeAsyncStorage';
import { createFakeSecureStore } from '../../dev/standIns/createFakeSecureStore';
import { fakeTagScanner } from '../../dev/standIns/fakeTagScanner';
import { stubHaptics } from '../../dev/standIns/stubHaptics';
import { unsupportedPasskeyLibrary } from '../../dev/standIns/unsupportedPasskeyLibrary';
import { stubPushNotifications } from '../../dev/standIns/stubPushNotifications';
import { createPhotoUploader } from '../../src/services/mediaApi';
import { createPasskeys } from '../../src/services/passkeys';
import { eraseSharedFiles } from '../../src/services/sharedFiles';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakePhotoPicker, testPhotoFiles } from './fakePhotos';
import { createFakeTimers } from './fakeTime';

/** A service with `subscribe(listener)` and `emit(value)`. */
function createFakeSignal(initialValue, { reportsOnSubscribe }) {
  const listeners = new Set();
  let currentValue = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      if (reportsOnSubscribe) listener(currentValue);
      return () => listeners.delete(listener);
    },
    emit(value) {
      currentValue = value;
      [...listeners].forEach((listener) => listener(value));
    },
  };
}

/** Builds one phone's services. */
export function createFakeServices({ clock }) {
  return {
    apiUrl: 'http://api.example.com',
    appState: createFakeSignal(true, { reportsOnSubscribe: false }),
    clock,
    compressImage: async (uri) => uri,
    createId: randomUUID,
    DatePicker: FakeDatePicker,
    deviceName: 'Pixel 9',
    doubleTapTimeoutMs: 0,
    eraseSharedFiles,
    haptics: stubHaptics,
    location: { getCoordinates: async () => ({ lat: 41.87811, lng: -87.6298 }) },
    network: createFakeSignal(true, { reportsOnSubscribe: true }),
    openSettings: jest.fn(),
    photoFiles: testPhotoFiles,
    photoPicker: createFakePhotoPicker(),
    passkeys: createPasskeys(unsupportedPasskeyLibrary),
    pickSpreadsheet: async () => ({ name: 'fleet.csv', size: 120, uploadPart: 'Tag,Name' }),
    pushNotifications: stubPushNotifications,
    readPhotoDataUrl: jest.fn().mockResolvedValue('data:image/jpeg;base64,cGhvdG8='),
    secureStore: createFakeSecureStore(createFakeAsyncStorage()),
    setColorScheme: jest.fn(),
    shareDownload: jest.fn().mockResolvedValue(),
    shareFile: jest.fn().mockResolvedValue(),
    sharePdf: jest.fn().mockResolvedValue(),
    shareText: jest.fn().mockResolvedValue(),
    splashScreen: { hide: jest.fn() },
    storage: createFakeAsyncStorage(),
    tagScanner: fakeTagScanner,
    timers: createFakeTimers(),
    uploadPhoto: createPhotoUploader(testPhotoFiles),
  };
}
