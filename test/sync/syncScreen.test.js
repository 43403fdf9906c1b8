import { screen } from '@testing-library/react-native';
import { createRecord, updateRecord } from '../../src/store/slices/recordsSlice';
import { buildHazard, buildIncident } from '../support/builders';
import { createFakeClock } from '../support/fakeTime';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';
import {
  renderFailedHazard,
  renderFailedHazardUpdate,
  renderFailedWrite,
} from './renderFailedWrite';
import { createId, failForKeys, refuseItems } from './support';

const changeControlPlan = (team, id) =>
  team.updateRecord('hazard', id, { controlPlan: 'Replace the rail' });

async function renderConflict(changeOnServer = changeControlPlan) {
  const team = createTeam();
  const hazard = team.addRecord('hazard', buildHazard(team.site));
  const app = await renderApp({ team });
  await app.goOffline();
  await app.dispatch(updateRecord('hazard', hazard.id, { controlPlan: 'Weld the bracket' }));
  changeOnServer(team, hazard.id);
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

test('says that it keeps trying after a server error', async () => {
  const app = await renderApp();
  app.phone.interceptRequest = () => ({ status: 500, body: { code: 'internal_error' } });
  await app.navigate('Sync');

  await press('Sync now');

  expect(await screen.findByText(/^The server is busy .* keeps trying/)).toBeOnTheScreen();
});

test('shows why an item failed', async () => {
  await renderFailedHazard();

  expect(screen.getByText('Hazard: Loose handrail')).toBeOnTheScreen();
  expect(screen.getByText('You don’t have permission for this. Ask your admin.')).toBeOnTheScreen();
});

describe('a pending item', () => {
  async function saveOffline(app, ...writes) {
    await app.goOffline();
    for (const write of writes) await app.dispatch(write);
  }

  const createAction = (hazardId) =>
    createRecord('controlAction', createId(), { hazardId, text: 'Weld the bracket' });

  test('names the failed record that it waits for', async () => {
    const app = await renderFailedHazard();

    await saveOffline(app, createAction(app.phone.getRecords('hazard')[0].id));

    expect(
      screen.getByText('Waiting for “Hazard: Loose handrail”, which failed to send.'),
    ).toBeOnTheScreen();
  });

  test('names the failed record that it waits for through another item', async () => {
    const team = createTeam();
    const site = { id: createId() };
    const hazardId = createId();
    const app = await renderFailedWrite(team, createRecord('site', site.id, { name: 'Depot' }));

    const createHazard = createRecord('hazard', hazardId, buildHazard(site));
    await saveOffline(app, createHazard, createAction(hazardId));

    expect(screen.getAllByText('Waiting for “Site: Depot”, which failed to send.')).toHaveLength(2);
  });

  test('does not wait for a failed update of the record that it refers to', async () => {
    const app = await renderFailedHazardUpdate();

    await saveOffline(app, createAction(app.phone.getRecords('hazard')[0].id));

    expect(screen.getByText(/^New · /)).toBeOnTheScreen();
  });

  test('says to tell a supervisor about an incident that the server refused', async () => {
    const app = await renderApp({ role: 'worker' });
    refuseItems(app.team, () => true);

    await app.dispatch(createRecord('incident', createId(), buildIncident(app.team.site)));
    await app.navigate('Sync');

    expect(screen.getByText(/Tell your supervisor\. Trying again\./)).toBeOnTheScreen();
  });
});

test('sends a failed item when it is tapped', async () => {
  const app = await renderFailedHazard();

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

test('warns before discarding a failed record that another one needs', async () => {
  const app = await renderFailedHazard();
  const [{ id: hazardId }] = app.phone.getRecords('hazard');
  await app.dispatch(createRecord('controlAction', createId(), { hazardId, text: 'Weld it' }));

  await press('Discard');

  expect(screen.getByText('1 other record can’t be sent without it.')).toBeOnTheScreen();
});

test('says that the record stays before discarding a failed update', async () => {
  await renderFailedHazardUpdate();

  await press('Discard');

  expect(
    screen.getByText(/^“Hazard: Loose handrail” stays as your team sees it/),
  ).toBeOnTheScreen();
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

test('names a record that was deleted before the change arrived', async () => {
  await renderConflict((team, id) => team.deleteRecord('hazard', id));

  expect(screen.getByText('Hazard: Loose handrail')).toBeOnTheScreen();
});

test('keeps what the user wrote when they decline to dismiss it', async () => {
  await renderConflict();

  await press('Dismiss');
  await press('Keep');

  expect(screen.getByRole('button', { name: 'See what you wrote' })).toBeOnTheScreen();
});

test('a dismissed conflict stays dismissed after a restart', async () => {
  const app = await renderConflict();

  await press('Dismiss');
  await press('Dismiss note');
  await app.restart();
  await app.navigate('Sync');

  expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
});

test('opens the record that was sent without a photo', async () => {
  const app = await renderApp({ services: { uploadPhoto: async () => 'missing' } });
  const values = buildHazard(app.team.site, { photoKeys: [createId()] });
  await app.dispatch(createRecord('hazard', createId(), values));
  await app.navigate('Sync');

  await press('Open record');

  expect(screen.getByRole('button', { name: 'Edit hazard' })).toBeOnTheScreen();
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
