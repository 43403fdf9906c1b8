import { act, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { createFakeAsyncStorage } from '../../dev/standIns/createFakeAsyncStorage';
import { buildHazard } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';

const getStatusBarStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.style;

async function setActive(app, isActive) {
  await act(async () => app.phone.services.appState.emit(isActive));
  await app.waitUntilIdle();
}

test('the splash screen stays until the stored session is read', async () => {
  const secureStore = { getItem: () => new Promise(() => {}) };

  const app = await renderApp({ member: null, services: { secureStore } });

  expect(app.phone.services.splashScreen.hide).not.toHaveBeenCalled();
});

test('the splash screen gives way to the error when the session is unreadable', async () => {
  const secureStore = { getItem: () => Promise.reject(new Error('Keychain is locked')) };

  const app = await renderApp({ member: null, services: { secureStore } });

  expect(screen.getByText('Couldn’t open your saved work')).toBeOnTheScreen();
  expect(app.phone.services.splashScreen.hide).toHaveBeenCalled();
});

test.each([
  ['light', 'dark'],
  ['dark', 'light'],
])('the %s theme has %s status bar icons', async (preference, expectedStyle) => {
  const storage = createFakeAsyncStorage();
  await storage.setItem('midrail:themePreference', preference);

  await renderApp({ services: { storage } });

  expect(getStatusBarStyle()).toBe(expectedStyle);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme gives native dialogs the %s scheme', async (preference, expectedScheme) => {
  const storage = createFakeAsyncStorage();
  await storage.setItem('midrail:themePreference', preference);

  const app = await renderApp({ services: { storage } });

  expect(app.phone.services.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('the photo viewer has light status bar icons in the light theme', async () => {
  const app = await renderApp();
  await app.navigate('ObservationForm');
  await press('Take photo with camera');

  await press('View photo 1');

  expect(getStatusBarStyle()).toBe('light');
});

test('Home shows the new day on returning from the background', async () => {
  const app = await renderApp();
  await setActive(app, false);
  app.team.clock.set('2027-01-14T13:00:00.000Z');

  await setActive(app, true);

  expect(screen.getByText('Thursday, Jan 14')).toBeOnTheScreen();
});

test('Home shows the new day when the site’s midnight passes in the foreground', async () => {
  const app = await renderApp();
  app.team.clock.set('2027-01-14T05:59:30.000Z');

  await app.advanceTime(60_000);

  expect(screen.getByText('Thursday, Jan 14')).toBeOnTheScreen();
});

test('a list shows what was reported while the app was in the background', async () => {
  const app = await renderApp();
  await app.navigate('HazardList');
  await setActive(app, false);
  app.team.addRecord('hazard', buildHazard(app.team.site, { title: 'Loose dock plate' }));

  await setActive(app, true);

  expect(screen.getByRole('button', { name: /^Loose dock plate/ })).toBeOnTheScreen();
});
