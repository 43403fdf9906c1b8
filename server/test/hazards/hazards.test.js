import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildHazard } from '../support/payloads.js';
import { addMember, createTeam } from '../support/team.js';
import { buildCreation, buildDeletion, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer, START_TIME } from '../support/testServer.js';

const server = setUpTestServer();

async function createOwnedHazard(values) {
  const team = await createTeam(server);
  const payload = buildHazard(team.site, { ownerId: team.worker.member.id, ...values });
  return { ...team, hazard: await team.supervisor.create('hazard', payload) };
}

test("records the owner's status change in the history", async () => {
  const { worker, hazard } = await createOwnedHazard();

  const { history } = await worker.update('hazard', hazard, { status: 'controlled' });

  assert.deepEqual(history.at(-1), {
    at: START_TIME,
    by: worker.member.id,
    field: 'status',
    from: 'open',
    to: 'controlled',
  });
});

test('refuses a status change by a worker who is not the owner', async () => {
  const { admin, hazard } = await createOwnedHazard();
  const colleague = await addMember(admin);

  const result = await colleague.push(buildUpdate('hazard', hazard, { status: 'closed' }));

  assert.equal(result.status, 403);
});

test('refuses an owner change by a worker', async () => {
  const { worker, supervisor, hazard } = await createOwnedHazard();

  const result = await worker.push(
    buildUpdate('hazard', hazard, { ownerId: supervisor.member.id }),
  );

  assert.equal(result.status, 403);
});

test('refuses reopening by a worker', async () => {
  const { worker, hazard } = await createOwnedHazard({ status: 'closed' });

  const result = await worker.push(buildUpdate('hazard', hazard, { status: 'open' }));

  assert.equal(result.status, 403);
});

test('refuses an owner who cannot see the site', async () => {
  const { admin, worker, otherSite } = await createTeam(server);
  const payload = buildHazard(otherSite, { ownerId: worker.member.id });

  const { error } = await admin.push(buildCreation('hazard', payload));

  assert.deepEqual(error.details.problems, [{ path: 'ownerId', code: 'member_not_at_site' }]);
});

test('refuses deletion by a supervisor', async () => {
  const { supervisor, hazard } = await createOwnedHazard();

  assert.equal((await supervisor.push(buildDeletion('hazard', hazard, 'Duplicate'))).status, 403);
});

test("refuses an admin's deletion without a reason", async () => {
  const { admin, hazard } = await createOwnedHazard();

  const { error } = await admin.push(buildDeletion('hazard', hazard));

  assert.deepEqual(error.details.problems, [{ path: 'reason', code: 'required' }]);
});

test('records who completed a control action', async () => {
  const { admin, hazard } = await createOwnedHazard();
  const assignee = await addMember(admin);
  const payload = { hazardId: hazard.id, text: 'Fit a cover', assigneeId: assignee.member.id };
  const action = await admin.create('controlAction', payload);

  const { doneBy, doneAt } = await assignee.update('controlAction', action, { done: true });

  assert.deepEqual({ doneBy, doneAt }, { doneBy: assignee.member.id, doneAt: START_TIME });
});

test('refuses to move a hazard to a site where its owner does not work', async () => {
  const { admin, hazard, otherSite } = await createOwnedHazard();

  const { error } = await admin.push(buildUpdate('hazard', hazard, { siteId: otherSite.id }));

  assert.deepEqual(error.details.problems, [{ path: 'ownerId', code: 'member_not_at_site' }]);
});
