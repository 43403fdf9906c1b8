import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildHazard, buildJha } from '../support/payloads.js';
import { createOrganization, createTeam } from '../support/team.js';
import { buildCreation, buildDeletion, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer, START_TIME } from '../support/testServer.js';

const server = setUpTestServer();

const getStatuses = (results) => results.map((result) => result.status);

test('sets the organization, the author and derived fields, ignoring those in the payload', async () => {
  const { worker, admin, site, organization } = await createTeam(server);
  const forged = { orgId: site.id, reporterId: admin.member.id, riskScore: 1 };

  const { orgId, reporterId, riskScore } = await worker.create('hazard', buildHazard(site, forged));

  assert.deepEqual(
    { orgId, reporterId, riskScore },
    { orgId: organization.id, reporterId: worker.member.id, riskScore: 6 },
  );
});

test('applies a replayed item once', async () => {
  const { admin, site } = await createOrganization(server);
  const hazard = await admin.create('hazard', buildHazard(site));
  const closing = buildUpdate('hazard', hazard, { status: 'closed' });
  await admin.update('hazard', await admin.pushAccepted(closing), { status: 'open' });

  const replay = await admin.push(closing);

  assert.deepEqual([replay.status, replay.record.status], [200, 'open']);
});

test('stores one record when the same item arrives twice at once', async () => {
  const { admin, site } = await createOrganization(server);
  const item = buildCreation('hazard', buildHazard(site));

  const [first, second] = await Promise.all([admin.push(item), admin.push(item)]);

  assert.deepEqual(first, second);
});

test('keeps the other items of a batch when one is rejected', async () => {
  const { admin, site } = await createOrganization(server);

  const results = await admin.pushAll([
    buildCreation('hazard', buildHazard(site, { severity: 9 })),
    buildCreation('hazard', buildHazard(site)),
  ]);

  assert.deepEqual(getStatuses(results), [422, 200]);
  assert.equal((await admin.listRecords('hazard')).length, 1);
});

test('holds back an edit that follows a rejected item for the same record', async () => {
  const { admin, site } = await createOrganization(server);
  const creation = buildCreation('hazard', buildHazard(site, { title: '' }));
  const edit = buildUpdate('hazard', { id: creation.recordId, severity: 3 }, { severity: 4 });

  const results = await admin.pushAll([creation, edit]);

  assert.equal(results[1].error.code, 'dependency_rejected');
});

test('merges concurrent edits of different fields', async () => {
  const { admin, supervisor, site } = await createTeam(server);
  const hazard = await admin.create('hazard', buildHazard(site));
  await admin.update('hazard', hazard, { title: 'Floor hole, level 3' });

  const { title, severity } = await supervisor.update('hazard', hazard, { severity: 5 });

  assert.deepEqual({ title, severity }, { title: 'Floor hole, level 3', severity: 5 });
});

test("answers 409 with the server's record when edits of one field differ", async () => {
  const { admin, supervisor, site } = await createTeam(server);
  const hazard = await admin.create('hazard', buildHazard(site));
  await admin.update('hazard', hazard, { title: 'First' });

  const items = [buildUpdate('hazard', hazard, { title: 'Second' })];
  const { status, body } = await supervisor.post('/sync/push', { items });

  assert.deepEqual([status, body.results[0].record.title], [409, 'First']);
});

test('accepts two identical edits without a conflict', async () => {
  const { admin, supervisor, site } = await createTeam(server);
  const hazard = await admin.create('hazard', buildHazard(site));
  await admin.update('hazard', hazard, { status: 'closed' });

  const result = await supervisor.push(buildUpdate('hazard', hazard, { status: 'closed' }));

  assert.equal(result.status, 200);
});

test('reports an edit of a deleted record as a conflict', async () => {
  const { admin, site } = await createOrganization(server);
  const hazard = await admin.create('hazard', buildHazard(site));
  await admin.pushAccepted(buildDeletion('hazard', hazard, 'Duplicate'));

  const result = await admin.push(buildUpdate('hazard', hazard, { title: 'Late edit' }));

  assert.deepEqual([result.status, result.record], [409, null]);
});

test('lets the last write of a draft win', async () => {
  const { admin, site } = await createOrganization(server);
  const draft = await admin.create('jha', buildJha(site, { status: 'draft', jobTitle: 'First' }));

  const stored = await admin.create(
    'jha',
    buildJha(site, { status: 'draft', jobTitle: 'Last' }),
    draft.id,
  );

  assert.equal(stored.jobTitle, 'Last');
});

test('never replaces a submitted JHA with a stale draft', async () => {
  const { admin, site } = await createOrganization(server);
  const jha = await admin.create('jha', buildJha(site));

  const result = await admin.push(
    buildCreation('jha', buildJha(site, { status: 'draft' }), jha.id),
  );

  assert.deepEqual([result.status, result.record.status], [409, 'submitted']);
});

test('clamps a time in the future to the receipt time', async () => {
  const { admin, site } = await createOrganization(server);
  const item = buildCreation('hazard', buildHazard(site));

  const hazard = await admin.pushAccepted({ ...item, performedAt: '2028-01-13T15:00:00.000Z' });

  assert.equal(hazard.createdAt, START_TIME);
});

test('accepts a report from a member who has since left the site', async () => {
  const { admin, worker, site, otherSite } = await createTeam(server);
  await admin.update('member', worker.member, { siteIds: [otherSite.id] });

  const result = await worker.push(buildCreation('hazard', buildHazard(site)));

  assert.deepEqual([result.status, result.record], [200, null]);
});

test('refuses a report for a site that the member never belonged to', async () => {
  const { worker, otherSite } = await createTeam(server);

  const result = await worker.push(buildCreation('hazard', buildHazard(otherSite)));

  assert.equal(result.status, 403);
});

test("leaves another organization's record with the same ID untouched", async () => {
  const first = await createOrganization(server);
  const second = await createOrganization(server);
  const hazard = await first.admin.create('hazard', buildHazard(first.site));

  await second.admin.create('hazard', buildHazard(second.site, { title: 'Other' }), hazard.id);

  assert.deepEqual(await first.admin.listRecords('hazard'), [hazard]);
});

test('refuses a batch of more than 500 items', async () => {
  const { admin, site } = await createOrganization(server);
  const items = Array.from({ length: 501 }, () => buildCreation('hazard', buildHazard(site)));

  const { status, body } = await admin.post('/sync/push', { items });

  assert.deepEqual([status, body.code], [400, 'invalid_request']);
});

test('checks a rejected item again when it is retried', async () => {
  const { admin, worker, otherSite } = await createTeam(server);
  const item = buildCreation('hazard', buildHazard(otherSite));
  await worker.push(item);
  await admin.update('member', worker.member, { siteIds: null });

  const { record } = await worker.push(item);

  assert.equal(record.id, item.recordId);
});
