import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40 };

const hashBytes = (data) => createHash('sha256').update(data).digest();
const encodeBytes = (bytes) => Buffer.from(bytes).toString('base64url');

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  // Key type EC2, algorithm ES256, curve P-256, then the two coordinates.
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

function createAuthenticatorData(rpId, flags, counter) {
  const counterBytes = Buffer.alloc(4);
  counterBytes.writeUInt32BE(counter);
  return Buffer.concat([hashBytes(rpId), Buffer.of(FLAGS.userPresent | flags), counterBytes]);
}

/** Holds one passkey and answers WebAuthn options as a phone at `origin` would. */
export class FakeAuthenticator {
  credentialId = randomBytes(16);
  keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  isUserVerified = true;
  attestationFormat = 'none';
  counter = 0;

  constructor(origin) {
    this.origin = origin;
  }

  create({ challenge, rp }) {
    const authData = Buffer.concat([
      createAuthenticatorData(rp.id, FLAGS.userVerified | FLAGS.hasCredential, this.counter),
      Buffer.alloc(16),
      Buffer.of(0, this.credentialId.length),
      this.credentialId,
      encodeCoseKey(this.keyPair.publicKey),
    ]);
    const attestation = { fmt: this.attestationFormat, attStmt: new Map(), authData };
    return this.#createCredential({
      clientDataJSON: encodeBytes(this.#createClientData('webauthn.create', challenge)),
      attestationObject: encodeBytes(isoCBOR.encode(new Map(Object.entries(attestation)))),
    });
  }

  get({ challenge, rpId }) {
    const flags = this.isUserVerified ? FLAGS.userVerified : 0;
    const authData = createAuthenticatorData(rpId, flags, this.counter);
    const clientData = this.#createClientData('webauthn.get', challenge);
    const signedData = Buffer.concat([authData, hashBytes(clientData)]);
    return this.#createCredential({
      clientDataJSON: encodeBytes(clientData),
      authenticatorData: encodeBytes(authData),
      signature: encodeBytes(sign('sha256', signedData, this.keyPair.privateKey)),
    });
  }

  #createClientData(type, challenge) {
    return JSON.stringify({ type, challenge, origin: this.origin });
  }

  #createCredential(response) {
    const id = encodeBytes(this.credentialId);
    return { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} };
  }
}
