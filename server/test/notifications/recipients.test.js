import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expandRecurrence } from '../../../domain/tasks.js';
import { generateWeeklyTasks } from '../../src/modules/tasks/taskService.js';
import {
  buildEquipment,
  buildHazard,
  buildIncident,
  buildInspection,
  buildTask,
} from '../support/payloads.js';
import { listNotificationMails } from '../support/pushTestServer.js';
import { addMember, createTeam } from '../support/team.js';
import { buildCreation, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const listTitles = async (client) =>
  (await client.listRecords('notification')).map(({ title }) => title);

test("notifies the site's supervisors and the admins of an incident, and nobody else", async () => {
  const { admin, supervisor, worker, site, otherSite } = await createTeam(server);
  const otherSupervisor = await addMember(admin, { role: 'supervisor', siteIds: [otherSite.id] });
  const colleague = await addMember(admin);

  await worker.create('incident', buildIncident(site));

  const titles = await Promise.all(
    [admin, supervisor, otherSupervisor, colleague, worker].map(listTitles),
  );
  assert.deepEqual(titles, [['Incident reported'], ['Incident reported'], [], [], []]);
});

test('notifies each recipient once when an incident is sent again or twice at once', async () => {
  const { admin, supervisor, worker, site } = await createTeam(server);
  const item = buildCreation('incident', buildIncident(site));

  await Promise.all([worker.push(item), worker.push(item)]);
  await worker.push(buildCreation('incident', item.payload, item.recordId));
  await server.runJobs();

  for (const recipient of [admin, supervisor]) {
    assert.deepEqual(await listTitles(recipient), ['Incident reported']);
    assert.equal(listNotificationMails(recipient).length, 1);
  }
});

test('stores no incident when its delivery jobs cannot be queued', async (context) => {
  const { supervisor, worker, site } = await createTeam(server);
  context.mock.method(server.services.logger, 'error', () => {});
  context.mock.method(server.services.jobQueue, 'enqueue', async () => {
    throw new Error('The job queue is unavailable');
  });

  await worker.post('/sync/push', { items: [buildCreation('incident', buildIncident(site))] });

  assert.deepEqual(await supervisor.listRecords('incident'), []);
  assert.deepEqual(await listTitles(supervisor), []);
});

test('does not notify again when an incident changes', async () => {
  const { admin, supervisor, worker, site } = await createTeam(server);
  const incident = await worker.create('incident', buildIncident(site));

  await supervisor.update('incident', incident, { status: 'investigating' });

  assert.deepEqual(await listTitles(admin), ['Incident reported']);
});

test("notifies only the new site's supervisors when an incident's site is corrected", async () => {
  const { admin, worker, site, otherSite } = await createTeam(server);
  const otherSupervisor = await addMember(admin, { role: 'supervisor', siteIds: [otherSite.id] });
  const otherAdmin = await addMember(admin, { role: 'admin' });
  const incident = await worker.create('incident', buildIncident(site));

  await admin.update('incident', incident, { siteId: otherSite.id });

  const titles = await Promise.all([otherSupervisor, otherAdmin].map(listTitles));
  assert.deepEqual(titles, [['Incident reported'], ['Incident reported']]);
});

test('notifies supervisors of a failed inspection only', async () => {
  const { admin, supervisor, worker, site } = await createTeam(server);
  const equipment = await admin.create('equipment', buildEquipment(site));

  await worker.create('inspection', buildInspection(equipment, 'pass'));
  await worker.create('inspection', buildInspection(equipment, 'fail'));

  assert.deepEqual(await listTitles(supervisor), ['Inspection failed']);
});

test('notifies a member of each kind of work assigned to them', async () => {
  const { supervisor, worker, site } = await createTeam(server);
  const assigneeId = worker.member.id;
  const hazard = await supervisor.create('hazard', buildHazard(site));

  await supervisor.update('hazard', hazard, { ownerId: assigneeId });
  await supervisor.create('controlAction', { hazardId: hazard.id, text: 'Cover it', assigneeId });
  await supervisor.create('safetyTask', buildTask(site, { assigneeId }));

  assert.deepEqual(await listTitles(worker), [
    'Hazard assigned to you',
    'Action assigned to you',
    'Task assigned to you',
  ]);
});

test('does not notify a member of work they assign to themselves', async () => {
  const { supervisor, site } = await createTeam(server);

  await supervisor.create('hazard', buildHazard(site, { ownerId: supervisor.member.id }));

  assert.deepEqual(await listTitles(supervisor), []);
});

test('announces a repeating task once, not every week', async () => {
  const { supervisor, worker, site } = await createTeam(server);
  const values = { assigneeId: worker.member.id, repeatWeekly: true };
  await supervisor.create('safetyTask', buildTask(site, values));

  server.clock.advance({ days: 7 });
  await generateWeeklyTasks(server.services);

  assert.deepEqual(await listTitles(worker), ['Task assigned to you']);
});

test('announces a reassigned task and its recurrence once, though they are pushed apart', async () => {
  const { supervisor, worker, site } = await createTeam(server);
  const task = await supervisor.create('safetyTask', buildTask(site, { repeatWeekly: true }));
  const [recurrence] = await supervisor.listRecords('taskRecurrence');

  await supervisor.update('safetyTask', task, { assigneeId: worker.member.id });
  await supervisor.update('taskRecurrence', recurrence, { assigneeId: worker.member.id });

  assert.deepEqual(await listTitles(worker), ['Task assigned to you']);
});

test('announces a recurrence that is reassigned a day after one of its tasks', async () => {
  const { supervisor, worker, site } = await createTeam(server);
  const task = await supervisor.create('safetyTask', buildTask(site, { repeatWeekly: true }));
  const [recurrence] = await supervisor.listRecords('taskRecurrence');
  await supervisor.update('safetyTask', task, { assigneeId: worker.member.id });
  server.clock.advance({ days: 1 });

  await supervisor.update('taskRecurrence', recurrence, { assigneeId: worker.member.id });

  assert.equal((await listTitles(worker)).at(-1), 'Weekly task assigned to you');
});

test('does not announce an edit of an upcoming week that keeps its assignee', async () => {
  const { supervisor, worker, site } = await createTeam(server);
  const values = { assigneeId: worker.member.id, repeatWeekly: true };
  await supervisor.create('safetyTask', buildTask(site, values));
  const [recurrence] = await supervisor.listRecords('taskRecurrence');
  const upcomingTask = expandRecurrence(recurrence, recurrence.nextWeekStart);
  server.clock.advance({ days: 1 });

  await supervisor.create('safetyTask', { ...upcomingTask, weekday: 5 }, upcomingTask.id);

  assert.deepEqual(await listTitles(worker), ['Task assigned to you']);
});

test('sends a successor one message for all the work that is handed over', async () => {
  const { admin, supervisor, worker, site } = await createTeam(server);
  const assigneeId = worker.member.id;
  const hazard = await admin.create('hazard', buildHazard(site, { ownerId: assigneeId }));
  await admin.create('controlAction', { hazardId: hazard.id, text: 'Cover it', assigneeId });
  await admin.create('safetyTask', buildTask(site, { assigneeId, repeatWeekly: true }));

  await admin.update('member', worker.member, { active: false, successorId: supervisor.member.id });
  await server.runJobs();

  const [mail, ...otherMails] = listNotificationMails(supervisor);
  assert.match(mail.text, /^3 tasks, hazards or actions are now yours/);
  assert.deepEqual(otherMails, []);
});

test('sends a message for each incident of one push', async () => {
  const { supervisor, worker, site } = await createTeam(server);
  const items = [buildIncident(site), buildIncident(site)].map((values) =>
    buildCreation('incident', values),
  );

  await worker.post('/sync/push', { items });
  await server.runJobs();

  assert.equal(listNotificationMails(supervisor).length, 2);
});

async function notifySupervisor() {
  const team = await createTeam(server);
  await team.worker.create('incident', buildIncident(team.site));
  const [notification] = await team.supervisor.listRecords('notification');
  return { ...team, notification };
}

test('lets the recipient mark a notification read', async () => {
  const { supervisor, notification } = await notifySupervisor();

  const { read } = await supervisor.update('notification', notification, { read: true });

  assert.equal(read, true);
});

test("refuses an admin who marks another member's notification read", async () => {
  const { admin, notification } = await notifySupervisor();

  const { status } = await admin.push(buildUpdate('notification', notification, { read: true }));

  assert.equal(status, 403);
});

test('refuses a notification pushed by a phone', async () => {
  const { admin } = await createTeam(server);

  const result = await admin.push(buildCreation('notification', { read: false }));

  assert.equal(result.status, 403);
});
