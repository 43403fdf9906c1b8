import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../../domain/limits.js';
import {
  CONTROL_LEVELS,
  loadTaxonomy,
} from '../../src/risk-model/assessment/taxonomy/loadTaxonomy.js';
import { getHazardAssessor } from '../../src/risk-model/index.js';

const { types, typeTerms } = loadTaxonomy();
const { classifyHazard } = getHazardAssessor();

const findTypeKeys = (predicate) => types.filter(predicate).map(({ key }) => key);

test('gives each type its own key', () => {
  assert.equal(new Set(types.map(({ key }) => key)).size, types.length);
});

test('gives each type at least three controls', () => {
  assert.deepEqual(
    findTypeKeys(({ controls }) => controls.length < 3),
    [],
  );
});

test('gives each control a level, and a text that fits a JHA', () => {
  const isValid = ({ level, text }) =>
    CONTROL_LEVELS.includes(level) && text.length <= LIMITS.sentenceLength;

  assert.deepEqual(
    findTypeKeys(({ controls }) => !controls.every(isValid)),
    [],
  );
});

test('has no phrase made only of ignored words', () => {
  const invalidTerms = typeTerms.filter(({ slots }) =>
    slots.flat().some(({ length }) => length === 0),
  );

  assert.deepEqual(
    invalidTerms.map(({ type }) => type.key),
    [],
  );
});

test('recognizes each suggested hazard as its own type, so that it is not suggested again', () => {
  const isRecognized = ({ key, suggestion }) =>
    classifyHazard(suggestion).some((type) => type.key === key);

  assert.deepEqual(
    findTypeKeys((type) => !isRecognized(type)),
    [],
  );
});
