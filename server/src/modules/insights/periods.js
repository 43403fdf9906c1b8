import { sql } from 'drizzle-orm';
import { addDays } from '../../../../domain/dates.js';
import { getSiteDate, getSiteDayStart } from '../siteTime.js';

/** Returns the site's last `dayCount` days and the `dayCount` before. `endAt` is exclusive. */
export function createPeriods(site, dayCount, now) {
  const today = getSiteDate(site, now);
  return [today, addDays(today, -dayCount)].map((endDate) => {
    const startDate = addDays(endDate, 1 - dayCount);
    return {
      siteId: site.id,
      timeZone: site.timeZone,
      isCurrent: endDate === today,
      today,
      startDate,
      endDate,
      startAt: getSiteDayStart(site, startDate),
      endAt: getSiteDayStart(site, addDays(endDate, 1)),
    };
  });
}

/**
 * Runs `query` once for each period, whose fields it reads as columns, and returns the rows with
 * `siteId` and `isCurrent`. Each run is an index range scan, so older history costs nothing.
 * `withClause` can name rows that all runs share.
 */
export async function selectByPeriod({ database, periods }, query, withClause = sql``) {
  const { rows } = await database.execute(sql`
    ${withClause}
    select "siteId", "isCurrent", result.*
    from json_to_recordset(${JSON.stringify(periods)}) as period(
      "siteId" uuid, "timeZone" text, "isCurrent" boolean, today date,
      "startDate" date, "endDate" date, "startAt" timestamptz, "endAt" timestamptz
    ), lateral (${query}) as result`);
  return rows;
}

export const isInPeriod = (instant) => sql`${instant} >= "startAt" and ${instant} < "endAt"`;

export const toSiteDate = (instant) => sql`(${instant} at time zone "timeZone")::date`;
