import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTaskLink } from '../../../domain/taskLinks.js';
import { expandRecurrence } from '../../../domain/tasks.js';
import { generateWeeklyTasks } from '../../src/modules/tasks/taskService.js';
import { buildEquipment, buildObservation, buildTask } from '../support/payloads.js';
import { createTeam } from '../support/team.js';
import { buildDeletion } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createRepeatingTask({ supervisor, worker, site }, values) {
  const payload = buildTask(site, { assigneeId: worker.member.id, repeatWeekly: true, ...values });
  const task = await supervisor.create('safetyTask', payload);
  const [recurrence] = await supervisor.listRecords('taskRecurrence');
  return { task, recurrence };
}

function generateAt(instant) {
  server.clock.set(instant);
  return generateWeeklyTasks(server.services);
}

const listDueDates = async (client) =>
  (await client.listRecords('safetyTask')).map(({ dueDate }) => dueDate).sort();

test('a repeating task is stored again next week', async () => {
  const team = await createTeam(server);
  await createRepeatingTask(team);

  await generateAt('2027-01-18T06:00:00Z');

  assert.deepEqual(await listDueDates(team.worker), ['2027-01-13', '2027-01-20']);
});

test('stores nothing while it is still Sunday at the site', async () => {
  const team = await createTeam(server);
  await createRepeatingTask(team);

  await generateAt('2027-01-18T05:59:00Z');

  assert.deepEqual(await listDueDates(team.worker), ['2027-01-13']);
});

test('stores the week of a site whose Monday begins on Sunday in UTC', async () => {
  const team = await createTeam(server);
  await team.admin.update('site', team.site, { timeZone: 'Pacific/Auckland' });
  await createRepeatingTask(team);

  await generateAt('2027-01-17T11:00:00Z');

  assert.deepEqual(await listDueDates(team.worker), ['2027-01-13', '2027-01-20']);
});

test('stores every week that was missed during downtime', async () => {
  const team = await createTeam(server);
  await createRepeatingTask(team);

  await generateAt('2027-02-02T12:00:00Z');

  const expectedDates = ['2027-01-13', '2027-01-20', '2027-01-27', '2027-02-03'];
  assert.deepEqual(await listDueDates(team.worker), expectedDates);
});

test('two replicas and two phones generate one task for a daylight-saving week', async () => {
  const team = await createTeam(server);
  const { admin, supervisor, worker, site } = team;
  const equipment = await admin.create('equipment', buildEquipment(site));
  const plan = { type: 'inspection', equipmentId: equipment.id, checklistItems: ['Horn'] };
  await createRepeatingTask(team, { ...plan, weekday: 7, weekStart: '2027-03-01' });
  const phoneTasks = [];
  for (const phone of [supervisor, worker]) {
    const [recurrence] = await phone.listRecords('taskRecurrence');
    phoneTasks.push(expandRecurrence(recurrence, '2027-03-08'));
  }

  await Promise.all([generateAt('2027-03-14T08:00:00Z'), generateAt('2027-03-14T08:00:00Z')]);

  const tasks = await worker.listRecords('safetyTask');
  const [task, ...duplicates] = tasks.filter(({ weekStart }) => weekStart === '2027-03-08');
  assert.deepEqual(duplicates, []);
  assert.deepEqual(task, { ...task, ...plan, assigneeId: worker.member.id, dueDate: '2027-03-14' });
  assert.deepEqual(
    phoneTasks.map(({ id }) => id),
    [task.id, task.id],
  );
});

test('keeps a task that was completed before its week was stored', async () => {
  const team = await createTeam(server);
  const { recurrence } = await createRepeatingTask(team);
  const taskLink = createTaskLink(expandRecurrence(recurrence, '2027-01-18'));
  await team.worker.create('observation', buildObservation(team.site, { taskLink }));

  await generateAt('2027-01-18T06:00:00Z');

  const tasks = await team.worker.listRecords('safetyTask');
  assert.deepEqual(
    tasks.map(({ dueDate, status }) => `${dueDate} ${status}`),
    ['2027-01-13 pending', '2027-01-20 done'],
  );
});

test('applies an edit of the recurrence to later weeks only', async () => {
  const team = await createTeam(server);
  const { recurrence } = await createRepeatingTask(team);
  await team.supervisor.update('taskRecurrence', recurrence, { weekday: 5 });

  await generateAt('2027-01-18T06:00:00Z');

  assert.deepEqual(await listDueDates(team.worker), ['2027-01-13', '2027-01-22']);
});

test('stores no task from the week that a recurrence ends', async () => {
  const team = await createTeam(server);
  const { recurrence } = await createRepeatingTask(team);
  await team.supervisor.update('taskRecurrence', recurrence, { endWeekStart: '2027-01-25' });

  await generateAt('2027-02-02T12:00:00Z');

  assert.deepEqual(await listDueDates(team.worker), ['2027-01-13', '2027-01-20']);
});

test('ends the recurrence when repeatWeekly is turned off', async () => {
  const team = await createTeam(server);
  const { task } = await createRepeatingTask(team);
  await team.supervisor.update('safetyTask', task, { repeatWeekly: false });

  await generateAt('2027-01-18T06:00:00Z');

  assert.deepEqual(await listDueDates(team.worker), ['2027-01-13']);
});

test('does not store a removed task again', async () => {
  const team = await createTeam(server);
  await createRepeatingTask(team);
  await generateAt('2027-01-18T06:00:00Z');
  const task = (await team.supervisor.listRecords('safetyTask')).at(-1);
  await team.supervisor.pushAccepted(buildDeletion('safetyTask', task));

  await generateAt('2027-01-19T06:00:00Z');

  assert.deepEqual(await listDueDates(team.worker), ['2027-01-13']);
});

test('stores no task for an archived site', async () => {
  const team = await createTeam(server);
  await createRepeatingTask(team);
  await team.admin.update('site', team.site, { archived: true });

  await generateAt('2027-01-18T06:00:00Z');

  assert.deepEqual(await listDueDates(team.admin), ['2027-01-13']);
});
