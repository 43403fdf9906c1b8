import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  coordinateFields,
  email,
  instant,
  list,
  object,
  rating,
  requiredText,
  text,
} from '../fields.js';
import { parseFields } from '../parseFields.js';

const parseValue = (field, value) => parseFields({ value: field }, { value }).values.value;
const findProblems = (field, value) => parseFields({ value: field }, { value }).problems;

test('drops undeclared keys and fills in defaults', () => {
  assert.deepEqual(parseFields({ note: text(10) }, { orgId: 'forged' }).values, { note: '' });
});

test('treats white space as a missing required text', () => {
  assert.deepEqual(findProblems(requiredText(10), '  '), [{ path: 'value', code: 'required' }]);
});

test('names the limit of a text that is too long', () => {
  assert.deepEqual(findProblems(text(3), 'four'), [{ path: 'value', code: 'too_long', limit: 3 }]);
});

test('rejects a NUL character', () => {
  assert.deepEqual(findProblems(text(10), 'a\0b'), [{ path: 'value', code: 'invalid_character' }]);
});

test('keeps accents and emoji', () => {
  assert.deepEqual(findProblems(text(20), 'Peñasco 🦺'), []);
});

test('keeps a missing coordinate empty instead of 0', () => {
  assert.deepEqual(parseFields(coordinateFields(), { lat: null }).values, { lat: null, lng: null });
});

test('rejects a number sent as text', () => {
  assert.deepEqual(findProblems(rating(), '3'), [{ path: 'value', code: 'invalid' }]);
});

test('lower-cases an e-mail address', () => {
  assert.equal(parseValue(email(), ' Lee.Chen@Example.com '), 'lee.chen@example.com');
});

test('rejects a list of addresses as an e-mail address', () => {
  assert.equal(findProblems(email(), 'a@example.com,b@example.com')[0].code, 'invalid_email');
});

test('converts an instant with an offset to UTC', () => {
  assert.equal(parseValue(instant(), '2026-12-31T23:30:00-06:00'), '2027-01-01T05:30:00.000Z');
});

test('gives the path of a nested problem', () => {
  const field = list(object({ name: requiredText(10) }), 5);

  assert.equal(findProblems(field, [{ name: 'Lee' }, {}])[0].path, 'value.1.name');
});
