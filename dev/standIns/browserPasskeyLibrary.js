const { PublicKeyCredential } = window;

async function runCeremony(credentialPromise) {
  try {
    return (await credentialPromise).toJSON();
  } catch (error) {
    throw new Error(error.name === 'NotAllowedError' ? 'UserCancelled' : error.name);
  }
}

/** The interface of react-native-passkeys on WebAuthn. It works at http://localhost only. */
export const browserPasskeyLibrary = {
  isSupported: () => Boolean(PublicKeyCredential),
  create: (options) =>
    runCeremony(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  get: (options) =>
    runCeremony(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};
