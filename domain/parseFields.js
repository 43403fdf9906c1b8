import { isCalendarDate } from './dates.js';
import { assertNoProblems } from './errors.js';
import { isUuid } from './ids.js';

const EMAIL_PATTERN = /^[^\s@,;:<>()"\\[\]]+@[^\s@,;:<>()"\\[\].]+(\.[^\s@,;:<>()"\\[\].]+)+$/;
const INSTANT_PATTERN = /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d+)?(Z|[+-][01]\d:[0-5]\d)$/;
// PostgreSQL stores neither NUL nor an unpaired surrogate. With the `u` flag a pair does not match.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

const isPlainObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Both the written date and the UTC date must exist, since an offset can leave the valid years. */
const isInstant = (value) =>
  INSTANT_PATTERN.test(value) &&
  isCalendarDate(value.slice(0, 10)) &&
  isCalendarDate(new Date(value).toISOString().slice(0, 10));

export const isStorableText = (value) => !UNSTORABLE_CHARACTER_PATTERN.test(value);

const STRING_FORMATS = {
  email: {
    isValid: (value) => EMAIL_PATTERN.test(value),
    normalize: (value) => value.toLowerCase(),
  },
  uuid: { isValid: isUuid, normalize: (value) => value.toLowerCase() },
  date: { isValid: isCalendarDate, normalize: (value) => value },
  'date-time': { isValid: isInstant, normalize: (value) => new Date(value).toISOString() },
};

function findStringProblem(field, value) {
  if (value === '' && field.default !== '') return { code: 'required' };
  if (value.length > field.maxLength) return { code: 'too_long', limit: field.maxLength };
  if (!isStorableText(value)) return { code: 'invalid_character' };
  if (field.enum && !field.enum.includes(value)) return { code: 'invalid' };
  if (field.format && !STRING_FORMATS[field.format].isValid(value)) {
    return { code: field.format === 'email' ? 'invalid_email' : 'invalid' };
  }
  return null;
}

function parseString(field, input, path, state) {
  const trimmedInput = input.trim();
  if (trimmedInput === '' && field.nullable) return null;
  const problem = findStringProblem(field, trimmedInput);
  if (problem) {
    state.problems.push({ path, ...problem });
    return input;
  }
  const value = field.format ? STRING_FORMATS[field.format].normalize(trimmedInput) : trimmedInput;
  if (field['x-entity']) state.references.push({ path, entity: field['x-entity'], id: value });
  return field['x-past'] && value > state.now ? state.now : value;
}

function parseNumber(field, input, path, { problems }) {
  if (input < field.minimum) problems.push({ path, code: 'too_small', limit: field.minimum });
  if (input > field.maximum) problems.push({ path, code: 'too_large', limit: field.maximum });
  return input;
}

function parseArray(field, input, path, state) {
  if (input.length > field.maxItems) {
    state.problems.push({ path, code: 'too_many', limit: field.maxItems });
    return input;
  }
  return input.map((element, index) => parseValue(field.items, element, `${path}.${index}`, state));
}

function parseObject({ properties }, input, path, state) {
  const values = {};
  for (const [name, field] of Object.entries(properties)) {
    values[name] = parseValue(field, input[name], path ? `${path}.${name}` : name, state);
  }
  return values;
}

const TYPES = {
  string: { isValid: (input) => typeof input === 'string', parse: parseString },
  integer: { isValid: Number.isInteger, parse: parseNumber },
  number: { isValid: Number.isFinite, parse: parseNumber },
  boolean: { isValid: (input) => typeof input === 'boolean', parse: (_field, input) => input },
  array: { isValid: Array.isArray, parse: parseArray },
  object: { isValid: isPlainObject, parse: parseObject },
};

function parseValue(field, input, path, state) {
  if (input === undefined || input === null) {
    if (field.default === undefined) state.problems.push({ path, code: 'required' });
    return field.default ?? null;
  }
  const type = TYPES[field.type];
  if (type.isValid(input)) return type.parse(field, input, path, state);
  state.problems.push({ path, code: 'invalid' });
  return input;
}

/**
 * Validates and normalizes `input` against `fields`, dropping undeclared keys. An invalid value is
 * returned unchanged beside its problem, so that the user's content is never lost.
 *
 * @param {object} fields Field name to schema, from `fields.js`.
 * @param {object} input
 * @param {string} [now] Upper bound for `pastInstant` fields.
 * @returns {{ values: object, problems: object[], references: object[] }}
 */
export function parseFields(fields, input, now) {
  const state = { now, problems: [], references: [] };
  const values = parseObject({ properties: fields }, input, '', state);
  return { values, problems: state.problems, references: state.references };
}

/** Returns the normalized values of `input`, or throws `validation_failed`. */
export function parseValidFields(fields, input, now) {
  const { values, problems } = parseFields(fields, input, now);
  assertNoProblems(problems);
  return values;
}
