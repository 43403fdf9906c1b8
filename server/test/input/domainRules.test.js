import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { ENTITIES } from '../../../domain/entities/index.js';
import { parseFields } from '../../../domain/parseFields.js';
import { getReferencedIds } from '../../../domain/sync/parseItem.js';
import {
  anyCorruption,
  assertProperty,
  corruptValue,
  createChangeArbitrary,
} from './arbitraries.js';

const NOW = '2027-01-13T15:00:00.000Z';
const ID = randomUUID();

const anyPayload = fc.oneof(
  ...Object.entries(ENTITIES).map(([entity, { fields }]) =>
    fc
      .tuple(
        createChangeArbitrary(fields, () => [ID, ID.toUpperCase()]),
        fc.option(anyCorruption, { freq: 2 }),
      )
      .map(([change, corruption]) => ({
        entity,
        fields: Object.fromEntries(Object.keys(change).map((name) => [name, fields[name]])),
        payload: corruption ? corruptValue(change, corruption) : change,
      })),
  ),
);

test('parsing a valid payload again changes nothing', () =>
  assertProperty(2000, anyPayload, ({ fields, payload }) => {
    const first = parseFields(fields, payload, NOW);
    fc.pre(first.problems.length === 0);

    assert.deepEqual(parseFields(fields, first.values, NOW), first);
  }));

test('a valid payload holds no text that PostgreSQL cannot store', () =>
  assertProperty(2000, anyPayload, ({ fields, payload }) => {
    const { values, problems } = parseFields(fields, payload, NOW);
    fc.pre(problems.length === 0);

    assert.doesNotMatch(JSON.stringify(values), /(?<!\\)(\\\\)*\\u(0000|d[89a-f])/);
  }));

test('the IDs that any payload refers to are lower-case UUIDs', () =>
  assertProperty(2000, anyPayload, ({ entity, payload }) => {
    for (const id of getReferencedIds(entity, payload)) assert.match(id, /^[0-9a-f-]{36}$/);
  }));
