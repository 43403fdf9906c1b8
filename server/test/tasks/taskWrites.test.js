import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTaskLink } from '../../../domain/taskLinks.js';
import {
  buildEquipment,
  buildInspection,
  buildJha,
  buildObservation,
  buildTask,
} from '../support/payloads.js';
import { createTeam } from '../support/team.js';
import { buildCreation, buildDeletion, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer, START_TIME } from '../support/testServer.js';

const server = setUpTestServer();

async function arrangeTask(values) {
  const team = await createTeam(server);
  const payload = buildTask(team.site, { assigneeId: team.worker.member.id, ...values });
  const task = await team.supervisor.create('safetyTask', payload);
  const readTask = async () => (await team.admin.listRecords('safetyTask'))[0];
  return { ...team, task, taskLink: createTaskLink(task), readTask };
}

test("refuses a worker's writes to tasks and recurrences", async () => {
  const { worker, site, task } = await arrangeTask({ repeatWeekly: true });
  const [recurrence] = await worker.listRecords('taskRecurrence');
  const statuses = [];

  for (const item of [
    buildCreation('safetyTask', buildTask(site)),
    buildUpdate('safetyTask', task, { weekday: 7 }),
    buildDeletion('safetyTask', task),
    buildUpdate('taskRecurrence', recurrence, { endWeekStart: '2027-01-18' }),
  ]) {
    statuses.push((await worker.push(item)).status);
  }

  assert.deepEqual(statuses, [403, 403, 403, 403]);
});

test("refuses a supervisor's task at another site", async () => {
  const { supervisor, otherSite } = await createTeam(server);

  const result = await supervisor.push(buildCreation('safetyTask', buildTask(otherSite)));

  assert.equal(result.status, 403);
});

test('rejects a weekStart that is not a Monday', async () => {
  const { supervisor, site } = await createTeam(server);
  const payload = buildTask(site, { weekStart: '2027-01-10' });

  const { error } = await supervisor.push(buildCreation('safetyTask', payload));

  assert.deepEqual(error.details.problems, [{ path: 'weekStart', code: 'invalid' }]);
});

test('a JHA completes its task when it is submitted, not while it is a draft', async () => {
  const { worker, site, taskLink, readTask } = await arrangeTask({ type: 'jha' });
  const draft = await worker.create('jha', buildJha(site, { status: 'draft', taskLink }));
  assert.equal((await readTask()).status, 'pending');

  await worker.create('jha', buildJha(site, { taskLink }), draft.id);

  const { status, linkedRecordId } = await readTask();
  assert.deepEqual({ status, linkedRecordId }, { status: 'done', linkedRecordId: draft.id });
});

test('only an inspection of the named equipment completes its task', async () => {
  const { admin, worker, site, task, taskLink, readTask } = await arrangeTask({
    type: 'inspection',
  });
  const lift = await admin.create('equipment', buildEquipment(site));
  const ladder = await admin.create('equipment', buildEquipment(site, { tagCode: 'LAD-1' }));
  await admin.update('safetyTask', task, { equipmentId: lift.id });

  await worker.create('inspection', buildInspection(ladder, 'pass', { taskLink }));
  const inspection = await worker.create('inspection', buildInspection(lift, 'fail', { taskLink }));

  assert.equal((await readTask()).linkedRecordId, inspection.id);
});

test('a checklist with an unchecked item needs a note', async () => {
  const { worker, site, taskLink } = await arrangeTask({ type: 'checklist' });
  const payload = { siteId: site.id, title: 'Kits', items: [{ label: 'Eyewash' }], taskLink };

  const { error } = await worker.push(buildCreation('checklist', payload));

  assert.deepEqual(error.details.problems, [{ path: 'note', code: 'unchecked_item_needs_note' }]);
});

test('work synced late keeps the time at which it was performed', async () => {
  const { worker, site, taskLink, readTask } = await arrangeTask();
  const item = buildCreation('observation', buildObservation(site, { taskLink }));
  server.clock.advance({ days: 6 });

  await worker.pushAccepted({ ...item, performedAt: START_TIME });

  assert.equal((await readTask()).completedAt, START_TIME);
});

test('of two submissions the one performed first counts, though it syncs last', async () => {
  const { supervisor, worker, site, taskLink, readTask } = await arrangeTask();
  const offlineItem = buildCreation('observation', buildObservation(site, { taskLink }));
  server.clock.advance({ days: 2 });
  await supervisor.create('observation', buildObservation(site, { taskLink }));

  await worker.pushAccepted({ ...offlineItem, performedAt: START_TIME });

  assert.equal((await readTask()).completedBy, worker.member.id);
});

test('accepts a record whose task was removed, without restoring the task', async () => {
  const { supervisor, worker, site, task, taskLink, readTask } = await arrangeTask({
    repeatWeekly: true,
  });
  await supervisor.pushAccepted(buildDeletion('safetyTask', task));

  await worker.create('observation', buildObservation(site, { taskLink }));

  assert.equal(await readTask(), undefined);
});

test('a worker cannot complete a task at a site that they have never had', async () => {
  const { admin, worker, site, otherSite } = await createTeam(server);
  const task = await admin.create('safetyTask', buildTask(otherSite));

  await worker.create('observation', buildObservation(site, { taskLink: createTaskLink(task) }));

  assert.equal((await admin.listRecords('safetyTask'))[0].status, 'pending');
});

test('rejects a malformed task link', async () => {
  const { worker, site } = await createTeam(server);
  const payload = buildObservation(site, { taskLink: { id: 'not-a-uuid' } });

  const { error } = await worker.push(buildCreation('observation', payload));

  assert.deepEqual(error.details.problems, [{ path: 'taskLink.id', code: 'invalid' }]);
});

test('refuses to change a completed task', async () => {
  const { supervisor, worker, site, task, taskLink } = await arrangeTask();
  await worker.create('observation', buildObservation(site, { taskLink }));

  const result = await supervisor.push(buildUpdate('safetyTask', task, { weekday: 7 }));

  assert.equal(result.status, 403);
});
