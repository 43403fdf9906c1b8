import { lte, sql } from 'drizzle-orm';
import { hazards } from '../../db/schema/hazards.js';
import { incidents } from '../../db/schema/incidents.js';
import { observations } from '../../db/schema/observations.js';
import { members } from '../../db/schema/organizations.js';
import { syncCounters } from '../../db/schema/sync.js';

/**
 * Returns `{ scoreInputs, highestHazardScore, memberCount }` of each site by its ID.
 *
 * @param {{ siteId: string, windowStart: string }[]} windows
 */
export async function selectSiteTotals(database, orgId, windows) {
  const { rows } = await database.execute(sql`
    select "siteId", hazard_totals.*, incident_totals.*, observation_totals.*, member_totals.*
    from json_to_recordset(${JSON.stringify(windows)}) as site("siteId" uuid, "windowStart" timestamptz),
    lateral (
      select count(*)::int as "openHazardCount",
        coalesce(sum(risk_score), 0)::int as "openHazardScoreSum",
        coalesce(max(risk_score), 0)::int as "highestHazardScore"
      from ${hazards} where org_id = ${orgId} and site_id = "siteId" and status = 'open'
    ) as hazard_totals,
    lateral (
      select count(*)::int as "incidentCount"
      from ${incidents} where org_id = ${orgId} and site_id = "siteId" and occurred_at >= "windowStart"
    ) as incident_totals,
    lateral (
      select count(*) filter (where kind = 'at_risk')::int as "atRiskObservationCount",
        count(*) filter (where kind = 'safe')::int as "safeObservationCount"
      from ${observations} where org_id = ${orgId} and site_id = "siteId" and created_at >= "windowStart"
    ) as observation_totals,
    lateral (
      select count(*)::int as "memberCount"
      from ${members}
      where org_id = ${orgId} and active and (site_ids is null or "siteId" = any(site_ids))
    ) as member_totals`);
  return new Map(
    rows.map(({ siteId, highestHazardScore, memberCount, ...scoreInputs }) => [
      siteId,
      { scoreInputs, highestHazardScore, memberCount },
    ]),
  );
}

export const selectOrganizationsWithExpiredScores = (database, now) =>
  database
    .select({ orgId: syncCounters.orgId })
    .from(syncCounters)
    .where(lte(syncCounters.scoresExpireAt, now));
