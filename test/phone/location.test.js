import * as Location from 'expo-location';
import { location } from '../../src/services/location';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';

jest.mock('expo-location');

test('a location denied for good leads to Settings', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });
  const app = await renderApp({ services: { location } });
  await app.navigate('ObservationForm');

  await press('Add my location');
  await press('Check location access in Settings');

  expect(app.phone.services.openSettings).toHaveBeenCalledTimes(1);
});
