import { screen } from '@testing-library/react-native';
import { createRecord } from '../../src/store/slices/recordsSlice';
import { buildHazard } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { openTab, press } from '../support/userActions';

async function renderMoreWithPendingHazard() {
  const app = await renderApp();
  await app.goOffline();
  const id = app.phone.services.createId();
  await app.dispatch(createRecord('hazard', id, buildHazard(app.team.site)));
  await openTab('More');
  return app;
}

test('shows the pending count', async () => {
  await renderMoreWithPendingHazard();

  expect(screen.getByText('Offline · 1 pending')).toBeOnTheScreen();
});

test('"Sync now" brings the pending count to 0', async () => {
  const { phone } = await renderMoreWithPendingHazard();
  phone.setServerReachable(true);

  await press('Sync now');

  expect(await screen.findByText(/^0 pending/)).toBeOnTheScreen();
});

test('warns of unsent work before signing out', async () => {
  await renderMoreWithPendingHazard();

  await press('Sign out');

  expect(screen.getByText(/^1 record hasn’t been sent yet/)).toBeOnTheScreen();
});

test('signing out leads to the sign-in screen', async () => {
  await renderMoreWithPendingHazard();

  await press('Sign out');
  await press('Yes, sign out');

  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
});

test('keeps the chosen appearance after a restart', async () => {
  const { restart } = await renderApp();
  await openTab('More');
  await press(/Sam Okafor/);
  await press('Dark', 'radio');

  await restart();
  await openTab('More');

  expect(screen.getByRole('heading', { name: 'More' })).toHaveStyle({ color: '#f9fafb' });
});
