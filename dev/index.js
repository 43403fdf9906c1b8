import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '../src/createApp';

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '4000';

// Loaded on demand, because some native modules throw when a browser imports them.
const services =
  Platform.OS === 'web'
    ? require('./createBrowserServices').createBrowserServices({ apiPort })
    : require('./createPhoneServices').createPhoneServices({ apiPort });

registerRootComponent(createApp(services));
