import { createRiskModel } from '../../src/risk-model/index.js';
import { checkCase, countPasses, readCases } from './checkCases.js';

const CASE_SETS = [
  'many-trades',
  'held-out',
  'indirect',
  'plain-wording',
  'reference',
  'development',
];
const CHECK_TITLES = {
  isSeverityInRange: 'Severity in range (target 90%)',
  hasKeyControl: 'Key control in first five (target 90%)',
  isRatedGrave: 'Can kill or maim, rated 4 or 5 (target 97%)',
  isRecognized: 'Recognized',
  isNonsenseUnrated: 'Nonsense left unrated',
};

function formatShare({ passCount, caseCount }) {
  if (caseCount === 0) return '-';
  return `${((100 * passCount) / caseCount).toFixed(1)}% (${passCount}/${caseCount})`;
}

/** Prints totals only, so that running it reveals nothing of the held-out cases. */
export function evaluateTypedHazards() {
  const model = createRiskModel();
  const resultsBySet = CASE_SETS.map((name) => [
    name,
    readCases(name).map((hazardCase) => checkCase(model, hazardCase)),
  ]);
  const rows = Object.entries(CHECK_TITLES).map(([checkName, title]) => [
    title,
    Object.fromEntries(
      resultsBySet.map(([name, results]) => [name, formatShare(countPasses(results, checkName))]),
    ),
  ]);
  console.log('Hazard assessment on typed hazards. An unrecognized hazard fails every check.');
  console.table(Object.fromEntries(rows));
}
