import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { decodeAttestationObject } from '@simplewebauthn/server/helpers';
import { addMinutesToInstant } from '../../../../domain/dates.js';
import { ApiError } from '../../../../domain/errors.js';
import { LIMITS } from '../../../../domain/limits.js';
import { startSession } from '../auth/sessionService.js';
import {
  consumeChallenge,
  deletePasskey,
  findPasskey,
  insertChallenge,
  insertPasskey,
  selectPasskeys,
  updatePasskey,
} from './passkeyQueries.js';

const CHALLENGE_VALIDITY_MINUTES = 5;
const CHALLENGE_VALIDITY_MS = CHALLENGE_VALIDITY_MINUTES * 60_000;

// The options ask for no attestation, which leaves these two. Verifying another format would make
// the library fetch the revocation lists that the client's certificates name.
const ATTESTATION_FORMATS = ['none', 'packed'];

function getRelyingParty({ relyingParty }) {
  if (relyingParty) return relyingParty;
  throw new ApiError('passkeys_unavailable', 'PASSKEY_DOMAIN is not configured');
}

async function storeChallenge({ database, clock }, challenge, userId) {
  const expiresAt = addMinutesToInstant(clock.now(), CHALLENGE_VALIDITY_MINUTES);
  await insertChallenge(database, { challenge, userId, expiresAt });
}

/** Spends the challenge, then returns what `verify` makes of the credential, or throws. */
async function verifyCeremony(services, { challenge, credential }, userId, verify) {
  const { database, clock } = services;
  const { id, origins } = getRelyingParty(services);
  if (!(await consumeChallenge(database, { challenge, userId, now: clock.now() }))) {
    throw new ApiError('invalid_passkey', 'challenge is unknown, expired or already used');
  }
  const result = await verify({
    response: credential,
    expectedChallenge: challenge,
    expectedOrigin: origins,
    expectedRPID: id,
  }).catch((error) => {
    throw new ApiError('invalid_passkey', error.message);
  });
  if (!result.verified) throw new ApiError('invalid_passkey', 'credential has a wrong signature');
  return result;
}

async function verifyRegistration(options) {
  const attestation = Buffer.from(options.response.response.attestationObject, 'base64url');
  const format = decodeAttestationObject(attestation).get('fmt');
  if (!ATTESTATION_FORMATS.includes(format)) {
    throw new RangeError(`Attestation format "${format}" is not accepted`);
  }
  return verifyRegistrationResponse(options);
}

export async function startRegistration(services, { userId, email }) {
  const { id: rpID } = getRelyingParty(services);
  await services.accountLimits.consume('passkeyRegistrationsPerUser', userId);
  const passkeys = await selectPasskeys(services.database, userId);
  if (passkeys.length >= LIMITS.passkeysPerUser) {
    throw new ApiError(
      'too_many_passkeys',
      `A user has at most ${LIMITS.passkeysPerUser} passkeys`,
    );
  }
  const options = await generateRegistrationOptions({
    rpID,
    rpName: 'Midrail',
    userID: Buffer.from(userId),
    userName: email,
    userDisplayName: email,
    timeout: CHALLENGE_VALIDITY_MS,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await storeChallenge(services, options.challenge, userId);
  return options;
}

export async function finishRegistration(services, { userId }, input) {
  const { registrationInfo } = await verifyCeremony(services, input, userId, verifyRegistration);
  const { id, publicKey, counter } = registrationInfo.credential;
  const passkey = await insertPasskey(services.database, {
    userId,
    credentialId: id,
    publicKey: Buffer.from(publicKey).toString('base64url'),
    counter,
    deviceName: input.deviceName ?? '',
    createdAt: services.clock.now(),
  });
  if (!passkey) throw new ApiError('invalid_passkey', 'credential.id is already registered');
  return passkey;
}

/** Names no credentials, so the phone offers its own and the answer reveals nothing about users. */
export async function startAssertion(services, remoteAddress) {
  const { id: rpID } = getRelyingParty(services);
  await services.accountLimits.consume('passkeySignInsPerAddress', remoteAddress);
  const options = await generateAuthenticationOptions({
    rpID,
    timeout: CHALLENGE_VALIDITY_MS,
    userVerification: 'required',
  });
  await storeChallenge(services, options.challenge, null);
  return options;
}

export async function finishAssertion(services, input) {
  const { database, clock } = services;
  const { passkey, email } = (await findPasskey(database, input.credential.id)) ?? {};
  if (!passkey) throw new ApiError('invalid_passkey', 'credential.id is not registered');
  const credential = {
    id: passkey.credentialId,
    publicKey: Buffer.from(passkey.publicKey, 'base64url'),
    counter: passkey.counter,
  };
  const { authenticationInfo } = await verifyCeremony(services, input, null, (options) =>
    verifyAuthenticationResponse({ ...options, credential }),
  );
  await updatePasskey(database, passkey.id, {
    counter: authenticationInfo.newCounter,
    lastUsedAt: clock.now(),
  });
  return startSession(services, { email, deviceName: input.deviceName });
}

export const listPasskeys = ({ database }, { userId }) => selectPasskeys(database, userId);

export const removePasskey = ({ database }, { userId }, id) => deletePasskey(database, userId, id);
