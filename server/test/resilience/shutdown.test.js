import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { startServerProcess } from '../support/serverProcess.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpTestServer();

const startReplica = () =>
  startServerProcess({ DATABASE_URL: server.services.config.DATABASE_URL });

const isRefusingRequests = ({ url }) =>
  fetch(`${url}/health`).then(
    (response) => !response.ok,
    () => true,
  );

/** Sends SIGTERM between the headers and the body of a request on a keep-alive connection. */
async function stopDuringRequest() {
  const replica = await startReplica();
  const request = http.request(`${replica.url}/auth/code/verify`, {
    method: 'POST',
    agent: new http.Agent({ keepAlive: true }),
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');
  const exit = replica.stop('SIGTERM');
  await waitUntil('the replica is closing', () => isRefusingRequests(replica));
  request.end(JSON.stringify({ email: 'maria@example.com', code: '000000' }));
  const [response] = await once(request, 'response');
  response.resume();
  return { status: response.statusCode, exitCode: await exit };
}

test('exits with code 0 on SIGTERM', async () => {
  const replica = await startReplica();

  assert.equal(await replica.stop('SIGTERM'), 0);
});

test('answers a request in progress on SIGTERM, and does not wait for its idle connection', async () => {
  assert.deepEqual(await stopDuringRequest(), { status: 401, exitCode: 0 });
});
