import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from './src/createApp';
import { createDeviceServices } from './src/services/createDeviceServices';

const { apiUrl } = Constants.expoConfig.extra;

registerRootComponent(createApp(createDeviceServices({ apiUrl })));
