import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '../support/team.js';
import { setUpTestServer } from '../support/testServer.js';

const PROXY_ADDRESS = '192.0.2.1';

const server = setUpTestServer({
  environment: { REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES: PROXY_ADDRESS },
});

async function getPublicRouteStatus(remoteAddress, forwardedAddress) {
  const { statusCode } = await server.app.inject({
    url: '/.well-known/assetlinks.json',
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedAddress },
  });
  return statusCode;
}

test('refuses a session past its requests per minute', async () => {
  const client = await signIn(server);
  await client.get('/auth/session');

  const { status, body } = await client.get('/auth/session');

  assert.deepEqual([status, body.code], [429, 'rate_limited']);
});

test('counts the sessions at one address separately', async () => {
  const [client, colleague] = [await signIn(server), await signIn(server)];
  await client.get('/auth/session');

  assert.equal((await colleague.get('/auth/session')).status, 200);
});

test('counts the addresses behind a trusted proxy separately', async () => {
  await getPublicRouteStatus(PROXY_ADDRESS, '198.51.100.1');

  assert.equal(await getPublicRouteStatus(PROXY_ADDRESS, '198.51.100.2'), 200);
});

test('ignores X-Forwarded-For from any other address', async () => {
  await getPublicRouteStatus('192.0.2.2', '198.51.100.3');

  assert.equal(await getPublicRouteStatus('192.0.2.2', '198.51.100.4'), 429);
});
