import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listSigners, repeatCrew } from '../jhaCrew.js';

const buildEntry = (memberId, name, time = '07:00') => ({
  memberId,
  name,
  signedAt: `2027-01-13T${time}:00.000Z`,
});

test('repeats a crew unsigned and under current names', () => {
  const crew = [buildEntry('lee', 'Lee Chen'), buildEntry(null, 'Ben Carter')];
  const membersById = { lee: { id: 'lee', displayName: 'Lee Chen-Ruiz', active: true } };

  assert.deepEqual(repeatCrew(crew, membersById), [
    { memberId: 'lee', name: 'Lee Chen-Ruiz', signedAt: null },
    { memberId: null, name: 'Ben Carter', signedAt: null },
  ]);
});

test('leaves a deactivated member out of a repeated crew', () => {
  const membersById = { lee: { id: 'lee', displayName: 'Lee Chen', active: false } };

  assert.deepEqual(repeatCrew([buildEntry('lee', 'Lee Chen')], membersById), []);
});

test('lists a late arrival once, at their first signature', () => {
  const jha = { id: 'jha', crew: [buildEntry('lee', 'Lee Chen')] };
  const signatures = [
    { jhaId: 'jha', ...buildEntry(null, 'ben carter', '10:00') },
    { jhaId: 'jha', ...buildEntry(null, 'Ben Carter', '09:00') },
    { jhaId: 'other-jha', ...buildEntry(null, 'Jo Petrov') },
  ];

  const names = listSigners(jha, signatures).map(({ name }) => name);

  assert.deepEqual(names, ['Lee Chen', 'Ben Carter']);
});
