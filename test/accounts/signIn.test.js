import { screen } from '@testing-library/react-native';
import { SIGN_IN_CODE } from '../../dev/fakeServer/accountRoutes';
import { ApiError } from '../../domain/errors';
import { createRecord } from '../../src/store/slices/recordsSlice';
import { buildHazard, buildIncident } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { fill, openTab, press } from '../support/userActions';

const UNREACHABLE_MESSAGE = 'Can’t reach the server. Check your connection and try again.';

const renderSignedOutApp = (team) => renderApp({ team, member: null });
const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });

async function requestCode(email) {
  fill('Work e-mail', email);
  await press('Send me a code');
  await screen.findByText('Check your e-mail');
}

async function signIn(app, email) {
  await requestCode(email);
  fill('Six-digit code', SIGN_IN_CODE);
  await app.waitUntilIdle();
}

async function queueRecordOffline(app, entity, values) {
  await app.goOffline();
  await app.dispatch(createRecord(entity, app.phone.services.createId(), values));
}

async function deactivateWithUnsentIncident() {
  const app = await renderApp({ role: 'worker' });
  const incident = buildIncident(app.team.site, { description: 'A pallet fell in bay 4' });
  await queueRecordOffline(app, 'incident', incident);
  app.team.updateRecord('member', app.member.id, { active: false });
  await app.goOnline();
  await screen.findByText('Your account was deactivated');
  return app;
}

test('signs a member in on the sixth digit of the code', async () => {
  const app = await renderSignedOutApp();
  await signIn(app, ' Lee@Example.com');
  expect(await findHomeTab()).toBeOnTheScreen();
});

test('takes the digits out of a pasted code', async () => {
  await renderSignedOutApp();
  await requestCode('lee@example.com');
  fill('Six-digit code', 'Code: 123 456');
  expect(await findHomeTab()).toBeOnTheScreen();
});

test('asks for a valid address before it calls the server', async () => {
  const { team } = await renderSignedOutApp();
  fill('Work e-mail', 'lee');
  await press('Send me a code');
  expect(screen.getByText('Enter an e-mail address, such as name@company.com')).toBeOnTheScreen();
  expect(team.server.requests).toEqual([]);
});

test('says that a code is wrong and clears it', async () => {
  await renderSignedOutApp();
  await requestCode('lee@example.com');
  fill('Six-digit code', '000000');
  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('says that the server is unreachable when asking for a code', async () => {
  const app = await renderSignedOutApp();
  await app.goOffline();
  fill('Work e-mail', 'lee@example.com');
  await press('Send me a code');
  expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
});

test('keeps the code for another try when the server is unreachable', async () => {
  const app = await renderSignedOutApp();
  await requestCode('lee@example.com');
  await app.goOffline();
  fill('Six-digit code', SIGN_IN_CODE);
  await screen.findByText(UNREACHABLE_MESSAGE);
  await app.goOnline();
  await press('Sign in');
  expect(await findHomeTab()).toBeOnTheScreen();
});

test('says when too many codes were asked for', async () => {
  const { team } = await renderSignedOutApp();
  team.server.setRoute('POST /auth/code/request', () => {
    throw new ApiError('rate_limited', 'codeRequestsPerEmail exceeds 5');
  });
  fill('Work e-mail', 'lee@example.com');
  await press('Send me a code');
  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
});

test('offers a new code after 30 seconds', async () => {
  const app = await renderSignedOutApp();
  await requestCode('lee@example.com');
  expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  await app.advanceTime(30_000);
  await press('Send a new code');
  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
});

test('names each missing detail of a new organization', async () => {
  const app = await renderSignedOutApp();
  await signIn(app, 'noor@example.com');
  await press('Create an organization');
  await press('Create organization');
  expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
  expect(screen.getByText('Enter the organization’s name')).toBeOnTheScreen();
  expect(screen.getByText('Choose an industry')).toBeOnTheScreen();
});

test('joins an organization by accepting its invite', async () => {
  const team = createTeam();
  team.addRecord('invite', { email: 'noor@example.com', role: 'supervisor' });
  const app = await renderSignedOutApp(team);
  await signIn(app, 'noor@example.com');
  await press('Join Northline Builders');
  fill('Your name', 'Noor Aziz');
  await press('Accept invite');
  await openTab('More');
  expect(await screen.findByText('Supervisor · Northline Builders')).toBeOnTheScreen();
});

test('asks before discarding the name typed for an invite', async () => {
  const team = createTeam();
  team.addRecord('invite', { email: 'noor@example.com', role: 'worker' });
  await signIn(await renderSignedOutApp(team), 'noor@example.com');
  await press('Join Northline Builders');
  fill('Your name', 'Noor Aziz');
  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('says when another check finds no invite', async () => {
  await signIn(await renderSignedOutApp(), 'noor@example.com');
  await press('Check again');
  expect(await screen.findByText('Still no invite')).toBeOnTheScreen();
});

test('finds an invite that was sent after signing in', async () => {
  const app = await renderSignedOutApp();
  await signIn(app, 'noor@example.com');
  app.team.addRecord('invite', { email: 'noor@example.com', role: 'worker' });
  await press('Check again');
  expect(await screen.findByText('Worker · Invited by Maria Santos')).toBeOnTheScreen();
});

test('says so when a user without an organization cannot be signed out', async () => {
  const app = await renderSignedOutApp();
  await signIn(app, 'noor@example.com');
  app.phone.services.secureStore.setItem = () =>
    Promise.reject(new Error('The keychain is locked'));

  await press('Sign out');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

test('sends unsent work after signing in again on a refused token', async () => {
  const app = await renderApp({ role: 'worker' });
  await queueRecordOffline(app, 'hazard', buildHazard(app.team.site, { title: 'Loose rail' }));
  app.team.server.emailByToken.clear();
  await app.goOnline();
  await screen.findByText('Sign in again to continue');

  await signIn(app, 'lee@example.com');
  await app.waitUntilIdle();

  expect(app.team.getRecords('hazard')).toMatchObject([{ title: 'Loose rail' }]);
});

test("offers to share a deactivated member's unsent records", async () => {
  const app = await deactivateWithUnsentIncident();

  await press('Share unsent records');

  expect(app.phone.services.shareText).toHaveBeenCalledWith({
    title: 'Unsent Midrail records from lee@example.com',
    message: expect.stringMatching(/^INCIDENT\n.*Description: A pallet fell in bay 4/s),
  });
});

test('asks before a deactivated member signs out with unsent records', async () => {
  await deactivateWithUnsentIncident();
  await press('Sign out');
  expect(screen.getByText('Sign out and leave 1 unsent record?')).toBeOnTheScreen();
});

test('returns a deactivated member to sign-in', async () => {
  const app = await renderApp({ role: 'worker' });
  app.team.updateRecord('member', app.member.id, { active: false });
  await app.sync();
  await screen.findByText('Your account was deactivated');
  await press('Sign out');
  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
});
