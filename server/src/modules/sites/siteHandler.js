import { isLastActiveSite } from '../../../../domain/entities/site.js';
import { assertNoProblems } from '../../../../domain/errors.js';
import { sites } from '../../db/schema/organizations.js';
import { findTimeZoneProblems } from '../siteTime.js';
import { selectActiveSites } from './siteQueries.js';

async function assertNotLastActiveSite(transaction, site) {
  await transaction.flush();
  const activeSites = await selectActiveSites(transaction.database, transaction.orgId);
  if (isLastActiveSite(site, activeSites)) {
    assertNoProblems([{ path: 'archived', code: 'last_site' }]);
  }
}

export const siteHandler = {
  table: sites,

  async verify({ previous, next }, transaction) {
    assertNoProblems(findTimeZoneProblems(next.timeZone));
    if (previous && !previous.archived && next.archived) {
      await assertNotLastActiveSite(transaction, previous);
    }
  },
};
