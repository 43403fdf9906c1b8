import { randomUUID } from 'node:crypto';
import { createFakeAsyncStorage } from '../../dev/standIns/createFakeAsyncStorage';
import { createFakeSecureStore } from '../../dev/standIns/createFakeSecureStore';
import { stubHaptics } from '../../dev/standIns/stubHaptics';
import { FakeDatePicker } from './FakeDatePicker';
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

/** Builds one phone's services. Each feature adds a line for the service that it brings. */
export function createFakeServices({ clock }) {
  return {
    apiUrl: 'http://api.example.com',
    appState: createFakeSignal(true, { reportsOnSubscribe: false }),
    clock,
    createId: randomUUID,
    DatePicker: FakeDatePicker,
    haptics: stubHaptics,
    network: createFakeSignal(true, { reportsOnSubscribe: true }),
    secureStore: createFakeSecureStore(createFakeAsyncStorage()),
    storage: createFakeAsyncStorage(),
    timers: createFakeTimers(),
  };
}
