import { createOrganizationAudience } from '../audience.js';
import {
  boolean,
  email,
  list,
  oneOf,
  optional,
  reference,
  requiredText,
  uuid,
  withDefault,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { getAccessibleSiteIds, hasPermission, ROLES } from '../permissions.js';
import { changesOnly, defineEntity } from './defineEntity.js';

/** A null `siteIds` means all sites. */
export const ACCESS_FIELDS = {
  role: oneOf(ROLES),
  siteIds: optional(list(reference('site'), LIMITS.sitesPerMember)),
};

/** The fields of a member that decide which records they can see. */
export const VISIBILITY_FIELD_NAMES = [...Object.keys(ACCESS_FIELDS), 'active'];

export const validateAccess = ({ next }) =>
  next.siteIds?.length === 0 ? [{ path: 'siteIds', code: 'required' }] : [];

export const isActiveAdmin = (member) => member.active && member.role === 'admin';

export const isLastAdmin = (member, members) =>
  isActiveAdmin(member) && !members.some((other) => other.id !== member.id && isActiveAdmin(other));

/** The last admin can leave only an organization of one, where nobody is left without an admin. */
export const canDeleteAccount = (member, members) =>
  !isLastAdmin(member, members) || members.filter((other) => other.active).length === 1;

function deriveFormerSiteIds({ previous, next }) {
  if (!previous || getAccessibleSiteIds(next) === null) return { formerSiteIds: [] };
  const previousSiteIds = getAccessibleSiteIds(previous);
  const keepsSameSites = next.siteIds === previous.siteIds && next.role === previous.role;
  if (keepsSameSites) return {};
  if (previousSiteIds === null || previous.formerSiteIds === null) return { formerSiteIds: null };
  return { formerSiteIds: [...new Set([...previous.formerSiteIds, ...previousSiteIds])] };
}

export const member = defineEntity({
  fields: {
    displayName: requiredText(LIMITS.nameLength),
    ...ACCESS_FIELDS,
    active: withDefault(boolean(), true),
    // Who takes over this member's open work on deactivation; see handover.js.
    successorId: optional(reference('member')),
  },
  derivedFields: {
    userId: optional(uuid()),
    email: email(),
    // Null means that the member once had all sites.
    formerSiteIds: withDefault(optional(list(uuid())), []),
  },
  getAudience: () => createOrganizationAudience(),
  derive: (change) => ({
    ...deriveFormerSiteIds(change),
    successorId: change.next.active ? null : change.next.successorId,
  }),
  canWrite(change) {
    // Members join by creating the organization or accepting an invite, never by a push.
    if (!change.previous) return false;
    if (hasPermission(change.member, 'manageMembers')) return true;
    return change.previous.id === change.member.id && changesOnly(change, ['displayName']);
  },
  canDelete: () => false,
  validate: validateAccess,
});
