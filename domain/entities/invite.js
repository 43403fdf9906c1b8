import { createOrganizationAudience } from '../audience.js';
import { addDaysToInstant } from '../dates.js';
import { email, instant, optional, pastInstant, text } from '../fields.js';
import { LIMITS } from '../limits.js';
import { hasPermission } from '../permissions.js';
import { defineEntity } from './defineEntity.js';
import { ACCESS_FIELDS, validateAccess } from './member.js';

export const INVITE_VALIDITY_DAYS = 14;

export const isInviteExpired = (invite, now) => invite.expiresAt <= now;

/** Takes the member and the invite, if any, that already have a new invite's address. */
export function findAddressProblems(existingMember, existingInvite) {
  if (existingMember?.active) return [{ path: 'email', code: 'already_member' }];
  return existingInvite ? [{ path: 'email', code: 'already_invited' }] : [];
}

const canManageMembers = ({ member }) => hasPermission(member, 'manageMembers');

/** An invite exists while it is pending: accepting or revoking deletes it. */
export const invite = defineEntity({
  fields: {
    email: email(),
    displayName: text(LIMITS.nameLength),
    ...ACCESS_FIELDS,
    // Changing this field sends the invite again and restarts its validity.
    resentAt: optional(pastInstant()),
  },
  derivedFields: { expiresAt: instant() },
  immutableFields: ['email'],
  authorField: 'inviterId',
  needsDeletionReason: false,
  getAudience: () => createOrganizationAudience('admin'),
  derive: ({ previous, next, now }) =>
    previous && previous.resentAt === next.resentAt
      ? {}
      : { expiresAt: addDaysToInstant(now, INVITE_VALIDITY_DAYS) },
  canWrite: canManageMembers,
  canDelete: canManageMembers,
  validate: validateAccess,
});
