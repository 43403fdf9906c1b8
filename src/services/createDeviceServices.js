import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { appState } from './appState';
import { clock } from './clock';
import { haptics } from './haptics';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetwork } from './network';
import { secureStore } from './secureStore';
import { timers } from './timers';

/** Builds the phone's real services for the server at `apiUrl`. */
export function createDeviceServices({ apiUrl }) {
  return {
    apiUrl,
    appState,
    clock,
    createId: randomUUID,
    DatePicker: NativeDatePicker,
    haptics,
    network: createNetwork(apiUrl),
    secureStore,
    storage: AsyncStorage,
    timers,
  };
}
