import { randomUUID } from 'node:crypto';
import { isInviteExpired } from '../../../../domain/entities/invite.js';
import { ApiError, assertNoProblems } from '../../../../domain/errors.js';
import {
  ACCEPT_INVITE_FIELDS,
  DEFAULT_SITE_NAME,
  NEW_ORGANIZATION_FIELDS,
} from '../../../../domain/onboarding.js';
import { parseValidFields } from '../../../../domain/parseFields.js';
import { runTransaction } from '../../db/database.js';
import { lockUser } from '../auth/sessionQueries.js';
import { selectPendingInvites } from '../members/inviteQueries.js';
import { findActiveMemberByUser, findMemberByEmail } from '../members/memberQueries.js';
import { findTimeZoneProblems } from '../siteTime.js';
import { insertCounter } from '../sync/counterQueries.js';
import { writeRecords } from '../sync/WriteTransaction.js';

function runJoinTransaction(services, userId, work) {
  return runTransaction(services.database, async (database) => {
    await lockUser(database, userId);
    if (await findActiveMemberByUser(database, userId)) {
      throw new ApiError('already_member', `User ${userId} already belongs to an organization`);
    }
    return work(database);
  });
}

/** Creates an organization with its first site, and makes the signed-in user its admin. */
export function createOrganization(services, { userId, email }, input) {
  const { name, industry, timeZone, displayName, siteName } = parseValidFields(
    NEW_ORGANIZATION_FIELDS,
    input,
  );
  assertNoProblems(findTimeZoneProblems(timeZone));
  const orgId = randomUUID();
  const memberValues = { userId, email, displayName, role: 'admin' };
  const siteValues = { name: siteName || DEFAULT_SITE_NAME, timeZone };

  return runJoinTransaction(services, userId, async (database) => {
    await insertCounter(database, orgId);
    return writeRecords(services, database, orgId, (transaction) => ({
      organization: transaction.saveRecord('organization', orgId, { name, industry }),
      member: transaction.saveRecord('member', randomUUID(), memberValues),
      site: transaction.saveRecord('site', randomUUID(), siteValues),
    }));
  });
}

const createInviteUnavailableError = (inviteId) =>
  new ApiError('invite_unavailable', `inviteId ${inviteId} is not a pending invite of this user`);

async function joinOrganization(transaction, { userId, email }, { inviteId, displayName }) {
  const { database, orgId, now } = transaction;
  // A former member gets their record back, and with it their history.
  const memberId = (await findMemberByEmail(database, orgId, email))?.id ?? randomUUID();
  await transaction.loadRecords([orgId, inviteId, memberId]);
  // Checked again under the counter's lock, because an admin may have just revoked it.
  const invite = transaction.getRecord('invite', inviteId);
  if (!invite || isInviteExpired(invite, now)) throw createInviteUnavailableError(inviteId);

  transaction.deleteRecord('invite', inviteId);
  const { role, siteIds, inviterId } = invite;
  await transaction.loadRecords([inviterId]);
  // The audit log names the inviter if a former member returns with another role.
  const inviter = transaction.getRecord('member', inviterId);
  const values = { userId, email, displayName, role, siteIds, active: true };
  return {
    organization: transaction.getRecord('organization', orgId),
    member: transaction.saveRecord('member', memberId, values, inviter),
  };
}

export function acceptInvite(services, session, input) {
  const values = parseValidFields(ACCEPT_INVITE_FIELDS, input);
  return runJoinTransaction(services, session.userId, async (database) => {
    const invites = await selectPendingInvites(database, session.email, services.clock.now());
    const invite = invites.find(({ id }) => id === values.inviteId);
    if (!invite) throw createInviteUnavailableError(values.inviteId);
    return writeRecords(services, database, invite.orgId, (transaction) =>
      joinOrganization(transaction, session, values),
    );
  });
}
