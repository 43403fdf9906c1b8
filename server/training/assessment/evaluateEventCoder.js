import { tokenize } from '../../src/risk-model/assessment/text/tokenize.js';
import { createRandom } from './createRandom.js';
import { readEmergencyVisits, readSevereInjuries } from './readRecords.js';
import { trainEventCoder } from './trainEventCoder.js';

const FIRST_TEST_YEAR = 2022;
const TRAINING_SHARE = 0.8;

/** Uses the codes as published, the unspecified ones included, as the baselines do. */
function predictEvents(trainingRecords, testRecords) {
  const predictEvent = trainEventCoder(
    trainingRecords.map(({ text, publishedEvent }) => ({ text, event: publishedEvent })),
  );
  return testRecords.map(({ text, publishedEvent }) => ({
    expected: publishedEvent,
    predicted: predictEvent(tokenize(text)),
  }));
}

const computeAccuracy = (pairs) =>
  pairs.filter(({ expected, predicted }) => expected === predicted).length / pairs.length;

function computeWeightedF1(pairs) {
  let weightedSum = 0;
  for (const event of new Set(pairs.map(({ expected }) => expected))) {
    const expectedPairs = pairs.filter(({ expected }) => expected === event);
    const correctCount = expectedPairs.filter(({ predicted }) => predicted === event).length;
    const predictedCount = pairs.filter(({ predicted }) => predicted === event).length;
    const f1 = (2 * correctCount) / (expectedPairs.length + predictedCount);
    weightedSum += f1 * expectedPairs.length;
  }
  return weightedSum / pairs.length;
}

/** Measures the coder that labels the training records, on the splits of the baselines. */
export async function evaluateEventCoder(dataDirectory) {
  const injuries = await readSevereInjuries(dataDirectory);
  const accuracy = computeAccuracy(
    predictEvents(
      injuries.filter(({ year }) => year < FIRST_TEST_YEAR),
      injuries.filter(({ year }) => year >= FIRST_TEST_YEAR),
    ),
  );
  const visits = createRandom().shuffleItems(await readEmergencyVisits(dataDirectory));
  const splitIndex = Math.round(TRAINING_SHARE * visits.length);
  const f1 = computeWeightedF1(
    predictEvents(visits.slice(0, splitIndex), visits.slice(splitIndex)),
  );
  console.log('Two-digit event code');
  console.log(
    `  Severe injuries, 2015-21 / 2022-23: accuracy ${accuracy.toFixed(3)} (baseline 0.844)`,
  );
  console.log(`  NIOSH narratives, random 80/20: weighted F1 ${f1.toFixed(3)} (baseline 0.848)`);
}
