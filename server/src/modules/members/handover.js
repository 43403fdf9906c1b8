import { getHandoverValues, HANDOVER_RULES, needsHandover } from '../../../../domain/handover.js';
import { selectAssignedRecords } from './memberQueries.js';

/**
 * Passes on the open work that members can no longer do after `memberChanges`. What a successor
 * cannot take goes to the admin who made the change, so that no change is refused and no work lost.
 */
export async function handOverOpenWork(transaction, memberChanges) {
  const { database, orgId, getRecord } = transaction;
  const changesByMemberId = new Map(memberChanges.map((change) => [change.id, change]));
  const memberIds = [...changesByMemberId.keys()];
  if (memberIds.length === 0) return;

  const getCandidateIds = ({ member: actor, next }) => [next.successorId, actor.id].filter(Boolean);
  await transaction.loadRecords(memberChanges.flatMap(getCandidateIds));

  for (const [entity, { field }] of Object.entries(HANDOVER_RULES)) {
    const rows = await selectAssignedRecords(database, orgId, entity, field, memberIds);
    await transaction.loadRecords(rows.map(({ id }) => id));
    for (const { id } of rows) {
      const record = getRecord(entity, id);
      // The record is null if this transaction is deleting it with its parent.
      if (!record) continue;
      const change = changesByMemberId.get(record[field]);
      if (!change || !needsHandover(change.next, entity, record, getRecord)) continue;
      const candidates = getCandidateIds(change).map((memberId) => getRecord('member', memberId));
      const values = getHandoverValues(entity, record, candidates, getRecord);
      transaction.saveRecord(entity, id, values, change.member);
    }
  }
}
