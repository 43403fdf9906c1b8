/** The outcomes of severity 1 to 5. */
const OUTCOME_LABELS = [
  'First aid',
  'Medical treatment',
  'Time off work',
  'Permanent harm',
  'Fatal',
];

/** An outcome is credible when at least this share of a type's records is that bad or worse. */
const CREDIBLE_SHARE = 0.1;
const MINIMUM_RECORD_COUNT = 30;
const SEVERITY_BY_WORDING = { permanentOutcome: 4, fatalOutcome: 5 };

const CONSEQUENCES = [
  'usually needs only first aid',
  'can need medical treatment',
  'can mean time off work',
  'can cause permanent harm',
  'can kill',
];

const sumCounts = (counts) => counts.reduce((sum, count) => sum + count, 0);

/** @returns {number} The share of records with an outcome of `severity` or worse. */
const getTailShare = (outcomeCounts, severity) =>
  sumCounts(outcomeCounts.slice(severity - 1)) / sumCounts(outcomeCounts);

/** @returns {number|null} The credible worst outcome in the records, or null if they are too few. */
function getRecordedSeverity(outcomeCounts) {
  if (sumCounts(outcomeCounts) < MINIMUM_RECORD_COUNT) return null;
  return [5, 4, 3, 2, 1].find((level) => getTailShare(outcomeCounts, level) >= CREDIBLE_SHARE);
}

/** The recorded severity, within the type's bounds. */
export function getTypeSeverity({ minimumSeverity, maximumSeverity }, outcomeCounts) {
  const severity = getRecordedSeverity(outcomeCounts) ?? minimumSeverity;
  return Math.min(maximumSeverity, Math.max(minimumSeverity, severity));
}

export function summarizeOutcomes({ outcomeCounts }) {
  const similarRecordCount = sumCounts(outcomeCounts);
  if (similarRecordCount < MINIMUM_RECORD_COUNT) return { similarRecordCount, outcomes: [] };
  const outcomes = OUTCOME_LABELS.map((label, index) => ({
    label,
    share: outcomeCounts[index] / similarRecordCount,
  }));
  return {
    similarRecordCount,
    outcomes: outcomes.filter(({ share }) => share > 0).reverse(),
  };
}

function describeRecords({ severity, outcomeCounts }) {
  const recordedSeverity = getRecordedSeverity(outcomeCounts);
  if (recordedSeverity === null) return 'Injury records say little about this kind of harm.';
  if (recordedSeverity < severity) return 'It is rated for the worst case, not the usual one.';
  if (recordedSeverity > severity) return 'The records lean toward the most serious cases.';
  // The app shows each outcome as a whole percentage, and this figure must equal their sum.
  const recordCount = sumCounts(outcomeCounts);
  const percentage = sumCounts(
    outcomeCounts.slice(severity - 1).map((count) => Math.round(100 * (count / recordCount))),
  );
  return `${Math.min(100, percentage)}% of similar records were ${severity === 5 ? 'fatal' : 'this bad or worse'}.`;
}

/** Rates the gravest type of a hazard, or the outcome that its text states if that is worse. */
export function rateSeverity(gravestType, { wordingMatches }) {
  const statedSeverity = Math.max(
    0,
    ...wordingMatches.map(({ term }) => SEVERITY_BY_WORDING[term.role] ?? 0),
  );
  if (statedSeverity > gravestType.severity) {
    const reason = `Your description says that this ${CONSEQUENCES[statedSeverity - 1]}.`;
    return { severity: statedSeverity, reason };
  }
  const consequence = CONSEQUENCES[gravestType.severity - 1];
  return {
    severity: gravestType.severity,
    reason: `${gravestType.name} ${consequence}. ${describeRecords(gravestType)}`,
  };
}
