import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEmail, createOrganization, createTeam, signIn } from '../support/team.js';
import { buildCreation, buildDeletion, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const buildInvite = (values) => ({ email: createEmail(), role: 'worker', ...values });

const acceptInvite = (client, invite) =>
  client.post('/invites/accept', { inviteId: invite.id, displayName: 'Noor Aziz' });

async function sendInvite(values) {
  const team = await createTeam(server);
  const invite = await team.admin.create('invite', buildInvite(values));
  return { ...team, invite, invitee: await signIn(server, invite.email) };
}

async function getMailSubjects({ email }) {
  await server.runJobs();
  return server.sentMails.filter(({ to }) => to === email).map(({ subject }) => subject);
}

test('mails an invite once', async () => {
  const { invite } = await sendInvite();
  assert.deepEqual(await getMailSubjects(invite), ['Join Northline Builders on Midrail']);
});

test('shows the invitee who invited them, and as what', async () => {
  const { invitee } = await sendInvite({ role: 'supervisor' });
  const [{ organizationName, inviterName, role }] = (await invitee.get('/auth/session')).body
    .invites;
  assert.deepEqual(
    [organizationName, inviterName, role],
    ['Northline Builders', 'Maria Santos', 'supervisor'],
  );
});

test('gives the invitee only the sites of the invite', async () => {
  const { admin, otherSite } = await createTeam(server);
  const invite = await admin.create('invite', buildInvite({ siteIds: [otherSite.id] }));
  const invitee = await signIn(server, invite.email);
  await acceptInvite(invitee, invite);
  const sites = await invitee.listRecords('site');
  assert.deepEqual(
    sites.map(({ name }) => name),
    ['Harbor Depot'],
  );
});

test('removes an accepted invite', async () => {
  const { admin, invite, invitee } = await sendInvite();
  await acceptInvite(invitee, invite);
  assert.deepEqual(await admin.listRecords('invite'), []);
});

test("refuses another address's invite", async () => {
  const { invite } = await sendInvite();
  const { body } = await acceptInvite(await signIn(server), invite);
  assert.equal(body.code, 'invite_unavailable');
});

test('refuses a revoked invite', async () => {
  const { admin, invite, invitee } = await sendInvite();
  await admin.pushAccepted(buildDeletion('invite', invite));
  assert.equal((await acceptInvite(invitee, invite)).body.code, 'invite_unavailable');
});

test('refuses an invite after 14 days', async () => {
  const { invite, invitee } = await sendInvite();
  server.clock.advance({ days: 14 });
  assert.equal((await acceptInvite(invitee, invite)).body.code, 'invite_unavailable');
});

test('renews an expired invite when it is resent', async () => {
  const { admin, invite, invitee } = await sendInvite();
  server.clock.advance({ days: 20 });
  await admin.update('invite', invite, { resentAt: server.clock.now() });
  assert.equal((await acceptInvite(invitee, invite)).status, 200);
});

test('mails an invite again when it is resent', async () => {
  const { admin, invite } = await sendInvite();
  await admin.update('invite', invite, { resentAt: server.clock.now() });
  assert.equal((await getMailSubjects(invite)).length, 2);
});

test('mails nothing more when the role of an invite changes', async () => {
  const { admin, invite } = await sendInvite();
  await admin.update('invite', invite, { role: 'supervisor' });
  assert.equal((await getMailSubjects(invite)).length, 1);
});

test('refuses a second invite to an address, whatever its letter case', async () => {
  const { admin, invite } = await sendInvite();
  const payload = buildInvite({ email: invite.email.toUpperCase() });
  const { error } = await admin.push(buildCreation('invite', payload));
  assert.deepEqual(error.details.problems, [{ path: 'email', code: 'already_invited' }]);
});

test('refuses an invite to a member', async () => {
  const { admin, worker } = await createTeam(server);
  const payload = buildInvite({ email: worker.member.email });
  const { error } = await admin.push(buildCreation('invite', payload));
  assert.deepEqual(error.details.problems, [{ path: 'email', code: 'already_member' }]);
});

test("refuses to change an invite's address", async () => {
  const { admin, invite } = await sendInvite();
  const result = await admin.push(buildUpdate('invite', invite, { email: createEmail() }));
  assert.equal(result.status, 403);
});

test('refuses an invite from a supervisor', async () => {
  const { supervisor } = await createTeam(server);
  assert.equal((await supervisor.push(buildCreation('invite', buildInvite()))).status, 403);
});

test('hides invites from supervisors', async () => {
  const { supervisor } = await sendInvite();
  assert.deepEqual(await supervisor.listRecords('invite'), []);
});

test('refuses to join a second organization', async () => {
  const { admin: outsider } = await createOrganization(server);
  const { invite } = await sendInvite({ email: outsider.member.email });
  assert.equal((await acceptInvite(outsider, invite)).body.code, 'already_member');
});

test('gives a former member their record back, with the role of the new invite', async () => {
  const { admin, worker } = await createTeam(server);
  const { id, email } = await admin.update('member', worker.member, { active: false });
  const invite = await admin.create('invite', { email, role: 'supervisor' });
  const { member } = (await acceptInvite(await signIn(server, email), invite)).body;
  assert.deepEqual([member.id, member.role, member.active], [id, 'supervisor', true]);
});

test('revokes the invite of a member who is reactivated', async () => {
  const { admin, worker } = await createTeam(server);
  const member = await admin.update('member', worker.member, { active: false });
  await admin.create('invite', buildInvite({ email: member.email }));
  await admin.update('member', member, { active: true });
  assert.deepEqual(await admin.listRecords('invite'), []);
});
