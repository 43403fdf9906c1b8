import { and, eq, sql } from 'drizzle-orm';
import { members, sites } from '../../db/schema/organizations.js';
import { changeFeed } from '../../db/schema/sync.js';
import { createVisibilityCondition } from '../sync/feedQueries.js';

const parseRecords = (rows) => rows.map((row) => ({ ...row, record: JSON.parse(row.record) }));

/**
 * Reads the next `limit` rows of an entity's table in keyset order. The limit applies before
 * visibility, so that a batch costs the same whatever share of the table `member` may see.
 *
 * @param {object} options
 * @param {{ sortValue: string, id: string }} [options.after] The last row of the previous batch.
 * @param {object} [options.condition] On `table`. An index has to serve it.
 * @param {string} [options.siteId]
 * @returns {Promise<object[]>} `{ id, sortValue, siteId, isClosed, record }`, where `record` is
 *   null if `member` may not see it or it is not at `siteId`.
 */
export async function selectHistoryBatch(database, member, options) {
  const { entity, table, sortColumn, isDescending, after, condition, siteId, limit } = options;
  const direction = sql.raw(isDescending ? 'desc' : 'asc');
  const isAfter =
    after &&
    sql`(${sortColumn}, ${table.id}) ${sql.raw(isDescending ? '<' : '>')} (${after.sortValue}, ${after.id})`;
  const isAtSite =
    siteId && sql`(${changeFeed.siteId} = ${siteId} or ${changeFeed.siteId} is null)`;
  // `limit 1` keeps the planner to one primary-key lookup per row, whatever its statistics say.
  const { rows } = await database.execute(sql`
    select batch.id, batch.sort_value::text as "sortValue", feed.*
    from (
      select ${table.id} as id, ${sortColumn} as sort_value from ${table}
      where ${and(eq(table.orgId, member.orgId), condition, isAfter)}
      order by ${sortColumn} ${direction}, ${table.id} ${direction}
      limit ${limit}
    ) batch
    left join lateral (
      select record, site_id as "siteId", is_closed as "isClosed" from ${changeFeed}
      where record_id = batch.id and entity = ${entity}
        and ${and(createVisibilityCondition(member), isAtSite)}
      limit 1
    ) feed on true
    order by batch.sort_value ${direction}, batch.id ${direction}`);
  return parseRecords(rows);
}

/** Returns the `after` option of `selectHistoryBatch` for the row `id`, or undefined. */
export async function findHistoryPosition(database, orgId, { table, sortColumn }, id) {
  const [position] = await database
    .select({ id: table.id, sortValue: sortColumn })
    .from(table)
    .where(and(eq(table.orgId, orgId), eq(table.id, id)));
  return position;
}

async function selectVisibleFeedRows(database, member, column, ids) {
  if (ids.length === 0) return [];
  const { entity, isClosed, record } = changeFeed;
  const rows = await database
    .select({ entity, isClosed, record })
    .from(changeFeed)
    .where(and(createVisibilityCondition(member), sql`${column} = any(${sql.param(ids)})`));
  return parseRecords(rows);
}

/** Returns `{ entity, isClosed, record }` for each of `ids` that `member` may see. */
export const selectVisibleRecords = (database, member, ids) =>
  selectVisibleFeedRows(database, member, changeFeed.recordId, ids);

export const selectVisibleChildren = (database, member, parentIds) =>
  selectVisibleFeedRows(database, member, changeFeed.parentId, parentIds);

/** Returns `getMemberName(id)`, which gives empty text for null or an unknown ID. */
export async function loadMemberNames(database, orgId) {
  const rows = await database
    .select({ id: members.id, name: members.displayName })
    .from(members)
    .where(eq(members.orgId, orgId));
  const namesById = new Map(rows.map(({ id, name }) => [id, name]));
  return (id) => namesById.get(id) ?? '';
}

/** Includes archived sites, whose records remain. */
export async function loadSitesById(database, orgId) {
  const rows = await database.select().from(sites).where(eq(sites.orgId, orgId));
  return new Map(rows.map((site) => [site.id, site]));
}
