import { and, desc, eq, lt } from 'drizzle-orm';
import { auditEntries } from '../../db/schema/audit.js';
import { splitIntoBatches } from '../sync/bulkStatements.js';

/** @param {object[]} entries `{ orgId, at, actorId, action, entity, recordId, details }` */
export async function insertAuditEntries(database, entries) {
  for (const batch of splitIntoBatches(entries)) await database.insert(auditEntries).values(batch);
}

export const selectAuditEntries = (database, { orgId, action, beforeId, limit }) =>
  database
    .select()
    .from(auditEntries)
    .where(
      and(
        eq(auditEntries.orgId, orgId),
        action === undefined ? undefined : eq(auditEntries.action, action),
        beforeId === undefined ? undefined : lt(auditEntries.id, beforeId),
      ),
    )
    .orderBy(desc(auditEntries.id))
    .limit(limit);
