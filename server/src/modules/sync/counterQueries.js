import { sql } from 'drizzle-orm';
import { prepareStatement } from '../../db/database.js';
import { pushReceipts, syncCounters } from '../../db/schema/sync.js';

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

export const selectReceipts = prepareStatement(
  'select_receipts',
  sql`select item_id as "itemId" from ${pushReceipts}
      where org_id = ${placeholder('orgId')} and member_id = ${placeholder('memberId')}
        and item_id = any(${placeholder('itemIds')})`,
);

export const insertReceipts = prepareStatement(
  'insert_receipts',
  sql`insert into ${pushReceipts} (org_id, member_id, item_id)
      select ${placeholder('orgId')}, ${placeholder('memberId')}, unnest(${placeholder('itemIds')}::uuid[])`,
);
