import { ENTITIES } from '../entities/index.js';
import { optional, pastInstant } from '../fields.js';
import { parseFields } from '../parseFields.js';

const TIME_FIELDS = { performedAt: optional(pastInstant()) };

/** Parses all writable fields of a creation, or the fields that an update carries. */
export function parsePayload({ entity, payload, baseValues }, now) {
  const { fields } = ENTITIES[entity];
  const input = payload ?? {};
  if (!baseValues) return parseFields(fields, input, now);
  const sentFields = Object.entries(fields).filter(([name]) => input[name] !== undefined);
  return parseFields(Object.fromEntries(sentFields), input, now);
}

/** Returns when the member made the change: the device's time if valid, never later than `now`. */
export function getPerformedAt(item, now) {
  const createdAt = item.baseValues ? null : item.payload?.createdAt;
  const input = { performedAt: createdAt ?? item.performedAt };
  const { values, problems } = parseFields(TIME_FIELDS, input, now);
  return problems.length === 0 && values.performedAt ? values.performedAt : now;
}

/** Returns the IDs of the records that `values`, a record or a payload of `entity`, refers to. */
export function getReferencedIds(entity, values) {
  const definition = ENTITIES[entity];
  const parsed = parseFields(definition.fields, values ?? {});
  const ids = parsed.references.map((reference) => reference.id);
  return [...ids, ...definition.getRelatedIds(parsed.values)];
}
