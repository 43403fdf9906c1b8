const UNLIKELY = 2;
const POSSIBLE = 3;
const LIKELY = 4;

/** A type is common in an industry when it accounts for at least this share of its injuries. */
const COMMON_SHARE = 0.01;
const MINIMUM_OBSERVATION_COUNT = 3;

function rateIndustry(types, industry) {
  const share = Math.max(...types.map(({ industryShares }) => industryShares[industry] ?? 0));
  if (share < COMMON_SHARE) {
    return {
      likelihood: UNLIKELY,
      reason: 'Few recorded injuries in your industry are like this.',
    };
  }
  return {
    likelihood: POSSIBLE,
    reason: `About ${Math.round(100 * share)}% of recorded injuries in your industry are like this.`,
  };
}

function rateWording({ wordingMatches, tokens }) {
  const findMatch = (role) => wordingMatches.find(({ term }) => term.role === role);
  if (findMatch('missingSafeguard')) {
    return { increase: 2, reason: 'Your description says that a safeguard is missing.' };
  }
  const condition = findMatch('adverseCondition');
  if (!condition) return { increase: 0 };
  const words = condition.indexes.map((index) => tokens[index].word).join(' ');
  return {
    increase: 1,
    reason: `“${words[0].toUpperCase()}${words.slice(1)}” makes it more likely.`,
  };
}

function rateHistory(types, history) {
  const countReports = (reports) =>
    reports.filter((reportTypes) => reportTypes.some((type) => types.includes(type))).length;
  const incidentCount = countReports(history.incidentTypes);
  const observationCount = countReports(history.observationTypes);
  if (incidentCount === 0 && observationCount < MINIMUM_OBSERVATION_COUNT) return { increase: 0 };
  const reportCount = incidentCount + observationCount;
  const reports = reportCount === 1 ? 'a recent report' : `${reportCount} recent reports`;
  return { increase: 1, reason: `Your team has ${reports} like this.` };
}

/**
 * No record has a likelihood label, so this mapping is an assumption; docs/model-card.md states it.
 * Wording alone reaches "likely"; "almost certain" also needs the organization's own history.
 */
export function rateLikelihood(types, analysis, { industry, history }) {
  const base = rateIndustry(types, industry);
  const wording = rateWording(analysis);
  const reports = rateHistory(types, history);
  return {
    likelihood: Math.min(LIKELY, base.likelihood + wording.increase) + reports.increase,
    reason: [base.reason, wording.reason, reports.reason].filter(Boolean).join(' '),
  };
}
