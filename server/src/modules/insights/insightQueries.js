import { sql } from 'drizzle-orm';
import { hazards } from '../../db/schema/hazards.js';
import { observations } from '../../db/schema/observations.js';
import { riskSnapshots } from '../../db/schema/riskSnapshots.js';
import { isAtSite } from './metricQueries.js';
import { isInPeriod, selectByPeriod } from './periods.js';

/** Bounds the time spent classifying, which is about 0.2 ms a title. */
const MAX_CLASSIFIED_HAZARD_COUNT = 300;

/** Returns the score that each site had at the end of each period. */
export const selectScores = (scope) =>
  selectByPeriod(
    scope,
    sql`select score from ${riskSnapshots}
      where ${isAtSite(riskSnapshots, scope)} and date <= "endDate"
      order by date desc limit 1`,
  );

export const selectAtRiskCategories = (scope) =>
  selectByPeriod(
    scope,
    sql`select category as key, count(*)::int as count
      from ${observations}
      where "isCurrent" and ${isAtSite(observations, scope)} and kind = 'at_risk'
        and ${isInPeriod(observations.createdAt)}
      group by 1`,
  );

/** Leaves out failed inspections, whose titles name only the equipment. */
export async function selectLatestHazardTitles(scope) {
  const rows = await selectByPeriod(
    scope,
    sql`select title, extract(epoch from created_at)::float8 as "createdSeconds" from ${hazards}
      where "isCurrent" and ${isAtSite(hazards, scope)} and ${isInPeriod(hazards.createdAt)}
        and inspection_id is null
      order by created_at desc limit ${MAX_CLASSIFIED_HAZARD_COUNT}`,
  );
  return rows
    .sort((left, right) => right.createdSeconds - left.createdSeconds)
    .slice(0, MAX_CLASSIFIED_HAZARD_COUNT);
}
