import { screen } from '@testing-library/react-native';
import { buildHazard } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { fill, openTab, press, select } from '../support/userActions';

const INVITE = { email: 'noor@example.com', role: 'worker' };

async function openMembers(team = createTeam()) {
  const app = await renderApp({ team, role: 'admin' });
  await openTab('More');
  await press('Members and invites');
  return app;
}

async function fillInvite(email) {
  await press('Invite someone');
  fill('E-mail', email);
}

async function chooseOwnRole(roleLabel) {
  const team = createTeam();
  team.addMember('Noor Aziz', 'admin');
  await openMembers(team);
  await press(/Maria Santos/);
  await press(roleLabel, 'radio');
}

test('finds a member by address', async () => {
  await openMembers();
  fill('Search', 'sam@');
  expect(screen.getByText('Sam Okafor')).toBeOnTheScreen();
  expect(screen.queryByText('Lee Chen')).toBeNull();
});

test('invites someone with a role and a site', async () => {
  const team = createTeam();
  const depot = team.addRecord('site', { name: 'Harbor Depot' });
  const app = await openMembers(team);
  await fillInvite('Noor@example.com');
  await press('Supervisor', 'radio');
  await press('Only some', 'radio');
  await press(/^Sites: /);
  await press('Harbor Depot', 'checkbox');
  await press('Done');
  await press('Send invite');
  await app.waitUntilIdle();

  expect(screen.getByText('Supervisor · Harbor Depot')).toBeOnTheScreen();
  expect(team.getRecords('invite')).toMatchObject([
    { email: 'noor@example.com', role: 'supervisor', siteIds: [depot.id] },
  ]);
});

test("refuses to invite a member's address", async () => {
  await openMembers();
  await fillInvite('LEE@example.com');
  await press('Send invite');
  expect(await screen.findByText('This address already belongs to a member')).toBeOnTheScreen();
});

test('keeps an unfinished invite when the app restarts', async () => {
  const app = await openMembers();
  await fillInvite('noor@exam');
  await app.waitUntilIdle();
  await app.restart();
  await app.navigate('InviteForm');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('noor@exam');
});

test('renews an expired invite by resending it', async () => {
  const team = createTeam();
  team.addRecord('invite', INVITE, { now: '2026-12-01T15:00:00.000Z' });
  const app = await openMembers(team);
  await press(/Expired/);
  await press('Resend invite');
  await app.waitUntilIdle();
  expect(screen.getByText('Valid until Jan 27, 2027')).toBeOnTheScreen();
});

test('says when an invite expired', async () => {
  const team = createTeam();
  team.addRecord('invite', INVITE, { now: '2026-12-01T15:00:00.000Z' });
  await openMembers(team);
  await press(/Expired/);
  expect(screen.getByText('Expired on Dec 15, 2026')).toBeOnTheScreen();
});

test("asks before discarding a change to an invite's role", async () => {
  const team = createTeam();
  team.addRecord('invite', INVITE);
  await openMembers(team);
  await press(/noor@example.com/);
  await press('Supervisor', 'radio');
  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('revokes an invite', async () => {
  const team = createTeam();
  team.addRecord('invite', INVITE);
  const app = await openMembers(team);
  await press(/noor@example.com/);
  await press('Revoke invite');
  await press('Revoke');
  await app.waitUntilIdle();
  expect(team.getRecords('invite')).toEqual([]);
});

test('returns to the list after revoking an invite with an unsaved role', async () => {
  const team = createTeam();
  team.addRecord('invite', INVITE);
  await openMembers(team);
  await press(/noor@example.com/);
  await press('Supervisor', 'radio');
  await press('Revoke invite');
  await press('Revoke');
  expect(await screen.findByRole('radio', { name: 'Invited 0' })).toBeOnTheScreen();
});

test("changes a member's role", async () => {
  const app = await openMembers();
  await press(/Lee Chen/);
  await press('Supervisor', 'radio');
  await press('Save changes');
  await app.waitUntilIdle();
  expect(app.team.getRecord('member', app.team.worker.id).role).toBe('supervisor');
});

test("asks before discarding a change to a member's role", async () => {
  await openMembers();
  await press(/Lee Chen/);
  await press('Supervisor', 'radio');
  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('offers no deactivation while a change of role is unsaved', async () => {
  await openMembers();
  await press(/Lee Chen/);
  await press('Supervisor', 'radio');
  expect(screen.queryByRole('button', { name: 'Deactivate member' })).toBeNull();
});

test('warns an admin who is about to step down', async () => {
  await chooseOwnRole('Supervisor');
  expect(screen.getByText('You’ll no longer be an admin')).toBeOnTheScreen();
});

test('returns an admin who steps down to More', async () => {
  await chooseOwnRole('Supervisor');
  await press('Save changes');
  expect(await screen.findByText('Supervisor · Northline Builders')).toBeOnTheScreen();
});

test('offers the last admin no change of role', async () => {
  await openMembers();
  await press(/Admin · All sites/);
  expect(screen.getByText('You’re the only admin')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Worker' })).toBeNull();
});

test('counts the open work of a member who is about to be deactivated', async () => {
  const team = createTeam();
  const ownerId = team.worker.id;
  team.addRecord('hazard', buildHazard(team.site, { ownerId }));
  team.addRecord('hazard', buildHazard(team.site, { ownerId, status: 'closed' }));
  await openMembers(team);
  await press(/Lee Chen/);
  await press('Deactivate member');
  expect(screen.getByText('1 hazard')).toBeOnTheScreen();
});

test('deactivates a member with the chosen successor', async () => {
  const team = createTeam();
  const ownerId = team.worker.id;
  team.addRecord('hazard', buildHazard(team.site, { ownerId }));
  const app = await openMembers(team);
  await press(/Lee Chen/);
  await press('Deactivate member');

  await select('Who takes over', 'Sam Okafor');
  await press('Deactivate');
  await app.waitUntilIdle();

  expect(team.getRecord('member', ownerId)).toMatchObject({
    active: false,
    successorId: team.supervisor.id,
  });
});

test('reactivates a member', async () => {
  const team = createTeam();
  team.updateRecord('member', team.worker.id, { active: false });
  const app = await openMembers(team);
  await press('Deactivated 1', 'radio');
  await press(/Lee Chen/);
  await press('Reactivate');
  await app.waitUntilIdle();
  expect(team.getRecord('member', team.worker.id).active).toBe(true);
});

test('shows the role that reactivating would restore', async () => {
  const team = createTeam();
  team.updateRecord('member', team.supervisor.id, { active: false });
  await openMembers(team);
  await press('Deactivated 1', 'radio');
  await press(/Sam Okafor/);
  expect(screen.getByText('Supervisor')).toBeOnTheScreen();
});

test('offers a new invite for a member who deleted their account', async () => {
  const team = createTeam();
  team.updateRecord('member', team.worker.id, { active: false, userId: null });
  await openMembers(team);
  await press('Deactivated 1', 'radio');
  await press(/Lee Chen/);
  await press('Send a new invite');
  expect(screen.getByRole('button', { name: 'Send invite' })).toBeOnTheScreen();
});

test('says that nobody is deactivated', async () => {
  await openMembers();
  await press('Deactivated 0', 'radio');
  expect(screen.getByText('Nobody is deactivated')).toBeOnTheScreen();
});

test('closes the members list to an admin who is demoted', async () => {
  const app = await openMembers();
  app.team.updateRecord('member', app.member.id, { role: 'supervisor' });
  await app.sync();
  expect(screen.getByText('You don’t have access to this')).toBeOnTheScreen();
});

test('offers a supervisor no administration', async () => {
  await renderApp({ role: 'supervisor' });
  await openTab('More');
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  expect(screen.queryByText(/^(Members and invites|Organization settings)$/)).toBeNull();
});

test('warns of the open work at a site that a member is about to leave', async () => {
  const team = createTeam();
  team.addRecord('site', { name: 'Harbor Depot' });
  team.addRecord('hazard', buildHazard(team.site, { ownerId: team.worker.id }));
  await openMembers(team);
  await press(/Lee Chen/);

  await press('Only some', 'radio');
  await press(/^Sites: /);
  await press('Harbor Depot', 'checkbox');
  await press('Done');

  expect(screen.getByText('Their open work at other sites comes to you')).toBeOnTheScreen();
});
