import { ENTITIES } from '../../domain/entities';
import { getEntityDisplay } from '../config/entities';
import { describeValues } from './describeValues';

// The draft kinds that are not named after their entity.
const ENTITY_BY_DRAFT_KIND = {
  incidentFindings: 'incident',
  newControlAction: 'controlAction',
  newInvestigationNote: 'investigationNote',
};

/** Returns `{ id, entity, values }` for each record or draft that exists only on this phone. */
export function listUnsentRecords({ items, drafts }) {
  const writes = [
    ...items
      // A notification's only write is its read mark, which is nobody's work.
      .filter(({ op, entity }) => op === 'upsert' && entity !== 'notification')
      .map(({ recordId, entity, payload }) => ({ id: recordId, entity, values: payload })),
    ...drafts.map(({ id, kind, values }) => ({
      id,
      entity: ENTITY_BY_DRAFT_KIND[kind] ?? kind,
      values,
    })),
  ];
  const recordsByKey = new Map();
  for (const write of writes) {
    const key = `${write.entity}:${write.id}`;
    const values = { ...recordsByKey.get(key)?.values, ...write.values };
    recordsByKey.set(key, { ...write, values });
  }
  return [...recordsByKey.values()].filter(({ entity }) => entity in ENTITIES);
}

function formatRecord({ entity, values }, timeZone) {
  // The sites and people that a record refers to have been erased, so they cannot be named.
  const isReference = (name) => /Ids?$/.test(name);
  const lines = describeValues(entity, values, { timeZone, getRecord: () => null })
    .filter(({ name, isEmpty }) => !isEmpty && !isReference(name))
    .map(({ label, text }) => `${label}: ${text}`);
  return [getEntityDisplay(entity).label.toUpperCase(), ...lines].join('\n');
}

export const formatUnsentRecords = (records, timeZone) =>
  records.map((record) => formatRecord(record, timeZone)).join('\n\n');
