import { and, eq, getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { ENTITIES } from '../../../../domain/entities/index.js';
import { prepareStatement } from '../../db/database.js';
import { changeFeed } from '../../db/schema/sync.js';

const FEED_FIELDS = Object.keys(getTableColumns(changeFeed));

const joinList = (fragments) => sql.join(fragments, sql`, `);
const toColumnName = (field) => sql.identifier(toSnakeCase(field));

/** Returns the column definitions with which PostgreSQL reads `fields` from a JSON object. */
function defineJsonColumns(table, fields) {
  const columns = getTableColumns(table);
  const missingField = fields.find((field) => !columns[field]);
  if (missingField) throw new Error(`Table ${getTableName(table)} has no column ${missingField}`);
  return joinList(
    fields.map((field) => sql`${sql.identifier(field)} ${sql.raw(columns[field].getSQLType())}`),
  );
}

function buildUpsert(table, fields, keyFields, source) {
  const assignments = fields
    .filter((field) => !keyFields.includes(field))
    .map((field) => sql`${toColumnName(field)} = excluded.${toColumnName(field)}`);
  return sql`insert into ${table} (${joinList(fields.map(toColumnName))}) ${source}
    on conflict (${joinList(keyFields.map(toColumnName))}) do update set ${joinList(assignments)}`;
}

function prepareUpsert(entity, table) {
  const recordFields = Object.keys(ENTITIES[entity].recordFields);
  const feedRows = sql`select * from json_to_recordset(${sql.placeholder('rows')})
    as input(${defineJsonColumns(changeFeed, FEED_FIELDS)})`;
  const records = sql`select input.* from feed, json_to_record(feed.record::json)
    as input(${defineJsonColumns(table, recordFields)}) where feed.record is not null`;
  return prepareStatement(
    `upsert_${getTableName(table)}`,
    sql`with feed as (
          ${buildUpsert(changeFeed, FEED_FIELDS, ['orgId', 'recordId', 'entity'], feedRows)}
          returning record)
        ${buildUpsert(table, recordFields, ['orgId', 'id'], records)}`,
  );
}

const upsertStatements = new Map();

/**
 * Stores `feedRows` in the change feed, and their records in the entity's `table`, in one statement.
 * The rows travel as one JSON parameter, which is several times faster than binding each value and
 * is not subject to PostgreSQL's limit of 65,535 parameters.
 */
export function upsertRecords(database, entity, table, feedRows) {
  if (!upsertStatements.has(entity)) upsertStatements.set(entity, prepareUpsert(entity, table));
  return upsertStatements.get(entity)(database, { rows: JSON.stringify(feedRows) });
}

export const deleteRecords = (database, table, orgId, ids) =>
  database
    .delete(table)
    .where(and(eq(table.orgId, orgId), sql`${table.id} = any(${sql.param(ids)})`));
