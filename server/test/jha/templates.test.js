import assert from 'node:assert/strict';
import { test } from 'node:test';
import { JHA_STARTERS } from '../../../domain/jhaStarters/index.js';
import { createTeam } from '../support/team.js';
import { buildCreation, buildDeletion } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const TEMPLATE = { name: 'Gutter repair', steps: JHA_STARTERS[0].steps };

test('sends the template that a supervisor saves to workers', async () => {
  const { supervisor, worker } = await createTeam(server);

  await supervisor.create('jhaTemplate', TEMPLATE);

  const [{ name, steps }] = await worker.listRecords('jhaTemplate');
  assert.deepEqual({ name, steps }, TEMPLATE);
});

test('refuses a template from a worker', async () => {
  const { worker } = await createTeam(server);

  const result = await worker.push(buildCreation('jhaTemplate', TEMPLATE));

  assert.equal(result.status, 403);
});

test('rejects a template without steps', async () => {
  const { supervisor } = await createTeam(server);

  const result = await supervisor.push(buildCreation('jhaTemplate', { ...TEMPLATE, steps: [] }));

  assert.deepEqual(result.error.details.problems, [{ path: 'steps', code: 'jha_needs_step' }]);
});

test('lets a supervisor delete a template without a reason', async () => {
  const { admin, supervisor } = await createTeam(server);
  const template = await admin.create('jhaTemplate', TEMPLATE);

  await supervisor.pushAccepted(buildDeletion('jhaTemplate', template));

  assert.deepEqual(await admin.listRecords('jhaTemplate'), []);
});

test('refuses the deletion of a template by a worker', async () => {
  const { supervisor, worker } = await createTeam(server);
  const template = await supervisor.create('jhaTemplate', TEMPLATE);

  const result = await worker.push(buildDeletion('jhaTemplate', template));

  assert.equal(result.status, 403);
});
