import { ApiError } from '../../../../domain/errors.js';
import { canAccessSite } from '../../../../domain/permissions.js';
import { selectActiveSites } from './siteQueries.js';

/** Returns the active sites that `member` can access, or only `siteId`, which must be among them. */
export async function loadAccessibleSites(database, member, siteId) {
  const activeSites = await selectActiveSites(database, member.orgId);
  const sites = activeSites.filter(({ id }) => canAccessSite(member, id));
  if (!siteId) return sites;
  const site = sites.find(({ id }) => id === siteId);
  if (!site) throw new ApiError('not_found', `siteId "${siteId}" is not one of your active sites`);
  return [site];
}
