import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  expandRecurrence,
  getFirstOpenWeekStart,
  getTaskStatus,
  listTasksThrough,
} from '../tasks.js';

const buildRecurrence = (values) => ({
  id: '7b0e1c52-3f0a-4d57-9c55-0d6c3b1f8a11',
  weekday: 3,
  nextWeekStart: '2027-01-18',
  endWeekStart: null,
  ...values,
});

const listDueDates = (tasks) => tasks.map((task) => task.dueDate);

test('a pending task is overdue from the day after its weekday', () => {
  const task = { status: 'pending', dueDate: '2027-01-13' };

  assert.equal(getTaskStatus(task, '2027-01-13'), 'pending');
  assert.equal(getTaskStatus(task, '2027-01-14'), 'overdue');
});

test('a completed task is never overdue', () => {
  assert.equal(getTaskStatus({ status: 'done', dueDate: '2027-01-13' }, '2027-02-01'), 'done');
});

test('a weekday that has passed starts next week', () => {
  assert.equal(getFirstOpenWeekStart(3, '2027-01-13'), '2027-01-11');
  assert.equal(getFirstOpenWeekStart(2, '2027-01-13'), '2027-01-18');
});

test('Sunday is the last day of its week', () => {
  assert.equal(getFirstOpenWeekStart(7, '2027-01-17'), '2027-01-11');
});

test('a stored task replaces the one that its recurrence would produce', () => {
  const recurrence = buildRecurrence();
  const storedTask = { ...expandRecurrence(recurrence, '2027-01-18'), status: 'done' };

  assert.deepEqual(listTasksThrough([storedTask], [recurrence], '2027-01-18'), [storedTask]);
});

test('a recurrence produces tasks from its next week until the week it ends', () => {
  const recurrence = buildRecurrence({ endWeekStart: '2027-02-01' });

  const tasks = listTasksThrough([], [recurrence], '2027-02-15');

  assert.deepEqual(listDueDates(tasks), ['2027-01-20', '2027-01-27']);
});

test('a recurrence from years ago catches up 12 weeks at most', () => {
  const recurrence = buildRecurrence({ nextWeekStart: '2001-01-01' });

  const tasks = listTasksThrough([], [recurrence], '2027-01-18');

  assert.equal(tasks.length, 13);
});
