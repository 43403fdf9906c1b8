import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { runWriteTransaction } from '../../src/modules/sync/WriteTransaction.js';
import { buildHazard, buildIncident, buildJha } from '../support/payloads.js';
import { createOrganization, createTeam } from '../support/team.js';
import { buildCreation, buildDeletion } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpTestServer();

const getRecords = ({ changes }, entity) =>
  changes.filter((change) => change.entity === entity).map((change) => change.record);

function createSignal() {
  let send;
  const received = new Promise((resolve) => (send = resolve));
  return { send, received };
}

function waitUntilWriterIsBlocked(pendingWrite) {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let isSettled = false;
  pendingWrite.finally(() => (isSettled = true));
  return waitUntil(
    'the write is blocked or settled',
    async () => isSettled || (await server.services.database.execute(query)).rowCount > 0,
  );
}

test('returns nothing when nothing has changed', async () => {
  const { admin } = await createOrganization(server);
  await admin.pull();

  assert.deepEqual(await admin.pull(), { changes: [], isFullResync: false });
});

test('delivers every record across pages exactly once', async () => {
  const { admin, site } = await createOrganization(server);
  const createBatch = () =>
    Array.from({ length: 400 }, () => buildCreation('hazard', buildHazard(site)));
  for (let batchIndex = 0; batchIndex < 3; batchIndex += 1) await admin.pushAll(createBatch());

  const ids = (await admin.listRecords('hazard')).map((hazard) => hazard.id);

  assert.deepEqual([ids.length, new Set(ids).size], [1200, 1200]);
});

test('loses nothing when a later transaction tries to commit before an earlier one', async () => {
  const { admin, site, organization } = await createOrganization(server);
  await admin.pull();
  const written = createSignal();
  const released = createSignal();
  const earlierWrite = runWriteTransaction(
    server.services,
    organization.id,
    async (transaction) => {
      const values = buildHazard(site, { title: 'Earlier' });
      transaction.saveRecord('hazard', randomUUID(), values, admin.member);
      await transaction.flush();
      written.send();
      await released.received;
    },
  );
  await written.received;
  const laterWrite = admin.create('hazard', buildHazard(site, { title: 'Later' }));
  await waitUntilWriterIsBlocked(laterWrite);

  const pullDuringWrites = await admin.pull();
  released.send();
  await Promise.all([earlierWrite, laterWrite]);
  const pullAfterWrites = await admin.pull();

  const hazards = [pullDuringWrites, pullAfterWrites].flatMap((pull) => getRecords(pull, 'hazard'));
  assert.deepEqual(
    hazards.map((hazard) => hazard.title),
    ['Earlier', 'Later'],
  );
});

test('delivers a deletion as a null record', async () => {
  const { admin, worker, site } = await createTeam(server);
  const hazard = await admin.create('hazard', buildHazard(site));
  await worker.pull();

  await admin.pushAccepted(buildDeletion('hazard', hazard, 'Duplicate'));

  assert.deepEqual(getRecords(await worker.pull(), 'hazard'), [null]);
});

test("deletes a hazard's control actions with it", async () => {
  const { admin, site } = await createOrganization(server);
  const hazard = await admin.create('hazard', buildHazard(site));
  await admin.create('controlAction', { hazardId: hazard.id, text: 'Fit a cover' });

  await admin.pushAccepted(buildDeletion('hazard', hazard, 'Duplicate'));

  assert.deepEqual(await admin.listRecords('controlAction'), []);
});

test('shows a draft to its author only', async () => {
  const { admin, worker, site } = await createTeam(server);
  const draft = await worker.create('jha', buildJha(site, { status: 'draft' }));

  assert.deepEqual(
    [await worker.listRecords('jha'), await admin.listRecords('jha')],
    [[draft], []],
  );
});

test("withholds another site's records", async () => {
  const { admin, worker, otherSite } = await createTeam(server);
  await admin.create('hazard', buildHazard(otherSite));

  assert.deepEqual(await worker.listRecords('hazard'), []);
});

test("gives a promoted worker a full resync with the site's incidents", async () => {
  const { admin, worker, site } = await createTeam(server);
  const incident = await admin.create('incident', buildIncident(site));
  await worker.pull();

  await admin.update('member', worker.member, { role: 'supervisor' });
  const pull = await worker.pull();

  assert.deepEqual([pull.isFullResync, getRecords(pull, 'incident')], [true, [incident]]);
});

test('gives a full resync to a member who loses a record that moved to another site', async () => {
  const { admin, worker, site, otherSite } = await createTeam(server);
  const hazard = await admin.create('hazard', buildHazard(site));
  await worker.pull();

  await admin.update('hazard', hazard, { siteId: otherSite.id });
  const pull = await worker.pull();

  assert.deepEqual([pull.isFullResync, getRecords(pull, 'hazard')], [true, []]);
});

test('delivers the control actions of a hazard that moves into view', async () => {
  const { admin, worker, site, otherSite } = await createTeam(server);
  const hazard = await admin.create('hazard', buildHazard(otherSite));
  const action = await admin.create('controlAction', { hazardId: hazard.id, text: 'Fit a cover' });
  await worker.pull();

  await admin.update('hazard', hazard, { siteId: site.id });

  assert.deepEqual(getRecords(await worker.pull(), 'controlAction'), [action]);
});

test('leaves records closed over 90 days ago out of a full pull', async () => {
  const { admin, site } = await createOrganization(server);
  const openHazard = await admin.create('hazard', buildHazard(site));
  await admin.create('hazard', buildHazard(site, { status: 'closed' }));

  server.clock.advance({ days: 91 });

  assert.deepEqual(await admin.listRecords('hazard'), [openHazard]);
});

test('pages a full pull through old open records and recent closed ones', async () => {
  const { admin, site } = await createOrganization(server);
  const pushHazards = (status) =>
    admin.pushAll(
      Array.from({ length: 400 }, () => buildCreation('hazard', buildHazard(site, { status }))),
    );
  const oldResults = [];
  for (const status of ['open', 'closed', 'open', 'open'])
    oldResults.push(...(await pushHazards(status)));
  server.clock.advance({ days: 91 });
  const recentResults = await pushHazards('closed');

  const hazards = await admin.listRecords('hazard');

  const openResults = oldResults.filter(({ record }) => record.status === 'open');
  assert.deepEqual(
    hazards,
    [...openResults, ...recentResults].map(({ record }) => record),
  );
});

test('includes records closed over 90 days ago in an incremental pull', async () => {
  const { admin, site } = await createOrganization(server);
  await admin.pull();
  const closedHazard = await admin.create('hazard', buildHazard(site, { status: 'closed' }));

  server.clock.advance({ days: 91 });

  assert.deepEqual(getRecords(await admin.pull(), 'hazard'), [closedHazard]);
});

test('starts a full resync for an unreadable cursor', async () => {
  const { admin } = await createOrganization(server);
  admin.cursor = 'unreadable';

  assert.equal((await admin.pull()).isFullResync, true);
});
