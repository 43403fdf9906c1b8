import { buildChange, includeEffects } from './buildChange.js';
import { parsePayload } from './parseItem.js';

/**
 * Returns the changes that a queued item is expected to make, without checking it, so that the
 * phone shows unsent work and its effects exactly as the server will store them.
 *
 * @param {object} item An outbox item with `performedAt`.
 * @param {object} store `{ member, getRecord(entity, id) }`
 */
export function projectItem(item, { member, getRecord }) {
  const { entity, recordId: id, performedAt } = item;
  const previous = getRecord(entity, id);
  if (item.op === 'delete') return [{ entity, id, previous, next: null }];
  if (!previous && item.baseValues) return [];
  const context = { orgId: member.orgId, member, performedAt, now: performedAt, getRecord };
  const { values } = parsePayload(item, performedAt);
  return includeEffects(buildChange({ entity, id, previous, values }, context), context);
}
