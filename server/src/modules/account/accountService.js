import { ENTITIES } from '../../../../domain/entities/index.js';
import { canDeleteAccount } from '../../../../domain/entities/member.js';
import { ApiError } from '../../../../domain/errors.js';
import { runTransaction } from '../../db/database.js';
import { lockUser } from '../auth/sessionQueries.js';
import { selectActiveMembers } from '../members/memberQueries.js';
import { writeRecords } from '../sync/WriteTransaction.js';
import {
  deleteUser,
  deleteUserSession,
  selectInviteIds,
  selectMemberships,
  selectPersonalRecords,
  selectValidSessions,
} from './accountQueries.js';

export async function listSessions({ database }, session) {
  const sessions = await selectValidSessions(database, session.userId);
  return sessions.map((other) => ({ ...other, isCurrent: other.id === session.id }));
}

export const revokeSession = ({ database }, { userId }, sessionId) =>
  deleteUserSession(database, userId, sessionId);

// With no admin left, nobody may join the organization any more.
async function revokeInvites(transaction) {
  const inviteIds = await selectInviteIds(transaction.database, transaction.orgId);
  await transaction.loadRecords(inviteIds);
  for (const id of inviteIds) transaction.deleteRecord('invite', id);
}

async function deleteDrafts(transaction, memberId) {
  const rows = await selectPersonalRecords(transaction.database, transaction.orgId, memberId);
  await transaction.loadRecords(rows.map(({ id }) => id));
  for (const { entity, id } of rows) {
    const record = transaction.getRecord(entity, id);
    if (ENTITIES[entity].isDraft(record)) transaction.deleteRecord(entity, id);
  }
}

/** Keeps the member's record, and so their name on what they submitted, without their address. */
async function endMembership(transaction, memberId) {
  await transaction.loadRecords([memberId]);
  const member = transaction.getRecord('member', memberId);
  const activeMembers = await selectActiveMembers(transaction.database, transaction.orgId);
  if (!canDeleteAccount(member, activeMembers)) {
    throw new ApiError('last_admin', `Member ${memberId} is the organization's last admin`);
  }
  if (member.active && activeMembers.length === 1) await revokeInvites(transaction);
  await deleteDrafts(transaction, memberId);
  // Addresses are unique within an organization, and ".invalid" is reserved for unusable ones.
  const values = { active: false, userId: null, email: `${memberId}@deleted.invalid` };
  transaction.saveRecord('member', memberId, values, member);
}

/** Deletes the user with their sessions and passkeys, and ends every membership they ever had. */
export const deleteAccount = (services, { userId }) =>
  runTransaction(services.database, async (database) => {
    await lockUser(database, userId);
    for (const { id, orgId } of await selectMemberships(database, userId)) {
      await writeRecords(services, database, orgId, (transaction) =>
        endMembership(transaction, id),
      );
    }
    await deleteUser(database, userId);
  });
