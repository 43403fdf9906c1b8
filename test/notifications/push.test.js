import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildIncidentPushMessages } from '../../server/test/support/pushMessages';
import { pushNotifications } from '../../src/services/pushNotifications';
import { signOut } from '../../src/store/sessionThunks';
import { buildIncident } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';
import { device, resetDevice, tapMessage } from './fakeExpoNotifications';

jest.mock('expo-notifications', () => require('./fakeExpoNotifications').expoNotifications);

const DESCRIPTION = 'A pallet slid off the forks';

beforeEach(() => resetDevice());

const renderWithPush = (options) =>
  renderApp({ ...options, services: { pushNotifications, ...options?.services } });

/** Stores an incident and the supervisor's notification, and returns the push messages for it. */
function reportIncident(team, description = DESCRIPTION) {
  const values = buildIncident(team.site, { description });
  const incident = team.addRecord('incident', values, { member: team.worker });
  const recipientId = team.supervisor.id;
  const notification = team.addRecord('notification', {
    recipientId,
    title: 'Incident reported',
    body: 'A new report at North Yard needs your review.',
    targetEntity: 'incident',
    targetId: incident.id,
  });
  const ids = { notificationId: notification.id, recipientId, incidentId: incident.id };
  return buildIncidentPushMessages(ids);
}

const listDeviceRequests = ({ team }) =>
  team.server.requests.filter(({ path }) => path === '/device');

async function tapNotification(app, messages) {
  await act(async () => tapMessage(Platform.OS, messages));
  await app.waitUntilIdle();
}

test("acceptance check 6: tapping the server's message syncs the incident and opens it", async () => {
  const app = await renderWithPush();

  await tapNotification(app, reportIncident(app.team));

  expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
  expect(app.team.getRecords('notification')).toMatchObject([{ read: true }]);
});

test('a tap that launches the app opens the incident', async () => {
  const team = createTeam();
  tapMessage(Platform.OS, reportIncident(team));

  await renderWithPush({ team });

  expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
});

test('a tap while offline opens the incident once the phone reconnects', async () => {
  const app = await renderWithPush();
  await app.goOffline();
  await tapNotification(app, reportIncident(app.team));
  expect(await screen.findByText('This incident isn’t on this phone')).toBeOnTheScreen();

  await app.goOnline();

  expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
});

test('two taps while offline each open their incident once the phone reconnects', async () => {
  const app = await renderWithPush();
  await app.goOffline();
  await tapNotification(app, reportIncident(app.team));
  await tapNotification(app, reportIncident(app.team, 'Oil leaked at the dock'));
  await app.goOnline();
  await screen.findByText('Oil leaked at the dock');

  await press('Back');

  expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
});

test('a message that stands for several assignments opens the inbox', async () => {
  const app = await renderWithPush();
  const data = { recipientId: app.member.id };

  await tapNotification(app, {
    fcmData: { body: JSON.stringify(data) },
    apnsPayload: { body: data },
  });

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test("a tap on another member's message opens nothing", async () => {
  const app = await renderWithPush({ role: 'worker' });

  await tapNotification(app, reportIncident(app.team));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a message that arrives in the foreground updates the bell', async () => {
  const app = await renderWithPush();
  reportIncident(app.team);

  await act(async () => device.onNotification());

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('a supervisor who turns notifications on registers the phone', async () => {
  resetDevice({ granted: false });
  const app = await renderWithPush();

  await press('Turn on');
  await app.waitUntilIdle();

  expect(listDeviceRequests(app).at(-1)).toMatchObject({
    method: 'PUT',
    body: { platform: 'android', token: 'device-token' },
  });
});

test("the phone has the channel that the server's message names", async () => {
  const app = await renderWithPush();

  expect(device.channelIds).toContain(reportIncident(app.team).fcmData.channelId);
});

test('says when the permission request fails', async () => {
  resetDevice({ granted: false });
  const requestPermission = () => Promise.reject(new Error('No current activity'));
  await renderApp({ services: { pushNotifications: { ...pushNotifications, requestPermission } } });

  await press('Turn on');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

test('a worker with nothing assigned is not asked for permission', async () => {
  resetDevice({ granted: false });

  await renderWithPush({ role: 'worker' });

  expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
});

test('"Not now" is remembered after a restart', async () => {
  resetDevice({ granted: false });
  const app = await renderWithPush();

  await press('Not now');
  await app.restart();

  expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
});

test('withdrawing the permission in Settings unregisters the phone', async () => {
  const app = await renderWithPush();
  Object.assign(device, { granted: false, canAskAgain: false });

  await act(async () => app.phone.services.appState.emit(true));
  await app.waitUntilIdle();

  expect(listDeviceRequests(app).map(({ method }) => method)).toEqual(['PUT', 'DELETE']);
});

test('the inbox offers Settings once the permission is denied', async () => {
  resetDevice({ granted: false, canAskAgain: false });
  const openSettings = jest.fn();
  await renderWithPush({ services: { openSettings } });

  await press('Notifications');
  await press('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('signing out offline gives up the push token', async () => {
  const app = await renderWithPush();
  expect(device.isRegistered).toBe(true);
  await app.goOffline();

  await app.dispatch(signOut());

  expect(device.isRegistered).toBe(false);
});
