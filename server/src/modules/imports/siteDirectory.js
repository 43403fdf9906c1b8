import { groupBy } from '../../../../domain/groupBy.js';
import { sites as sitesTable } from '../../db/schema/organizations.js';
import { toNameKey } from './cellText.js';
import { CellError } from './importErrors.js';
import { loadAllRecords } from './importQueries.js';

/** Returns the organization's sites, oldest first, with lookups by name. */
export async function loadSiteDirectory(transaction) {
  const sites = await loadAllRecords(transaction, 'site', sitesTable);
  const sitesByName = groupBy(sites, (site) => toNameKey(site.name));

  /** Returns the site called `name`, or null. An active site comes before an archived one. */
  function findSite(name) {
    const namedSites = sitesByName.get(toNameKey(name)) ?? [];
    const activeSites = namedSites.filter((site) => !site.archived);
    if (activeSites.length > 1) throw new CellError('ambiguous_site', name);
    return activeSites[0] ?? namedSites[0] ?? null;
  }

  function getSiteId(name) {
    const site = findSite(name);
    if (!site) throw new CellError('unknown_site', name);
    return site.id;
  }

  return { sites, findSite, getSiteId };
}
