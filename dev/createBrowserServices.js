import { appState } from '../src/services/appState';
import { clock } from '../src/services/clock';
import { compressImage } from '../src/services/compressImage';
import { createPhotoUploader } from '../src/services/mediaApi';
import { createPasskeys } from '../src/services/passkeys';
import { readPhotoDataUrl } from '../src/services/readPhotoDataUrl';
import { DOUBLE_TAP_TIMEOUT_MS, timers } from '../src/services/timers';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserLocation } from './standIns/browserLocation';
import { browserNetwork } from './standIns/browserNetwork';
import { browserPasskeyLibrary } from './standIns/browserPasskeyLibrary';
import { browserPhotoFiles } from './standIns/browserPhotoFiles';
import { browserPhotoPicker } from './standIns/browserPhotoPicker';
import { browserStorage } from './standIns/browserStorage';
import { browserTagScanner } from './standIns/browserTagScanner';
import { createFakePushNotifications } from './standIns/createFakePushNotifications';
import { createFakeSecureStore } from './standIns/createFakeSecureStore';
import { downloadFile } from './standIns/downloadFile';
import { downloadFromServer } from './standIns/downloadFromServer';
import { downloadPrintablePage } from './standIns/downloadPrintablePage';
import { followBrowserFontSize } from './standIns/followBrowserFontSize';
import { pickBrowserSpreadsheet } from './standIns/pickBrowserSpreadsheet';
import { stubHaptics } from './standIns/stubHaptics';

/**
 * Services for the browser preview. The query parameter `apiPort` overrides `apiPort`, and
 * `pushPermission` sets the notification permission.
 */
export function createBrowserServices({ apiPort }) {
  followBrowserFontSize();
  const { hostname, searchParams } = new URL(window.location.href);
  return {
    apiUrl: `http://${hostname}:${Number(searchParams.get('apiPort') ?? apiPort)}`,
    appState,
    clock,
    compressImage,
    createId: () => window.crypto.randomUUID(),
    DatePicker: BrowserDatePicker,
    deviceName: 'Browser preview',
    doubleTapTimeoutMs: DOUBLE_TAP_TIMEOUT_MS,
    eraseSharedFiles: async () => {},
    haptics: stubHaptics,
    location: browserLocation,
    network: browserNetwork,
    openSettings: () => {},
    photoFiles: browserPhotoFiles,
    photoPicker: browserPhotoPicker,
    passkeys: createPasskeys(browserPasskeyLibrary),
    pickSpreadsheet: pickBrowserSpreadsheet,
    pushNotifications: createFakePushNotifications(
      searchParams.get('pushPermission') ?? 'unavailable',
    ),
    readPhotoDataUrl,
    secureStore: createFakeSecureStore(window.localStorage),
    setColorScheme: () => {},
    shareDownload: downloadFromServer,
    shareFile: downloadFile,
    sharePdf: downloadPrintablePage,
    shareText: ({ message }) => navigator.clipboard.writeText(message),
    splashScreen: { hide: () => {} },
    storage: browserStorage,
    tagScanner: browserTagScanner,
    timers,
    uploadPhoto: createPhotoUploader(browserPhotoFiles),
  };
}
