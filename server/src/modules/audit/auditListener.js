import { insertAuditEntries } from './auditQueries.js';

function describeChange({ entity, previous, next, reason }) {
  if (reason) return { action: 'record_deleted', details: { reason, record: previous } };
  if (entity === 'member' && previous && previous.role !== next.role) {
    const details = { displayName: next.displayName, from: previous.role, to: next.role };
    return { action: 'role_changed', details };
  }
  return null;
}

export function auditChanges(changes, { database, orgId, now }) {
  const entries = changes.flatMap((change) => {
    const description = describeChange(change);
    if (!description) return [];
    const { member, entity, id } = change;
    return [{ orgId, at: now, actorId: member.id, entity, recordId: id, ...description }];
  });
  return insertAuditEntries(database, entries);
}
