import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildEquipment,
  buildHazard,
  buildIncident,
  buildInspection,
  buildJha,
  buildObservation,
  buildTask,
} from '../support/payloads.js';
import { createOrganization, createTeam } from '../support/team.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const getInsights = async (client, query = '') => (await client.get(`/insights?${query}`)).body;
const getMetric = async (client, key, query) => (await getInsights(client, query)).metrics[key];

const completeTask = (client, site, task) =>
  client.create('observation', buildObservation(site, { taskLink: { id: task.id } }));

async function createAction(client, site, values) {
  const hazard = await client.create('hazard', buildHazard(site));
  return client.create('controlAction', { hazardId: hazard.id, text: 'Fit a cover', ...values });
}

test('gives no value, rather than zero, where there is nothing to measure', async () => {
  const { admin } = await createOrganization(server);

  assert.deepEqual(await getMetric(admin, 'tasksOnTime'), { value: null, previousValue: null });
});

test('counts a task done on the site’s evening of its due date as on time', async () => {
  const { admin, site } = await createOrganization(server);
  const task = await admin.create('safetyTask', buildTask(site));
  await admin.create('safetyTask', buildTask(site));
  server.clock.set('2027-01-14T05:30:00Z');
  await completeTask(admin, site, task);
  server.clock.advance({ days: 1 });

  assert.equal((await getMetric(admin, 'tasksOnTime')).value, 0.5);
});

test('leaves out a pending task that is due today', async () => {
  const { admin, site } = await createOrganization(server);
  await admin.create('safetyTask', buildTask(site));

  assert.equal((await getMetric(admin, 'tasksOnTime')).value, null);
});

test('averages the days from a hazard’s report to its control', async () => {
  const { admin, site } = await createOrganization(server);
  const hazards = [
    await admin.create('hazard', buildHazard(site)),
    await admin.create('hazard', buildHazard(site)),
  ];
  for (const hazard of hazards) {
    server.clock.advance({ days: 2 });
    await admin.update('hazard', hazard, { status: 'controlled' });
  }

  assert.equal((await getMetric(admin, 'daysToControl')).value, 3);
});

test('compares overdue actions with those at the end of the previous period', async () => {
  const { admin, site } = await createOrganization(server);
  const action = await createAction(admin, site, { dueDate: '2027-01-14' });
  await createAction(admin, site, { dueDate: '2027-01-14' });
  await createAction(admin, site, { dueDate: null });
  server.clock.advance({ days: 35 });
  await admin.update('controlAction', action, { done: true });

  assert.deepEqual(await getMetric(admin, 'overdueActions'), { value: 1, previousValue: 2 });
});

test('compares current inspections with those at the end of the previous period', async () => {
  const { admin, site } = await createOrganization(server);
  const lift = await admin.create('equipment', buildEquipment(site));
  const ladder = await admin.create('equipment', buildEquipment(site, { tagCode: 'LAD-1' }));
  await admin.create('inspection', buildInspection(lift, 'pass'));
  await admin.create('inspection', buildInspection(ladder, 'pass'));
  server.clock.advance({ days: 31 });
  await admin.create('inspection', buildInspection(lift, 'pass'));

  assert.deepEqual(await getMetric(admin, 'inspectionsCurrent'), { value: 0.5, previousValue: 1 });
});

test('counts a person once, however much they report', async () => {
  const { admin, worker, site } = await createTeam(server);
  await worker.create('observation', buildObservation(site));
  await worker.create('hazard', buildHazard(site));

  assert.equal((await getMetric(admin, 'peopleReporting')).value, 1 / 3);
});

test("doesn't reveal to a worker that somebody else reported an incident", async () => {
  const { supervisor, worker, site } = await createTeam(server);
  await supervisor.create('incident', buildIncident(site));

  assert.equal((await getMetric(worker, 'peopleReporting')).value, 0);
  assert.equal((await getMetric(supervisor, 'peopleReporting')).value, 1 / 3);
});

test('leaves drafts out of the share of JHAs reviewed', async () => {
  const { supervisor, worker, site } = await createTeam(server);
  await worker.create('jha', buildJha(site, { status: 'draft' }));
  await worker.create('jha', buildJha(site));
  await supervisor.update('jha', await worker.create('jha', buildJha(site)), {
    status: 'reviewed',
  });

  assert.equal((await getMetric(supervisor, 'jhasReviewed')).value, 0.5);
});

for (const [period, dayCount] of Object.entries({ month: 30, quarter: 91, year: 365 })) {
  test(`moves a record to the previous ${period} after ${dayCount} days`, async () => {
    const { admin, site } = await createOrganization(server);
    await admin.create('observation', buildObservation(site));
    server.clock.advance({ days: dayCount });

    const metric = await getMetric(admin, 'peopleReporting', `period=${period}`);

    assert.deepEqual(metric, { value: 0, previousValue: 1 });
  });
}

test('ranks sites by their current score', async () => {
  const { admin, site } = await createTeam(server);
  await admin.create('hazard', buildHazard(site));

  const { sites } = await getInsights(admin);

  assert.deepEqual([sites[0].id, sites[0].score, sites[1].score], [site.id, 12, 0]);
});

test('measures only the chosen site', async () => {
  const { admin, site, otherSite } = await createTeam(server);
  await createAction(admin, otherSite, { dueDate: '2027-01-01' });

  assert.equal((await getMetric(admin, 'overdueActions', `siteId=${site.id}`)).value, 0);
});

test('lists what each member did, and nothing about incidents', async () => {
  const { supervisor, worker, admin, site } = await createTeam(server);
  const assigneeId = worker.member.id;
  await completeTask(
    worker,
    site,
    await admin.create('safetyTask', buildTask(site, { assigneeId })),
  );
  await createAction(admin, site, { assigneeId, dueDate: '2027-01-12' });
  const lift = await admin.create('equipment', buildEquipment(site));
  await worker.create('inspection', buildInspection(lift, 'pass'));
  await worker.create('jha', buildJha(site));
  await worker.create('incident', buildIncident(site));

  const { members } = await getInsights(supervisor);

  assert.deepEqual(members.at(-1), {
    id: assigneeId,
    displayName: 'worker',
    tasks: { onTimeCount: 1, dueCount: 1 },
    actions: { onTimeCount: 0, dueCount: 1 },
    jhaCount: 1,
    inspectionCount: 1,
    observationCount: 1,
  });
});

test('gives a worker only their own figures', async () => {
  const { worker } = await createTeam(server);

  const { members } = await getInsights(worker);

  assert.deepEqual(
    members.map(({ id }) => id),
    [worker.member.id],
  );
});

test('gives a worker only their own sites', async () => {
  const { worker, site } = await createTeam(server);

  const { sites } = await getInsights(worker);

  assert.deepEqual(
    sites.map(({ id }) => id),
    [site.id],
  );
});

test('refuses a site that the member does not belong to', async () => {
  const { supervisor, otherSite } = await createTeam(server);

  assert.equal((await supervisor.get(`/insights?siteId=${otherSite.id}`)).status, 404);
});

test('refuses an unknown period', async () => {
  const { admin } = await createOrganization(server);

  assert.equal((await admin.get('/insights?period=decade')).status, 400);
});
