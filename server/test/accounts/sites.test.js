import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildHazard } from '../support/payloads.js';
import { createTeam } from '../support/team.js';
import { buildCreation, buildDeletion, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('stores a time zone, a headcount and coordinates', async () => {
  const { admin } = await createTeam(server);
  const values = { timeZone: 'Europe/Oslo', headcount: 40, lat: 59.91, lng: 10.75 };
  const { timeZone, headcount, lat, lng } = await admin.create('site', { name: 'Oslo', ...values });
  assert.deepEqual({ timeZone, headcount, lat, lng }, values);
});

test('refuses an unknown time zone', async () => {
  const { admin, site } = await createTeam(server);
  const { error } = await admin.push(buildUpdate('site', site, { timeZone: 'Central' }));
  assert.deepEqual(error.details.problems, [{ path: 'timeZone', code: 'unknown_time_zone' }]);
});

test('refuses a site from a supervisor', async () => {
  const { supervisor } = await createTeam(server);
  assert.equal((await supervisor.push(buildCreation('site', { name: 'Annex' }))).status, 403);
});

test('refuses to delete a site', async () => {
  const { admin, otherSite } = await createTeam(server);
  assert.equal((await admin.push(buildDeletion('site', otherSite, 'Finished'))).status, 403);
});

test('accepts a report that was queued before its site was archived', async () => {
  const { admin, worker, site } = await createTeam(server);
  await admin.update('site', site, { archived: true });
  assert.equal((await worker.push(buildCreation('hazard', buildHazard(site)))).status, 200);
});

test('keeps the last site when one push archives them all', async () => {
  const { admin, site, otherSite } = await createTeam(server);
  const [firstResult, lastResult] = await admin.pushAll(
    [site, otherSite].map((record) => buildUpdate('site', record, { archived: true })),
  );
  assert.equal(firstResult.status, 200);
  assert.deepEqual(lastResult.error.details.problems, [{ path: 'archived', code: 'last_site' }]);
});
