import { findAddressProblems } from '../../../../domain/entities/invite.js';
import { assertNoProblems } from '../../../../domain/errors.js';
import { invites } from '../../db/schema/organizations.js';
import { findInviteByEmail } from './inviteQueries.js';
import { findMemberByEmail } from './memberQueries.js';

export const inviteHandler = {
  table: invites,

  async verify({ previous, next }, transaction) {
    if (previous) return;
    const { database, orgId } = transaction;
    await transaction.flush();
    const member = await findMemberByEmail(database, orgId, next.email);
    const invite = await findInviteByEmail(database, orgId, next.email);
    assertNoProblems(findAddressProblems(member, invite));
  },

  onChanges(changes, { orgId, enqueueJobs }) {
    const payloads = changes
      .filter(({ next, changedFields }) => next && changedFields.includes('resentAt'))
      .map(({ next }) => ({ orgId, email: next.email }));
    return enqueueJobs('sendInviteMail', payloads);
  },
};
