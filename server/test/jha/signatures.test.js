import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildJha } from '../support/payloads.js';
import { createTeam } from '../support/team.js';
import { buildCreation, buildDeletion, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer, START_TIME } from '../support/testServer.js';

const server = setUpTestServer();

const buildSignature = (jha, name = 'Ben Carter') => ({
  jhaId: jha.id,
  name,
  signedAt: START_TIME,
});

test('sends a late signature to the site, with who was signed in', async () => {
  const { worker, supervisor, site } = await createTeam(server);
  const jha = await supervisor.create('jha', buildJha(site));

  await worker.create('jhaSignature', buildSignature(jha));

  const [{ name, signedInMemberId }] = await supervisor.listRecords('jhaSignature');
  assert.deepEqual([name, signedInMemberId], ['Ben Carter', worker.member.id]);
});

test('hides a late signature from members of other sites', async () => {
  const { worker, admin, otherSite } = await createTeam(server);
  const jha = await admin.create('jha', buildJha(otherSite));

  await admin.create('jhaSignature', buildSignature(jha));

  assert.deepEqual(await worker.listRecords('jhaSignature'), []);
});

test('refuses a late signature on a JHA of another site', async () => {
  const { worker, admin, otherSite } = await createTeam(server);
  const jha = await admin.create('jha', buildJha(otherSite));

  const result = await worker.push(buildCreation('jhaSignature', buildSignature(jha)));

  assert.equal(result.status, 403);
});

test('refuses a late signature on a draft', async () => {
  const { worker, site } = await createTeam(server);
  const draft = await worker.create('jha', buildJha(site, { status: 'draft' }));

  const result = await worker.push(buildCreation('jhaSignature', buildSignature(draft)));

  assert.equal(result.status, 403);
});

test('rejects a late signature by someone who signed with the crew', async () => {
  const { worker, site } = await createTeam(server);
  const jha = await worker.create('jha', buildJha(site));

  const result = await worker.push(buildCreation('jhaSignature', buildSignature(jha, 'lee chen')));

  assert.deepEqual(result.error.details.problems, [{ path: 'name', code: 'already_signed' }]);
});

test('refuses to change a late signature', async () => {
  const { admin, site } = await createTeam(server);
  const jha = await admin.create('jha', buildJha(site));
  const signature = await admin.create('jhaSignature', buildSignature(jha));

  const result = await admin.push(buildUpdate('jhaSignature', signature, { name: 'Jo Petrov' }));

  assert.equal(result.status, 403);
});

test('deletes late signatures with their JHA', async () => {
  const { admin, site } = await createTeam(server);
  const jha = await admin.create('jha', buildJha(site));
  await admin.create('jhaSignature', buildSignature(jha));

  await admin.pushAccepted(buildDeletion('jha', jha, 'Entered twice'));

  assert.deepEqual(await admin.listRecords('jhaSignature'), []);
});
