import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { createFakeRiskModel } from '../../dev/createFakeRiskModel.js';
import { createRiskModel } from '../../src/risk-model/index.js';
import { buildHazard } from '../support/payloads.js';
import { createOrganization, createTeam } from '../support/team.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

afterEach(() => {
  server.services.riskModel = createRiskModel();
});

const predict = (client, site, values) =>
  client.post('/ai/predict', {
    siteId: site.id,
    jobType: 'roofing',
    crewSize: 8,
    weather: 'clear',
    shift: 'day',
    hasNewWorkers: false,
    ...values,
  });

test('predicts the typical rate of the job on an organization’s first day', async () => {
  const { admin, site } = await createOrganization(server);

  const { body } = await predict(admin, site);

  assert.equal(body.probability.toFixed(3), '0.016');
  assert.deepEqual([body.factors, body.comparison.band, body.bestChange], [[], 'medium', null]);
});

test('lists the factors with the largest first', async () => {
  const { admin, site } = await createOrganization(server);

  const conditions = { crewSize: 5, shift: 'night', weather: 'cold', hasNewWorkers: true };
  const { body } = await predict(admin, site, conditions);

  assert.deepEqual(
    body.factors.map(({ name, weight }) => [name, weight.toFixed(2)]),
    [
      ['New workers on the crew', '0.50'],
      ['Night shift', '0.30'],
      ['Cold weather', '0.04'],
    ],
  );
});

test('counts a critical hazard that no pull has followed yet', async () => {
  const { admin, site } = await createOrganization(server);
  await admin.create('hazard', buildHazard(site, { likelihood: 4, severity: 5 }));

  const { body } = await predict(admin, site);

  assert.deepEqual([body.comparison.band, body.bestChange.factorKey], ['high', 'critical_hazard']);
});

test('leaves the snapshots unchanged', async () => {
  const { admin, site } = await createOrganization(server);
  await admin.pull();

  await predict(admin, site, { shift: 'night' });

  assert.deepEqual((await admin.pull()).changes, []);
});

test('refuses a site that the member does not belong to', async () => {
  const { worker, otherSite } = await createTeam(server);

  assert.equal((await predict(worker, otherSite)).status, 404);
});

for (const values of [{ crewSize: 0 }, { crewSize: 501 }, { jobType: 'x' }, { shift: null }]) {
  test(`refuses ${JSON.stringify(values)}`, async () => {
    const { admin, site } = await createOrganization(server);

    assert.equal((await predict(admin, site, values)).body.code, 'invalid_request');
  });
}

test('accepts a model that returns only a probability and factors', async () => {
  const { admin, site } = await createOrganization(server);
  server.services.riskModel = createFakeRiskModel('fixed');

  const { body } = await predict(admin, site);

  assert.deepEqual(body, { probability: 0.05, factors: [{ name: 'Fixed answer', weight: 0.25 }] });
});

for (const probability of [1.2, -0.1, NaN, '0.3']) {
  test(`answers 502 when the model's probability is ${typeof probability} ${probability}`, async () => {
    const { admin, site } = await createOrganization(server);
    server.services.riskModel = { predictIncident: () => ({ probability, factors: [] }) };

    assert.equal((await predict(admin, site)).body.code, 'model_invalid_output');
  });
}
