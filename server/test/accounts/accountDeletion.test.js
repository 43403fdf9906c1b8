import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { users } from '../../src/db/schema/accounts.js';
import { jhas } from '../../src/db/schema/jhas.js';
import { buildHazard, buildJha } from '../support/payloads.js';
import { createEmail, createOrganization, createTeam, signIn } from '../support/team.js';
import { buildUpdate } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const deleteAccount = (client) => client.request('DELETE', '/account');

const findMember = async (admin, { member }) =>
  (await admin.listRecords('member')).find(({ id }) => id === member.id);

test('deletes the user', async () => {
  const { worker } = await createTeam(server);
  const { email } = worker.member;
  await deleteAccount(worker);
  const rows = await server.services.database.select().from(users).where(eq(users.email, email));
  assert.deepEqual(rows, []);
});

test("signs out the user's other devices", async () => {
  const { worker } = await createTeam(server);
  const tablet = await signIn(server, worker.member.email);
  await deleteAccount(worker);
  assert.equal((await tablet.get('/sync')).body.code, 'invalid_token');
});

test("keeps the member's name but not their address", async () => {
  const { admin, worker } = await createTeam(server);
  await deleteAccount(worker);
  const { id, displayName, email, active } = await findMember(admin, worker);
  assert.deepEqual([displayName, email, active], ['worker', `${id}@deleted.invalid`, false]);
});

test('removes the address from an organization that had deactivated the user', async () => {
  const { admin, worker } = await createTeam(server);
  await admin.update('member', worker.member, { active: false });
  await deleteAccount(await signIn(server, worker.member.email));
  assert.match((await findMember(admin, worker)).email, /@deleted\.invalid$/);
});

test('keeps submitted JHAs and deletes drafts', async () => {
  const { worker, site } = await createTeam(server);
  await worker.create('jha', buildJha(site));
  await worker.create('jha', buildJha(site, { status: 'draft' }));
  await deleteAccount(worker);
  const rows = await server.services.database
    .select({ status: jhas.status })
    .from(jhas)
    .where(eq(jhas.orgId, site.orgId));
  assert.deepEqual(rows, [{ status: 'submitted' }]);
});

test('leaves open work unassigned', async () => {
  const { admin, worker, site } = await createTeam(server);
  await admin.create('hazard', buildHazard(site, { ownerId: worker.member.id }));
  await deleteAccount(worker);
  assert.equal((await admin.listRecords('hazard'))[0].ownerId, null);
});

test('refuses to reactivate a deleted account', async () => {
  const { admin, worker } = await createTeam(server);
  await deleteAccount(worker);
  const item = buildUpdate('member', await findMember(admin, worker), { active: true });
  const { error } = await admin.push(item);
  assert.deepEqual(error.details.problems, [{ path: 'active', code: 'member_unavailable' }]);
});

test('refuses the last admin of a team', async () => {
  const { admin } = await createTeam(server);
  const { status, body } = await deleteAccount(admin);
  assert.deepEqual([status, body.code], [409, 'last_admin']);
  assert.equal((await admin.get('/sync')).status, 200);
});

test('lets the admin of an organization of one leave', async () => {
  const { admin } = await createOrganization(server);
  assert.equal((await deleteAccount(admin)).status, 204);
});

test('revokes the invites of an organization that its only member leaves', async () => {
  const { admin } = await createOrganization(server);
  const { email } = await admin.create('invite', { email: createEmail(), role: 'worker' });
  await deleteAccount(admin);
  const invitee = await signIn(server, email);
  assert.deepEqual((await invitee.get('/auth/session')).body.invites, []);
});
