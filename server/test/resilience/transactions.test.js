import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { registerDevice } from '../../src/modules/notifications/deviceService.js';
import { buildHazard, buildObservation } from '../support/payloads.js';
import { createOrganization } from '../support/team.js';
import { buildCreation } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

/** Pushes `items` while every write to the table named `tableName` fails. */
async function pushWhileTableFails(client, items, tableName) {
  const { database } = server.services;
  const table = sql.identifier(tableName);
  await database.execute(sql`alter table ${table} add constraint fails check (false) not valid`);
  const response = await client.post('/sync/push', { items });
  await database.execute(sql`alter table ${table} drop constraint fails`);
  return response;
}

const buildItems = (site) => [
  buildCreation('hazard', buildHazard(site)),
  buildCreation('observation', buildObservation(site)),
];

for (const tableName of ['push_receipts', 'sync_counters', 'hazards', 'observations']) {
  test(`stores nothing of a push whose write to ${tableName} fails`, async () => {
    const { admin, site } = await createOrganization(server);
    await admin.pull();

    const { status } = await pushWhileTableFails(admin, buildItems(site), tableName);

    assert.deepEqual([status, (await admin.pull()).changes], [500, []]);
  });

  test(`applies a push that is repeated after its write to ${tableName} failed`, async () => {
    const { admin, site } = await createOrganization(server);
    const items = buildItems(site);
    await pushWhileTableFails(admin, items, tableName);

    const [hazardResult, observationResult] = await admin.pushAll(items);

    assert.deepEqual(
      [hazardResult.record.title, observationResult.record.note],
      ['Open floor hole', 'Offcuts on the stairs'],
    );
  });
}

test('frees the pool slot of a connection that is lost as a device is registered', async () => {
  const pool = server.services.database.$client;
  pool.once('acquire', (client) => client.end());

  await assert.rejects(registerDevice(server.services, {}, { platform: 'ios', token: 'token' }));

  assert.equal(pool.totalCount - pool.idleCount, 0);
});

test('has PostgreSQL end a transaction that a frozen replica leaves idle for a minute', async () => {
  const query = sql`select current_setting('idle_in_transaction_session_timeout') as timeout`;

  const { rows } = await server.services.database.execute(query);

  assert.deepEqual(rows, [{ timeout: '1min' }]);
});
