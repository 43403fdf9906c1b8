import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

const GRAVE_SEVERITY = 4;
const CHECKED_CONTROL_COUNT = 5;

/** Reads cases/NAME.tsv. A case with no severity range is nonsense, and must get no rating. */
export function readCases(name) {
  const table = readFileSync(new URL(`cases/${name}.tsv`, import.meta.url));
  return parse(table, { columns: true, delimiter: '\t', quote: null });
}

/** @returns {object} For each check, whether the case passed; a check that doesn't apply is absent. */
export function checkCase(model, { text, industry, ...expected }) {
  const [result] = model.assessHazards({ industry, hazards: [{ id: '1', text }] }).hazards;
  if (!expected.minimumSeverity) return { isNonsenseUnrated: !result.isRecognized };
  const minimumSeverity = Number(expected.minimumSeverity);
  const controlPattern = new RegExp(expected.controlPattern, 'i');
  return {
    isRecognized: result.isRecognized,
    isSeverityInRange:
      result.severity >= minimumSeverity && result.severity <= Number(expected.maximumSeverity),
    hasKeyControl: result.controls
      .slice(0, CHECKED_CONTROL_COUNT)
      .some((control) => controlPattern.test(control.text)),
    ...(minimumSeverity >= GRAVE_SEVERITY && { isRatedGrave: result.severity >= GRAVE_SEVERITY }),
  };
}

/** @returns {{passCount: number, caseCount: number}} The totals of one check over `results`. */
export function countPasses(results, checkName) {
  const outcomes = results.filter((result) => checkName in result);
  return {
    passCount: outcomes.filter((result) => result[checkName]).length,
    caseCount: outcomes.length,
  };
}
