import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildIncident, buildJha, buildObservation } from '../support/payloads.js';
import { createOrganization, createTeam } from '../support/team.js';
import { TestClient } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const WASP_INCIDENT = { description: 'Stung by a wasp at the pump house' };

async function assessText(client, text) {
  const { body } = await client.post('/ai/assess', { hazards: [{ id: 'a', text }] });
  return body.hazards[0];
}

function buildJhaWithControl(site, control, values) {
  const jha = buildJha(site, values);
  jha.steps[0].hazards[0].controls = [control];
  return jha;
}

test('acceptance check 4: each of 3 hazards gains a likelihood, a severity and controls', async () => {
  const { worker } = await createTeam(server);

  const { body } = await worker.post('/ai/assess', {
    jobTitle: 'Replace the sewer lateral',
    hazards: [
      { id: 'a', text: 'Trench walls with no shoring' },
      { id: 'b', text: 'Lifting heavy pipe by hand' },
      { id: 'c', text: 'Loud compressor' },
    ],
  });

  assert.deepEqual(
    body.hazards.map(({ id, likelihood, severity, controls }) => [
      id,
      likelihood,
      severity,
      controls.length,
    ]),
    [
      ['a', 4, 5, 5],
      ['b', 3, 3, 5],
      ['c', 2, 3, 4],
    ],
  );
});

test('gives unrecognized text no rating', async () => {
  const { worker } = await createTeam(server);

  const result = await assessText(worker, 'zxcv qwer');

  assert.deepEqual(result, {
    id: 'a',
    isRecognized: false,
    likelihood: null,
    severity: null,
    controls: [],
    explanation: null,
  });
});

test("uses the organization's industry", async () => {
  const { admin: clinic } = await createOrganization(server, { industry: 'health_care' });
  const { admin: builder } = await createOrganization(server, { industry: 'construction' });

  assert.equal((await assessText(clinic, 'Needlestick')).likelihood, 3);
  assert.equal((await assessText(builder, 'Needlestick')).likelihood, 2);
});

test('raises the likelihood after a similar incident', async () => {
  const { worker, site } = await createTeam(server);
  await worker.create('incident', buildIncident(site, WASP_INCIDENT));

  assert.equal((await assessText(worker, 'Hornet nest')).likelihood, 3);
});

test("raises a supervisor's likelihood after a worker's incident", async () => {
  const { supervisor, worker, site } = await createTeam(server);
  await worker.create('incident', buildIncident(site, WASP_INCIDENT));

  assert.equal((await assessText(supervisor, 'Hornet nest')).likelihood, 3);
});

test("reveals nothing to a worker of somebody else's incident", async () => {
  const { supervisor, worker, site } = await createTeam(server);
  const resultBefore = await assessText(worker, 'Hornet nest');
  await supervisor.create('incident', buildIncident(site, WASP_INCIDENT));

  assert.deepEqual(await assessText(worker, 'Hornet nest'), resultBefore);
});

test('ignores an incident from more than a year ago', async () => {
  const { worker, site } = await createTeam(server);
  const occurredAt = '2026-01-01T12:00:00.000Z';
  await worker.create('incident', buildIncident(site, { ...WASP_INCIDENT, occurredAt }));

  assert.equal((await assessText(worker, 'Hornet nest')).likelihood, 2);
});

test("ignores incidents at a site that isn't the member's", async () => {
  const { supervisor, admin, otherSite } = await createTeam(server);
  await admin.create('incident', buildIncident(otherSite, WASP_INCIDENT));

  assert.equal((await assessText(supervisor, 'Hornet nest')).likelihood, 2);
});

test("ignores another organization's incidents", async () => {
  const { admin } = await createOrganization(server);
  const other = await createOrganization(server);
  await other.admin.create('incident', buildIncident(other.site, WASP_INCIDENT));

  assert.equal((await assessText(admin, 'Hornet nest')).likelihood, 2);
});

for (const [kind, likelihood] of [
  ['at_risk', 3],
  ['safe', 2],
]) {
  test(`rates the likelihood ${likelihood} after three similar ${kind} observations`, async () => {
    const { worker, site } = await createTeam(server);
    for (const note of ['Wasps by the gate', 'Bees in the shed', 'Hornet nest on the pole']) {
      await worker.create('observation', buildObservation(site, { kind, note }));
    }

    assert.equal((await assessText(worker, 'Hornet nest')).likelihood, likelihood);
  });
}

test('lists first a control that the organization accepted in a submitted JHA', async () => {
  const { worker, site } = await createTeam(server);
  const lastControl = (await assessText(worker, 'Loud noise')).controls.at(-1);
  await worker.create('jha', buildJhaWithControl(site, lastControl.text));

  assert.deepEqual((await assessText(worker, 'Loud noise')).controls[0], lastControl);
});

test("doesn't count a draft's controls as accepted", async () => {
  const { worker, site } = await createTeam(server);
  const { controls } = await assessText(worker, 'Loud noise');
  await worker.create('jha', buildJhaWithControl(site, controls.at(-1).text, { status: 'draft' }));

  assert.deepEqual((await assessText(worker, 'Loud noise')).controls, controls);
});

test('refuses a hazard longer than 500 characters', async () => {
  const { worker } = await createTeam(server);

  const { body } = await worker.post('/ai/assess', {
    hazards: [{ id: 'a', text: 'x'.repeat(501) }],
  });

  assert.equal(body.code, 'invalid_request');
});

test('requires sign-in', async () => {
  const { status } = await new TestClient(server).post('/ai/assess', { hazards: [] });

  assert.equal(status, 401);
});
