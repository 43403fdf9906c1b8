import { sql } from 'drizzle-orm';
import { RECORDABLE_CLASSES } from '../../../../domain/osha/classification.js';
import { incidents } from '../../db/schema/incidents.js';
import { injuryCases, siteHours } from '../../db/schema/osha.js';
import { riskSnapshots } from '../../db/schema/riskSnapshots.js';

/**
 * Returns one row for each site and month, from `firstMonth` on, that has exposure or an injury.
 * `workerDays` sums the headcounts that past snapshots recorded, so editing a headcount changes
 * nothing before today. An injury counts as one recordable case until it has cases of its own.
 * A case copied from an earlier log counts once its month has hours to set it against.
 *
 * @param {{siteId: string, timeZone: string, date: string, firstMonth: string, historyStart: string}[]} sites
 *   `firstMonth` is a month's first date, and `historyStart` the instant at which it begins.
 * @returns {Promise<{siteId: string, month: string, workerDays: number, enteredHours: number | null,
 *   recordableCount: number}[]>}
 */
export async function selectSiteHistories(database, orgId, sites) {
  const { rows } = await database.execute(sql`
    select "siteId", to_char(month, 'YYYY-MM') as month,
      coalesce(sum(worker_days), 0)::int as "workerDays",
      sum(entered_hours)::float8 as "enteredHours",
      coalesce(sum(recordable_count), 0)::int as "recordableCount"
    from json_to_recordset(${JSON.stringify(sites)})
      as site("siteId" uuid, "timeZone" text, date date, "firstMonth" date, "historyStart" timestamptz),
    lateral (
      select date_trunc('month', snapshot.date::timestamp), snapshot.headcount, null::float8, null::int
      from ${riskSnapshots} as snapshot
      where org_id = ${orgId} and site_id = "siteId"
        and snapshot.date >= "firstMonth" and snapshot.date < site.date
      union all
      select date_trunc('month', occurred_at at time zone "timeZone"), null, null, 1
      from ${incidents} as incident
      where org_id = ${orgId} and site_id = "siteId" and occurred_at >= "historyStart" and injury
        and not exists (
          select from ${injuryCases} where org_id = ${orgId} and incident_id = incident.id)
      union all
      select date_trunc('month', injury_date::timestamp), null, null, 1
      from ${injuryCases}
      where org_id = ${orgId} and site_id = "siteId"
        and injury_date between "firstMonth" and site.date and classification in ${RECORDABLE_CLASSES}
        and (incident_id is not null
          or exists (select from ${riskSnapshots}
            where org_id = ${orgId} and site_id = "siteId" and date <= injury_date)
          or exists (select from ${siteHours} where org_id = ${orgId} and site_id = "siteId"
            and month = date_trunc('month', injury_date::timestamp)))
      union all
      select month::timestamp, null, hours, null
      from ${siteHours}
      where org_id = ${orgId} and site_id = "siteId" and month between "firstMonth" and site.date
    ) as entry(month, worker_days, entered_hours, recordable_count)
    group by "siteId", entry.month
    order by entry.month`);
  return rows;
}
