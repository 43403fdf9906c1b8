import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { role } from './organizations.js';

/** One row per organization. Every write transaction locks it first. */
export const syncCounters = pgTable('sync_counters', {
  orgId: uuid().primaryKey(),
  version: bigint({ mode: 'number' }).notNull().default(0),
  // Part of the cursor. Replacing it, as after a restore, forces a full resync on every phone.
  epoch: uuid().notNull().defaultRandom(),
  // Sites whose score inputs changed, and the next site midnight. A poll checks both.
  staleSiteIds: uuid()
    .array()
    .notNull()
    .default(sql`'{}'`),
  scoresExpireAt: instant(),
});

/**
 * The latest wire form of every record, with its audience, so that a pull is one index scan over
 * all entities. It is written with the entity's own table, in the same transaction.
 */
export const changeFeed = pgTable(
  'change_feed',
  {
    orgId: uuid().notNull(),
    recordId: uuid().notNull(),
    entity: text().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    // JSON text; null for a deleted record.
    record: text(),
    parentId: uuid(),
    siteId: uuid(),
    minimumRole: role(),
    memberIds: uuid().array().notNull(),
    isClosed: boolean().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.recordId, table.entity] }),
    index('change_feed_version_index').on(table.orgId, table.version),
    // With these two, a full pull reads no closed record from before the retention window.
    index('change_feed_closed_index')
      .on(table.orgId, table.updatedAt, table.version)
      .where(sql`${table.isClosed}`),
    index('change_feed_open_index')
      .on(table.orgId, table.version)
      .where(sql`not ${table.isClosed} and ${table.record} is not null`),
    index('change_feed_parent_index')
      .on(table.orgId, table.parentId)
      .where(sql`${table.parentId} is not null`),
  ],
);

/** Push items that succeeded, so that a replay repeats nothing. */
export const pushReceipts = pgTable(
  'push_receipts',
  {
    orgId: uuid().notNull(),
    memberId: uuid().notNull(),
    itemId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.memberId, table.itemId] })],
);
