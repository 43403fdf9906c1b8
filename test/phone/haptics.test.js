import * as Haptics from 'expo-haptics';
import { haptics } from '../../src/services/haptics';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

async function openObservationForm() {
  Haptics.notificationAsync.mockClear();
  const app = await renderApp({ services: { haptics } });
  await app.navigate('ObservationForm');
  return app;
}

test('a saved form gives the success feedback', async () => {
  const app = await openObservationForm();
  await press('Safe', 'radio');
  await press('PPE', 'radio');

  await press('Save observation');
  await app.waitUntilIdle();

  expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
});

test('a refused form gives the error feedback', async () => {
  const app = await openObservationForm();

  await press('Save observation');
  await app.waitUntilIdle();

  expect(Haptics.notificationAsync.mock.calls).toEqual([['error']]);
});
