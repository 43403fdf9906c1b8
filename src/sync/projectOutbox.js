import { projectItem } from '../../domain/sync/projectItem.js';

/**
 * Returns what unsent work changes, as `{ [entity]: { [id]: record | null } }`. Its cost depends on
 * the size of the outbox, not on the number of records.
 *
 * @param {object} state `tables`, `items`, `member`, and `expectedEffects`: what items that the
 *   server has accepted did to other records, until a pull delivers those records.
 */
export function projectOutbox({ tables, items, member, expectedEffects }) {
  const overlay = {};
  const getRecord = (entity, id) => getProjectedRecord(tables, overlay, entity, id);

  function addChanges(changes) {
    for (const { entity, id, next } of changes) {
      overlay[entity] ??= {};
      overlay[entity][id] = next;
    }
  }

  addChanges(expectedEffects);
  for (const item of items) addChanges(projectItem(item, { member, getRecord }));
  return overlay;
}

export function getProjectedRecord(tables, overlay, entity, id) {
  const projectedRecord = overlay[entity]?.[id];
  return projectedRecord === undefined ? (tables[entity]?.get(id) ?? null) : projectedRecord;
}
