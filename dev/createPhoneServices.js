import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { stubPushNotifications } from './standIns/stubPushNotifications';
import { unsupportedPasskeyLibrary } from './standIns/unsupportedPasskeyLibrary';

/** The real device services, with the API on the computer that runs Metro. */
export function createPhoneServices({ apiPort }) {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const services = createDeviceServices({
    apiUrl: `http://${hostname}:${apiPort}`,
    passkeyLibrary: isRunningInExpoGo()
      ? unsupportedPasskeyLibrary
      : require('react-native-passkeys'),
  });
  return isRunningInExpoGo() ? { ...services, pushNotifications: stubPushNotifications } : services;
}
