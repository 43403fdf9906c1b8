import { addMember, createOrganization, createTeam, signIn } from '../support/team.js';
import { TestClient } from '../support/TestClient.js';

/** `author` and `worker` are workers of one site; `author` wrote the record under test. */
export const ACTOR_NAMES = [
  'anonymous',
  'deactivated',
  'nonMember',
  'otherOrganizationAdmin',
  'otherSiteSupervisor',
  'worker',
  'author',
  'supervisor',
  'admin',
];

export const NOBODY = [];
export const ADMINS = ['admin'];
export const SITE_SUPERVISORS = ['supervisor', ...ADMINS];
export const ALL_SUPERVISORS = ['otherSiteSupervisor', ...SITE_SUPERVISORS];
export const SITE_MEMBERS = ['worker', 'author', ...SITE_SUPERVISORS];
export const ALL_MEMBERS = ['otherSiteSupervisor', ...SITE_MEMBERS];

/** Returns a team that also has a client for each of ACTOR_NAMES. */
export async function createActors(server) {
  const team = await createTeam(server);
  const { admin, site, otherSite } = team;
  const deactivated = await addMember(admin, { role: 'admin' });
  await admin.update('member', deactivated.member, { active: false });
  return {
    ...team,
    deactivated,
    anonymous: new TestClient(server),
    nonMember: await signIn(server),
    otherOrganizationAdmin: (await createOrganization(server)).admin,
    otherSiteSupervisor: await addMember(admin, { role: 'supervisor', siteIds: [otherSite.id] }),
    author: await addMember(admin, { siteIds: [site.id] }),
  };
}

export const mapActors = (getValue) =>
  Object.fromEntries(ACTOR_NAMES.map((name) => [name, getValue(name)]));

/** Runs `operation` for one actor at a time and returns its results by actor name. */
export async function runAsEachActor(actors, operation) {
  const results = {};
  for (const name of ACTOR_NAMES) results[name] = await operation(actors[name], name);
  return results;
}
