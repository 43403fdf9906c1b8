import AsyncStorage from '@react-native-async-storage/async-storage';
import { appState } from '../src/services/appState';
import { clock } from '../src/services/clock';
import { timers } from '../src/services/timers';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserNetwork } from './standIns/browserNetwork';
import { createFakeSecureStore } from './standIns/createFakeSecureStore';
import { stubHaptics } from './standIns/stubHaptics';

/** Services for the browser preview. An `apiPort` query parameter overrides `apiPort`. */
export function createBrowserServices({ apiPort }) {
  const { hostname, searchParams } = new URL(window.location.href);
  return {
    apiUrl: `http://${hostname}:${Number(searchParams.get('apiPort') ?? apiPort)}`,
    appState,
    clock,
    createId: () => window.crypto.randomUUID(),
    DatePicker: BrowserDatePicker,
    haptics: stubHaptics,
    network: browserNetwork,
    secureStore: createFakeSecureStore(window.localStorage),
    storage: AsyncStorage,
    timers,
  };
}
