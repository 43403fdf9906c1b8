import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { buildEquipment, buildInspection } from '../support/payloads.js';
import { createOrganization, createTeam } from '../support/team.js';
import { buildCreation, buildDeletion, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let site, otherSite, admin, supervisor, worker, lift;

beforeEach(async () => {
  ({ site, otherSite, admin, supervisor, worker } = await createTeam(server));
  lift = await admin.create('equipment', buildEquipment(site));
});

const GATED_ITEM_BUILDERS = {
  'add equipment': () => buildCreation('equipment', buildEquipment(site, { tagCode: 'NL-1' })),
  'edit equipment': () => buildUpdate('equipment', lift, { name: 'Renamed' }),
  'retire equipment': () => buildUpdate('equipment', lift, { status: 'retired' }),
  'delete equipment': () => buildDeletion('equipment', lift, 'Entered twice'),
  'write a checklist': () =>
    buildCreation('checklistTemplate', { category: 'Ladder', items: ['Rungs'] }),
};

for (const [action, buildItem] of Object.entries(GATED_ITEM_BUILDERS)) {
  test(`only an admin can ${action}`, async () => {
    assert.equal((await worker.push(buildItem())).status, 403);
    assert.equal((await supervisor.push(buildItem())).status, 403);
    assert.equal((await admin.push(buildItem())).status, 200);
  });
}

test('rejects a tag that differs from another only in case and surrounding spaces', async () => {
  const payload = buildEquipment(otherSite, { tagCode: ' nl-0412 ' });

  const { error } = await admin.push(buildCreation('equipment', payload));

  assert.deepEqual(error.details.problems, [{ path: 'tagCode', code: 'tag_in_use' }]);
});

test('rejects the second of two items with one tag in the same push', async () => {
  const payload = buildEquipment(site, { tagCode: 'NL-1' });

  const results = await admin.pushAll([
    buildCreation('equipment', payload),
    buildCreation('equipment', payload),
  ]);

  assert.deepEqual(
    results.map(({ status }) => status),
    [200, 422],
  );
});

test('treats tags that differ in leading zeros as different', async () => {
  await admin.create('equipment', buildEquipment(site, { tagCode: '417' }));

  const item = await admin.create('equipment', buildEquipment(site, { tagCode: '000417' }));

  assert.equal(item.tagCode, '000417');
});

test('allows a tag that another organization uses', async () => {
  const other = await createOrganization(server);

  const item = await other.admin.create('equipment', buildEquipment(other.site));

  assert.equal(item.tagCode, lift.tagCode);
});

test('moves inspections with their equipment to another site', async () => {
  await worker.create('inspection', buildInspection(lift, 'pass'));

  await admin.update('equipment', lift, { siteId: otherSite.id });

  assert.deepEqual(await worker.listRecords('inspection'), []);
  assert.equal((await admin.listRecords('inspection')).length, 1);
});

test('deletes inspections with their equipment', async () => {
  await worker.create('inspection', buildInspection(lift, 'pass'));

  await admin.pushAccepted(buildDeletion('equipment', lift, 'Entered twice'));

  assert.deepEqual(await admin.listRecords('inspection'), []);
});
