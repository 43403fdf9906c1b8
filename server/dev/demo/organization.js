import { randomUUID } from 'node:crypto';
import { addDaysToInstant } from '../../../domain/dates.js';
import { findOrCreateUser } from '../../src/modules/auth/sessionQueries.js';
import { createOrganization } from '../../src/modules/organizations/organizationService.js';
import { runWriteTransaction } from '../../src/modules/sync/WriteTransaction.js';

const DEMO_INVITE = { email: 'invited@example.com', displayName: 'Noor Aziz', role: 'worker' };

export const DEMO_LOGINS = [
  { email: 'admin@example.com', description: 'Maria Santos, admin' },
  { email: 'supervisor@example.com', description: 'Sam Okafor, supervisor' },
  { email: 'worker@example.com', description: 'Lee Chen, worker at North Yard' },
  { email: DEMO_INVITE.email, description: 'Noor Aziz, with an invite to accept' },
  { email: 'anyone-else@example.com', description: 'a new user with no organization' },
];

const SITES = {
  north: { name: 'North Yard', headcount: 34 },
  harbor: { name: 'Harbor Depot', headcount: 18 },
  mill: { name: 'Mill Street', headcount: 12 },
  workshop: { name: 'Workshop', headcount: 6 },
};

// Key: [e-mail name, display name, role, site keys or null for all sites].
const MEMBERS = {
  sam: ['supervisor', 'Sam Okafor', 'supervisor', null],
  priya: ['priya', 'Priya Nair', 'supervisor', ['harbor', 'workshop']],
  lee: ['worker', 'Lee Chen', 'worker', ['north']],
  dana: ['dana', 'Dana Ruiz', 'worker', ['north', 'mill']],
  jo: ['jo', 'Jo Petrov', 'worker', ['north']],
  marcus: ['marcus', 'Marcus Bell', 'worker', ['north', 'mill']],
  aisha: ['aisha', 'Aisha Rahman', 'worker', ['north', 'harbor']],
  tom: ['tom', 'Tom Lindqvist', 'worker', ['north', 'workshop']],
  rosa: ['rosa', 'Rosa Peñaloza', 'worker', ['north', 'harbor']],
  kenji: ['kenji', 'Kenji Watanabe', 'worker', ['harbor', 'workshop']],
};

/** Creates the demo organization and returns its `sites` and `members` by key. */
export async function createDemoOrganization(services, timeZone) {
  const createUser = async (email) => ({
    email,
    userId: (await findOrCreateUser(services.database, email, services.clock.now())).id,
  });
  const created = await createOrganization(services, await createUser(DEMO_LOGINS[0].email), {
    name: 'Northline Builders',
    industry: 'construction',
    displayName: 'Maria Santos',
    timeZone,
  });

  const sites = {};
  const members = { maria: created.member };
  await runWriteTransaction(services, created.organization.id, async (transaction) => {
    await transaction.loadRecords([created.site.id]);
    for (const [key, values] of Object.entries(SITES)) {
      const laterSite = { id: randomUUID(), createdAt: addDaysToInstant(transaction.now, 1) };
      const { id, createdAt } = key === 'north' ? created.site : laterSite;
      sites[key] = transaction.saveRecord('site', id, { ...values, timeZone, createdAt });
    }
    for (const [key, [emailName, displayName, role, siteKeys]] of Object.entries(MEMBERS)) {
      const user = await createUser(`${emailName}@example.com`);
      const siteIds = siteKeys?.map((siteKey) => sites[siteKey].id) ?? null;
      const values = { ...user, displayName, role, siteIds };
      members[key] = transaction.saveRecord('member', randomUUID(), values);
    }
  });
  return { organization: created.organization, sites, members };
}

/** Sent yesterday, so that it has not expired. */
export function addDemoInvite(timeline) {
  const invite = { ...DEMO_INVITE, siteIds: [timeline.sites.mill.id] };
  timeline.create(timeline.getInstant(-1), timeline.members.maria, 'invite', invite);
}
