import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deriveId } from '../ids.js';

test('derives the same ID as release 1.0.0, whose phones and records depend on it', () => {
  const id = deriveId('7b0e1c52-3f0a-4d57-9c55-0d6c3b1f8a11', 'safetyTask:2027-01-18');

  assert.equal(id, '839a8893-15f8-86a1-8a4c-cbe2135fcf5e');
});
