import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTypeSeverity, rateSeverity } from '../../src/risk-model/assessment/rateSeverity.js';
import { loadTaxonomy } from '../../src/risk-model/assessment/taxonomy/loadTaxonomy.js';
import { labelRecords } from '../../training/assessment/labelRecords.js';
import { trainClassifier } from '../../training/assessment/trainClassifier.js';

const taxonomy = loadTaxonomy();

const SETTINGS = { epochCount: 20, learningRate: 1, getMinimumCount: () => 1 };
const EXAMPLES = [
  { features: ['wet', 'floor'], label: 'slip' },
  { features: ['oily', 'floor'], label: 'slip' },
  { features: ['wet', 'cord'], label: 'shock' },
  { features: ['frayed', 'cord'], label: 'shock' },
];
const UNBOUNDED = { minimumSeverity: 1, maximumSeverity: 5 };

function labelRecord(text, event, predictedEvent) {
  const [{ types }] = labelRecords([{ text, event }], taxonomy, () => predictedEvent);
  return types.map(({ key }) => key);
}

test('learns which features indicate a label', () => {
  const { predictLabel } = trainClassifier(EXAMPLES, SETTINGS);

  assert.deepEqual([predictLabel(['oily']), predictLabel(['wet', 'frayed'])], ['slip', 'shock']);
});

test('learns the same weights on every run', () => {
  const [first, second] = [1, 2].map(() => trainClassifier(EXAMPLES, SETTINGS).getWeights(0));

  assert.deepEqual(first, second);
});

test('labels a record with a type that its event and its words both support', () => {
  assert.deepEqual(labelRecord('Fell from a ladder', '43'), ['ladder_fall']);
});

test("doesn't label a record by equipment that had no part in its event", () => {
  assert.deepEqual(labelRecord('Hurt his back carrying a ladder', '71'), ['manual_lifting']);
});

test('labels an uncoded record by its predicted event', () => {
  assert.deepEqual(labelRecord('Fell from a ladder', null, '43'), ['ladder_fall']);
});

test('takes the worst outcome that a tenth of the records reach', () => {
  assert.equal(getTypeSeverity(UNBOUNDED, [0, 50, 40, 9, 1]), 4);
});

test('states the sum of the rounded outcome shares as the reason', () => {
  const type = { name: 'Saw', severity: 4, outcomeCounts: [0, 0, 848, 106, 46] };

  const { reason } = rateSeverity(type, { wordingMatches: [] });

  assert.equal(
    reason,
    'Saw can cause permanent harm. 16% of similar records were this bad or worse.',
  );
});

test("never goes below a type's minimum severity", () => {
  assert.equal(getTypeSeverity({ ...UNBOUNDED, minimumSeverity: 5 }, [0, 100, 0, 0, 0]), 5);
});

test('ignores the outcomes of fewer than 30 records', () => {
  assert.equal(getTypeSeverity({ ...UNBOUNDED, minimumSeverity: 2 }, [0, 0, 0, 0, 29]), 2);
});
