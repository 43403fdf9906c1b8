import { selectAuditEntries } from './auditQueries.js';

const PAGE_SIZE = 50;

export async function listAuditEntries({ database }, { orgId }, { action, beforeId }) {
  const rows = await selectAuditEntries(database, {
    orgId,
    action,
    beforeId: beforeId && Number(beforeId),
    limit: PAGE_SIZE + 1,
  });
  return { entries: rows.slice(0, PAGE_SIZE), hasMore: rows.length > PAGE_SIZE };
}
