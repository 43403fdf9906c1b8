/** Each thunk resolves when its result is on screen, or rejects with an error that has a `code`. */
import {
  getSession,
  postCodeRequest,
  postCodeVerification,
  postInviteAcceptance,
  postOrganization,
} from '../services/authApi';
import {
  createMemberStorage,
  eraseConfirmedData,
  eraseMemberData,
  KEYS,
} from '../sync/memberStorage';
import { eraseConfirmedPhotos } from './photoThunks';
import { openAccount, revokeRetiredTokens } from './sessionLifecycle';

// What cannot be erased stays under that member's keys, which nobody else's session reads.
async function eraseAccountData({ eraseSharedFiles, photoFiles, storage }, account, eraseData) {
  if (!account?.memberId) return;
  const memberStorage = createMemberStorage(storage, account.memberId);
  await eraseData(memberStorage).catch(() => {});
  await eraseConfirmedPhotos(photoFiles, account.memberId, memberStorage).catch(() => {});
  await eraseSharedFiles().catch(() => {});
}

/** Signs in with the response of code or passkey verification. */
export const startSession =
  ({ token, email, member, organization, invites }) =>
  async (dispatch, _getState, services) => {
    const { connection, storage } = services;
    if (member) {
      await createMemberStorage(storage, member.id).write(KEYS.profile, { member, organization });
    }
    const account = { state: 'active', token, email, memberId: member?.id ?? null };
    const { account: previousAccount } = await connection.credentials.read();
    await connection.credentials.saveAccount(account);
    // A member whose session expired never signed out, so their records are still on the phone.
    if (previousAccount?.memberId !== account.memberId) {
      await eraseAccountData(services, previousAccount, eraseConfirmedData);
    }
    dispatch(revokeRetiredTokens());
    await dispatch(openAccount(account, invites));
  };

/** Continues the current session with what `sendRequest(api)` answers about its membership. */
const updateMembership =
  (sendRequest) =>
  async (dispatch, _getState, { connection }) => {
    const { api, credentials } = connection;
    const { account: requestAccount } = await credentials.read();
    const membership = await sendRequest(api);
    const { account } = await credentials.read();
    // While the request ran, the user may have signed out, or joined by another request.
    if (!account || account.token !== requestAccount.token || account.memberId) return;
    await dispatch(startSession({ ...account, ...membership }));
  };

export const requestCode =
  (email) =>
  (_dispatch, _getState, { connection }) =>
    postCodeRequest(connection.anonymousApi, email);

export const verifyCode =
  (email, code) =>
  async (dispatch, _getState, { connection, deviceName }) => {
    const values = { email, code, deviceName };
    await dispatch(startSession(await postCodeVerification(connection.anonymousApi, values)));
  };

/** Reloads the invites, and the membership, of an account that has no organization yet. */
export const refreshSession = () => updateMembership(getSession);

/** @param {{ name: string, industry: string, timeZone: string, displayName: string }} values */
export const createOrganization = (values) =>
  updateMembership((api) => postOrganization(api, values));

/** @param {{ inviteId: string, displayName: string }} values */
export const acceptInvite = (values) =>
  updateMembership((api) => postInviteAcceptance(api, values));

/**
 * Works offline. Unsent work is kept for this member's next sign-in, unless `erasesUnsentWork`
 * is set, as after deleting the account.
 */
export const signOut =
  ({ erasesUnsentWork = false } = {}) =>
  async (dispatch, _getState, services) => {
    const { connection } = services;
    const { account } = await connection.credentials.read();
    await connection.credentials.saveAccount(null);
    connection.close();
    const eraseData = erasesUnsentWork ? eraseMemberData : eraseConfirmedData;
    await eraseAccountData(services, account, eraseData);
    await dispatch(openAccount(null));
    dispatch(revokeRetiredTokens());
  };
