import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { PASSKEY_DOMAIN } from '../dev/fakeServer/profileRoutes.js';
import { FakeAuthenticator } from '../server/test/support/FakeAuthenticator.js';
import { createEmail, describeEachServer } from './contractServers.js';

const createAuthenticator = () => new FakeAuthenticator(`https://${PASSKEY_DOMAIN}`);

async function registerPasskey(client, authenticator) {
  const { body: options } = await client.post('/auth/passkey/register/options', {});
  const credential = authenticator.create(options);
  const values = { challenge: options.challenge, credential, deviceName: 'Pixel 9' };
  return (await client.post('/auth/passkey/register', values)).body;
}

async function postAssertion(client, authenticator) {
  const { body: options } = await client.post('/auth/passkey/assert/options', {});
  const credential = authenticator.get(options);
  return client.post('/auth/passkey/assert', { challenge: options.challenge, credential });
}

describeEachServer((server) => {
  let admin;
  let worker;

  beforeEach(async () => {
    ({ admin, worker } = await server.createTeam());
  });

  test('the health check needs no token', async () => {
    const { status } = await server.createClient().get('/health');

    assert.equal(status, 200);
  });

  test('a code request says how long the code is valid', async () => {
    const { body } = await server
      .createClient()
      .post('/auth/code/request', { email: createEmail() });

    assert.deepEqual(body, { validityMinutes: 10 });
  });

  test('a wrong code is answered with 401 invalid_code', async () => {
    const body = { email: createEmail(), code: 'abcdef' };

    const response = await server.createClient().post('/auth/code/verify', body);

    assert.deepEqual([response.status, response.body.code], [401, 'invalid_code']);
  });

  test("signing in lists the address's invites", async () => {
    const invite = await admin.create('invite', { email: createEmail(), role: 'supervisor' });

    const { session } = await server.signIn(invite.email);

    assert.deepEqual(session.invites, [
      {
        id: invite.id,
        organizationName: 'Northline',
        inviterName: 'Maria',
        role: 'supervisor',
        displayName: '',
      },
    ]);
  });

  test('the session of a member names the member and the organization', async () => {
    const { body } = await worker.get('/auth/session');

    assert.deepEqual([body.member.role, body.organization.name], ['worker', 'Northline']);
  });

  test('a token is refused after signing out', async () => {
    await worker.post('/auth/sign-out', {});

    const { status, body } = await worker.get('/sync');

    assert.deepEqual([status, body.code], [401, 'invalid_token']);
  });

  test("a deactivated member's token is answered with member_deactivated", async () => {
    await admin.update('member', worker.member, { active: false });

    const { status, body } = await worker.get('/sync');

    assert.deepEqual([status, body.code], [401, 'member_deactivated']);
  });

  test('a member cannot create a second organization', async () => {
    const values = { name: 'Other', industry: 'retail', timeZone: 'UTC', displayName: 'Lee' };

    const { status, body } = await worker.post('/orgs', values);

    assert.deepEqual([status, body.code], [409, 'already_member']);
  });

  test('an unknown invite is answered with 410 invite_unavailable', async () => {
    const user = await server.signIn(createEmail());

    const { status, body } = await user.post('/invites/accept', {
      inviteId: randomUUID(),
      displayName: 'Ana',
    });

    assert.deepEqual([status, body.code], [410, 'invite_unavailable']);
  });

  test('a registered passkey is listed', async () => {
    const passkey = await registerPasskey(worker, createAuthenticator());

    const { body } = await worker.get('/account/passkeys');

    assert.deepEqual(body.passkeys, [
      { id: passkey.id, deviceName: 'Pixel 9', createdAt: passkey.createdAt, lastUsedAt: null },
    ]);
  });

  test('a passkey signs its member in', async () => {
    const authenticator = createAuthenticator();
    await registerPasskey(worker, authenticator);

    const { body } = await postAssertion(server.createClient(), authenticator);

    assert.equal(body.member.id, worker.member.id);
  });

  test('a removed passkey is answered with 401 invalid_passkey', async () => {
    const authenticator = createAuthenticator();
    const { id } = await registerPasskey(worker, authenticator);
    await worker.request('DELETE', `/account/passkeys/${id}`);

    const { status, body } = await postAssertion(server.createClient(), authenticator);

    assert.deepEqual([status, body.code], [401, 'invalid_passkey']);
  });

  test("revoking another of the member's sessions refuses its token", async () => {
    const otherPhone = await server.signIn(worker.member.email);
    const { sessions } = (await worker.get('/account/sessions')).body;
    const { id } = sessions.find((session) => !session.isCurrent);

    await worker.request('DELETE', `/account/sessions/${id}`);

    assert.equal((await otherPhone.get('/sync')).body.code, 'invalid_token');
  });

  test('a deleted account leaves an inactive member with its name', async () => {
    await worker.request('DELETE', '/account');

    const { changes } = await admin.pull();

    const { active, displayName } = changes.find(({ id }) => id === worker.member.id).record;
    assert.deepEqual([active, displayName], [false, 'Lee']);
  });

  test('the last admin of a team cannot delete their account', async () => {
    const { status, body } = await admin.request('DELETE', '/account');

    assert.deepEqual([status, body.code], [409, 'last_admin']);
  });

  test('registering a push token is answered with 204', async () => {
    const { status } = await worker.request('PUT', '/device', { platform: 'ios', token: 'abc' });

    assert.equal(status, 204);
  });

  test('removing the push token is answered with 204', async () => {
    const { status } = await worker.request('DELETE', '/device');

    assert.equal(status, 204);
  });
});
