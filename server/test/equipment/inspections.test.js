import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { buildEquipment, buildInspection } from '../support/payloads.js';
import { createTeam } from '../support/team.js';
import { buildCreation, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer, START_TIME } from '../support/testServer.js';

const EARLIER_TIME = '2027-01-13T12:00:00.000Z';

const server = setUpTestServer();
let site, otherSite, admin, worker, lift;

beforeEach(async () => {
  ({ site, otherSite, admin, worker } = await createTeam(server));
  lift = await admin.create('equipment', buildEquipment(site));
});

const inspectLift = (result, values) =>
  worker.create('inspection', buildInspection(lift, result, values));
const getLift = async () => (await admin.listRecords('equipment'))[0];
const pushStatus = async (client, status) =>
  client.push(buildUpdate('equipment', await getLift(), { status }));

async function getAnswerProblems(items) {
  const { error } = await worker.push(buildCreation('inspection', { equipmentId: lift.id, items }));
  return error.details.problems;
}

test('acceptance check 8: a failed item takes equipment out of service and opens a hazard', async () => {
  await inspectLift('fail');

  const [hazard] = await worker.listRecords('hazard');
  assert.equal((await getLift()).status, 'out_of_service');
  assert.deepEqual(
    [hazard.status, hazard.likelihood, hazard.severity, hazard.equipmentId],
    ['open', 3, 3, lift.id],
  );
});

test('opens one hazard when a failed inspection is sent twice at once', async () => {
  const item = buildCreation('inspection', buildInspection(lift, 'fail'));

  await Promise.all([worker.pushAccepted(item), worker.pushAccepted(item)]);

  assert.equal((await admin.listRecords('hazard')).length, 1);
});

test('does not reopen the hazard when the inspection arrives again as a new item', async () => {
  const inspection = await inspectLift('fail');
  await admin.update('hazard', (await admin.listRecords('hazard'))[0], { status: 'closed' });

  await worker.create('inspection', buildInspection(lift, 'fail'), inspection.id);

  const hazards = await admin.listRecords('hazard');
  assert.deepEqual(
    hazards.map(({ status }) => status),
    ['closed'],
  );
});

test('derives the result from the items, whatever the payload claims', async () => {
  const inspection = await worker.create('inspection', {
    ...buildInspection(lift, 'fail'),
    result: 'pass',
  });

  assert.equal(inspection.result, 'fail');
});

test('a periodic inspection sets the last inspection time', async () => {
  await inspectLift('pass');

  assert.equal((await getLift()).lastInspectedAt, START_TIME);
});

test('a pre-use check leaves the last inspection time', async () => {
  await inspectLift('pass', { kind: 'pre_use' });

  assert.equal((await getLift()).lastInspectedAt, null);
});

test('an older inspection that syncs late leaves the last inspection time', async () => {
  await inspectLift('pass');

  await inspectLift('pass', { createdAt: EARLIER_TIME });

  assert.equal((await getLift()).lastInspectedAt, START_TIME);
});

test('a phone clock that is a year ahead does not move the next inspection a year', async () => {
  await inspectLift('pass', { createdAt: '2028-01-13T15:00:00.000Z' });

  assert.equal((await getLift()).lastInspectedAt, START_TIME);
});

test('accepts a failed inspection of retired equipment, which stays retired', async () => {
  await pushStatus(admin, 'retired');

  await inspectLift('fail');

  assert.equal((await getLift()).status, 'retired');
});

test('rejects an inspection of equipment at a site the worker does not belong to', async () => {
  const hoist = await admin.create('equipment', buildEquipment(otherSite, { tagCode: 'H-1' }));

  const result = await worker.push(buildCreation('inspection', buildInspection(hoist, 'pass')));

  assert.equal(result.status, 403);
});

test("accepts a queued failure of equipment that has since left the worker's site", async () => {
  await admin.update('equipment', lift, { siteId: otherSite.id });

  await worker.pushAccepted(buildCreation('inspection', buildInspection(lift, 'fail')));

  assert.equal((await getLift()).status, 'out_of_service');
});

test('rejects a change to the answers of a stored inspection', async () => {
  const inspection = await inspectLift('fail');
  const { items } = buildInspection(lift, 'pass');

  assert.equal((await worker.push(buildUpdate('inspection', inspection, { items }))).status, 403);
});

test('rejects a failed item without a note', async () => {
  assert.deepEqual(await getAnswerProblems([{ label: 'Brakes', result: 'fail' }]), [
    { path: 'items.0.note', code: 'failure_note_required' },
  ]);
});

test('rejects an inspection in which every item is N/A', async () => {
  assert.deepEqual(await getAnswerProblems([{ label: 'Brakes', result: 'na' }]), [
    { path: 'items', code: 'nothing_inspected' },
  ]);
});

test('only an admin returns equipment to service after a later passing inspection', async () => {
  await inspectLift('fail', { createdAt: EARLIER_TIME });
  await inspectLift('pass');

  assert.equal((await pushStatus(worker, 'in_service')).status, 403);
  assert.equal((await pushStatus(admin, 'in_service')).status, 200);
});

test('a pass that was performed before the failure does not allow a return to service', async () => {
  await inspectLift('fail');
  await inspectLift('pass', { createdAt: EARLIER_TIME });

  const { error } = await pushStatus(admin, 'in_service');

  assert.equal(error.details.problems[0].code, 'passing_inspection_required');
});

test('retiring failed equipment does not allow a return to service', async () => {
  await inspectLift('fail');
  await pushStatus(admin, 'retired');

  assert.equal((await pushStatus(admin, 'in_service')).status, 422);
});
