import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildHazard, buildIncident } from '../support/payloads.js';
import { createSample } from '../support/sampleRecords.js';
import { createOrganization } from '../support/team.js';
import { buildCreation, buildDeletion, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTeamWithSamples } from './samples.js';

const server = setUpTestServer();

const listStatuses = (results) => results.map(({ status }) => status);

test("one push deletes a hazard and deactivates its action's assignee", async () => {
  const { admin, samples } = await createTeamWithSamples(server);

  const results = await admin.pushAll([
    buildDeletion('hazard', samples.hazard, 'Entered twice'),
    buildUpdate('member', samples.member, { active: false }),
  ]);

  assert.deepEqual(listStatuses(results), [200, 200]);
});

test('one push moves an assigned action away from a hazard and deletes that hazard', async () => {
  const team = await createTeamWithSamples(server);
  const { hazard, controlAction } = team.samples;
  const otherHazard = await createSample('hazard', team);
  const creation = buildCreation('controlAction', controlAction);
  const action = { id: creation.recordId };

  const results = await team.admin.pushAll([
    creation,
    buildDeletion('controlAction', action),
    buildDeletion('hazard', hazard, 'Entered twice'),
    buildCreation('controlAction', { ...controlAction, hazardId: otherHazard.id }, action.id),
  ]);

  assert.deepEqual(listStatuses(results), [200, 200, 200, 200]);
});

for (const timeZone of ['america_chicago', 'constructor', '__proto__']) {
  test(`refuses the time zone "${timeZone}"`, async () => {
    const { admin, site } = await createOrganization(server);

    const { error } = await admin.push(buildUpdate('site', site, { timeZone }));

    assert.deepEqual(error.details.problems, [{ path: 'timeZone', code: 'unknown_time_zone' }]);
  });
}

test('ignores a __proto__ key in a payload', async () => {
  const { admin, site } = await createOrganization(server);
  const payload = { ...buildHazard(site), ...JSON.parse('{"__proto__":{"status":"closed"}}') };

  const hazard = await admin.create('hazard', payload);

  assert.equal(hazard.status, 'open');
});

test('rejects only the item whose field is nested 100,000 deep', async () => {
  const { admin, site } = await createOrganization(server);
  const items = [
    buildCreation('hazard', buildHazard(site, { title: 'NESTED' })),
    buildCreation('incident', buildIncident(site)),
  ];
  const text = JSON.stringify({ items }).replace('"NESTED"', '['.repeat(1e5) + ']'.repeat(1e5));

  const { body } = await admin.request('POST', '/sync/push', text, {
    'content-type': 'application/json',
  });

  assert.deepEqual(listStatuses(body.results), [422, 200]);
});

test('answers a malformed path from the error catalogue', async () => {
  const { admin } = await createOrganization(server);

  const { status, body } = await admin.get('/media/%zz');

  assert.deepEqual([status, body.code], [400, 'invalid_request']);
});
