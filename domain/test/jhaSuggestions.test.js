import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStep, createStepHazard } from '../jhaSteps.js';
import {
  applyAssessment,
  buildAssessmentRequest,
  createAssessment,
  listMissingHazards,
} from '../jhaSuggestions.js';

const buildSteps = (hazards) => [{ ...createStep('step'), description: 'Climb', hazards }];

const buildResult = (id, values) => ({
  id,
  isRecognized: true,
  likelihood: 3,
  severity: 5,
  controls: [{ text: 'Tie off' }],
  ...values,
});

function assessHazards(hazards, results) {
  const steps = buildSteps(hazards);
  const request = buildAssessmentRequest({ jobTitle: '', steps });
  return applyAssessment(steps, createAssessment(request, { hazards: results }))[0].hazards;
}

const HAZARD = createStepHazard('a', 'Open edge');

test('leaves blank hazards and steps out of the request', () => {
  const steps = [...buildSteps([HAZARD, createStepHazard('blank')]), createStep('blank-step')];

  assert.deepEqual(buildAssessmentRequest({ jobTitle: 'Roofing', steps }), {
    jobTitle: 'Roofing',
    hazards: [{ id: 'a', text: 'Open edge', stepId: 'step' }],
    steps: [{ id: 'step', description: 'Climb' }],
  });
});

test('matches results by hazard ID, not by position', () => {
  const results = [buildResult('b', { severity: 2 }), buildResult('a')];

  const hazards = assessHazards([HAZARD, createStepHazard('b', 'Splinters')], results);

  assert.deepEqual(
    hazards.map(({ severity }) => severity),
    [5, 2],
  );
});

test('fills around the values that a person entered', () => {
  const ownValues = { likelihood: 1, controls: ['Fit a rail', 'tie off'] };

  const [hazard] = assessHazards([{ ...HAZARD, ...ownValues }], [buildResult('a')]);

  assert.deepEqual(hazard, { ...HAZARD, ...ownValues, severity: 5, aiSuggested: true });
});

test('leaves a hazard that a person completed unchanged', () => {
  const hazard = { ...HAZARD, likelihood: 1, severity: 1, controls: ['Fit a rail'] };

  assert.deepEqual(assessHazards([hazard], [buildResult('a')]), [hazard]);
});

test('leaves an unrecognized hazard unchanged', () => {
  assert.deepEqual(assessHazards([HAZARD], [buildResult('a', { isRecognized: false })]), [HAZARD]);
});

test('stops adding controls at the limit', () => {
  const controls = Array.from({ length: 20 }, (_value, index) => `Control ${index}`);

  const [hazard] = assessHazards([{ ...HAZARD, controls }], [buildResult('a')]);

  assert.deepEqual(hazard.controls, controls);
});

test('proposes only the hazards that a step does not have', () => {
  const missingHazards = [
    { stepId: 'step', text: 'open edge' },
    { stepId: 'step', text: 'Heat' },
    { stepId: 'other-step', text: 'Noise' },
  ];

  assert.deepEqual(listMissingHazards({ missingHazards }, buildSteps([HAZARD])[0]), ['Heat']);
});
