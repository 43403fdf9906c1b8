import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { importLines, listActions, listProblems, postImport } from '../support/imports.js';
import { buildIncident } from '../support/payloads.js';
import { createEmail, createTeam } from '../support/team.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let site, otherSite, admin, supervisor, worker;

beforeEach(async () => ({ site, otherSite, admin, supervisor, worker } = await createTeam(server)));

const importMembers = (lines, options) => importLines(admin, 'member', lines, options);
const getMember = async ({ member }) =>
  (await admin.listRecords('member')).find(({ id }) => id === member.id);

test('invites a new person with their role and sites', async () => {
  await importMembers([
    'First Name,Last Name,Email Address,Role,Sites',
    `Rosa,Peña,Rosa@Example.com,SUPERVISOR,"harbor depot, ${site.name}"`,
  ]);

  const [{ email, displayName, role, siteIds }] = await admin.listRecords('invite');
  assert.deepEqual(
    [email, displayName, role, siteIds],
    ['rosa@example.com', 'Rosa Peña', 'supervisor', [otherSite.id, site.id]],
  );
});

test('sends one invite mail however often the roster is previewed and imported', async () => {
  const email = createEmail();

  await importMembers(['E-mail', email], { isDryRun: true });
  await importMembers(['E-mail', email]);
  await importMembers(['E-mail,Role', `${email},Supervisor`]);
  await server.runJobs();

  assert.equal(server.sentMails.filter(({ to }) => to === email).length, 1);
});

test('updates an existing member instead of inviting them', async () => {
  await importMembers(['E-mail,Role,Sites', `${worker.member.email},Supervisor,All sites`]);

  const { role, siteIds } = await getMember(worker);
  assert.deepEqual([role, siteIds], ['supervisor', null]);
  assert.deepEqual(await admin.listRecords('invite'), []);
});

test('keeps the role and sites of a member whose cells are blank', async () => {
  const report = await importMembers(['E-mail,Role,Sites', `${supervisor.member.email},,`]);

  assert.deepEqual(listActions(report), ['unchanged']);
});

test('never changes the address of a member with the same name', async () => {
  await importMembers(['Name,E-mail', `${worker.member.displayName},new@example.com`]);

  assert.equal((await getMember(worker)).email, worker.member.email);
});

test('refuses to demote the last admin, even when the file invites another', async () => {
  const report = await importMembers([
    'E-mail,Role',
    `${admin.member.email},Worker`,
    'new@example.com,Admin',
  ]);

  assert.deepEqual(listProblems(report), [[2, 'last_admin']]);
  assert.equal((await getMember(admin)).role, 'admin');
});

test('demotes an admin when a later row promotes another member', async () => {
  const report = await importMembers([
    'E-mail,Role',
    `${admin.member.email},Worker`,
    `${supervisor.member.email},Admin`,
  ]);

  assert.deepEqual(listActions(report), ['update', 'update']);
});

test('does not invite a deactivated member again', async () => {
  await admin.update('member', worker.member, { active: false });

  const report = await importMembers(['E-mail', worker.member.email]);

  assert.deepEqual(listProblems(report), [[2, 'deactivated_member']]);
});

for (const [description, line, problem] of [
  [
    'an unknown role',
    'a@example.com,Foreman,',
    { code: 'unknown_role', column: 'Role', value: 'Foreman' },
  ],
  [
    'an unknown site',
    'b@example.com,,Harbor Depot; Nowhere',
    { code: 'unknown_site', column: 'Sites', value: 'Nowhere' },
  ],
  [
    'a malformed address',
    'c at example.com,,',
    { code: 'invalid_email', column: 'E-mail', value: 'c at example.com' },
  ],
]) {
  test(`refuses ${description}, with its column and value`, async () => {
    const { errors } = await importMembers(['E-mail,Role,Sites', line]);

    assert.deepEqual(errors[0].problems, [problem]);
  });
}

test('notifies of an incident before it sends the invites that were queued earlier', async () => {
  await importMembers(['E-mail', ...Array.from({ length: 20 }, createEmail)]);
  await worker.create('incident', buildIncident(site));
  server.sentMails.length = 0;

  await server.runJobs();

  const subjects = server.sentMails.map(({ subject }) => subject);
  assert.match(subjects[0], /incident/i);
  assert.match(subjects.at(-1), /^Join /);
});

test('sends an expired invite again', async () => {
  const email = createEmail();
  await importMembers(['E-mail', email]);
  await server.runJobs();
  server.clock.advance({ days: 20 });

  await importMembers(['E-mail', email]);
  await server.runJobs();

  assert.equal(server.sentMails.filter(({ to }) => to === email).length, 2);
});

test('reads a roster that Excel saved as Unicode Text', async () => {
  const text = '\ufeffName\tE-mail\r\nRosa Peña\trosa@example.com\r\n';

  await postImport(admin, 'member', Buffer.from(text, 'utf16le'));

  assert.equal((await admin.listRecords('invite'))[0].displayName, 'Rosa Peña');
});
