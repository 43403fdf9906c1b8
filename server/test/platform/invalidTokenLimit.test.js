import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '../support/team.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ environment: { REQUESTS_PER_MINUTE: '2' } });

/** Sends each of `tokens` from `remoteAddress`, in order, and returns the status codes. */
async function sendTokens(remoteAddress, tokens) {
  const statusCodes = [];
  for (const token of tokens) {
    const headers = { authorization: `Bearer ${token}` };
    const response = await server.app.inject({ url: '/auth/session', remoteAddress, headers });
    statusCodes.push(response.statusCode);
  }
  return statusCodes;
}

test('refuses an address past its invalid tokens per minute', async () => {
  assert.deepEqual(await sendTokens('192.0.2.1', ['a', 'b', 'c']), [401, 401, 429]);
});

test('counts the invalid tokens of each address separately', async () => {
  await sendTokens('192.0.2.2', ['a', 'b', 'c']);

  assert.deepEqual(await sendTokens('192.0.2.3', ['a']), [401]);
});

test('serves an accepted token from an address that is past its limit', async () => {
  const { token } = await signIn(server);

  const statusCodes = await sendTokens('192.0.2.4', [token, 'a', 'b', 'c', token]);

  assert.deepEqual(statusCodes, [200, 401, 401, 429, 200]);
});

test('counts a token as invalid after its first refusal', async () => {
  const client = await signIn(server);
  await client.post('/auth/sign-out');

  const statusCodes = await sendTokens('192.0.2.5', Array(4).fill(client.token));

  assert.deepEqual(statusCodes, [401, 401, 401, 429]);
});
