import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOrganization, createTeam, signIn } from '../support/team.js';
import { buildUpdate } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const VALUES = {
  name: 'Lee Roofing',
  industry: 'construction',
  timeZone: 'America/Denver',
  displayName: 'Lee Chen',
};

test('creates an organization with its first site and admin', async () => {
  const client = await signIn(server);
  const { organization, member, site } = (await client.post('/orgs', VALUES)).body;
  assert.deepEqual(
    [organization.name, member.role, member.displayName, site.name, site.timeZone],
    ['Lee Roofing', 'admin', 'Lee Chen', 'Main site', 'America/Denver'],
  );
});

test('creates one organization from simultaneous requests', async () => {
  const client = await signIn(server);
  const responses = await Promise.all([client.post('/orgs', VALUES), client.post('/orgs', VALUES)]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('refuses an unknown time zone', async () => {
  const client = await signIn(server);
  const { body } = await client.post('/orgs', { ...VALUES, timeZone: 'Mars/Olympus' });
  assert.deepEqual(body.details.problems, [{ path: 'timeZone', code: 'unknown_time_zone' }]);
});

test('refuses a name of spaces', async () => {
  const client = await signIn(server);
  const { body } = await client.post('/orgs', { ...VALUES, name: '  ' });
  assert.deepEqual(body.details.problems, [{ path: 'name', code: 'required' }]);
});

test('refuses to sync for a user with no organization', async () => {
  const client = await signIn(server);
  assert.equal((await client.get('/sync')).body.code, 'membership_required');
});

test('opens the same organization on a second device', async () => {
  const { admin, organization } = await createOrganization(server);
  const tablet = await signIn(server, admin.member.email);
  assert.equal((await tablet.get('/auth/session')).body.organization.id, organization.id);
});

test("sends an admin's new organization name to the members", async () => {
  const { admin, worker, organization } = await createTeam(server);
  await admin.update('organization', organization, { name: 'Northline Group' });
  assert.equal((await worker.listRecords('organization'))[0].name, 'Northline Group');
});

test('refuses an organization change from a supervisor', async () => {
  const { supervisor, organization } = await createTeam(server);
  const result = await supervisor.push(buildUpdate('organization', organization, { name: 'Mine' }));
  assert.equal(result.status, 403);
});
