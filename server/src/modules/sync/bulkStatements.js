import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { prepareStatement } from '../../db/database.js';

const BATCH_SIZE = 1000;

/** Bounds a statement's parameters, and the memory that serializing its rows takes. */
export function* splitIntoBatches(rows) {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    yield rows.slice(start, start + BATCH_SIZE);
  }
}

const joinList = (fragments) => sql.join(fragments, sql`, `);
const toColumnName = (field) => sql.identifier(toSnakeCase(field));

/**
 * Returns `(database, rows) => Promise` that inserts or replaces any number of rows in one
 * statement. The rows travel as one JSON parameter, which is several times faster than binding
 * each value and is not subject to PostgreSQL's limit of 65,535 parameters.
 */
export function prepareBulkUpsert(table, fields, keyFields) {
  const columns = getTableColumns(table);
  const missingField = fields.find((field) => !columns[field]);
  if (missingField) throw new Error(`Table ${getTableName(table)} has no column ${missingField}`);

  const inputColumns = fields.map(
    (field) => sql`${sql.identifier(field)} ${sql.raw(columns[field].getSQLType())}`,
  );
  const assignments = fields
    .filter((field) => !keyFields.includes(field))
    .map((field) => sql`${toColumnName(field)} = excluded.${toColumnName(field)}`);
  const execute = prepareStatement(
    `upsert_${getTableName(table)}`,
    sql`insert into ${table} (${joinList(fields.map(toColumnName))})
        select * from json_to_recordset(${sql.placeholder('rows')}) as input(${joinList(inputColumns)})
        on conflict (${joinList(keyFields.map(toColumnName))}) do update set ${joinList(assignments)}`,
  );
  return (database, rows) => execute(database, { rows: JSON.stringify(rows) });
}
