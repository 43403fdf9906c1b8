import {
  isActiveAdmin,
  isLastAdmin,
  VISIBILITY_FIELD_NAMES,
} from '../../../../domain/entities/member.js';
import { assertNoProblems } from '../../../../domain/errors.js';
import { members } from '../../db/schema/organizations.js';
import { revokeUserSessions } from '../auth/sessionQueries.js';
import { handOverOpenWork } from './handover.js';
import { findInviteByEmail } from './inviteQueries.js';
import {
  findActiveMemberByUser,
  incrementAccessVersions,
  selectActiveMembers,
} from './memberQueries.js';

async function assertNotLastAdmin(transaction, member) {
  await transaction.flush();
  const activeMembers = await selectActiveMembers(transaction.database, transaction.orgId);
  if (isLastAdmin(member, activeMembers)) assertNoProblems([{ path: 'role', code: 'last_admin' }]);
}

async function assertCanReactivate(transaction, { userId }) {
  await transaction.flush();
  if (userId && !(await findActiveMemberByUser(transaction.database, userId))) return;
  assertNoProblems([{ path: 'active', code: 'member_unavailable' }]);
}

// An invite left pending would let the member back in after a later deactivation.
async function deletePendingInvite(transaction, email) {
  const invite = await findInviteByEmail(transaction.database, transaction.orgId, email);
  if (!invite) return;
  await transaction.loadRecords([invite.id]);
  transaction.deleteRecord('invite', invite.id);
}

export const memberHandler = {
  table: members,

  async verify({ previous, next }, transaction) {
    if (isActiveAdmin(previous) && !isActiveAdmin(next)) {
      await assertNotLastAdmin(transaction, previous);
    }
    if (!previous.active && next.active) await assertCanReactivate(transaction, next);
  },

  async onChanges(changes, transaction) {
    const { database, orgId } = transaction;
    const accessChanges = changes.filter(
      ({ previous, changedFields }) =>
        previous && changedFields.some((field) => VISIBILITY_FIELD_NAMES.includes(field)),
    );
    const memberIds = accessChanges.map(({ id }) => id);
    await incrementAccessVersions(database, orgId, memberIds);
    await handOverOpenWork(
      transaction,
      accessChanges.filter(({ previous }) => previous.active),
    );
    for (const { previous, next } of accessChanges) {
      if (previous.active && !next.active) {
        await revokeUserSessions(database, previous.userId, 'member_deactivated');
      }
      if (!previous.active && next.active) await deletePendingInvite(transaction, next.email);
    }
  },
};
