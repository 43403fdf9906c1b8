import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importLines } from '../support/imports.js';
import { buildHazard, buildIncident } from '../support/payloads.js';
import { addMember, createTeam } from '../support/team.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const deactivateMember = ({ admin, worker }, successor) =>
  admin.update('member', worker.member, { active: false, successorId: successor?.member.id });

const createOwnedHazard = ({ admin, worker, site }, values) =>
  admin.create('hazard', buildHazard(site, { ownerId: worker.member.id, ...values }));

const createAssignedAction = ({ admin, worker }, values) =>
  admin.create('controlAction', { text: 'Fit a cover', assigneeId: worker.member.id, ...values });

async function getOnlyRecord({ admin }, entity) {
  const records = await admin.listRecords(entity);
  assert.equal(records.length, 1);
  return records[0];
}

test('gives an open hazard to the successor', async () => {
  const team = await createTeam(server);
  await createOwnedHazard(team);
  await deactivateMember(team, team.supervisor);
  assert.equal((await getOnlyRecord(team, 'hazard')).ownerId, team.supervisor.member.id);
});

test("records a handover in the hazard's history", async () => {
  const team = await createTeam(server);
  await createOwnedHazard(team);
  await deactivateMember(team, team.supervisor);
  const { by, to } = (await getOnlyRecord(team, 'hazard')).history.at(-1);
  assert.deepEqual([by, to], [team.admin.member.id, team.supervisor.member.id]);
});

test('keeps the owner of a closed hazard', async () => {
  const team = await createTeam(server);
  await createOwnedHazard(team, { status: 'closed' });
  await deactivateMember(team, team.supervisor);
  assert.equal((await getOnlyRecord(team, 'hazard')).ownerId, team.worker.member.id);
});

test("lets a worker see the incident's action that they take over", async () => {
  const team = await createTeam(server);
  const successor = await addMember(team.admin, { siteIds: [team.site.id] });
  const incident = await team.admin.create('incident', buildIncident(team.site));
  await createAssignedAction(team, { incidentId: incident.id });
  await deactivateMember(team, successor);
  const [action] = await successor.listRecords('controlAction');
  assert.equal(action.assigneeId, successor.member.id);
});

test('keeps the assignee of a finished action', async () => {
  const team = await createTeam(server);
  const hazard = await createOwnedHazard(team);
  await createAssignedAction(team, { hazardId: hazard.id, done: true });
  await deactivateMember(team, team.supervisor);
  assert.equal((await getOnlyRecord(team, 'controlAction')).assigneeId, team.worker.member.id);
});

test('gives a repeating task and its later weeks to the successor', async () => {
  const team = await createTeam(server);
  await team.admin.create('safetyTask', {
    siteId: team.site.id,
    title: 'Walk the yard',
    type: 'observation',
    assigneeId: team.worker.member.id,
    weekday: 5,
    weekStart: '2027-01-11',
    repeatWeekly: true,
  });
  await deactivateMember(team, team.supervisor);
  const successorId = team.supervisor.member.id;
  assert.equal((await getOnlyRecord(team, 'safetyTask')).assigneeId, successorId);
  assert.equal((await getOnlyRecord(team, 'taskRecurrence')).assigneeId, successorId);
});

test('gives the admin the work at a site where the successor does not work', async () => {
  const team = await createTeam(server);
  await createOwnedHazard(team);
  await deactivateMember(team, await addMember(team.admin, { siteIds: [team.otherSite.id] }));
  assert.equal((await getOnlyRecord(team, 'hazard')).ownerId, team.admin.member.id);
});

test('gives the admin the work if the successor was deactivated first', async () => {
  const team = await createTeam(server);
  await createOwnedHazard(team);
  await team.admin.update('member', team.supervisor.member, { active: false });
  await deactivateMember(team, team.supervisor);
  assert.equal((await getOnlyRecord(team, 'hazard')).ownerId, team.admin.member.id);
});

test('gives the admin the work if no successor is named', async () => {
  const team = await createTeam(server);
  await createOwnedHazard(team);
  await deactivateMember(team);
  assert.equal((await getOnlyRecord(team, 'hazard')).ownerId, team.admin.member.id);
});

test('gives the admin the open work at a site that its assignee is removed from', async () => {
  const team = await createTeam(server);
  await createOwnedHazard(team);
  await team.admin.update('member', team.worker.member, { siteIds: [team.otherSite.id] });
  assert.equal((await getOnlyRecord(team, 'hazard')).ownerId, team.admin.member.id);
});

test('keeps the open work at the sites that a member still has', async () => {
  const team = await createTeam(server);
  await createOwnedHazard(team);
  const siteIds = [team.site.id, team.otherSite.id];
  await team.admin.update('member', team.worker.member, { siteIds });
  assert.equal((await getOnlyRecord(team, 'hazard')).ownerId, team.worker.member.id);
});

test('hands over open work when an import moves a member to another site', async () => {
  const team = await createTeam(server);
  await createOwnedHazard(team);
  await importLines(team.admin, 'member', [
    'E-mail,Sites',
    `${team.worker.member.email},Harbor Depot`,
  ]);
  assert.equal((await getOnlyRecord(team, 'hazard')).ownerId, team.admin.member.id);
});
