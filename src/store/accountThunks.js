import { deleteUser, postPasskeyOptions, postPasskeyResult } from '../services/accountApi';
import { signOut, startSession } from './sessionThunks';

/** Resolves with the server's answer, or with null if the user cancels. */
async function runPasskeyCeremony(api, ceremony, askForCredential, deviceName) {
  const options = await postPasskeyOptions(api, ceremony);
  const credential = await askForCredential(options);
  if (!credential) return null;
  return postPasskeyResult(api, ceremony, { challenge: options.challenge, credential, deviceName });
}

/** Resolves with the new passkey, or with null if the user cancels. */
export const addPasskey =
  () =>
  (_dispatch, _getState, { connection, deviceName, passkeys }) =>
    runPasskeyCeremony(connection.api, 'register', passkeys.createCredential, deviceName);

export const signInWithPasskey =
  () =>
  async (dispatch, _getState, { connection, deviceName, passkeys }) => {
    const api = connection.anonymousApi;
    const account = await runPasskeyCeremony(api, 'assert', passkeys.getCredential, deviceName);
    if (account) await dispatch(startSession(account));
  };

export const deleteAccount =
  () =>
  async (dispatch, _getState, { connection }) => {
    await deleteUser(connection.api);
    await dispatch(signOut({ erasesUnsentWork: true }));
  };
