import { INDUSTRIES } from '../../../domain/industries.js';

/** An industry's own counts outweigh those of all industries once it has this many records. */
const PRIOR_RECORD_COUNT = 30;
const ALL_INDUSTRIES = 'all';

function createCounter() {
  const counts = new Map();
  const getCount = (...keys) => counts.get(keys.join()) ?? 0;
  return { getCount, increment: (...keys) => counts.set(keys.join(), getCount(...keys) + 1) };
}

/** Estimates the share of `value` within `group` in an industry, shrunk toward all industries. */
function estimateShare({ getCount }, industry, group, value) {
  const priorShare =
    getCount(ALL_INDUSTRIES, group, value) / Math.max(1, getCount(ALL_INDUSTRIES, group));
  return (
    (getCount(industry, group, value) + PRIOR_RECORD_COUNT * priorShare) /
    (getCount(industry, group) + PRIOR_RECORD_COUNT)
  );
}

/**
 * Accumulates each type's outcomes and its share of each industry's injuries.
 *
 * The narratives lean toward severe injuries, so they give only the mix of types within an event. The
 * frequency of each event comes from `recordableCases`, which have every severity.
 */
export function createTypeStatistics(types, recordableCases) {
  const outcomes = createCounter();
  const typesByEvent = createCounter();
  const events = createCounter();
  for (const { industry, event } of recordableCases) {
    for (const scope of [industry, ALL_INDUSTRIES]) {
      events.increment(scope, 'cases');
      events.increment(scope, 'cases', event);
    }
  }

  function addRecord({ industry, event, severity, types: recordTypes }) {
    // Mining has the most records by far, and would otherwise set the prior of every industry.
    const scopes = industry === 'mining' ? [industry] : [industry, ALL_INDUSTRIES];
    for (const scope of scopes) {
      typesByEvent.increment(scope, event);
      for (const { key } of recordTypes) typesByEvent.increment(scope, event, key);
    }
    for (const { key } of recordTypes) outcomes.increment(key, severity);
  }

  function computeIndustryShare(type, industry) {
    const share = type.events
      .map(
        (event) =>
          estimateShare(events, industry, 'cases', event) *
          estimateShare(typesByEvent, industry, event, type.key),
      )
      .reduce((sum, eventShare) => sum + eventShare, 0);
    return Number(share.toFixed(4));
  }

  const summarizeType = (type) => ({
    outcomeCounts: [1, 2, 3, 4, 5].map((severity) => outcomes.getCount(type.key, severity)),
    industryShares: Object.fromEntries(
      INDUSTRIES.map((industry) => [industry, computeIndustryShare(type, industry)]),
    ),
  });

  return {
    addRecord,
    getStatistics: () => Object.fromEntries(types.map((type) => [type.key, summarizeType(type)])),
  };
}
