import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildJha } from '../support/payloads.js';
import { createTeam } from '../support/team.js';
import { buildCreation, buildDeletion, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer, START_TIME } from '../support/testServer.js';

const server = setUpTestServer();

const getProblemCodes = (result) => result.error.details.problems.map(({ code }) => code);

test('rejects a JHA whose hazard has no control', async () => {
  const { worker, site } = await createTeam(server);
  const payload = buildJha(site);
  payload.steps[0].hazards[0].controls = [];

  const result = await worker.push(buildCreation('jha', payload));

  assert.deepEqual(getProblemCodes(result), ['hazard_needs_control']);
});

test('rejects a JHA with an unsigned crew member', async () => {
  const { worker, site } = await createTeam(server);
  const crew = [{ name: 'Lee Chen', signedAt: START_TIME }, { name: 'Jo Petrov' }];

  const result = await worker.push(buildCreation('jha', buildJha(site, { crew })));

  assert.deepEqual(getProblemCodes(result), ['signature_missing']);
});

test('stores who was signed in with each signature', async () => {
  const { worker, site } = await createTeam(server);

  const jha = await worker.create('jha', buildJha(site));

  assert.equal(jha.crew[0].signedInMemberId, worker.member.id);
});

test('shows an incomplete draft to its author alone', async () => {
  const { worker, admin, site } = await createTeam(server);

  await worker.create('jha', buildJha(site, { status: 'draft', steps: [], crew: [] }));

  assert.equal((await worker.listRecords('jha')).length, 1);
  assert.deepEqual(await admin.listRecords('jha'), []);
});

test('lets a worker delete their own draft', async () => {
  const { worker, site } = await createTeam(server);
  const draft = await worker.create('jha', buildJha(site, { status: 'draft' }));

  await worker.pushAccepted(buildDeletion('jha', draft));

  assert.deepEqual(await worker.listRecords('jha'), []);
});

test('refuses to change the steps of a submitted JHA', async () => {
  const { admin, site } = await createTeam(server);
  const jha = await admin.create('jha', buildJha(site));
  const steps = [{ ...jha.steps[0], description: 'Use the lift' }];

  const result = await admin.push(buildUpdate('jha', jha, { steps }));

  assert.equal(result.status, 403);
});

test('records the reviewer, the time and the comment of a review', async () => {
  const { worker, supervisor, site } = await createTeam(server);
  const jha = await worker.create('jha', buildJha(site));

  const { reviewerId, reviewedAt, reviewComment } = await supervisor.update('jha', jha, {
    status: 'reviewed',
    reviewComment: 'Good detail',
  });

  assert.deepEqual(
    { reviewerId, reviewedAt, reviewComment },
    { reviewerId: supervisor.member.id, reviewedAt: START_TIME, reviewComment: 'Good detail' },
  );
});

test('refuses a review by a worker', async () => {
  const { worker, site } = await createTeam(server);
  const jha = await worker.create('jha', buildJha(site));

  const result = await worker.push(buildUpdate('jha', jha, { status: 'reviewed' }));

  assert.equal(result.status, 403);
});
