/** Injury rates are quoted per 200,000 hours: 100 full-time workers for a year. */
export const RATE_BASE_HOURS = 200_000;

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
 * Without entered hours, few reports may only mean that nobody used the app. So a month with
 * estimated hours counts only if it raises the mean, and never offsets another month's injury.
 *
 * @param {HistoryMonth[]} history
 */
export function estimateRelativeRate(history, industryRate, { priorShape, halfLifeMonths }) {
  const months = history.map(({ monthsAgo, hours, isEntered, recordableCount }) => {
    const weight = 2 ** (-monthsAgo / halfLifeMonths);
    const expected = weight * computeExpectedCount(industryRate, hours);
    return { isEntered, observed: weight * recordableCount, expected };
  });
  const prior = { observed: priorShape, expected: priorShape };
  let totals = months.filter(({ isEntered }) => isEntered).reduce(addCounts, prior);
  // Taking the highest ratio first gives the highest mean that any set of these months can give.
  const estimatedMonths = months
    .filter(({ isEntered, observed }) => !isEntered && observed > 0)
    .sort((left, right) => getRatio(right) - getRatio(left));
  for (const month of estimatedMonths) {
    if (getRatio(month) > getRatio(totals)) totals = addCounts(totals, month);
  }
  return { shape: months.reduce(addCounts, prior).observed, mean: getRatio(totals) };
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
