/** The lines of form 300 and the totals of form 300A. */
import { normalizeText } from '../search.js';
import { CASE_TYPES, isPrivacyCase, isRecordable, RECORDABLE_CLASSES } from './classification.js';
import { countCaseDays } from './dayCounts.js';

// A run of anything but whitespace and punctuation.
const WORD_PATTERN = /[^\s!-/:-@[-`{-~‘’“”–—…]+/g;
const PRIVACY_CASE_NAME = 'Privacy case';
const REMOVED_NAME = '[name]';

export const getYear = (date) => Number(date.slice(0, 4));

/** Taken from the ID, so that it exists offline and survives the deletion of other cases. */
export const getCaseNumber = ({ id }) => id.slice(-6).toUpperCase();

/** Returns a function that replaces each word of `names`, ignoring case and accents. Initials stay. */
function createNameRemover(names) {
  const nameWords = new Set(normalizeText(names.join(' ')).match(WORD_PATTERN));
  const isName = (word) => word.length > 1 && nameWords.has(normalizeText(word));
  return (text) => text.replace(WORD_PATTERN, (word) => (isName(word) ? REMOVED_NAME : word));
}

const removeNames = (line, removeFromText, employeeName) => ({
  ...line,
  employeeName,
  jobTitle: removeFromText(line.jobTitle),
  location: removeFromText(line.location),
  description: removeFromText(line.description),
});

/** A privacy case's line has no name. */
export function createLogLine(injuryCase, today) {
  const { siteId, employeeName, jobTitle, injuryDate, location, description } = injuryCase;
  const line = {
    caseNumber: getCaseNumber(injuryCase),
    siteId,
    employeeName,
    jobTitle,
    injuryDate,
    location,
    description,
    classification: injuryCase.classification,
    caseType: injuryCase.caseType,
    ...countCaseDays(injuryCase, today),
  };
  if (!isPrivacyCase(injuryCase)) return line;
  return removeNames(line, createNameRemover([employeeName]), PRIVACY_CASE_NAME);
}

/** Returns the cases of `year` at `siteIds`, recordable or not, in order of date. */
export const selectYearCases = (injuryCases, { year, siteIds }) =>
  injuryCases
    .filter(({ injuryDate, siteId }) => getYear(injuryDate) === year && siteIds.includes(siteId))
    .sort(
      (left, right) =>
        left.injuryDate.localeCompare(right.injuryDate) || left.id.localeCompare(right.id),
    );

/** @param {object} todayBySiteId Each site's current date, up to which an open absence counts. */
export const createLogLines = (injuryCases, todayBySiteId) =>
  injuryCases
    .filter(isRecordable)
    .map((injuryCase) => createLogLine(injuryCase, todayBySiteId[injuryCase.siteId]));

/** Returns the lines for an outside party: no name column, and none of `names` in any text. */
export function anonymizeLogLines(lines, names) {
  const removeFromText = createNameRemover(names);
  return lines.map((line) => removeNames(line, removeFromText, ''));
}

export function sumLogLines(lines) {
  const countBy = (field, values) =>
    Object.fromEntries(
      values.map((value) => [value, lines.filter((line) => line[field] === value).length]),
    );
  const sumField = (field) => lines.reduce((sum, line) => sum + line[field], 0);
  return {
    classCounts: countBy('classification', RECORDABLE_CLASSES),
    daysAway: sumField('daysAway'),
    daysRestricted: sumField('daysRestricted'),
    typeCounts: countBy('caseType', CASE_TYPES),
  };
}
