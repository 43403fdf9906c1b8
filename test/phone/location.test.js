import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { location } from '../../src/services/location';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';

jest.mock('expo-location');

function setPermission(permission) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
}

async function addLocation() {
  const app = await renderApp({ services: { location } });
  await app.navigate('ObservationForm');
  await press('Add my location');
  return app;
}

beforeEach(() => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 41.87811, longitude: -87.6298 },
  });
});

test('a location denied for good leads to Settings', async () => {
  setPermission({ granted: false, canAskAgain: false });
  const app = await addLocation();

  await press('Open Settings');

  expect(app.phone.services.openSettings).toHaveBeenCalledTimes(1);
});

test('a location denied once can be allowed from its notice', async () => {
  setPermission({ granted: false, canAskAgain: true });
  const app = await addLocation();
  await screen.findByText('Location access is off');
  setPermission({ granted: true, canAskAgain: true });

  await press('Allow access');
  await app.waitUntilIdle();

  expect(screen.getByText('41.87811, -87.62980')).toBeOnTheScreen();
});

test('a phone without a position says so instead of blaming the permission', async () => {
  setPermission({ granted: true, canAskAgain: true });
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  await addLocation();

  expect(await screen.findByText('Couldn’t find your location')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Settings/ })).not.toBeOnTheScreen();
});
