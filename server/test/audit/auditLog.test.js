import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { buildHazard, buildInjuryCase } from '../support/payloads.js';
import { createOrganization, createTeam } from '../support/team.js';
import { buildCreation, buildDeletion } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const getPage = async (client, query = '') => (await client.get(`/audit-entries?${query}`)).body;

test('only an admin reads the audit log', async () => {
  const { admin, supervisor, worker } = await createTeam(server);

  const responses = await Promise.all(
    [admin, supervisor, worker].map((client) => client.get('/audit-entries')),
  );

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 403, 403],
  );
});

test("an admin reads none of another organization's entries", async () => {
  const other = await createOrganization(server);
  await other.admin.create('injuryCase', buildInjuryCase(other.site));
  const { admin } = await createOrganization(server);

  assert.deepEqual(await getPage(admin), { entries: [], hasMore: false });
});

test('a deletion is listed with its author, its reason and the record', async () => {
  const { admin, site } = await createOrganization(server);
  const hazard = await admin.create('hazard', buildHazard(site));
  await admin.pushAccepted(buildDeletion('hazard', hazard, 'Reported twice'));

  const [{ action, actorId, details }] = (await getPage(admin)).entries;

  assert.deepEqual([action, actorId], ['record_deleted', admin.member.id]);
  assert.deepEqual([details.reason, details.record.title], ['Reported twice', hazard.title]);
});

test('a change to a case is listed with the values before and after', async () => {
  const { admin, site } = await createOrganization(server);
  const injuryCase = await admin.create('injuryCase', buildInjuryCase(site));
  await admin.update('injuryCase', injuryCase, { treatments: ['wound_covering'] });

  const [change] = (await getPage(admin)).entries;

  assert.deepEqual(change.details, {
    employeeName: 'Rosa Peñaloza',
    from: { treatments: ['stitches'], classification: 'other_recordable' },
    to: { treatments: ['wound_covering'], classification: 'first_aid' },
  });
});

test('the log can be narrowed to role changes', async () => {
  const { admin, site, worker } = await createTeam(server);
  await admin.update('member', worker.member, { role: 'supervisor' });
  await admin.create('injuryCase', buildInjuryCase(site));

  const { entries } = await getPage(admin, 'action=role_changed');

  assert.deepEqual(
    entries.map(({ details }) => details),
    [{ displayName: 'worker', from: 'worker', to: 'supervisor' }],
  );
});

test('an entry added between pages neither repeats nor hides another', async () => {
  const { admin, site } = await createOrganization(server);
  const items = Array.from({ length: 52 }, () =>
    buildCreation('injuryCase', buildInjuryCase(site)),
  );
  await admin.pushAll(items);

  const firstPage = await getPage(admin);
  await admin.create('injuryCase', buildInjuryCase(site));
  const lastPage = await getPage(admin, `beforeId=${firstPage.entries.at(-1).id}`);

  assert.deepEqual([firstPage.hasMore, lastPage.hasMore], [true, false]);
  assert.deepEqual(
    [...firstPage.entries, ...lastPage.entries].map(({ recordId }) => recordId),
    items.map(({ recordId }) => recordId).reverse(),
  );
});

test('refuses a beforeId that is not a number', async () => {
  const { admin } = await createOrganization(server);

  assert.equal((await admin.get('/audit-entries?beforeId=last')).status, 400);
});

for (const statement of [
  "update audit_entries set action = 'none'",
  'delete from audit_entries',
  'truncate audit_entries',
]) {
  test(`the database refuses "${statement}"`, async () => {
    await assert.rejects(server.services.database.execute(sql.raw(statement)), (error) =>
      error.cause.message.startsWith('audit_entries is append-only'),
    );
  });
}
