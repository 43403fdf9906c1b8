import { and, eq, sql } from 'drizzle-orm';
import { ENTITIES } from '../../../../domain/entities/index.js';
import { prepareBulkUpsert } from './bulkStatements.js';

const upsertStatements = new Map();

export function upsertRecords(database, entity, table, records) {
  if (!upsertStatements.has(entity)) {
    const fields = Object.keys(ENTITIES[entity].recordFields);
    upsertStatements.set(entity, prepareBulkUpsert(table, fields, ['orgId', 'id']));
  }
  return upsertStatements.get(entity)(database, records);
}

export const deleteRecords = (database, table, orgId, ids) =>
  database
    .delete(table)
    .where(and(eq(table.orgId, orgId), sql`${table.id} = any(${sql.param(ids)})`));
