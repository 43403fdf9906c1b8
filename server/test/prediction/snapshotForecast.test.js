import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { createFakeRiskModel } from '../../dev/createFakeRiskModel.js';
import { createRiskModel } from '../../src/risk-model/index.js';
import { buildHazard, buildIncident } from '../support/payloads.js';
import { addMember, createOrganization } from '../support/team.js';
import { setUpTestServer, START_TIME } from '../support/testServer.js';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

afterEach(() => {
  server.services.riskModel = createRiskModel();
});

const getSnapshot = async (client) => (await client.listRecords('riskSnapshot')).at(-1);

async function createSite(headcount) {
  const { admin, organization, site } = await createOrganization(server);
  return { admin, organization, site: await admin.update('site', site, { headcount }) };
}

async function advanceDays(client, dayCount) {
  for (let index = 0; index < dayCount; index += 1) {
    await client.pull();
    server.clock.advance({ days: 1 });
  }
}

test('starts a new site at the industry average', async () => {
  const { admin } = await createSite(34);

  const { probability, typicalProbability } = await getSnapshot(admin);

  assert.deepEqual([probability.toFixed(2), typicalProbability], ['0.06', probability]);
});

test('recomputes when the headcount is edited', async () => {
  const { admin, site } = await createSite(34);
  await admin.pull();

  await admin.update('site', site, { headcount: 68 });

  assert.equal((await getSnapshot(admin)).probability.toFixed(2), '0.11');
});

test('counts the members of a site that has no headcount', async () => {
  const { admin } = await createOrganization(server);
  await admin.pull();

  await addMember(admin);

  assert.equal((await getSnapshot(admin)).headcount, 2);
});

test('recomputes when the industry changes', async () => {
  const { admin, organization } = await createSite(34);
  await admin.pull();

  await admin.update('organization', organization, { industry: 'offices' });

  assert.equal((await getSnapshot(admin)).probability.toFixed(2), '0.02');
});

test('counts an injury that has not been classified', async () => {
  const { admin, site } = await createSite(34);

  await admin.create('incident', buildIncident(site, { type: 'injury', injury: true }));

  assert.equal((await getSnapshot(admin)).factors[0].name, 'This site’s injury record');
});

test('does not lower the probability for days without reports', async () => {
  const { admin } = await createSite(2000);

  await advanceDays(admin, 5);

  assert.deepEqual((await getSnapshot(admin)).factors, []);
});

test('keeps past exposure when the headcount is edited', async () => {
  const { admin, site } = await createSite(500);
  await admin.create('incident', buildIncident(site, { type: 'injury', injury: true }));
  await advanceDays(admin, 5);
  const before = await getSnapshot(admin);

  await admin.update('site', site, { headcount: 5000 });

  assert.deepEqual((await getSnapshot(admin)).factors, before.factors);
});

const FAILING_MODELS = {
  hangs: createFakeRiskModel('timeout'),
  'returns invalid output': createFakeRiskModel('invalid'),
  throws: { predictIncident: () => assert.fail('The model crashed') },
};

for (const [description, riskModel] of Object.entries(FAILING_MODELS)) {
  test(`syncs the new score with the last forecast when the model ${description}`, async () => {
    const { admin, site } = await createSite(34);
    const before = await getSnapshot(admin);
    server.services.riskModel = riskModel;
    server.clock.advance({ minutes: 1 });

    await admin.create('hazard', buildHazard(site));

    const { score, probability, predictedAt } = await getSnapshot(admin);
    assert.deepEqual([score, probability, predictedAt], [12, before.probability, START_TIME]);
  });
}

test('retries a failed forecast without waiting for an input to change', async () => {
  server.services.riskModel = createFakeRiskModel('invalid');
  const { admin } = await createSite(34);
  await admin.pull();

  server.services.riskModel = createFakeRiskModel('fixed');
  server.clock.advance({ minutes: 10 });

  assert.equal((await getSnapshot(admin)).probability, 0.05);
});
