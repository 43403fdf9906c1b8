import { screen } from '@testing-library/react-native';
import { createPasskeys } from '../../src/services/passkeys';
import { signOut } from '../../src/store/sessionThunks';
import { createRecord } from '../../src/store/slices/recordsSlice';
import { buildHazard } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';

function createPasskeyServices(error) {
  const runCeremony = () => (error ? Promise.reject(error) : Promise.resolve({ id: 'passkey-1' }));
  const library = { isSupported: () => true, create: runCeremony, get: runCeremony };
  return { passkeys: createPasskeys(library) };
}

async function openProfile(options) {
  const app = await renderApp({ role: 'worker', services: createPasskeyServices(), ...options });
  await app.navigate('Profile');
  await app.waitUntilIdle();
  return app;
}

async function pressPasskeySignIn(error) {
  const app = await renderApp({ member: null, services: createPasskeyServices(error) });
  await press('Use a passkey');
  await app.waitUntilIdle();
  return app;
}

async function deleteAccount() {
  const app = await openProfile();
  await press('Delete account');
  await press('Delete for good');
  await screen.findByLabelText('Work e-mail');
  return app;
}

test("changes the member's name", async () => {
  const app = await openProfile();
  await press('Change name');
  fill('Your name', 'Lee Chen-Ortiz');
  await press('Save name');
  await app.waitUntilIdle();
  expect(app.team.getRecord('member', app.member.id).displayName).toBe('Lee Chen-Ortiz');
});

test('signs in with a passkey added on the profile', async () => {
  const app = await openProfile();
  await press('Add a passkey');
  await screen.findByText('Added Jan 13, 2027');
  await app.dispatch(signOut());
  await press('Use a passkey');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('removes a passkey', async () => {
  await openProfile();
  await press('Add a passkey');
  await press('Remove passkey: Pixel 9');
  await press('Remove');
  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});

test.each([
  ['iOS', { code: 'ERR_USER_CANCELLED', message: 'User cancelled the passkey interaction' }],
  ['Android', { code: 'Passkey Get', message: 'UserCancelled' }],
])('shows no error when the passkey prompt is cancelled on %s', async (_platform, error) => {
  const { team } = await pressPasskeySignIn(error);
  expect(team.server.requests.map(({ path }) => path)).toEqual(['/auth/passkey/assert/options']);
  expect(screen.queryByText(/passkey (didn’t|wasn’t)/)).toBeNull();
});

test('says when the phone has no passkey', async () => {
  await pressPasskeySignIn({ code: 'Passkey Get', message: 'NoCredentials' });
  expect(screen.getByText(/This phone has no Midrail passkey/)).toBeOnTheScreen();
});

test('says when the server does not accept the passkey', async () => {
  await pressPasskeySignIn();
  expect(screen.getByText(/That passkey wasn’t accepted/)).toBeOnTheScreen();
});

test('offers no passkey on a phone that does not support them', async () => {
  await renderApp({ member: null });
  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use a passkey' })).toBeNull();
});

test('needs a connection to add a passkey', async () => {
  const app = await openProfile();
  await app.goOffline();
  expect(screen.getByRole('button', { name: 'Add a passkey' })).toBeDisabled();
});

test('shows no error for lists that were never loaded while offline', async () => {
  const app = await renderApp();
  await app.goOffline();
  await app.navigate('Profile');
  expect(await screen.findAllByText('Listed when you’re back online.')).toHaveLength(2);
});

test('signs out another device', async () => {
  const team = createTeam();
  const tabletToken = team.server.createToken(team.worker.email);
  const app = await openProfile({ team });
  await press('Sign out Unknown device');
  await press('Sign it out');
  await app.waitUntilIdle();
  expect(team.server.emailByToken.has(tabletToken)).toBe(false);
  expect(screen.queryByRole('button', { name: 'Sign out Unknown device' })).toBeNull();
});

test('deletes the account on the server', async () => {
  const app = await deleteAccount();
  expect(app.team.getRecord('member', app.member.id).userId).toBeNull();
});

test("erases a deleted account's data from the phone", async () => {
  const app = await deleteAccount();
  const keys = await app.phone.services.storage.getAllKeys();
  expect(keys.filter((key) => key.includes(app.member.id))).toEqual([]);
});

test('refuses to delete an account that has unsent records', async () => {
  const app = await openProfile();
  await app.goOffline();
  const { createId } = app.phone.services;
  await app.dispatch(createRecord('hazard', createId(), buildHazard(app.team.site)));
  await press('Delete account');
  expect(await screen.findByText('Send or discard 1 unsent record first.')).toBeOnTheScreen();
});

test("refuses to delete the account of a team's last admin", async () => {
  await openProfile({ role: 'admin' });
  await press('Delete account');
  expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
});
