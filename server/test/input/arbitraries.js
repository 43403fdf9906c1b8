import fc from 'fast-check';

const SEED = 20_270_113;
const runFactor = Number(process.env.PROPERTY_RUN_FACTOR ?? 1);

/** Repeats the same `runCount` inputs, unless PROPERTY_RUN_FACTOR asks for more and new ones. */
export const assertProperty = (runCount, arbitrary, predicate) =>
  fc.assert(fc.asyncProperty(arbitrary, predicate), {
    numRuns: runCount * runFactor,
    seed: runFactor === 1 ? SEED : undefined,
    endOnFailure: true,
  });

const nestValue = (depth) => JSON.parse(`${'['.repeat(depth)}${']'.repeat(depth)}`);

const EDGE_TEXTS = [
  ...['', ' ', 'a\0b', '\\u0000', '\ud800', 'x\udfff', '\u202e\ufeff', '👷‍♀️', 'İß\ufb2c'],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', '-1', '1e999'],
  ...["'; select 1; --", '{a,"b"}', '%_\\', '%zz', '../..', '=1+1', ':* & | !', 'a@b.c'],
  ...['america_chicago', 'AMERICA/CHICAGO', 'Etc/GMT+12', 'Pacific/Kiritimati'],
];
const EDGE_DATES = [
  ...['1900-01-01', '2199-12-30', '2199-12-31', '2027-01-11', '2027-01-18', '2028-02-29'],
  ...['2027-02-29', '2027-13-01', '0000-00-00', '0000-01-01', '9999-12-31'],
];
const EDGE_TIMES = [
  '00:00:00+19:59',
  '23:59:59.9999999-19:59',
  '12:00:00Z',
  '24:00:00Z',
  '23:59:60Z',
];
const EDGE_NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31, 2 ** 63, Number.MAX_VALUE, Number.MIN_VALUE];
const EDGE_STRUCTURES = [
  nestValue(1000),
  JSON.parse('{"__proto__":{"role":"admin"}}'),
  { constructor: { prototype: { role: 'admin' } } },
  { toString: 1, valueOf: 1, length: 1e9 },
  [null],
];

const edgeDate = fc.constantFrom(...EDGE_DATES);
const edgeInstant = fc
  .tuple(edgeDate, fc.constantFrom(...EDGE_TIMES))
  .map((parts) => parts.join('T'));

export const anyText = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...EDGE_TEXTS) },
  edgeDate,
  edgeInstant,
  fc.uuid(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(100, 3000).map((length) => '漢'.repeat(length)),
);

export const anyValue = fc.oneof(
  { weight: 4, arbitrary: anyText },
  fc.constantFrom(...EDGE_NUMBERS),
  fc.constantFrom(...EDGE_STRUCTURES),
  fc.jsonValue({ maxDepth: 2 }),
);

function createStringArbitrary(field, getIds) {
  if (field.enum) return fc.constantFrom(...field.enum);
  if (field.format === 'uuid') return fc.constantFrom(...getIds(field['x-entity']));
  if (field.format === 'email') return fc.constantFrom('a@example.com', 'A@example.com');
  if (field.format) return field.format === 'date' ? edgeDate : edgeInstant;
  // The few plain values make unique columns collide.
  return fc.oneof(fc.constantFrom('UTC', 'utc', '漢'.repeat(field.maxLength)), anyText);
}

function createTypeArbitrary(field, getIds) {
  switch (field.type) {
    case 'string':
      return createStringArbitrary(field, getIds);
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(createFieldArbitrary(field.items, getIds), { maxLength: 2 });
    case 'object':
      return fc.record(mapFields(field.properties, getIds));
    default:
      return fc.constantFrom(field.minimum, field.maximum, 1, Number.MIN_VALUE);
  }
}

/** Values of the field's own type, mostly valid. `getIds(entity?)` lists the IDs to choose from. */
function createFieldArbitrary(field, getIds) {
  const arbitrary = createTypeArbitrary(field, getIds);
  return field.nullable ? fc.option(arbitrary) : arbitrary;
}

const mapFields = (fields, getIds) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [name, createFieldArbitrary(field, getIds)]),
  );

/** Values for one or two of `fields`, so that the rest of a payload stays valid. */
export function createChangeArbitrary(fields, getIds) {
  const entries = Object.entries(mapFields(fields, getIds)).map(([name, arbitrary]) =>
    fc.tuple(fc.constant(name), arbitrary),
  );
  if (entries.length === 0) return fc.constant({});
  return fc.array(fc.oneof(...entries), { minLength: 1, maxLength: 2 }).map(Object.fromEntries);
}

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [[]];
  const childPaths = Object.entries(value).flatMap(([key, child]) =>
    listPaths(child).map((path) => [key, ...path]),
  );
  return [[], ...childPaths];
}

function replaceAtPath(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaceAtPath(value[key], rest, replacement) });
}

/** Which part of an object `corruptValue` replaces, at any depth, and with what. */
export const anyCorruption = fc.record({ index: fc.nat(), value: anyValue });

export function corruptValue(target, { index, value }) {
  const [, ...paths] = listPaths(target);
  return paths.length === 0 ? target : replaceAtPath(target, paths[index % paths.length], value);
}
