import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findMainHazardType } from '../../src/risk-model/index.js';

for (const [behavior, title, expectedKey] of [
  ['ignores the location of a hazard', 'Oil spill at loading dock 3', 'slippery_floor'],
  ['ignores a location that comes first', 'Stairwell B: exposed wiring', 'live_electrical'],
  ['takes a location that is the subject', 'Loose handrail on the west stairs', 'stair_fall'],
  ['takes a term that reaches into the location', 'Water in the trench', 'trench_collapse'],
  ['takes a location that is a hazard', 'Workers under suspended load', 'suspended_load'],
  ['takes the earlier of two terms', 'Ladder not tied off', 'ladder_fall'],
]) {
  test(behavior, () => {
    assert.equal(findMainHazardType(title).key, expectedKey);
  });
}

test('finds no type when only the location is recognized', () => {
  assert.equal(findMainHazardType('Graffiti on the stairs'), null);
});
