import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { buildEquipment, buildInspection } from '../support/payloads.js';
import { createOrganization, createTeam } from '../support/team.js';
import { buildCreation } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let site, otherSite, admin, worker, lift;

beforeEach(async () => {
  ({ site, otherSite, admin, worker } = await createTeam(server));
  lift = await admin.create('equipment', buildEquipment(site));
});

const getHistory = (client, query = '') => client.get(`/equipment/${lift.id}/inspections${query}`);

test('returns inspections that are too old for a new phone', async () => {
  const inspection = await worker.create('inspection', buildInspection(lift, 'pass'));
  server.clock.advance({ days: 91 });

  assert.deepEqual(await worker.listRecords('inspection'), []);
  assert.deepEqual((await getHistory(worker)).body, { inspections: [inspection], hasMore: false });
});

test('pages through inspections that share one time without repeating any', async () => {
  await worker.pushAll(Array.from({ length: 201 }, () => buildCreation('inspection', buildInspection(lift, 'pass'))));

  const first = (await getHistory(worker)).body;
  const second = (await getHistory(worker, `?beforeId=${first.inspections.at(-1).id}`)).body;

  const ids = new Set([...first.inspections, ...second.inspections].map(({ id }) => id));
  assert.deepEqual([first.hasMore, second.hasMore, ids.size], [true, false, 201]);
});

test('hides the history from another site and another organization', async () => {
  await admin.update('equipment', lift, { siteId: otherSite.id });
  const other = await createOrganization(server);

  assert.equal((await getHistory(worker)).status, 404);
  assert.equal((await getHistory(other.admin)).status, 404);
});
