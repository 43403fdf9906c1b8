import { isLastActiveSite } from '../../../../domain/entities/site.js';
import { assertNoProblems } from '../../../../domain/errors.js';
import { sites } from '../../db/schema/organizations.js';
import { isTimeZone } from '../siteTime.js';
import { selectActiveSites } from './siteQueries.js';

export const findTimeZoneProblems = (timeZone) =>
  isTimeZone(timeZone) ? [] : [{ path: 'timeZone', code: 'unknown_time_zone' }];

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
