import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refreshExpiredScores } from '../../src/modules/scores/scoreService.js';
import { buildHazard, buildIncident, buildObservation } from '../support/payloads.js';
import { createOrganization, createTeam } from '../support/team.js';
import { buildDeletion } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function getScore(client, site) {
  const snapshots = await client.listRecords('riskSnapshot');
  return snapshots.findLast((snapshot) => snapshot.siteId === site.id).score;
}

test('scores a new site as 0', async () => {
  const { admin, site } = await createOrganization(server);

  assert.equal(await getScore(admin, site), 0);
});

test('combines open hazards, incidents and observations', async () => {
  const { admin, site } = await createOrganization(server);
  await admin.create('hazard', buildHazard(site, { likelihood: 4, severity: 5 }));
  await admin.create('hazard', buildHazard(site, { likelihood: 1, severity: 4 }));
  await admin.create('hazard', buildHazard(site, { status: 'controlled' }));
  await admin.create('incident', buildIncident(site));
  await admin.create('observation', buildObservation(site, { kind: 'at_risk' }));
  await admin.create('observation', buildObservation(site, { kind: 'safe' }));

  // 24 for the open hazards, 10 for the incident, and 3 - 2 for the observations.
  assert.equal(await getScore(admin, site), 35);
});

test('gives a worker a score that counts incidents they cannot see', async () => {
  const { admin, worker, site } = await createTeam(server);
  await admin.create('incident', buildIncident(site));

  assert.equal(await getScore(worker, site), 10);
});

test('stops counting a deleted incident', async () => {
  const { admin, site } = await createOrganization(server);
  const incident = await admin.create('incident', buildIncident(site));
  await admin.pull();

  await admin.pushAccepted(buildDeletion('incident', incident, 'Duplicate'));

  assert.equal(await getScore(admin, site), 0);
});

test('counts an incident until site midnight ends its 30th day', async () => {
  const { admin, site } = await createOrganization(server);
  await admin.create('incident', buildIncident(site));

  server.clock.set('2027-02-11T23:59:00-06:00');
  const lastDayScore = await getScore(admin, site);
  server.clock.set('2027-02-12T00:00:00-06:00');

  assert.deepEqual([lastDayScore, await getScore(admin, site)], [10, 0]);
});

test('rescores the site that a hazard has left', async () => {
  const { admin, site, otherSite } = await createTeam(server);
  const hazard = await admin.create('hazard', buildHazard(site));
  await admin.pull();

  await admin.update('hazard', hazard, { siteId: otherSite.id });

  assert.deepEqual([await getScore(admin, site), await getScore(admin, otherSite)], [0, 12]);
});

test('keeps one snapshot per day, also for a day on which no phone syncs', async () => {
  const { admin, site } = await createOrganization(server);
  await admin.pull();
  await admin.create('hazard', buildHazard(site));
  await admin.pull();

  server.clock.advance({ days: 1 });
  await refreshExpiredScores(server.services);
  server.clock.advance({ days: 1 });

  const dates = (await admin.listRecords('riskSnapshot')).map((snapshot) => snapshot.date);
  assert.deepEqual(dates, ['2027-01-13', '2027-01-14', '2027-01-15']);
});
