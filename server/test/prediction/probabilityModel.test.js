import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { INDUSTRIES } from '../../../domain/industries.js';
import {
  getProbabilityBand,
  JOB_TYPES,
  MAX_CREW_SIZE,
  SHIFTS,
  WEATHER_CONDITIONS,
} from '../../../domain/prediction.js';
import { createIncidentPredictor } from '../../src/risk-model/probability/createIncidentPredictor.js';
import { estimateSiteHours } from '../../src/risk-model/probability/exposure.js';
import { computeAuc } from '../../training/probability/metrics.js';

const ROUNDING_TOLERANCE = 1e-12;
const RUN_OPTIONS = { numRuns: 2000 };

const { predictIncident } = createIncidentPredictor();

const arbitraryMonth = fc.record({
  monthsAgo: fc.nat(36),
  hours: fc.nat(500_000),
  isEntered: fc.boolean(),
  recordableCount: fc.nat(6),
});

const arbitraryInput = fc.record({
  industry: fc.constantFrom(...INDUSTRIES),
  siteScore: fc.nat(100),
  hasCriticalHazard: fc.boolean(),
  siteHours: fc.integer({ min: 1, max: 1_000_000 }),
  history: fc.array(arbitraryMonth, { minLength: 1, maxLength: 36 }),
  job: fc.record({
    jobType: fc.constantFrom(...JOB_TYPES),
    crewSize: fc.integer({ min: 1, max: MAX_CREW_SIZE }),
    weather: fc.constantFrom(...WEATHER_CONDITIONS),
    shift: fc.constantFrom(...SHIFTS),
    hasNewWorkers: fc.boolean(),
  }),
});

const changeJob = (input, values) => ({ ...input, job: { ...input.job, ...values } });

function addInjury({ history: [month, ...otherMonths], ...input }) {
  const changedMonth = { ...month, recordableCount: month.recordableCount + 1 };
  return { ...input, history: [changedMonth, ...otherMonths] };
}

/** Each function returns two inputs, of which the second is the worse. */
const COMPARISONS = {
  'a larger crew': (input) => [input, changeJob(input, { crewSize: input.job.crewSize + 1 })],
  'more hours at the site': (input) => [
    { ...input, job: undefined },
    { ...input, job: undefined, siteHours: input.siteHours + 1 },
  ],
  'bad weather': (input) => [changeJob(input, { weather: 'clear' }), input],
  'a shift later than day': (input) => [changeJob(input, { shift: 'day' }), input],
  'a shift moved to night': (input) => [input, changeJob(input, { shift: 'night' })],
  'a new worker': (input) => [input, changeJob(input, { hasNewWorkers: true })],
  'another injury': (input) => [input, addInjury(input)],
  'a higher site score': (input) => [
    input,
    { ...input, siteScore: Math.min(100, input.siteScore + 1) },
  ],
  'a critical hazard, whatever the score': (input) => [
    input,
    { ...input, siteScore: 0, hasCriticalHazard: true },
  ],
  'an earlier month without entered hours': (input) => [
    input,
    {
      ...input,
      history: [...input.history, { ...input.history[0], monthsAgo: 37, isEntered: false }],
    },
  ],
  'adding the months without entered hours to the entered ones': (input) => [
    { ...input, history: input.history.filter(({ isEntered }) => isEntered) },
    input,
  ],
  'history without entered hours': (input) => [
    { ...input, history: [] },
    { ...input, history: input.history.filter(({ isEntered }) => !isEntered) },
  ],
};

for (const [description, createInputs] of Object.entries(COMPARISONS)) {
  test(`${description} never lowers the probability`, () => {
    const property = fc.property(arbitraryInput, (input) => {
      const [better, worse] = createInputs(input).map(predictIncident);
      return worse.probability >= better.probability - ROUNDING_TOLERANCE;
    });

    fc.assert(property, RUN_OPTIONS);
  });
}

test('the interval contains the probability and stays between 0 and 1', () => {
  const property = fc.property(arbitraryInput, (input) => {
    const { probability, interval } = predictIncident(input);
    const { low, high } = interval;
    return low > 0 && low <= probability && probability <= high && high <= 1;
  });

  fc.assert(property, RUN_OPTIONS);
});

test('a year of entered hours without an injury lowers the band', () => {
  const history = Array.from({ length: 12 }, (_, monthsAgo) => ({
    monthsAgo,
    hours: 20_000,
    isEntered: true,
    recordableCount: 0,
  }));

  const input = { industry: 'construction', siteScore: 0, siteHours: 20_000, history };

  assert.equal(predictIncident(input).comparison.band, 'low');
});

test('earlier months without entered hours or reports do not offset an injury', () => {
  const history = Array.from({ length: 36 }, (_, monthsAgo) => ({
    monthsAgo,
    hours: 8000,
    isEntered: false,
    recordableCount: monthsAgo === 0 ? 1 : 0,
  }));

  const input = { industry: 'construction', siteScore: 0, siteHours: 8000, history };

  assert.equal(predictIncident(input).comparison.band, 'high');
});

test('a site with an average record and no entered hours stays in the medium band', () => {
  // About one injury a year is average for 8,000 construction hours a month.
  const history = Array.from({ length: 36 }, (_, monthsAgo) => ({
    monthsAgo,
    hours: 8000,
    isEntered: false,
    recordableCount: monthsAgo % 12 === 6 ? 1 : 0,
  }));

  const input = { industry: 'construction', siteScore: 0, siteHours: 8000, history };

  assert.equal(predictIncident(input).comparison.band, 'medium');
});

test('a site’s injuries do not move the industry average', () => {
  const history = [{ monthsAgo: 0, hours: 80_000, isEntered: true, recordableCount: 0 }];
  const input = { industry: 'construction', siteScore: 0, siteHours: 80_000, history };

  const [before, after] = [input, addInjury(input)].map(predictIncident);

  assert.equal(after.comparison.typicalProbability, before.comparison.typicalProbability);
});

test('recently entered hours replace the headcount', () => {
  const history = [
    { monthsAgo: 1, hours: 9000, isEntered: true },
    { monthsAgo: 2, hours: 7000, isEntered: true },
    { monthsAgo: 9, hours: 100, isEntered: true },
  ];

  assert.equal(estimateSiteHours(5, history), 8000);
});

test('bands change at 0.8, 1.5 and 3 times a typical crew', () => {
  const bands = [0.79, 0.8, 1.5, 1.51, 3, 3.01].map(getProbabilityBand);

  assert.deepEqual(bands, ['low', 'medium', 'medium', 'high', 'high', 'critical']);
});

test('the back-test’s AUC counts a tied pair as half', () => {
  const forecasts = [
    { probability: 0.1, isPositive: false },
    { probability: 0.5, isPositive: false },
    { probability: 0.5, isPositive: true },
    { probability: 0.9, isPositive: true },
  ];

  assert.equal(computeAuc(forecasts), 0.875);
});
