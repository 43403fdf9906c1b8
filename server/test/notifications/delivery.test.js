import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPushSenders } from '../../src/adapters/pushSenders.js';
import { devices } from '../../src/db/schema/notifications.js';
import { revokeUserSessions } from '../../src/modules/auth/sessionQueries.js';
import { buildIncident } from '../support/payloads.js';
import { buildIncidentPushMessages } from '../support/pushMessages.js';
import {
  listNotificationMails,
  registerDevice,
  retryJobs,
  setUpPushTestServer,
} from '../support/pushTestServer.js';
import { createTeam, signIn } from '../support/team.js';

const server = setUpPushTestServer();

const getProvider = (platform) => (platform === 'android' ? server.fcm : server.apns);

async function reportInjury({ worker, site }) {
  const values = { type: 'injury', peopleInvolved: ['Lee Chen'], description: 'Cut a finger' };
  const incident = await worker.create('incident', buildIncident(site, values));
  await server.runJobs();
  return incident;
}

async function isTokenStored(token) {
  const rows = await server.services.database.select().from(devices);
  return rows.some((device) => device.token === token);
}

test("acceptance check 6: an incident reaches the supervisor's Android phone and iPhone", async () => {
  const team = await createTeam(server);
  const { admin, supervisor, site } = team;
  await admin.update('site', site, { name: 'North Yard' });
  const fcmToken = await registerDevice(supervisor, 'android');
  const apnsToken = await registerDevice(await signIn(server, supervisor.member.email), 'ios');

  const incident = await reportInjury(team);

  const [notification] = await supervisor.listRecords('notification');
  const expected = buildIncidentPushMessages({
    notificationId: notification.id,
    recipientId: supervisor.member.id,
    incidentId: incident.id,
  });
  assert.deepEqual(server.fcm.listMessages(fcmToken), [
    { token: fcmToken, android: { priority: 'HIGH' }, data: expected.fcmData },
  ]);
  const apnsPayloads = server.apns.listMessages(apnsToken).map(({ payload }) => payload);
  assert.deepEqual(apnsPayloads, [expected.apnsPayload]);
  assert.deepEqual(listNotificationMails(supervisor), []);
});

test('e-mails a recipient who has no device, naming no person and no injury', async () => {
  const team = await createTeam(server);

  await reportInjury(team);

  const mails = listNotificationMails(team.supervisor);
  assert.deepEqual(
    mails.map(({ subject }) => subject),
    ['Midrail: Incident reported'],
  );
  assert.doesNotMatch(mails[0].text, /Lee|finger|injur/i);
});

test('e-mails a recipient whose platform has no sender configured', async (context) => {
  const team = await createTeam(server);
  await registerDevice(team.supervisor, 'android');
  context.after(() => (server.services.pushSenders.android = server.fcm.sender));
  server.services.pushSenders.android = createPushSenders({}).android;

  await reportInjury(team);

  assert.equal(listNotificationMails(team.supervisor).length, 1);
});

for (const [platform, error] of [
  ['android', 'UNREGISTERED'],
  ['ios', 'Unregistered'],
  ['ios', 'ExpiredToken'],
  ['ios', 'BadDeviceToken'],
]) {
  test(`deletes the token and sends an e-mail when ${platform} answers ${error}`, async () => {
    const team = await createTeam(server);
    const token = await registerDevice(team.supervisor, platform);
    getProvider(platform).errorsByToken.set(token, error);

    await reportInjury(team);

    assert.equal(await isTokenStored(token), false);
    assert.equal(listNotificationMails(team.supervisor).length, 1);
  });
}

for (const [platform, error] of [
  ['android', 'UNAVAILABLE'],
  ['android', 'INTERNAL'],
  ['android', 'QUOTA_EXCEEDED'],
  ['ios', 'ServiceUnavailable'],
  ['ios', 'InternalServerError'],
  ['ios', 'TooManyRequests'],
  ['ios', 'ExpiredProviderToken'],
]) {
  test(`pushes on the next attempt after ${platform} answers ${error}`, async () => {
    const team = await createTeam(server);
    const provider = getProvider(platform);
    const token = await registerDevice(team.supervisor, platform);
    provider.errorsByToken.set(token, error);
    await reportInjury(team);

    provider.errorsByToken.delete(token);
    await retryJobs(server);

    assert.equal(provider.listMessages(token).length, 1);
    assert.deepEqual(listNotificationMails(team.supervisor), []);
  });
}

test('sends one e-mail after four failed attempts and keeps the token', async () => {
  const team = await createTeam(server);
  const token = await registerDevice(team.supervisor, 'android');
  server.fcm.errorsByToken.set(token, 'SENDER_ID_MISMATCH');
  await reportInjury(team);

  for (let retryCount = 0; retryCount < 5; retryCount += 1) await retryJobs(server);

  assert.equal(listNotificationMails(team.supervisor).length, 1);
  assert.equal(await isTokenStored(token), true);
});

test('retries only the device that failed', async () => {
  const team = await createTeam(server);
  const fcmToken = await registerDevice(team.supervisor, 'android');
  const apnsToken = await registerDevice(await signIn(server, team.supervisor.member.email), 'ios');
  server.fcm.errorsByToken.set(fcmToken, 'UNAVAILABLE');
  await reportInjury(team);

  server.fcm.errorsByToken.delete(fcmToken);
  await retryJobs(server);

  assert.equal(server.fcm.listMessages(fcmToken).length, 1);
  assert.equal(server.apns.listMessages(apnsToken).length, 1);
});

const WAYS_TO_END_PUSH = {
  'the supervisor signs out': ({ supervisor }) => supervisor.post('/auth/sign-out', {}),
  'the supervisor turns notifications off': ({ supervisor }) =>
    supervisor.request('DELETE', '/device'),
  'its session is revoked': ({ supervisor }) =>
    revokeUserSessions(server.services.database, supervisor.member.userId, 'invalid_token'),
  'the supervisor is deactivated': ({ admin, supervisor }) =>
    admin.update('member', supervisor.member, { active: false }),
  'the supervisor signs out offline and a worker signs in on it': ({ worker }, token) =>
    registerDevice(worker, 'android', token),
  'the phone gets a new token': ({ supervisor }) => registerDevice(supervisor, 'android'),
};

for (const [description, endPush] of Object.entries(WAYS_TO_END_PUSH)) {
  test(`pushes nothing to a phone's token after ${description}`, async () => {
    const team = await createTeam(server);
    const token = await registerDevice(team.supervisor, 'android');
    await endPush(team, token);

    await reportInjury(team);

    assert.deepEqual(server.fcm.listMessages(token), []);
  });
}

test('sends no e-mail to a recipient who is deactivated before the job runs', async () => {
  const { admin, supervisor, worker, site } = await createTeam(server);
  await worker.create('incident', buildIncident(site));
  await admin.update('member', supervisor.member, { active: false });

  await server.runJobs();

  assert.deepEqual(listNotificationMails(supervisor), []);
});

test('refuses a token that is not a single path segment', async () => {
  const { worker } = await createTeam(server);

  const { status } = await worker.request('PUT', '/device', { platform: 'ios', token: 'a/b' });

  assert.equal(status, 400);
});

test('names the missing APNs variables', () => {
  assert.throws(() => createPushSenders({ APNS_KEY_FILE: 'key.p8', APNS_KEY_ID: 'KEY1234567' }), {
    message: 'APNS_KEY_FILE is set without APNS_TEAM_ID, APNS_BUNDLE_ID',
  });
});
