import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { signInCodes } from '../../src/db/schema/accounts.js';
import { deleteExpiredSignInData } from '../../src/modules/auth/signInService.js';
import { createEmail } from '../support/team.js';
import { TestClient } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const client = new TestClient(server);

const requestCode = (email) => client.post('/auth/code/request', { email });
const verifyCode = (email, code) => client.post('/auth/code/verify', { email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const selectStoredCodes = (email) =>
  server.services.database.select().from(signInCodes).where(eq(signInCodes.email, email));

async function receiveCode(email = createEmail()) {
  await requestCode(email);
  const [code] = server.sentMails.findLast(({ to }) => to === email).text.match(/\b\d{6}\b/);
  return { email, code };
}

async function guessWrongCodes({ email, code }, guessCount) {
  for (let index = 0; index < guessCount; index += 1) await verifyCode(email, getWrongCode(code));
}

async function requestCodes(email, requestCount) {
  for (let index = 0; index < requestCount; index += 1) await requestCode(email);
}

test('exchanges the mailed code for a token', async () => {
  const { email, code } = await receiveCode();
  const { body } = await verifyCode(email, code);
  const session = await new TestClient(server, body).get('/auth/session');
  assert.deepEqual(session.body, { email, member: null, organization: null, invites: [] });
});

test('ignores letter case and surrounding spaces in the address', async () => {
  const { email, code } = await receiveCode();
  const { body } = await verifyCode(` ${email.toUpperCase()} `, code);
  assert.equal(body.email, email);
});

test('stores a code only as a keyed hash', async () => {
  const { email, code } = await receiveCode();
  const [{ codeHash }] = await selectStoredCodes(email);
  assert.match(codeHash, /^[0-9a-f]{64}$/);
  assert.notEqual(codeHash, createHash('sha256').update(`${email}:${code}`).digest('hex'));
});

test('answers a wrong code with 401', async () => {
  const { email, code } = await receiveCode();
  const { status, body } = await verifyCode(email, getWrongCode(code));
  assert.deepEqual([status, body.code], [401, 'invalid_code']);
});

test('refuses a code for another address', async () => {
  const { code } = await receiveCode();
  assert.equal((await verifyCode(createEmail(), code)).status, 401);
});

test('accepts a code after 9 minutes', async () => {
  const { email, code } = await receiveCode();
  server.clock.advance({ minutes: 9 });
  assert.equal((await verifyCode(email, code)).status, 200);
});

test('refuses a code after 10 minutes', async () => {
  const { email, code } = await receiveCode();
  server.clock.advance({ minutes: 10 });
  assert.equal((await verifyCode(email, code)).status, 401);
});

test('accepts a code once, even from simultaneous requests', async () => {
  const { email, code } = await receiveCode();
  const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401, 401]);
});

test('accepts the right code after four wrong ones', async () => {
  const login = await receiveCode();
  await guessWrongCodes(login, 4);
  assert.equal((await verifyCode(login.email, login.code)).status, 200);
});

test('refuses the right code after five wrong ones', async () => {
  const login = await receiveCode();
  await guessWrongCodes(login, 5);
  assert.equal((await verifyCode(login.email, login.code)).status, 401);
});

test('accepts a new code after the attempts ran out', async () => {
  const login = await receiveCode();
  await guessWrongCodes(login, 5);
  const { code } = await receiveCode(login.email);
  assert.equal((await verifyCode(login.email, code)).status, 200);
});

test('refuses a code that a newer one replaced', async () => {
  const { email, code } = await receiveCode();
  await requestCode(email);
  assert.equal((await verifyCode(email, code)).status, 401);
});

test('sends at most five codes to an address in 15 minutes', async () => {
  const email = createEmail();
  await requestCodes(email, 5);
  const { status, body } = await requestCode(email);
  assert.deepEqual([status, body.code], [429, 'rate_limited']);
  assert.equal(server.sentMails.filter(({ to }) => to === email).length, 5);
});

test('sends a code again once the 15 minutes have passed', async () => {
  const email = createEmail();
  await requestCodes(email, 6);
  server.clock.advance({ minutes: 15 });
  assert.equal((await requestCode(email)).status, 200);
});

test('sends at most 20 codes to an address in a day', async () => {
  const email = createEmail();
  for (let round = 0; round < 4; round += 1) {
    await requestCodes(email, 5);
    server.clock.advance({ minutes: 15 });
  }
  assert.equal((await requestCode(email)).status, 429);
});

for (const email of ['maria', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b']) {
  test(`refuses to send a code to ${JSON.stringify(email)}`, async () => {
    const { body } = await requestCode(email);
    assert.deepEqual(body.details.problems, [{ path: 'email', code: 'invalid_email' }]);
  });
}

test('deletes expired codes', async () => {
  const { email } = await receiveCode();
  server.clock.advance({ minutes: 10 });
  await deleteExpiredSignInData(server.services);
  assert.deepEqual(await selectStoredCodes(email), []);
});
