import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { createLogger } from '../../src/logger.js';
import { createOrganization } from '../support/team.js';
import { TestClient } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const logLines = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });
const server = setUpTestServer({ overrides: { logger } });

test('reports health without a token', async () => {
  assert.equal((await new TestClient(server).get('/health')).status, 200);
});

test('answers an unknown route from the error catalogue', async () => {
  const { status, body } = await new TestClient(server).get('/unknown');

  assert.deepEqual([status, body.code], [404, 'not_found']);
});

test('answers malformed JSON from the error catalogue', async () => {
  const { admin } = await createOrganization(server);
  const headers = { 'content-type': 'application/json' };

  const { status, body } = await admin.request('POST', '/sync/push', '{"items":', headers);

  assert.deepEqual([status, body.code], [400, 'invalid_request']);
});

test('logs a request without its token or query string', async () => {
  const { admin } = await createOrganization(server);

  await admin.get('/sync?since=private-text');

  const log = logLines.join('');
  assert.match(log, /"path":"\/sync"/);
  assert.deepEqual([log.includes(admin.token), log.includes('private-text')], [false, false]);
});

test('logs a failed query without its parameters', async () => {
  const query = sql`select ${'private-parameter'} from missing_table`;

  await server.services.database.execute(query).catch((err) => logger.error({ err }, 'Failed'));

  assert.match(logLines.at(-1), /missing_table/);
  assert.doesNotMatch(logLines.at(-1), /private-parameter/);
});

test('tells a browser not to guess the type of a response', async () => {
  const { headers } = await new TestClient(server).get('/unknown');

  assert.equal(headers['x-content-type-options'], 'nosniff');
});
