/** Injury rates are quoted per 200,000 hours: 100 full-time workers for a year. */
const RATE_BASE_HOURS = 200_000;

/** The standard normal's 90th percentile, which gives a central 80% interval. */
const INTERVAL_Z_SCORE = 1.2816;

/**
 * @typedef {object} HistoryMonth
 * @property {number} monthsAgo 0 for the current month.
 * @property {number} hours
 * @property {boolean} isEntered Whether an admin entered `hours`; otherwise they are an estimate.
 * @property {number} recordableCount
 */

export const computeExpectedCount = (rate, hours) => (rate * hours) / RATE_BASE_HOURS;

const getRatio = ({ observed, expected }) => observed / expected;

const addCounts = (left, right) => ({
  observed: left.observed + right.observed,
  expected: left.expected + right.expected,
});

/**
 * Returns the gamma distribution of a site's injury rate, as a multiple of `industryRate`.
 *
 * Without entered hours, few reports may only mean that nobody used the app. So of the months with
 * estimated hours, only the most recent run that gives the highest mean counts, which may be none.
 * Silence before an injury never offsets it, and silence after it only lets it fade.
 *
 * @param {HistoryMonth[]} history
 */
export function estimateRelativeRate(history, industryRate, { priorShape, halfLifeMonths }) {
  const months = history.map(({ monthsAgo, hours, isEntered, recordableCount }) => {
    const weight = 2 ** (-monthsAgo / halfLifeMonths);
    const expected = weight * computeExpectedCount(industryRate, hours);
    return { monthsAgo, isEntered, observed: weight * recordableCount, expected };
  });
  const prior = { observed: priorShape, expected: priorShape };
  let totals = months.filter(({ isEntered }) => isEntered).reduce(addCounts, prior);
  let mean = getRatio(totals);
  const estimatedMonths = months
    .filter(({ isEntered }) => !isEntered)
    .sort((left, right) => left.monthsAgo - right.monthsAgo);
  for (const month of estimatedMonths) {
    totals = addCounts(totals, month);
    mean = Math.max(mean, getRatio(totals));
  }
  return { shape: totals.observed, mean };
}

/** Returns P(count >= 1) of the negative binomial with mean `expectedCount`. */
export const computeProbability = (expectedCount, shape) =>
  -Math.expm1(-shape * Math.log1p(expectedCount / shape));

/** Returns the probability at the rate's 10th and 90th percentile (Wilson-Hilferty approximation). */
export function computeInterval(expectedCount, shape) {
  const variance = 1 / (9 * shape);
  const [low, high] = [-INTERVAL_Z_SCORE, INTERVAL_Z_SCORE].map((zScore) => {
    const quantile = (1 - variance + zScore * Math.sqrt(variance)) ** 3;
    return -Math.expm1(-expectedCount * quantile);
  });
  // Near certainty the mean is below the 10th percentile, because the distribution is skewed.
  return { low: Math.min(low, computeProbability(expectedCount, shape)), high };
}
