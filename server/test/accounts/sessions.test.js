import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sessions } from '../../src/db/schema/accounts.js';
import { startSession } from '../../src/modules/auth/sessionService.js';
import { createEmail, createTeam, signIn } from '../support/team.js';
import { TestClient } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const listSessions = async (client) => (await client.get('/account/sessions')).body.sessions;
const getErrorCode = async (client) => (await client.get('/auth/session')).body.code;

async function signInOnTwoDevices() {
  const email = createEmail();
  const startDevice = async (deviceName) =>
    new TestClient(server, await startSession(server.services, { email, deviceName }));
  const tablet = await startDevice('Site tablet');
  server.clock.advance({ minutes: 1 });
  return { tablet, phone: await startDevice('Pixel 9') };
}

/** Returns `[method, url]` for every route that takes a token. */
const listProtectedRoutes = () =>
  Object.entries(server.app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, operation]) => operation.security?.length !== 0)
      .map(([method]) => [method.toUpperCase(), path.replace(/\{\w+\}/g, randomUUID())]),
  );

test('stores a token only as its hash', async () => {
  const { token } = await signIn(server);
  const rows = await server.services.database.select().from(sessions);
  const tokenHash = createHash('sha256').update(token).digest('hex');
  assert.ok(rows.some((row) => row.tokenHash === tokenHash));
  assert.ok(!JSON.stringify(rows).includes(token));
});

test('refuses a token that it never issued', async () => {
  assert.equal(await getErrorCode(new TestClient(server, { token: 'made-up' })), 'invalid_token');
});

test('revokes only the signed-out device', async () => {
  const { phone, tablet } = await signInOnTwoDevices();
  await phone.post('/auth/sign-out', {});
  assert.equal(await getErrorCode(phone), 'invalid_token');
  assert.equal((await tablet.get('/auth/session')).status, 200);
});

test('lists the signed-in devices and marks the current one', async () => {
  const { phone } = await signInOnTwoDevices();
  const devices = await listSessions(phone);
  assert.deepEqual(
    devices.map(({ deviceName, isCurrent }) => [deviceName, isCurrent]),
    [
      ['Pixel 9', true],
      ['Site tablet', false],
    ],
  );
});

test('revokes one device from another', async () => {
  const { phone, tablet } = await signInOnTwoDevices();
  const [, tabletSession] = await listSessions(phone);
  await phone.request('DELETE', `/account/sessions/${tabletSession.id}`);
  assert.equal(await getErrorCode(tablet), 'invalid_token');
});

test("does not revoke another user's device", async () => {
  const [owner, stranger] = [await signIn(server), await signIn(server)];
  const [session] = await listSessions(owner);
  await stranger.request('DELETE', `/account/sessions/${session.id}`);
  assert.equal((await owner.get('/auth/session')).status, 200);
});

test("refuses a deactivated member's token on every route", async () => {
  const { admin, worker } = await createTeam(server);
  await admin.update('member', worker.member, { active: false });
  const routes = listProtectedRoutes();

  assert.ok(routes.some(([, url]) => url === '/sync/push'));
  for (const [method, url] of routes) {
    const { status, body } = await worker.request(method, url);
    assert.deepEqual([status, body.code], [401, 'member_deactivated'], `${method} ${url}`);
  }
});

test('says that passkeys are unavailable when no domain is configured', async () => {
  const { body } = await new TestClient(server).post('/auth/passkey/assert/options', {});
  assert.equal(body.code, 'passkeys_unavailable');
});
