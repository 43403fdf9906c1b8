import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FakeAuthenticator } from '../support/FakeAuthenticator.js';
import { createEmail, signIn } from '../support/team.js';
import { TestClient } from '../support/TestClient.js';
import { setUpTestServer, START_TIME } from '../support/testServer.js';

const ORIGIN = 'https://safety.example.com';
const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';

const server = setUpTestServer({
  environment: {
    PASSKEY_DOMAIN: 'safety.example.com',
    APP_ID: 'com.example.midrail',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
  },
});
const anonymous = new TestClient(server);

const listPasskeys = async (user) => (await user.get('/account/passkeys')).body.passkeys;
const postAssertion = (assertion) => anonymous.post('/auth/passkey/assert', assertion);

async function createRegistration(user, authenticator) {
  const { body: options } = await user.post('/auth/passkey/register/options', {});
  const credential = authenticator.create(options);
  return { challenge: options.challenge, credential, deviceName: 'iPhone 16' };
}

const registerPasskey = async (user, authenticator) =>
  user.post('/auth/passkey/register', await createRegistration(user, authenticator));

async function createAssertion(authenticator) {
  const { body: options } = await anonymous.post('/auth/passkey/assert/options', {});
  return { challenge: options.challenge, credential: authenticator.get(options) };
}

const signInWith = async (authenticator) => postAssertion(await createAssertion(authenticator));

async function createUserWithPasskey(origin = ORIGIN) {
  const email = createEmail();
  const user = await signIn(server, email);
  const authenticator = new FakeAuthenticator(origin);
  const { body: passkey } = await registerPasskey(user, authenticator);
  return { email, user, authenticator, passkey };
}

function assertRefused({ status, body }, messagePattern) {
  assert.deepEqual([status, body.code], [401, 'invalid_passkey']);
  assert.match(body.message, messagePattern);
}

for (const origin of [ORIGIN, ANDROID_ORIGIN]) {
  test(`signs in with a passkey from ${origin}`, async () => {
    const { email, authenticator } = await createUserWithPasskey(origin);
    const phone = new TestClient(server, (await signInWith(authenticator)).body);
    assert.equal((await phone.get('/auth/session')).body.email, email);
  });
}

test('lists a passkey with its last use and without its key', async () => {
  const { user, authenticator, passkey } = await createUserWithPasskey();
  await signInWith(authenticator);
  assert.deepEqual(await listPasskeys(user), [
    { id: passkey.id, deviceName: 'iPhone 16', createdAt: START_TIME, lastUsedAt: START_TIME },
  ]);
});

test('refuses a registration from a wrong origin', async () => {
  const authenticator = new FakeAuthenticator('https://other.example.com');
  assertRefused(await registerPasskey(await signIn(server), authenticator), /origin/);
});

test('refuses a sign-in from a wrong origin', async () => {
  const { authenticator } = await createUserWithPasskey();
  authenticator.origin = 'https://other.example.com';
  assertRefused(await signInWith(authenticator), /origin/);
});

test('accepts a sign-in once when it is replayed', async () => {
  const { authenticator } = await createUserWithPasskey();
  const assertion = await createAssertion(authenticator);
  const responses = await Promise.all([postAssertion(assertion), postAssertion(assertion)]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401]);
});

test('refuses an old signature under a new challenge', async () => {
  const { authenticator } = await createUserWithPasskey();
  const { credential } = await createAssertion(authenticator);
  const { challenge } = await createAssertion(authenticator);
  assertRefused(await postAssertion({ challenge, credential }), /challenge/);
});

test('refuses a replayed registration', async () => {
  const user = await signIn(server);
  const registration = await createRegistration(user, new FakeAuthenticator(ORIGIN));
  await user.post('/auth/passkey/register', registration);
  assertRefused(await user.post('/auth/passkey/register', registration), /already used/);
});

test("refuses a registration with another user's challenge", async () => {
  const [owner, stranger] = [await signIn(server), await signIn(server)];
  const registration = await createRegistration(owner, new FakeAuthenticator(ORIGIN));
  assertRefused(await stranger.post('/auth/passkey/register', registration), /challenge/);
});

test('refuses a challenge after 5 minutes', async () => {
  const { authenticator } = await createUserWithPasskey();
  const assertion = await createAssertion(authenticator);
  server.clock.advance({ minutes: 5 });
  assertRefused(await postAssertion(assertion), /expired/);
});

test('refuses a signature from another key', async () => {
  const { authenticator } = await createUserWithPasskey();
  authenticator.keyPair = new FakeAuthenticator(ORIGIN).keyPair;
  assertRefused(await signInWith(authenticator), /signature/);
});

test('refuses a sign-in without the screen lock', async () => {
  const { authenticator } = await createUserWithPasskey();
  authenticator.isUserVerified = false;
  assertRefused(await signInWith(authenticator), /verification/);
});

test('refuses a signature counter that did not advance', async () => {
  const { authenticator } = await createUserWithPasskey();
  authenticator.counter = 7;
  await signInWith(authenticator);
  assertRefused(await signInWith(authenticator), /counter/);
});

test('refuses an attestation format that it did not ask for', async () => {
  const authenticator = new FakeAuthenticator(ORIGIN);
  authenticator.attestationFormat = 'android-key';
  assertRefused(await registerPasskey(await signIn(server), authenticator), /not accepted/);
});

test("refuses to register another user's credential", async () => {
  const { authenticator } = await createUserWithPasskey();
  assertRefused(await registerPasskey(await signIn(server), authenticator), /already registered/);
});

test('refuses a 21st passkey', async () => {
  const user = await signIn(server);
  for (let index = 0; index < 20; index += 1) {
    await registerPasskey(user, new FakeAuthenticator(ORIGIN));
    // Leaves the window of the limit on registrations.
    server.clock.advance({ minutes: 15 });
  }
  const { body } = await user.post('/auth/passkey/register/options', {});
  assert.equal(body.code, 'too_many_passkeys');
});

test('refuses a removed passkey', async () => {
  const { user, authenticator, passkey } = await createUserWithPasskey();
  await user.request('DELETE', `/account/passkeys/${passkey.id}`);
  assertRefused(await signInWith(authenticator), /not registered/);
});

test("does not remove another user's passkey", async () => {
  const { user, passkey } = await createUserWithPasskey();
  const stranger = await signIn(server);
  await stranger.request('DELETE', `/account/passkeys/${passkey.id}`);
  assert.equal((await listPasskeys(user)).length, 1);
});

test('refuses the passkey of a deleted account', async () => {
  const { user, authenticator } = await createUserWithPasskey();
  await user.request('DELETE', '/account');
  assertRefused(await signInWith(authenticator), /not registered/);
});

test('serves the Apple association file', async () => {
  const { body } = await anonymous.get('/.well-known/apple-app-site-association');
  assert.deepEqual(body, { webcredentials: { apps: ['ABCDE12345.com.example.midrail'] } });
});

test('serves the Android association file', async () => {
  const [{ relation, target }] = (await anonymous.get('/.well-known/assetlinks.json')).body;
  assert.ok(relation.includes('delegate_permission/common.get_login_creds'));
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'com.example.midrail',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});
