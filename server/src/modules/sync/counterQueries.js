import { sql } from 'drizzle-orm';
import { prepareStatement } from '../../db/database.js';
import { syncCounters } from '../../db/schema/sync.js';

const { placeholder } = sql;

const selectCounterForUpdate = prepareStatement(
  'lock_counter',
  sql`select version, stale_site_ids, scores_expire_at from ${syncCounters}
      where org_id = ${placeholder('orgId')} for update`,
);

export const insertCounter = (database, orgId) => database.insert(syncCounters).values({ orgId });

/** Serializes the organization's writers until the transaction ends, so versions commit in order. */
export async function lockCounter(database, orgId) {
  const [row] = await selectCounterForUpdate(database, { orgId });
  return {
    version: Number(row.version),
    staleSiteIds: row.stale_site_ids,
    scoresExpireAt: row.scores_expire_at?.toISOString() ?? null,
  };
}

export const updateCounter = prepareStatement(
  'update_counter',
  sql`update ${syncCounters}
      set version = ${placeholder('version')}, stale_site_ids = ${placeholder('staleSiteIds')},
        scores_expire_at = ${placeholder('scoresExpireAt')}
      where org_id = ${placeholder('orgId')}`,
);

/** Invalidates every cursor, so that each phone replaces its records on its next sync. */
export const replaceEpochs = (database) =>
  database.update(syncCounters).set({ epoch: sql`gen_random_uuid()` });
