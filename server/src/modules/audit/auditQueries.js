import { and, desc, eq, lt } from 'drizzle-orm';
import { auditEntries } from '../../db/schema/audit.js';

/** @param {object[]} entries `{ orgId, at, actorId, action, entity, recordId, details }` */
export async function insertAuditEntries(database, entries) {
  if (entries.length > 0) await database.insert(auditEntries).values(entries);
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
