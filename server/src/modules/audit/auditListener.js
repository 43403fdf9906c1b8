import { insertAuditEntries } from './auditQueries.js';

function describeCaseChange({ previous, next, changedFields }) {
  const pickChangedValues = (record) =>
    Object.fromEntries([...changedFields, 'classification'].map((name) => [name, record[name]]));
  return {
    employeeName: next.employeeName,
    from: previous && pickChangedValues(previous),
    to: pickChangedValues(next),
  };
}

function describeChange(change) {
  const { entity, previous, next, reason } = change;
  if (reason) return { action: 'record_deleted', details: { reason, record: previous } };
  if (entity === 'injuryCase') return { action: 'case_saved', details: describeCaseChange(change) };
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
