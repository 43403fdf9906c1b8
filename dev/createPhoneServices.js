import Constants from 'expo-constants';
import { createDeviceServices } from '../src/services/createDeviceServices';

/** The real device services, with the API on the computer that runs Metro. */
export function createPhoneServices({ apiPort }) {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return createDeviceServices({ apiUrl: `http://${hostname}:${apiPort}` });
}
