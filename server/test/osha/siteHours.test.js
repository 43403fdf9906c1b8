import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSiteHoursId } from '../../../domain/entities/siteHours.js';
import { loadSiteRisks } from '../../src/modules/scores/loadSiteRisks.js';
import { buildIncident, buildInjuryCase } from '../support/payloads.js';
import { createOrganization, createTeam } from '../support/team.js';
import { buildCreation } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function buildHoursCreation(site, values) {
  const payload = {
    siteId: site.id,
    month: '2026-12-01',
    hours: 3200,
    averageEmployees: 20,
    ...values,
  };
  return buildCreation('siteHours', payload, getSiteHoursId(site.id, payload.month));
}

async function loadModelInput(site) {
  const [{ modelInput }] = await loadSiteRisks(
    server.services.database,
    site.orgId,
    [site],
    server.clock.now(),
  );
  return modelInput;
}

async function countModelCases(treatmentsOfEachCase) {
  const { admin, site } = await createOrganization(server);
  const incident = await admin.create('incident', buildIncident(site, { type: 'injury' }));
  for (const treatments of treatmentsOfEachCase) {
    await admin.create(
      'injuryCase',
      buildInjuryCase(site, { incidentId: incident.id, treatments }),
    );
  }
  const { history } = await loadModelInput(site);
  return history.reduce((sum, { recordableCount }) => sum + recordableCount, 0);
}

test('a supervisor cannot enter hours', async () => {
  const { supervisor, site } = await createTeam(server);

  assert.equal((await supervisor.push(buildHoursCreation(site))).status, 403);
});

test('a supervisor does not receive hours', async () => {
  const { admin, supervisor, site } = await createTeam(server);

  await admin.pushAccepted(buildHoursCreation(site));

  assert.deepEqual(await supervisor.listRecords('siteHours'), []);
});

test('a second entry for the same site and month is a conflict', async () => {
  const { admin, site } = await createOrganization(server);
  await admin.pushAccepted(buildHoursCreation(site));

  assert.equal((await admin.push(buildHoursCreation(site, { hours: 100 }))).status, 409);
});

test('refuses more hours than the employees can work in a month', async () => {
  const { admin, site } = await createOrganization(server);

  const result = await admin.push(buildHoursCreation(site, { hours: 32_000 }));

  assert.equal(result.error.details.problems[0].code, 'hours_exceed_employees');
});

test('entered hours become the exposure of the probability model', async () => {
  const { admin, site } = await createOrganization(server);
  await admin.pushAccepted(buildHoursCreation(site));

  const { siteHours, history } = await loadModelInput(site);

  assert.equal(siteHours, 3200);
  assert.deepEqual(history[0], { monthsAgo: 1, hours: 3200, isEntered: true, recordableCount: 0 });
});

test('the next pull after entering hours has a new probability', async () => {
  const { admin, site } = await createOrganization(server);
  const [before] = await admin.listRecords('riskSnapshot');

  await admin.pushAccepted(buildHoursCreation(site));

  const [after] = await admin.listRecords('riskSnapshot');
  assert.ok(after.probability > before.probability);
});

test('the model counts an injury without a case as recordable', async () => {
  assert.equal(await countModelCases([]), 1);
});

test('the model does not count an injury that was only first aid', async () => {
  assert.equal(await countModelCases([['wound_covering']]), 0);
});

test('the model counts each recordable case of one incident', async () => {
  assert.equal(await countModelCases([['stitches'], ['surgery'], ['massage']]), 2);
});

test('the model counts a case from an earlier log only once its month has hours', async () => {
  const { admin, site } = await createOrganization(server);
  await admin.create('injuryCase', buildInjuryCase(site, { injuryDate: '2026-12-10' }));
  assert.deepEqual((await loadModelInput(site)).history, []);

  await admin.pushAccepted(buildHoursCreation(site));

  assert.equal((await loadModelInput(site)).history[0].recordableCount, 1);
});
