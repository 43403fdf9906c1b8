import * as SplashScreen from 'expo-splash-screen';

/** Keeps the splash screen up until `hide()`. Call it before the first render. */
export function holdSplashScreen() {
  SplashScreen.preventAutoHideAsync();
  return { hide: () => SplashScreen.hide() };
}
