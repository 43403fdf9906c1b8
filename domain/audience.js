/**
 * An audience says who can see a record: the members in `memberIds`, and every member who has
 * `minimumRole` and access to `siteId`. A null `siteId` means the whole organization; a null
 * `minimumRole` means nobody beyond `memberIds`.
 */
import { canAccessSite, hasRole } from './permissions.js';

export const createSiteAudience = (siteId, minimumRole = 'worker') => ({
  siteId,
  minimumRole,
  memberIds: [],
});

export const createOrganizationAudience = (minimumRole) => createSiteAudience(null, minimumRole);

export const createPrivateAudience = (memberId) => ({
  siteId: null,
  minimumRole: null,
  memberIds: [memberId],
});

export const addAudienceMember = (audience, memberId) =>
  memberId ? { ...audience, memberIds: [...audience.memberIds, memberId] } : audience;

export function isInAudience(member, { siteId, minimumRole, memberIds }) {
  if (memberIds.includes(member.id)) return true;
  if (minimumRole === null || !hasRole(member, minimumRole)) return false;
  return siteId === null || canAccessSite(member, siteId);
}
