import { SIGN_IN_CODE } from '../../dev/fakeServer/accountRoutes';
import { acceptInvite, refreshSession, signOut, verifyCode } from '../../src/store/sessionThunks';
import { selectSessionStatus } from '../../src/store/slices/sessionSlice';
import { createPhone, waitUntilIdle } from '../support/createPhone';
import { createTeam } from '../support/createTeam';
import { holdNextResponse } from '../sync/support';

const EMAIL = 'noor@example.com';

async function signInInvitee() {
  const team = createTeam();
  const invite = team.addRecord('invite', { email: EMAIL, role: 'worker' });
  const phone = createPhone(team);
  await phone.start();
  await phone.dispatch(verifyCode(EMAIL, SIGN_IN_CODE));
  return { phone, acceptance: acceptInvite({ inviteId: invite.id, displayName: 'Noor Aziz' }) };
}

/** Dispatches `thunk` and holds its response. Returns a function that lets the thunk finish. */
async function startHeldRequest(phone, path, thunk) {
  const deliverResponse = holdNextResponse(phone, path);
  const completion = phone.dispatch(thunk);
  await waitUntilIdle();
  return () => {
    deliverResponse();
    return completion;
  };
}

test('an invite is accepted although a slow check for invites answers during the request', async () => {
  const { phone, acceptance } = await signInInvitee();
  const finishRefresh = await startHeldRequest(phone, '/auth/session', refreshSession());
  const finishAcceptance = await startHeldRequest(phone, '/invites/accept', acceptance);

  await finishRefresh();
  await finishAcceptance();

  expect(phone.select(selectSessionStatus)).toBe('signedIn');
});

test('a slow check for invites does not undo an accepted invite', async () => {
  const { phone, acceptance } = await signInInvitee();
  const finishRefresh = await startHeldRequest(phone, '/auth/session', refreshSession());
  await phone.dispatch(acceptance);

  await finishRefresh();

  expect(phone.select(selectSessionStatus)).toBe('signedIn');
});

test('a slow check for invites does not undo a sign-out', async () => {
  const { phone } = await signInInvitee();
  const finishRefresh = await startHeldRequest(phone, '/auth/session', refreshSession());
  await phone.dispatch(signOut());

  await finishRefresh();

  expect(phone.select(selectSessionStatus)).toBe('signedOut');
});
