import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { buildHazard, buildIncident, buildJha } from '../server/test/support/payloads.js';
import { buildCreation, buildDeletion, buildUpdate } from '../server/test/support/TestClient.js';
import { describeEachServer } from './contractServers.js';

const getKeys = (object) => Object.keys(object).sort();
const getIds = (page, entity) =>
  page.changes.filter((change) => change.entity === entity).map((change) => change.id);

describeEachServer((server) => {
  let admin;
  let worker;
  let site;

  beforeEach(async () => {
    ({ admin, worker, site } = await server.createTeam());
  });

  test('a pull without a cursor is a full resync', async () => {
    const { body } = await worker.get('/sync');

    assert.deepEqual(getKeys(body), ['changes', 'cursor', 'hasMore', 'isFullResync', 'serverTime']);
    assert.equal(body.isFullResync, true);
  });

  test('a pull after a cursor carries a deletion as a null record', async () => {
    const hazard = await admin.create('hazard', buildHazard(site));
    await worker.pull();
    await admin.pushAccepted(buildDeletion('hazard', hazard, 'Duplicate'));

    const { changes, isFullResync } = await worker.pull();

    assert.equal(isFullResync, false);
    assert.equal(changes.find((change) => change.id === hazard.id).record, null);
  });

  test("a pull carries the site's current score", async () => {
    await admin.create('hazard', buildHazard(site, { likelihood: 4, severity: 5 }));
    await admin.create('incident', buildIncident(site));

    const { changes } = await worker.pull();

    assert.equal(changes.find(({ entity }) => entity === 'riskSnapshot').record.score, 50);
  });

  test("a worker receives neither another member's incident nor their draft", async () => {
    await admin.create('incident', buildIncident(site));
    await admin.create('jha', buildJha(site, { status: 'draft' }));

    const page = await worker.pull();

    assert.deepEqual([getIds(page, 'incident'), getIds(page, 'jha')], [[], []]);
  });

  test('a role change gives the member a full resync', async () => {
    const incident = await admin.create('incident', buildIncident(site));
    await worker.pull();
    await admin.update('member', worker.member, { role: 'supervisor' });

    const page = await worker.pull();

    assert.deepEqual([page.isFullResync, getIds(page, 'incident')], [true, [incident.id]]);
  });

  test('a success carries the version and the record with its author', async () => {
    const result = await worker.push(buildCreation('hazard', buildHazard(site)));

    assert.deepEqual(getKeys(result), ['id', 'record', 'status', 'version']);
    assert.equal(result.record.reporterId, worker.member.id);
  });

  test('a replayed item succeeds, changes nothing and carries the current record', async () => {
    const item = buildCreation('hazard', buildHazard(site));
    const hazard = await admin.pushAccepted(item);
    await admin.update('hazard', hazard, { title: 'Changed' });

    const { status, record } = await admin.push(item);

    assert.deepEqual([status, record.title], [200, 'Changed']);
  });

  test('an item that arrives after the one that replaced it changes nothing', async () => {
    const lateItem = buildCreation('jha', buildJha(site, { status: 'draft', jobTitle: 'Old' }));
    const payload = { ...lateItem.payload, jobTitle: 'New' };
    await worker.pushAccepted({
      ...buildCreation('jha', payload, lateItem.recordId),
      replacedItemIds: [lateItem.id],
    });

    const { record } = await worker.push(lateItem);

    assert.equal(record.jobTitle, 'New');
  });

  test("a conflict is 409 with the server's record and the conflicting fields", async () => {
    const hazard = await admin.create('hazard', buildHazard(site));
    await admin.update('hazard', hazard, { title: 'First' });
    const items = [buildUpdate('hazard', hazard, { title: 'Second' })];

    const { status, body } = await admin.post('/sync/push', { items });

    const [{ record, error }] = body.results;
    assert.deepEqual([status, record.title, error.details.fields], [409, 'First', ['title']]);
  });

  test('an update of a deleted record is 409 with a null record', async () => {
    const hazard = await admin.create('hazard', buildHazard(site));
    await admin.pushAccepted(buildDeletion('hazard', hazard, 'Duplicate'));

    const { status, record } = await admin.push(buildUpdate('hazard', hazard, { title: 'Late' }));

    assert.deepEqual([status, record], [409, null]);
  });

  test('a rejected item holds back the later items of its record and no other', async () => {
    const invalidHazard = { ...buildHazard(site, { title: '' }), id: randomUUID() };

    const results = await worker.pushAll([
      buildCreation('hazard', invalidHazard, invalidHazard.id),
      buildUpdate('hazard', invalidHazard, { severity: 5 }),
      buildCreation('site', { name: 'Harbor Depot' }),
      buildCreation('hazard', buildHazard(site)),
    ]);

    assert.deepEqual(
      results.map(({ status, error }) => [status, error?.code]),
      [
        [422, 'validation_failed'],
        [422, 'dependency_rejected'],
        [403, 'forbidden'],
        [200, undefined],
      ],
    );
  });

  test('a push of 501 items is refused as a whole', async () => {
    const items = Array.from({ length: 501 }, () => buildCreation('hazard', buildHazard(site)));

    const { status, body } = await admin.post('/sync/push', { items });

    assert.deepEqual([status, body.code], [400, 'invalid_request']);
  });

  test('POST /incidents answers one item with one result', async () => {
    const item = buildCreation('incident', buildIncident(site));

    const { status, body } = await worker.post('/incidents', item);

    assert.deepEqual([status, body.id, body.record.status], [200, item.id, 'open']);
  });
});
