import { randomUUID } from 'node:crypto';
import { startSession } from '../../src/modules/auth/sessionService.js';
import { TestClient } from './TestClient.js';

export const createEmail = () => `${randomUUID()}@example.com`;

/** Returns a client for a new session of `email`, skipping the one-time code. */
export async function signIn(server, email = createEmail()) {
  return new TestClient(server, await startSession(server.services, { email }));
}

/** Creates an organization with one site in Chicago and returns its admin's client. */
export async function createOrganization(server, values = {}) {
  const admin = await signIn(server);
  const { body } = await admin.post('/orgs', {
    name: 'Northline Builders',
    industry: 'construction',
    timeZone: 'America/Chicago',
    displayName: 'Maria Santos',
    ...values,
  });
  admin.member = body.member;
  return { organization: body.organization, site: body.site, admin };
}

/** Invites a member, accepts the invite and returns their client. */
export async function addMember(
  admin,
  { role = 'worker', siteIds = null, displayName = role } = {},
) {
  const invite = await admin.create('invite', { email: createEmail(), role, siteIds });
  const client = await signIn(admin.server, invite.email);
  const { body } = await client.post('/invites/accept', { inviteId: invite.id, displayName });
  client.member = body.member;
  return client;
}

/** Creates an organization with two sites. `supervisor` and `worker` belong to `site` only. */
export async function createTeam(server) {
  const { organization, site, admin } = await createOrganization(server);
  const otherSite = await admin.create('site', { name: 'Harbor Depot', timeZone: site.timeZone });
  const supervisor = await addMember(admin, { role: 'supervisor', siteIds: [site.id] });
  const worker = await addMember(admin, { siteIds: [site.id] });
  return { organization, site, otherSite, admin, supervisor, worker };
}
