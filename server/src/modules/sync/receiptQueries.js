import { sql } from 'drizzle-orm';
import { prepareStatement } from '../../db/database.js';
import { pushReceipts } from '../../db/schema/sync.js';

const { placeholder } = sql;

/** Stores a receipt for each item and returns the `itemId` of those that had none. */
export const insertReceipts = prepareStatement(
  'insert_receipts',
  sql`insert into ${pushReceipts} (org_id, member_id, item_id)
      select ${placeholder('orgId')}, ${placeholder('memberId')}, unnest(${placeholder('itemIds')}::uuid[])
      on conflict do nothing
      returning item_id as "itemId"`,
);

export const deleteReceipts = prepareStatement(
  'delete_receipts',
  sql`delete from ${pushReceipts}
      where org_id = ${placeholder('orgId')} and member_id = ${placeholder('memberId')}
        and item_id = any(${placeholder('itemIds')})`,
);
