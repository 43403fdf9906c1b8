import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, countDaysBetween, getWeekStart, isCalendarDate } from '../dates.js';

test('rejects dates that do not exist', () => {
  const results = ['2027-02-29', '2027-13-01', '2028-02-29'].map(isCalendarDate);

  assert.deepEqual(results, [false, false, true]);
});

test('adds days across a year boundary', () => {
  assert.equal(addDays('2026-12-28', 9), '2027-01-06');
});

test('counts whole days across a daylight-saving change', () => {
  assert.equal(countDaysBetween('2027-03-13', '2027-03-15'), 2);
});

test('puts Sunday in the week of the Monday before it', () => {
  assert.equal(getWeekStart('2027-01-17'), '2027-01-11');
});
