const STORAGE_KEY = 'credentials';

/**
 * @typedef {object} Account
 * @property {'active' | 'expired' | 'deactivated'} state
 * @property {string | null} token
 * @property {string} email
 * @property {string | null} memberId
 */

/**
 * Keeps the signed-in account and the tokens that await revocation in one secure value, so that a
 * token can never be paired with another member's data.
 */
export function createCredentialStore(secureStore) {
  let lastUpdate = Promise.resolve();

  /** @returns {Promise<{ account: Account | null, retiredTokens: string[] }>} */
  const read = async () =>
    JSON.parse(await secureStore.getItem(STORAGE_KEY)) ?? { account: null, retiredTokens: [] };

  function updateCredentials(getNextValue) {
    const write = lastUpdate.then(async () =>
      secureStore.setItem(STORAGE_KEY, JSON.stringify(getNextValue(await read()))),
    );
    lastUpdate = write.catch(() => {});
    return write;
  }

  return {
    read,

    /** Replaces the account. A token that this leaves unused is kept for revocation. */
    saveAccount: (account) =>
      updateCredentials(({ account: previousAccount, retiredTokens }) => {
        const previousToken = previousAccount?.token;
        const isRetired = Boolean(previousToken) && previousToken !== account?.token;
        return {
          account,
          retiredTokens: isRetired ? [...retiredTokens, previousToken] : retiredTokens,
        };
      }),

    forgetToken: (token) =>
      updateCredentials(({ account, retiredTokens }) => ({
        account,
        retiredTokens: retiredTokens.filter((retiredToken) => retiredToken !== token),
      })),
  };
}
