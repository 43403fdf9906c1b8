import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getChecklist, indexChecklists } from '../checklists.js';
import { getInspectionSchedule, getScannedTagKeys } from '../equipment.js';

const getState = (status, lastInspectedDate, today) =>
  getInspectionSchedule({ status, inspectionIntervalDays: 30 }, { lastInspectedDate, today }).state;

test('an item is due on its last inspection plus the interval, and overdue the day after', () => {
  assert.equal(getState('in_service', '2027-01-01', '2027-01-31'), 'due_soon');
  assert.equal(getState('in_service', '2027-01-01', '2027-02-01'), 'overdue');
});

test('an item that was never inspected is not overdue', () => {
  assert.equal(getState('in_service', null, '2027-02-01'), 'never_inspected');
});

test('a retired item is never overdue', () => {
  assert.equal(getState('retired', '2020-01-01', '2027-02-01'), 'not_required');
});

test('a UPC-A code and its EAN-13 form stand for each other, the exact one first', () => {
  assert.deepEqual(getScannedTagKeys('0123456789012'), ['0123456789012', '123456789012']);
  assert.deepEqual(getScannedTagKeys('123456789012'), ['123456789012', '0123456789012']);
});

test('any other code keeps its leading zeros', () => {
  assert.deepEqual(getScannedTagKeys('000417'), ['000417']);
});

test('a category finds its checklist whatever its case and separators', () => {
  assert.equal(getChecklist(indexChecklists([]), 'AERIAL_LIFT').category, 'Aerial lift');
});

test("a category without a checklist uses the organization's general one", () => {
  const checklists = indexChecklists([{ category: 'General use', items: ['Frame'] }]);

  assert.deepEqual(getChecklist(checklists, 'Trench box').items, ['Frame']);
});
