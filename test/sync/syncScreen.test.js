import { screen } from '@testing-library/react-native';
import { ApiError } from '../../domain/errors';
import { createRecord, updateRecord } from '../../src/store/slices/recordsSlice';
import { buildHazard, buildIncident } from '../support/builders';
import { createFakeClock } from '../support/fakeTime';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';
import { createId, failForKeys, RETRY_DELAYS_MS } from './support';

async function renderFailedHazard() {
  const app = await renderApp();
  app.team.server.verifyItem = () => {
    throw new ApiError('forbidden', 'Refused by the test');
  };
  await app.dispatch(createRecord('hazard', createId(), buildHazard(app.team.site)));
  for (const delayMs of RETRY_DELAYS_MS) await app.advanceTime(delayMs);
  await app.navigate('Sync');
  return app;
}

async function renderConflict() {
  const team = createTeam();
  const hazard = team.addRecord('hazard', buildHazard(team.site));
  const app = await renderApp({ team });
  await app.goOffline();
  await app.dispatch(updateRecord('hazard', hazard.id, { controlPlan: 'Weld the bracket' }));
  team.updateRecord('hazard', hazard.id, { controlPlan: 'Replace the rail' });
  await app.goOnline();
  await app.navigate('Sync');
  return app;
}

test('lists an incident saved offline and says to tell a supervisor', async () => {
  const app = await renderApp({ role: 'worker' });
  await app.goOffline();

  await app.dispatch(createRecord('incident', createId(), buildIncident(app.team.site)));
  await app.navigate('Sync');

  expect(screen.getByText('Offline · 1 pending')).toBeOnTheScreen();
  expect(screen.getByText('Not sent yet. Tell your supervisor.')).toBeOnTheScreen();
});

test('"Sync now" sends pending work while the phone reports no connection', async () => {
  const app = await renderApp();
  await app.goOffline();
  await app.dispatch(createRecord('hazard', createId(), buildHazard(app.team.site)));
  await app.navigate('Sync');
  app.phone.setServerReachable(true);

  await press('Sync now');

  expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
  expect(app.team.getRecords('hazard')).toHaveLength(1);
});

test('shows why an item failed', async () => {
  await renderFailedHazard();

  expect(screen.getByText('Hazard: Loose handrail')).toBeOnTheScreen();
  expect(screen.getByText('You don’t have permission for this. Ask your admin.')).toBeOnTheScreen();
});

test('sends a failed item when it is tapped', async () => {
  const app = await renderFailedHazard();
  app.team.server.verifyItem = () => {};

  await press('Failed, tap to retry');

  expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
  expect(app.team.getRecords('hazard')).toHaveLength(1);
});

test('discards a failed item after confirmation', async () => {
  const app = await renderFailedHazard();

  await press('Discard');
  await press('Discard change');

  expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
  expect(app.phone.getRecords('hazard')).toEqual([]);
});

test('names the record and the person in a conflict', async () => {
  await renderConflict();

  expect(screen.getByText('Hazard: Loose handrail')).toBeOnTheScreen();
  expect(screen.getByText(/^Maria Santos changed this/)).toBeOnTheScreen();
});

test('shows what the user wrote beside what was kept', async () => {
  await renderConflict();

  await press('See what you wrote');

  expect(screen.getByText('Weld the bracket')).toBeOnTheScreen();
  expect(screen.getByText('Kept instead: Replace the rail')).toBeOnTheScreen();
});

test('a dismissed conflict stays dismissed after a restart', async () => {
  const app = await renderConflict();

  await press('Dismiss');
  await app.restart();
  await app.navigate('Sync');

  expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
});

test("warns when the phone's clock is a year ahead", async () => {
  const clock = createFakeClock();
  clock.set('2028-01-13T15:00:00Z');
  const app = await renderApp({ services: { clock } });

  await app.navigate('Sync');

  expect(screen.getByText('This phone’s clock is wrong')).toBeOnTheScreen();
});

test('offers another try when unsent work cannot be read', async () => {
  const app = await renderApp();
  await app.goOffline();
  await app.dispatch(createRecord('hazard', createId(), buildHazard(app.team.site)));
  const { storage } = app.phone.services;
  storage.beforeRead = failForKeys('outbox/');
  await app.restart();
  expect(screen.getByText('Couldn’t open your saved work')).toBeOnTheScreen();
  storage.beforeRead = () => {};

  await press('Try again');
  await app.waitUntilIdle();

  expect(app.phone.getSyncStatus().pendingCount).toBe(1);
});
