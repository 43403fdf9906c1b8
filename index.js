import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as passkeyLibrary from 'react-native-passkeys';
import { createApp } from './src/createApp';
import { createDeviceServices } from './src/services/createDeviceServices';

const { apiUrl } = Constants.expoConfig.extra;

registerRootComponent(createApp(createDeviceServices({ apiUrl, passkeyLibrary })));
