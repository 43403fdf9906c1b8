import { appState } from '../src/services/appState';
import { clock } from '../src/services/clock';
import { compressImage } from '../src/services/compressImage';
import { location } from '../src/services/location';
import { createPhotoUploader } from '../src/services/mediaApi';
import { createPasskeys } from '../src/services/passkeys';
import { photoPicker } from '../src/services/photoPicker';
import { readPhotoDataUrl } from '../src/services/readPhotoDataUrl';
import { timers } from '../src/services/timers';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserNetwork } from './standIns/browserNetwork';
import { browserPasskeyLibrary } from './standIns/browserPasskeyLibrary';
import { browserPhotoFiles } from './standIns/browserPhotoFiles';
import { browserStorage } from './standIns/browserStorage';
import { createFakeSecureStore } from './standIns/createFakeSecureStore';
import { downloadFile } from './standIns/downloadFile';
import { downloadFromServer } from './standIns/downloadFromServer';
import { downloadPrintablePage } from './standIns/downloadPrintablePage';
import { fakeTagScanner } from './standIns/fakeTagScanner';
import { followBrowserFontSize } from './standIns/followBrowserFontSize';
import { pickBrowserSpreadsheet } from './standIns/pickBrowserSpreadsheet';
import { stubHaptics } from './standIns/stubHaptics';
import { stubPushNotifications } from './standIns/stubPushNotifications';

/** Services for the browser preview. An `apiPort` query parameter overrides `apiPort`. */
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
    eraseSharedFiles: async () => {},
    haptics: stubHaptics,
    location,
    network: browserNetwork,
    openSettings: () => {},
    photoFiles: browserPhotoFiles,
    photoPicker,
    passkeys: createPasskeys(browserPasskeyLibrary),
    pickSpreadsheet: pickBrowserSpreadsheet,
    pushNotifications: stubPushNotifications,
    readPhotoDataUrl,
    secureStore: createFakeSecureStore(window.localStorage),
    shareDownload: downloadFromServer,
    shareFile: downloadFile,
    sharePdf: downloadPrintablePage,
    shareText: ({ message }) => navigator.clipboard.writeText(message),
    splashScreen: { hide: () => {} },
    storage: browserStorage,
    tagScanner: fakeTagScanner,
    timers,
    uploadPhoto: createPhotoUploader(browserPhotoFiles),
  };
}
