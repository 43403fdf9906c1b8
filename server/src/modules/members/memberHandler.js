import { assertNoProblems } from '../../../../domain/errors.js';
import { members } from '../../db/schema/organizations.js';
import { revokeUserSessions } from '../auth/sessionQueries.js';
import {
  findActiveMemberByUser,
  incrementAccessVersions,
  selectActiveMembers,
} from './memberQueries.js';

const ACCESS_FIELDS = ['role', 'siteIds', 'active'];

export const isActiveAdmin = (member) => member.active && member.role === 'admin';

async function assertOtherAdminExists(transaction, memberId) {
  await transaction.flush();
  const activeMembers = await selectActiveMembers(transaction.database, transaction.orgId);
  if (activeMembers.some((member) => isActiveAdmin(member) && member.id !== memberId)) return;
  assertNoProblems([{ path: 'role', code: 'last_admin' }]);
}

async function assertCanReactivate(transaction, { userId }) {
  await transaction.flush();
  if (userId && !(await findActiveMemberByUser(transaction.database, userId))) return;
  assertNoProblems([{ path: 'active', code: 'member_unavailable' }]);
}

export const memberHandler = {
  table: members,

  async verify({ previous, next }, transaction) {
    if (isActiveAdmin(previous) && !isActiveAdmin(next)) {
      await assertOtherAdminExists(transaction, next.id);
    }
    if (!previous.active && next.active) await assertCanReactivate(transaction, next);
  },

  async onChanges(changes, { database, orgId }) {
    const accessChanges = changes.filter(
      ({ previous, changedFields }) =>
        previous && changedFields.some((field) => ACCESS_FIELDS.includes(field)),
    );
    const memberIds = accessChanges.map(({ id }) => id);
    await incrementAccessVersions(database, orgId, memberIds);
    for (const { previous, next } of accessChanges) {
      if (previous.active && !next.active) {
        await revokeUserSessions(database, previous.userId, 'member_deactivated');
      }
    }
  },
};
