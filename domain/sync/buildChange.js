import { ENTITIES } from '../entities/index.js';
import { isEqual } from '../equality.js';

function createInitialRecord(definition, id, { orgId, member, performedAt, now }) {
  const record = {};
  for (const [name, field] of Object.entries(definition.recordFields)) {
    record[name] = field.default ?? null;
  }
  if (definition.authorField) record[definition.authorField] = member?.id ?? null;
  return Object.assign(record, { id, orgId, createdAt: performedAt, receivedAt: now });
}

/**
 * Applies trusted `values` to `previous`, or to a new record when it is null, and fills in the
 * metadata and derived fields. It checks nothing.
 *
 * @param {{ entity: string, id: string, previous: object | null, values: object }} write
 * @param {object} context `orgId`, `member` (null for a job), `performedAt`, `now`, `getRecord`.
 * @returns {import('../entities/defineEntity.js').Change}
 */
export function buildChange({ entity, id, previous, values }, context) {
  const definition = ENTITIES[entity];
  const { member, performedAt, now, getRecord } = context;
  const next = {
    ...(previous ?? createInitialRecord(definition, id, context)),
    ...values,
    updatedAt: now,
    updatedBy: member?.id ?? null,
  };
  const change = { entity, id, member, previous, next, performedAt, now, getRecord };
  Object.assign(next, definition.derive(change));
  change.changedFields = Object.keys(definition.fields).filter(
    (field) => !previous || !isEqual(previous[field], next[field]),
  );
  return change;
}

/** Returns `change` followed by the changes that it causes in other records. */
export function includeEffects(change, context) {
  const effects = ENTITIES[change.entity]
    .getEffects(change)
    .map((write) =>
      buildChange({ ...write, previous: context.getRecord(write.entity, write.id) }, context),
    );
  return [change, ...effects];
}
