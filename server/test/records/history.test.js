import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { MAX_SCANNED_ROW_COUNT, PAGE_SIZE } from '../../src/modules/history/historyService.js';
import { runWriteTransaction } from '../../src/modules/sync/WriteTransaction.js';
import {
  buildEquipment,
  buildHazard,
  buildIncident,
  buildInspection,
  buildJha,
  buildObservation,
  buildTask,
} from '../support/payloads.js';
import { uploadPhoto } from '../support/photos.js';
import { createOrganization, createTeam } from '../support/team.js';
import { setUpTestServer, START_TIME } from '../support/testServer.js';

const server = setUpTestServer();
let organization, site, otherSite, admin, supervisor, worker;

beforeEach(async () => {
  ({ organization, site, otherSite, admin, supervisor, worker } = await createTeam(server));
});

const passRetentionWindow = () => server.clock.advance({ days: 91 });

const searchHistory = async (client, entity, filters = {}) =>
  (await client.get(`/history/${entity}?${new URLSearchParams(filters)}`)).body;

const saveObservations = (count) =>
  runWriteTransaction(server.services, organization.id, (transaction) => {
    for (let index = 0; index < count; index += 1) {
      transaction.saveRecord('observation', randomUUID(), buildObservation(site), worker.member);
    }
  });

test('returns exactly the records that a new phone does not receive', async () => {
  const closedHazard = await admin.create('hazard', buildHazard(site, { status: 'closed' }));
  await admin.create('hazard', buildHazard(site, { title: 'Still open' }));
  const lateHazard = await admin.create('hazard', buildHazard(site, { title: 'Closed late' }));
  passRetentionWindow();
  await admin.update('hazard', lateHazard, { status: 'closed' });

  const titlesOnPhone = (await worker.listRecords('hazard')).map(({ title }) => title);

  assert.deepEqual(titlesOnPhone, ['Still open', 'Closed late']);
  assert.deepEqual(await searchHistory(worker, 'hazard'), { records: [closedHazard], next: null });
});

test('matches every word, ignoring case and accents', async () => {
  const jha = await worker.create('jha', buildJha(site, { jobTitle: 'Peñasco roof' }));
  await worker.create('jha', buildJha(site));
  passRetentionWindow();

  assert.deepEqual((await searchHistory(worker, 'jha', { query: 'PENASCO ladder' })).records, [
    jha,
  ]);
});

test('finds a JHA that was planned for a date inside the retention window', async () => {
  const jha = await worker.create('jha', buildJha(site, { date: '2027-02-01' }));
  passRetentionWindow();

  assert.deepEqual((await searchHistory(worker, 'jha')).records, [jha]);
});

test('filters by site', async () => {
  await admin.create('observation', buildObservation(site));
  const observation = await admin.create('observation', buildObservation(otherSite));
  passRetentionWindow();

  assert.deepEqual((await searchHistory(admin, 'observation', { siteId: otherSite.id })).records, [
    observation,
  ]);
});

test("finds an item's inspections after it moves to another site", async () => {
  const lift = await admin.create('equipment', buildEquipment(site));
  const crane = await admin.create('equipment', buildEquipment(site, { tagCode: 'C-1' }));
  const inspection = await worker.create('inspection', buildInspection(lift, 'pass'));
  await worker.create('inspection', buildInspection(crane, 'pass'));
  passRetentionWindow();
  await admin.update('equipment', lift, { siteId: otherSite.id });

  assert.deepEqual((await searchHistory(admin, 'inspection', { equipmentId: lift.id })).records, [
    inspection,
  ]);
  assert.deepEqual(
    (await searchHistory(worker, 'inspection', { equipmentId: lift.id })).records,
    [],
  );
});

test('hides an incident from a worker and from another organization', async () => {
  const incident = await supervisor.create('incident', buildIncident(site, { status: 'closed' }));
  const other = await createOrganization(server);
  passRetentionWindow();

  for (const client of [worker, other.admin]) {
    assert.deepEqual((await searchHistory(client, 'incident')).records, []);
    assert.equal((await client.get(`/history/incident/${incident.id}`)).status, 404);
  }
});

test('pages through records that share one time without repeating any', async () => {
  await saveObservations(PAGE_SIZE + 1);
  passRetentionWindow();

  const first = await searchHistory(worker, 'observation');
  const second = await searchHistory(worker, 'observation', { cursor: first.next.cursor });

  const ids = new Set([...first.records, ...second.records].map(({ id }) => id));
  assert.deepEqual(
    [first.records.length, second.records.length, ids.size, second.next],
    [50, 1, 51, null],
  );
});

test('stops at the scan limit and continues from its cursor', async () => {
  const observation = await worker.create(
    'observation',
    buildObservation(site, { note: 'Wasp nest' }),
  );
  server.clock.advance({ minutes: 1 });
  await saveObservations(MAX_SCANNED_ROW_COUNT);
  passRetentionWindow();

  const first = await searchHistory(worker, 'observation', { query: 'wasp' });
  const second = await searchHistory(worker, 'observation', {
    query: 'wasp',
    cursor: first.next.cursor,
  });

  assert.deepEqual([first.records, first.next.month], [[], '2027-01']);
  assert.deepEqual(second, { records: [observation], next: null });
});

test('returns an older record with its children', async () => {
  const jha = await worker.create('jha', buildJha(site));
  const signature = await worker.create('jhaSignature', {
    jhaId: jha.id,
    name: 'Ana Ruiz',
    signedAt: START_TIME,
  });
  passRetentionWindow();

  assert.deepEqual((await worker.get(`/history/jha/${jha.id}`)).body, {
    record: jha,
    isOlder: true,
    children: [{ entity: 'jhaSignature', record: signature }],
  });
});

test("serves an older record's photo", async () => {
  const key = await uploadPhoto(worker);
  await worker.create('observation', buildObservation(site, { photoKeys: [key] }));
  passRetentionWindow();

  assert.equal((await supervisor.get(`/media/${key}`)).status, 200);
});

test('refuses equipmentId for an entity other than inspection', async () => {
  assert.equal(
    (await searchHistory(admin, 'jha', { equipmentId: randomUUID() })).code,
    'invalid_request',
  );
});

test("finds one week's done tasks", async () => {
  for (const weekStart of ['2027-01-11', '2027-01-18']) {
    const { id } = await admin.create('safetyTask', buildTask(site, { weekStart }));
    await worker.create('observation', buildObservation(site, { taskLink: { id } }));
  }
  passRetentionWindow();

  const { records } = await searchHistory(worker, 'safetyTask', { weekStart: '2027-01-18' });

  assert.deepEqual(
    records.map(({ dueDate }) => dueDate),
    ['2027-01-20'],
  );
});

for (const [entity, weekStart] of [
  ['hazard', '2027-01-11'],
  ['safetyTask', '0000-01-01'],
]) {
  test(`refuses weekStart ${weekStart} for ${entity}`, async () => {
    assert.equal((await searchHistory(worker, entity, { weekStart })).code, 'invalid_request');
  });
}
