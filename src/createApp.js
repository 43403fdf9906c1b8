import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DoubleTapGuard, ErrorBoundary, ToastHost } from './components/common';
import { SessionGate } from './components/sync/SessionGate';
import { ServicesContext } from './hooks/useServices';
import { ThemePreferenceProvider } from './hooks/useThemePreference';
import { AppNavigation } from './navigation/AppNavigation';
import { createStore } from './store/createStore';
import { useTheme } from './theme';

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

/** Returns the root component. `services` holds every device capability that the app uses. */
export function createApp(services, store = createStore(services)) {
  return function App() {
    return (
      <ServicesContext value={services}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemePreferenceProvider>
                <ThemedStatusBar />
                <StoreProvider store={store}>
                  <SessionGate>
                    {/* Inside the gate, so that unsent work keeps syncing after a crash. */}
                    <ErrorBoundary>
                      <DoubleTapGuard>
                        <AppNavigation />
                      </DoubleTapGuard>
                    </ErrorBoundary>
                  </SessionGate>
                </StoreProvider>
                <ToastHost />
              </ThemePreferenceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
