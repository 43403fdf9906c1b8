import { getHandoverValues, HANDOVER_RULES, isOpenWorkOf } from '../../../../domain/handover.js';
import { selectAssignedRecords } from './memberQueries.js';

/**
 * Gives a deactivated member's open work to their successor. What the successor cannot take goes to
 * the admin who made the change, so that a deactivation is never refused and no work is lost.
 */
export async function handOverOpenWork(transaction, { member: actor, next: formerMember }) {
  const { database, orgId, getRecord } = transaction;
  const candidateIds = [formerMember.successorId, actor.id].filter(Boolean);
  await transaction.loadRecords(candidateIds);
  const candidates = candidateIds.map((id) => getRecord('member', id));

  for (const [entity, { field }] of Object.entries(HANDOVER_RULES)) {
    const rows = await selectAssignedRecords(database, orgId, entity, field, formerMember.id);
    await transaction.loadRecords(rows.map(({ id }) => id));
    for (const { id } of rows) {
      const record = getRecord(entity, id);
      // The record is null if this transaction is deleting it with its parent.
      if (!record || !isOpenWorkOf(formerMember.id, entity, record)) continue;
      const values = getHandoverValues(entity, record, candidates, getRecord);
      transaction.saveRecord(entity, id, values, actor);
    }
  }
}
