import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember, createEmail, createTeam, signIn } from '../support/team.js';
import { buildUpdate } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const LAST_ADMIN_PROBLEMS = [{ path: 'role', code: 'last_admin' }];

const pushChange = (client, { member }, values) =>
  client.push(buildUpdate('member', member, values));

test('lets a member change their own name', async () => {
  const { worker } = await createTeam(server);
  const { record } = await pushChange(worker, worker, { displayName: 'Lee Chen' });
  assert.equal(record.displayName, 'Lee Chen');
});

test('refuses a member who changes their own role', async () => {
  const { worker } = await createTeam(server);
  assert.equal((await pushChange(worker, worker, { role: 'admin' })).status, 403);
});

test('refuses a supervisor who deactivates a worker', async () => {
  const { supervisor, worker } = await createTeam(server);
  assert.equal((await pushChange(supervisor, worker, { active: false })).status, 403);
});

test("keeps a member's address when an admin sends another", async () => {
  const { admin, worker } = await createTeam(server);
  const { record } = await pushChange(admin, worker, { email: createEmail(), role: 'supervisor' });
  assert.equal(record.email, worker.member.email);
});

test("replaces a member's records when their sites change", async () => {
  const { admin, worker, otherSite } = await createTeam(server);
  await worker.pull();
  await pushChange(admin, worker, { siteIds: [otherSite.id] });
  const { changes, isFullResync } = await worker.pull();
  const siteIds = changes.filter(({ entity }) => entity === 'site').map(({ id }) => id);
  assert.deepEqual({ isFullResync, siteIds }, { isFullResync: true, siteIds: [otherSite.id] });
});

test('refuses an empty list of sites', async () => {
  const { admin, worker } = await createTeam(server);
  const { error } = await pushChange(admin, worker, { siteIds: [] });
  assert.deepEqual(error.details.problems, [{ path: 'siteIds', code: 'required' }]);
});

test('refuses to demote the last admin', async () => {
  const { admin } = await createTeam(server);
  const { error } = await pushChange(admin, admin, { role: 'worker' });
  assert.deepEqual(error.details.problems, LAST_ADMIN_PROBLEMS);
});

test('refuses to deactivate the last admin', async () => {
  const { admin } = await createTeam(server);
  const { error } = await pushChange(admin, admin, { active: false });
  assert.deepEqual(error.details.problems, LAST_ADMIN_PROBLEMS);
});

test('keeps one admin when two step down at once', async () => {
  const { admin } = await createTeam(server);
  const admins = [admin, await addMember(admin, { role: 'admin' })];
  const results = await Promise.all(
    admins.map((client) => pushChange(client, client, { role: 'worker' })),
  );
  assert.deepEqual(results.map(({ status }) => status).sort(), [200, 422]);
});

test('gives a deactivated member no records after a new sign-in', async () => {
  const { admin, worker } = await createTeam(server);
  await pushChange(admin, worker, { active: false });
  const newPhone = await signIn(server, worker.member.email);
  assert.equal((await newPhone.get('/sync')).body.code, 'membership_required');
});

async function reactivateWorker() {
  const { admin, worker } = await createTeam(server);
  const member = await admin.update('member', worker.member, { active: false });
  await admin.update('member', member, { active: true });
  return worker;
}

test('lets a reactivated member back in with a new sign-in', async () => {
  const { member } = await reactivateWorker();
  const newPhone = await signIn(server, member.email);
  assert.equal((await newPhone.get('/sync')).status, 200);
});

test("keeps refusing a reactivated member's earlier token", async () => {
  const worker = await reactivateWorker();
  assert.equal((await worker.get('/sync')).status, 401);
});

test('refuses to reactivate someone who joined another organization', async () => {
  const { admin, worker } = await createTeam(server);
  const member = await admin.update('member', worker.member, { active: false });
  const newPhone = await signIn(server, member.email);
  const values = { name: 'Solo', industry: 'other', timeZone: 'UTC', displayName: 'Lee' };
  await newPhone.post('/orgs', values);
  const { error } = await pushChange(admin, { member }, { active: true });
  assert.deepEqual(error.details.problems, [{ path: 'active', code: 'member_unavailable' }]);
});
