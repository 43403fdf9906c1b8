import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jhaTemplate } from '../entities/jhaTemplate.js';
import { INDUSTRIES } from '../industries.js';
import { findJhaProblems, findStepsProblems } from '../jhaProblems.js';
import { JHA_STARTERS } from '../jhaStarters/index.js';
import {
  createStep,
  createStepHazard,
  moveStep,
  rankHazards,
  removeBlankEntries,
  replaceSteps,
  updateHazard,
} from '../jhaSteps.js';
import { parseFields } from '../parseFields.js';

const SIGNED_AT = '2027-01-13T15:00:00.000Z';

const buildStep = (id, order, hazardValues) => ({
  id,
  order,
  description: `Step ${id}`,
  hazards: [
    {
      ...createStepHazard(`hazard-${id}`, 'Soft ground'),
      likelihood: 3,
      severity: 3,
      controls: ['Use a base plate'],
      ...hazardValues,
    },
  ],
});

const STEPS = [buildStep('a', 0), buildStep('b', 1, { severity: 5 })];
const JHA = {
  jobTitle: 'Gutter repair',
  steps: STEPS,
  crew: [{ name: 'Lee', signedAt: SIGNED_AT }],
};

test('finds no problem in a complete, signed JHA', () => {
  assert.deepEqual(findJhaProblems(JHA), []);
});

for (const [expectedCode, values] of Object.entries({
  jha_needs_step: { steps: [] },
  step_needs_hazard: { steps: [{ ...STEPS[0], hazards: [] }] },
  hazard_needs_control: { steps: [buildStep('a', 0, { controls: [' '] })] },
  hazard_needs_rating: { steps: [buildStep('a', 0, { severity: null })] },
  suggestion_not_accepted: { steps: [buildStep('a', 0, { aiSuggested: true })] },
  jha_needs_crew: { crew: [] },
  signature_missing: { crew: [{ name: 'Lee', signedAt: null }] },
})) {
  test(`reports ${expectedCode}`, () => {
    const codes = findJhaProblems({ ...JHA, ...values }).map(({ code }) => code);

    assert.deepEqual(codes, [expectedCode]);
  });
}

for (const [description, steps] of Object.entries({
  'a step is reworded': [{ ...STEPS[0], description: 'Use the lift' }, STEPS[1]],
  'a step is removed': [STEPS[0]],
  'the steps are reordered': moveStep(STEPS, 0, 1),
  'a rating changes': updateHazard(STEPS, 'hazard-a', { likelihood: 1 }),
  'a control changes': updateHazard(STEPS, 'hazard-a', { controls: ['Use a lift'] }),
})) {
  test(`clears the signatures when ${description}`, () => {
    assert.deepEqual(replaceSteps(JHA, steps).crew, [{ name: 'Lee', signedAt: null }]);
  });
}

test('keeps the signatures when only a blank step is added', () => {
  assert.deepEqual(replaceSteps(JHA, [...STEPS, createStep('c')]).crew, JHA.crew);
});

test('renumbers moved steps', () => {
  const { steps } = replaceSteps(JHA, moveStep(STEPS, 1, 0));

  assert.deepEqual(
    steps.map(({ id, order }) => [id, order]),
    [
      ['b', 0],
      ['a', 1],
    ],
  );
});

test('reuses the steps that an edit does not change', () => {
  const { steps } = replaceSteps(JHA, updateHazard(STEPS, 'hazard-a', { text: 'Ice' }));

  assert.equal(steps[1], STEPS[1]);
});

test('removes blank controls, hazards and steps', () => {
  const step = buildStep('a', 0, { controls: ['Use a base plate', ' '] });
  step.hazards.push(createStepHazard('blank'));

  assert.deepEqual(removeBlankEntries([step, createStep('c')]), [STEPS[0]]);
});

test('ranks hazards from the highest score', () => {
  assert.deepEqual(
    rankHazards(STEPS).map(({ id }) => id),
    ['hazard-b', 'hazard-a'],
  );
});

test('every starter can be submitted unchanged', () => {
  const problems = JHA_STARTERS.flatMap((starter) => [
    ...parseFields(jhaTemplate.fields, starter).problems,
    ...findStepsProblems(starter.steps),
  ]);

  assert.deepEqual(problems, []);
});

test('every industry has a starter', () => {
  const industries = new Set(JHA_STARTERS.flatMap((starter) => starter.industries));

  assert.deepEqual(industries, new Set(INDUSTRIES));
});
