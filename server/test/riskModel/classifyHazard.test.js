import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRiskModel, getHazardAssessor } from '../../src/risk-model/index.js';
import { checkCase, countPasses, readCases } from '../../training/assessment/checkCases.js';

const { classifyHazard } = getHazardAssessor();

const getTypeKeys = (text) => classifyHazard(text).map(({ key }) => key);

for (const [behavior, text, expectedKeys] of [
  ['corrects a missing letter', 'scafold', ['scaffold']],
  ['corrects two swapped letters', 'asbetsos', ['asbestos']],
  ['tells a flue from the flu', 'soot in the flue', ['engine_exhaust']],
  ['joins a compound typed as two words', 'fork lift', ['forklift_pedestrian']],
  ['separates a compound typed as one word', 'powerlines', ['overhead_power_line']],
  ['tells an excavator from an excavation', 'excavator', ['heavy_equipment']],
  ['prefers a phrase to a word inside it', 'fire ants', ['insect_sting']],
  ['skips modifiers after a preposition', 'cords on the server room floor', ['trip']],
  ['treats equipment as only the source of a named harm', 'noise from the dozer', ['noise']],
  ['rates loud equipment for its noise alone', 'loud table saw', ['noise']],
  ['reads any number from a minimum', '65 lbs', ['manual_lifting']],
  ['reads a number with a thousands separator', '3,500 psi', ['fluid_injection']],
  ['reads a foot mark as a unit', "working at 37'", ['fall_from_height']],
  ['reads a minus sign', '-40 c', ['cold_stress']],
  [
    "doesn't let the classifier add an excluded type",
    'frayed phone charger',
    ['overloaded_circuit'],
  ],
  ['keeps equipment that has its own clause', 'noise and the dozer', ['noise', 'heavy_equipment']],
]) {
  test(behavior, () => {
    assert.deepEqual(getTypeKeys(text).sort(), expectedKeys.sort());
  });
}

for (const [description, text] of [
  ['empty text', ''],
  ['punctuation', '?!...'],
  ['a number below every minimum', '5 v'],
  ['a request made of workplace words', 'We need a new phone'],
  ['random letters', 'sdkfj wpoei'],
  ['an everyday sentence', 'Please forward the newsletter to my cousin'],
  ['a hazard word in an everyday sentence', 'The corporate ladder rewards ambition and loyalty'],
  ['the name of an object property', 'constructor __proto__'],
]) {
  test(`recognizes no type in ${description}`, () => {
    assert.deepEqual(classifyHazard(text), []);
  });
}

for (const caseSet of ['reference', 'development']) {
  for (const [checkName, minimumShare] of [
    ['isSeverityInRange', 0.9],
    ['hasKeyControl', 0.9],
    ['isRatedGrave', 0.97],
  ]) {
    test(`passes ${checkName} for at least ${minimumShare} of the ${caseSet} cases`, () => {
      const model = createRiskModel();
      const results = readCases(caseSet).map((hazardCase) => checkCase(model, hazardCase));

      const { passCount, caseCount } = countPasses(results, checkName);

      assert.ok(passCount / caseCount >= minimumShare, `${passCount} of ${caseCount} passed`);
    });
  }
}
