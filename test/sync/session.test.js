import { SIGN_IN_CODE } from '../../dev/fakeServer/accountRoutes';
import {
  acceptInvite,
  createOrganization,
  signOut,
  verifyCode,
} from '../../src/store/sessionThunks';
import { saveCachedValue, selectCachedValue } from '../../src/store/slices/cacheSlice';
import { saveDraft, selectDrafts } from '../../src/store/slices/draftsSlice';
import { createRecord, selectMember } from '../../src/store/slices/recordsSlice';
import { selectSession } from '../../src/store/slices/sessionSlice';
import { selectCurrentSite } from '../../src/store/slices/sitesSlice';
import { buildHazard, buildIncident, buildJha, buildStep } from '../support/builders';
import { createPhone, startPhone } from '../support/createPhone';
import { createTeam } from '../support/createTeam';
import { createId, getTitles, holdNextResponse } from './support';

let team;

beforeEach(() => {
  team = createTeam();
});

const saveHazard = (phone, title) =>
  phone.dispatch(createRecord('hazard', createId(), buildHazard(team.site, { title })));

const getStatus = (phone) => phone.select(selectSession).status;

async function readAllStorage({ services: { storage } }) {
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}

test('a wrong code is rejected and leaves the phone signed out', async () => {
  const phone = createPhone(team);
  await phone.start();

  const signIn = phone.dispatch(verifyCode(team.worker.email, '000000'));

  await expect(signIn).rejects.toMatchObject({ code: 'invalid_code' });
  expect(getStatus(phone)).toBe('signedOut');
});

test('a new user who creates an organization becomes its admin, with a site', async () => {
  const phone = await startPhone(team, { email: 'new@example.com' });
  const values = { name: 'Solo', industry: 'construction', timeZone: 'UTC', displayName: 'Ana' };

  await phone.dispatch(createOrganization(values));

  expect(phone.select(selectMember)).toMatchObject({ displayName: 'Ana', role: 'admin' });
  expect(phone.select(selectCurrentSite).name).toBe('Main site');
});

test('an invited user joins with the role of the invite', async () => {
  team.addRecord('invite', { email: 'new@example.com', role: 'supervisor' });
  const phone = await startPhone(team, { email: 'new@example.com' });
  const [invite] = phone.select(selectSession).invites;

  await phone.dispatch(acceptInvite({ inviteId: invite.id, displayName: 'Ana' }));

  expect(phone.select(selectMember).role).toBe('supervisor');
});

test('keeps the token out of AsyncStorage', async () => {
  const phone = await startPhone(team, team.worker);

  const [token] = team.server.emailByToken.keys();

  expect(await readAllStorage(phone)).not.toContain(token);
});

test('three records pending at sign-out are sent after the next sign-in', async () => {
  const phone = await startPhone(team, team.worker);
  await phone.setOnline(false);
  for (const title of ['A', 'B', 'C']) await saveHazard(phone, title);
  await phone.dispatch(signOut());
  await phone.setOnline(true);

  await phone.signIn(team.worker);

  expect(getTitles(team.getRecords('hazard'))).toEqual(['A', 'B', 'C']);
});

test('a refused token pauses for sign-in and keeps every step of a JHA', async () => {
  const phone = await startPhone(team, team.worker);
  const steps = ['Set up', 'Climb', 'Repair'].map((description) => buildStep(description));
  await phone.dispatch(saveDraft('jha', createId(), buildJha(team.site, { steps })));
  team.server.emailByToken.clear();

  await phone.sync();
  expect(phone.select(selectSession)).toMatchObject({
    status: 'expired',
    email: 'lee@example.com',
  });
  await phone.signIn(team.worker);

  expect(phone.select(selectDrafts)[0].values.steps).toEqual(steps);
});

test('a record whose push met a refused token is sent after sign-in', async () => {
  const phone = await startPhone(team, team.worker);
  team.server.emailByToken.clear();
  await saveHazard(phone, 'A');
  await phone.start();

  await phone.dispatch(verifyCode(team.worker.email, SIGN_IN_CODE));

  expect(getTitles(team.getRecords('hazard'))).toEqual(['A']);
});

test('each record keeps its author when two members share a phone', async () => {
  const phone = await startPhone(team, team.worker);
  await phone.setOnline(false);
  await saveHazard(phone, 'By the worker');
  await phone.dispatch(signOut());
  await phone.setOnline(true);

  await phone.signIn(team.supervisor);
  await saveHazard(phone, 'By the supervisor');
  await phone.dispatch(signOut());
  await phone.signIn(team.worker);

  expect(team.getRecords('hazard')).toMatchObject([
    { title: 'By the supervisor', reporterId: team.supervisor.id },
    { title: 'By the worker', reporterId: team.worker.id },
  ]);
});

test("the next member sees none of the previous one's unsent work, drafts or reports", async () => {
  const phone = await startPhone(team, team.admin);
  await phone.setOnline(false);
  await saveHazard(phone, 'Unsent');
  await phone.dispatch(saveDraft('hazard', createId(), { title: 'Draft' }));
  await phone.dispatch(saveCachedValue('insights', { incidentCount: 3 }));
  await phone.dispatch(signOut());
  await phone.setOnline(true);

  await phone.signIn(team.worker);

  expect(phone.getRecords('hazard')).toEqual([]);
  expect(phone.select(selectDrafts)).toEqual([]);
  expect(phone.select(selectCachedValue, 'insights')).toBeUndefined();
});

test("an admin's pull that completes after a worker signs in reaches nothing", async () => {
  const phone = await startPhone(team, team.admin);
  team.addRecord('incident', buildIncident(team.site, { description: 'Admins only' }));
  const deliverPull = holdNextResponse(phone, '/sync');
  const adminSync = phone.sync();
  await phone.advanceTime(0);
  await phone.dispatch(signOut());
  await phone.signIn(team.worker);

  deliverPull();
  await adminSync;

  expect(phone.getRecords('incident')).toEqual([]);
  expect(await readAllStorage(phone)).not.toContain('Admins only');
});

test("signing out erases the member's records from the phone", async () => {
  team.addRecord('incident', buildIncident(team.site, { description: 'Admins only' }));
  const phone = await startPhone(team, team.admin);

  await phone.dispatch(signOut());

  expect(await readAllStorage(phone)).not.toContain('Admins only');
});

test("another member's sign-in erases the records of an expired session", async () => {
  team.addRecord('incident', buildIncident(team.site, { description: 'Admins only' }));
  const phone = await startPhone(team, team.admin);
  team.server.emailByToken.clear();
  await phone.sync();

  await phone.signIn(team.worker);

  expect(await readAllStorage(phone)).not.toContain('Admins only');
});

test('an offline sign-out revokes the token after a restart and a reconnect', async () => {
  const phone = await startPhone(team, team.supervisor);
  await phone.setOnline(false);
  await phone.dispatch(signOut());
  await phone.start();
  expect(team.server.emailByToken.size).toBe(1);

  await phone.setOnline(true);

  expect(team.server.emailByToken.size).toBe(0);
});

test("a deactivated member's phone erases its records and keeps the unsent ones", async () => {
  team.addRecord('hazard', buildHazard(team.site, { title: 'Confirmed' }));
  const phone = await startPhone(team, team.worker);
  team.updateRecord('member', team.worker.id, { active: false });

  await saveHazard(phone, 'Unsent');
  await phone.start();

  expect(phone.select(selectSession)).toMatchObject({
    status: 'deactivated',
    unsentWork: { items: [{ payload: { title: 'Unsent' } }] },
  });
  expect(await readAllStorage(phone)).not.toContain('Confirmed');
});

test('a token that outlived an uninstall does not sign anyone in', async () => {
  const { secureStore } = (await startPhone(team, team.worker)).services;
  const reinstalledPhone = createPhone(team, { secureStore });

  await reinstalledPhone.start();

  expect(getStatus(reinstalledPhone)).toBe('signedOut');
});
