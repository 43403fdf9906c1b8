import { createHash, randomBytes } from 'node:crypto';
import { ApiError } from '../../../../domain/errors.js';
import { selectPendingInvites } from '../members/inviteQueries.js';
import { findActiveMemberByUser } from '../members/memberQueries.js';
import { findOrganization } from '../organizations/organizationQueries.js';
import {
  deleteSession,
  findOrCreateUser,
  insertSession,
  prepareSessionLookup,
} from './sessionQueries.js';

const TOKEN_BYTE_COUNT = 32;

export const hashToken = (token) => createHash('sha256').update(token).digest('hex');

/** Returns `(tokenHash) => { session, member, syncCounter }`; the last two need a membership. */
export function createTokenAuthenticator(database) {
  const sessionLookup = prepareSessionLookup(database);
  return async (tokenHash) => {
    const [row] = await sessionLookup.execute({ tokenHash });
    if (!row) throw new ApiError('invalid_token', 'The bearer token is not valid');
    const { revocationCode } = row.session;
    if (revocationCode) throw new ApiError(revocationCode, 'The bearer token was revoked');
    return row;
  };
}

/** Returns what the app needs to choose its first screen. */
export async function describeAccount({ database, clock }, { userId, email }) {
  const member = await findActiveMemberByUser(database, userId);
  return {
    email,
    member,
    organization: member && (await findOrganization(database, member.orgId)),
    invites: member ? [] : await selectPendingInvites(database, email, clock.now()),
  };
}

/** Signs in the owner of `email`, which the caller has verified. */
export async function startSession(services, { email, deviceName = '' }) {
  const { database, clock } = services;
  const createdAt = clock.now();
  const { id: userId } = await findOrCreateUser(database, email, createdAt);
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(database, { userId, tokenHash: hashToken(token), deviceName, createdAt });
  return { token, ...(await describeAccount(services, { userId, email })) };
}

export const endSession = ({ database }, session) => deleteSession(database, session.id);
