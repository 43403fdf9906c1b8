import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';
import { sites } from '../../db/schema/organizations.js';
import { taskRecurrences } from '../../db/schema/tasks.js';

/** Selects the recurrences, of all organizations, with an unstored week that starts by `date`. */
export function selectUnexpandedRecurrences(database, date) {
  const { orgId, id, siteId, nextWeekStart, endWeekStart } = taskRecurrences;
  return database
    .select({ orgId, id, nextWeekStart, site: { timeZone: sites.timeZone } })
    .from(taskRecurrences)
    .innerJoin(sites, and(eq(sites.orgId, orgId), eq(sites.id, siteId)))
    .where(
      and(lte(nextWeekStart, date), or(isNull(endWeekStart), gt(endWeekStart, nextWeekStart))),
    );
}
