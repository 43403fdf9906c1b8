// iOS names the reason in the error's code, and Android in its message.
const CANCELLATION_PATTERN = /user_?cancelled/i;
const ERROR_CODE_PATTERNS = { passkey_not_found: /NoCredentials/, passkey_exists: /InvalidState/ };

function handleCeremonyError(error) {
  const reason = `${error.code} ${error.message}`;
  if (CANCELLATION_PATTERN.test(reason)) return null;
  const code = Object.keys(ERROR_CODE_PATTERNS).find((key) =>
    ERROR_CODE_PATTERNS[key].test(reason),
  );
  throw Object.assign(new Error(reason, { cause: error }), { code: code ?? 'passkey_failed' });
}

/**
 * Each ceremony takes the server's WebAuthn options and resolves with a credential, or with null if
 * the user cancels.
 *
 * @param {typeof import('react-native-passkeys')} library A parameter, because importing it throws
 *   in an app that lacks its native module.
 */
export const createPasskeys = (library) => ({
  isSupported: () => library.isSupported(),
  createCredential: (options) => library.create(options).catch(handleCeremonyError),
  getCredential: (options) => library.get(options).catch(handleCeremonyError),
});
