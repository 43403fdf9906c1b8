import { auditEntries } from '../../db/schema/audit.js';

/** @param {object[]} entries `{ orgId, at, actorId, action, entity, recordId, details }` */
export async function insertAuditEntries(database, entries) {
  if (entries.length > 0) await database.insert(auditEntries).values(entries);
}
