/** In ascending order: each role includes the rights of those before it. */
export const ROLES = ['worker', 'supervisor', 'admin'];

const MINIMUM_ROLES = {
  reviewJha: 'supervisor',
  manageJhaTemplates: 'supervisor',
  manageHazards: 'supervisor',
  investigateIncidents: 'supervisor',
  manageTasks: 'supervisor',
  viewTeamInsights: 'supervisor',
  manageOrganization: 'admin',
  manageMembers: 'admin',
  manageSites: 'admin',
  manageEquipment: 'admin',
  manageInjuryCases: 'admin',
  importRecords: 'admin',
  deleteSubmittedRecords: 'admin',
  viewAuditLog: 'admin',
};

export const hasRole = (member, minimumRole) =>
  ROLES.indexOf(member.role) >= ROLES.indexOf(minimumRole);

/** @param {keyof typeof MINIMUM_ROLES} permission */
export function hasPermission(member, permission) {
  if (!MINIMUM_ROLES[permission]) throw new RangeError(`Unknown permission "${permission}"`);
  return hasRole(member, MINIMUM_ROLES[permission]);
}

/** Returns the IDs of the sites that `member` can access, or null for all sites. */
export const getAccessibleSiteIds = (member) => (member.role === 'admin' ? null : member.siteIds);

export const canAccessSite = (member, siteId) =>
  getAccessibleSiteIds(member)?.includes(siteId) ?? true;

export const canWorkAtSite = (member, siteId) => member.active && canAccessSite(member, siteId);

/** Returns `member` with access to the sites they have left, for reports queued before leaving. */
export function includeFormerSites(member) {
  const hasAllSites = member.siteIds === null || member.formerSiteIds === null;
  return { ...member, siteIds: hasAllSites ? null : [...member.siteIds, ...member.formerSiteIds] };
}
