import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { Appearance, Linking } from 'react-native';
import { appState } from './appState';
import { clock } from './clock';
import { compressImage } from './compressImage';
import { haptics } from './haptics';
import { location } from './location';
import { createPhotoUploader } from './mediaApi';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetwork } from './network';
import { createPasskeys } from './passkeys';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { pickSpreadsheet } from './pickSpreadsheet';
import { pushNotifications } from './pushNotifications';
import { readPhotoDataUrl } from './readPhotoDataUrl';
import { secureStore } from './secureStore';
import { eraseSharedFiles } from './sharedFiles';
import { shareDownload } from './shareDownload';
import { shareFile } from './shareFile';
import { sharePdf } from './sharePdf';
import { shareText } from './shareText';
import { holdSplashScreen } from './splashScreen';
import { tagScanner } from './tagScanner';
import { DOUBLE_TAP_TIMEOUT_MS, timers } from './timers';

/** Builds the phone's real services for the server at `apiUrl`. */
export function createDeviceServices({ apiUrl, passkeyLibrary }) {
  return {
    apiUrl,
    appState,
    clock,
    compressImage,
    createId: randomUUID,
    DatePicker: NativeDatePicker,
    deviceName: modelName ?? '',
    doubleTapTimeoutMs: DOUBLE_TAP_TIMEOUT_MS,
    eraseSharedFiles,
    haptics,
    location,
    network: createNetwork(apiUrl),
    openSettings: () => Linking.openSettings(),
    passkeys: createPasskeys(passkeyLibrary),
    photoFiles,
    photoPicker,
    pickSpreadsheet,
    pushNotifications,
    readPhotoDataUrl,
    secureStore,
    setColorScheme: Appearance.setColorScheme,
    shareDownload,
    shareFile,
    sharePdf,
    shareText,
    splashScreen: holdSplashScreen(),
    storage: AsyncStorage,
    tagScanner,
    timers,
    uploadPhoto: createPhotoUploader(photoFiles),
  };
}
