/** Opens and closes the account that the phone is signed in to. Screens use sessionThunks.js. */
import { createApiClient } from '../services/apiClient';
import { postSignOut } from '../services/authApi';
import {
  createMemberStorage,
  eraseConfirmedData,
  KEYS,
  readUnsentWork,
} from '../sync/memberStorage';
import { startSyncTriggers } from '../sync/startSyncTriggers';
import { eraseConfirmedPhotos } from './photoThunks';
import { readCache } from './slices/cacheSlice';
import { sessionChanged } from './slices/sessionSlice';
import { connectivityChanged, syncStateChanged } from './slices/syncSlice';

const ACCOUNT_STATE_BY_ERROR_CODE = { invalid_token: 'expired', member_deactivated: 'deactivated' };

const showSession = (session) => sessionChanged({ session });

const showDeactivation =
  ({ email, memberId }) =>
  async (dispatch, _getState, { eraseSharedFiles, photoFiles, storage }) => {
    const memberStorage = createMemberStorage(storage, memberId);
    await eraseConfirmedData(memberStorage);
    await eraseConfirmedPhotos(photoFiles, memberId, memberStorage);
    await eraseSharedFiles();
    const unsentWork = await readUnsentWork(memberStorage, await memberStorage.listKeys());
    dispatch(showSession({ status: 'deactivated', email, unsentWork }));
  };

const handleRequestError =
  (account, error) =>
  async (dispatch, _getState, { connection }) => {
    const state = ACCOUNT_STATE_BY_ERROR_CODE[error.code];
    if (!state) return;
    connection.close();
    const refusedAccount = { ...account, state, token: null };
    // If this write fails, the next start gets the same answer from the server.
    await connection.credentials.saveAccount(refusedAccount).catch(() => {});
    await dispatch(openAccount(refusedAccount));
  };

const openMember =
  ({ email, memberId }) =>
  async (dispatch, _getState, { connection, storage }) => {
    const profile = await createMemberStorage(storage, memberId).read(KEYS.profile);
    // The iOS keychain outlives an uninstall, but the member's data does not.
    if (!profile) {
      connection.close();
      await connection.credentials.saveAccount(null);
      dispatch(showSession({ status: 'signedOut' }));
      return;
    }
    await connection.openEngine(profile.member, (state) => dispatch(syncStateChanged(state)));
    const { engine, memberStorage } = connection;
    const cache = await readCache(memberStorage);
    dispatch(
      sessionChanged({
        session: { status: 'signedIn', email, organization: profile.organization },
        syncState: engine.getState(),
        drafts: engine.storedDrafts,
        cache,
      }),
    );
    connection.startSyncing();
  };

/** Shows the state of `account`, from credentialStore.js. It never needs the network. */
export const openAccount =
  (account, invites = []) =>
  async (dispatch, _getState, { connection }) => {
    connection.close();
    const email = account?.email ?? null;
    try {
      if (!account) return dispatch(showSession({ status: 'signedOut' }));
      if (account.state === 'expired') return dispatch(showSession({ status: 'expired', email }));
      if (account.state === 'deactivated') return await dispatch(showDeactivation(account));
      connection.authorize(account.token, (error) => dispatch(handleRequestError(account, error)));
      if (account.memberId) return await dispatch(openMember(account));
      return dispatch(showSession({ status: 'needsOrganization', email, invites }));
    } catch {
      connection.close();
      return dispatch(showSession({ status: 'unreadable', email }));
    }
  };

export const restoreSession =
  () =>
  (dispatch, _getState, { connection }) =>
    connection.credentials.read().then(
      ({ account }) => dispatch(openAccount(account)),
      () => dispatch(showSession({ status: 'unreadable' })),
    );

/** Revokes the tokens of earlier sign-outs, which also ends their push notifications. */
export const revokeRetiredTokens = () => async (_dispatch, _getState, services) => {
  const { credentials } = services.connection;
  try {
    for (const token of (await credentials.read()).retiredTokens) {
      await postSignOut(createApiClient({ ...services, token })).catch((error) => {
        if (error.status !== 401) throw error;
      });
      await credentials.forgetToken(token);
    }
  } catch {
    // The tokens stay stored, and the next trigger tries again.
  }
};

/** Restores the session and starts the background work. Returns a function that stops it. */
export const startApp = () => (dispatch, _getState, services) => {
  const unsubscribe = services.network.subscribe((isOnline) =>
    dispatch(connectivityChanged(isOnline)),
  );
  const stopRevoking = startSyncTriggers(services, () => dispatch(revokeRetiredTokens()));
  dispatch(restoreSession());
  return () => {
    unsubscribe();
    stopRevoking();
    services.connection.close();
  };
};
