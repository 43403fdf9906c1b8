import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRiskModel } from '../../src/risk-model/index.js';

const model = createRiskModel();

const assessText = (text, context) =>
  model.assessHazards({ industry: 'construction', hazards: [{ id: 'a', text }], ...context })
    .hazards[0];

function findMissingHazards(description, hazardTexts = []) {
  const hazards = hazardTexts.map((text, index) => ({ id: `${index}`, text, stepId: 'step' }));
  const { missingHazards } = model.assessHazards({ hazards, steps: [{ id: 'step', description }] });
  return missingHazards.map(({ text }) => text);
}

test('rates a hazard with several types by the gravest', () => {
  assert.equal(assessText('Wet floor and exposed live wires').severity, 5);
});

test('keeps the gravest type when the text names more than three', () => {
  const text = 'Loud noise, paper cuts, sun exposure, wet floor, trench';

  assert.equal(assessText(text).severity, 5);
});

test('raises the severity to an outcome that the text states', () => {
  assert.equal(assessText('Knife').severity, 3);
  assert.equal(assessText('Knife could sever a finger').severity, 4);
});

test("doesn't read the word severe as a severed limb", () => {
  assert.equal(assessText('Severe sunburn').severity, 2);
});

test('raises the likelihood by one for an adverse condition', () => {
  assert.equal(assessText('Conveyor').likelihood, 2);
  assert.equal(assessText('Worn conveyor').likelihood, 3);
});

test('raises the likelihood by two for a missing safeguard', () => {
  assert.equal(assessText('Unguarded conveyor').likelihood, 4);
});

test("needs the organization's own history to rate a hazard almost certain", () => {
  const text = 'Ladder with no feet';
  const incidentDescriptions = ['He fell from the ladder'];

  assert.equal(assessText(text).likelihood, 4);
  assert.equal(assessText(text, { incidentDescriptions }).likelihood, 5);
});

test('orders controls by the hierarchy of controls', () => {
  const levels = assessText('Loud noise').controls.map(({ level }) => level);

  assert.deepEqual(levels, [
    'substitution',
    'engineering',
    'administrative',
    'protective_equipment',
  ]);
});

test('gives controls for each type of a hazard', () => {
  const texts = assessText('Ladder near overhead lines').controls.map(({ text }) => text);

  assert.match(texts.join(), /de-energize/);
  assert.match(texts.join(), /three points of contact/);
});

for (const [industry, citation] of [
  ['construction', '29 CFR 1926.101'],
  ['manufacturing', '29 CFR 1910.95'],
  ['mining', null],
]) {
  test(`cites ${citation ?? 'no section'} for hearing protection in ${industry}`, () => {
    assert.equal(assessText('Loud noise', { industry }).controls.at(-1).citation, citation);
  });
}

test('explains a rating by its type and the count of similar records', () => {
  const { types, similarRecordCount } = assessText('Trench collapse').explanation;

  assert.deepEqual(types, [{ key: 'trench_collapse', name: 'Trench or excavation collapse' }]);
  assert.ok(similarRecordCount > 500);
});

test('explains a severity by the outcomes of similar records, worst first', () => {
  const { outcomes, severityReason } = assessText('Trench collapse').explanation;

  assert.equal(outcomes[0].label, 'Fatal');
  assert.match(severityReason, /can kill\. \d+% of similar records were fatal/);
});

test('shows no outcomes for a type with too few records', () => {
  assert.deepEqual(assessText('Working alone').explanation.outcomes, []);
});

test('resolves a vague hazard by its step', () => {
  const { hazards } = model.assessHazards({
    steps: [
      { id: 'roof', description: 'Nail down the shingles' },
      { id: 'trench', description: 'Lay pipe in the trench' },
    ],
    hazards: [
      { id: 'a', text: 'Fall', stepId: 'roof' },
      { id: 'b', text: 'Collapse', stepId: 'trench' },
    ],
  });

  assert.deepEqual(
    hazards.map(({ explanation }) => explanation.types[0].key),
    ['roof_fall', 'trench_collapse'],
  );
});

test('suggests a hazard that goes with the step', () => {
  assert.ok(findMissingHazards('Dig the trench').includes('Striking a buried gas or power line'));
});

test("doesn't suggest a hazard that the step lists", () => {
  const suggestions = findMissingHazards('Dig the trench', ['Hitting a buried cable']);

  assert.ok(suggestions.includes('The trench wall caving in'));
  assert.ok(!suggestions.includes('Striking a buried gas or power line'));
});

test('suggests nothing for a step that names no activity', () => {
  assert.deepEqual(findMissingHazards('Sign the paperwork'), []);
});
