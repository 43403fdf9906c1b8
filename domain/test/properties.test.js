import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { addDays, countDaysBetween, getWeekday, getWeekStart, isCalendarDate } from '../dates.js';
import { isEqual } from '../equality.js';
import { deriveId, isUuid } from '../ids.js';
import { escapeCellText, unescapeCellText } from '../importColumns.js';
import { computeSiteScore } from '../risk.js';
import { addWeeks, expandRecurrenceThrough, getDueDate, getFirstOpenWeekStart } from '../tasks.js';

const runFactor = Number(process.env.PROPERTY_RUN_FACTOR ?? 1);
fc.configureGlobal({ numRuns: 500 * runFactor, seed: runFactor === 1 ? 1 : undefined });

const anyDate = fc.nat(50_000).map((dayCount) => addDays('1970-01-01', dayCount));
const anyWeekday = fc.integer({ min: 1, max: 7 });
const anyCount = fc.nat(50);
const anyScoreInputs = fc.record({
  openHazardCount: anyCount,
  openHazardScoreSum: anyCount,
  incidentCount: fc.nat(5),
  atRiskObservationCount: anyCount,
  safeObservationCount: anyCount,
});

const assertProperty = (...parameters) => fc.assert(fc.property(...parameters));

test('adding days gives a real date that many days away', () => {
  assertProperty(anyDate, fc.integer({ min: -3650, max: 3650 }), (date, dayCount) => {
    const result = addDays(date, dayCount);

    assert.deepEqual([isCalendarDate(result), countDaysBetween(date, result)], [true, dayCount]);
  });
});

test('a task falls on its weekday, from today to six days ahead', () => {
  assertProperty(anyDate, anyWeekday, (today, weekday) => {
    const dueDate = getDueDate({ weekStart: getFirstOpenWeekStart(weekday, today), weekday });

    assert.equal(getWeekday(dueDate), weekday);
    assert.ok(dueDate >= today && dueDate <= addDays(today, 6));
  });
});

test('a recurrence has one task, with its own ID, for each week up to the last', () => {
  assertProperty(fc.uuid(), anyDate, anyWeekday, fc.nat(12), (id, date, weekday, weekCount) => {
    const recurrence = { id, weekday, nextWeekStart: getWeekStart(date), endWeekStart: null };

    const tasks = expandRecurrenceThrough(recurrence, addWeeks(getWeekStart(date), weekCount));

    assert.equal(new Set(tasks.map((task) => task.id)).size, weekCount + 1);
  });
});

test('a site score is a whole number from 0 to 100', () => {
  assertProperty(anyScoreInputs, (inputs) => {
    const score = computeSiteScore(inputs);

    assert.ok(Number.isInteger(score) && score >= 0 && score <= 100);
  });
});

test('another incident never lowers a site score', () => {
  assertProperty(anyScoreInputs, (inputs) => {
    const laterInputs = { ...inputs, incidentCount: inputs.incidentCount + 1 };

    assert.ok(computeSiteScore(laterInputs) >= computeSiteScore(inputs));
  });
});

test('an ID derived from any label is a UUID', () => {
  assertProperty(fc.uuid(), fc.string({ unit: 'binary' }), (id, label) =>
    isUuid(deriveId(id, label)),
  );
});

test('two JSON values are equal exactly when they are deeply equal', () => {
  const anyJson = fc.json({ maxDepth: 2 }).map((text) => JSON.parse(text));

  assertProperty(anyJson, anyJson, (left, right) => {
    assert.ok(isEqual(left, structuredClone(left)));
    assert.equal(isEqual(left, right), isDeepStrictEqual(left, right));
  });
});

test('an import reads back any text that an export escapes', () => {
  assertProperty(fc.string({ unit: fc.constantFrom(...`'=+-@\t 0a`) }), (text) => {
    assert.equal(unescapeCellText(escapeCellText(text)), text);
  });
});
