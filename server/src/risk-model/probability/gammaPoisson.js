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

/**
 * Returns the gamma distribution of a site's injury rate, as a multiple of `industryRate`.
 *
 * A month with no report and no entered hours may be a month in which nobody used the app, so
 * months with estimated hours can raise the mean and never lower it.
 *
 * @param {HistoryMonth[]} history
 */
export function estimateRelativeRate(history, industryRate, { priorShape, halfLifeMonths }) {
  const all = { observed: priorShape, expected: priorShape };
  const entered = { ...all };
  for (const { monthsAgo, hours, isEntered, recordableCount } of history) {
    const weight = 2 ** (-monthsAgo / halfLifeMonths);
    for (const totals of isEntered ? [all, entered] : [all]) {
      totals.observed += weight * recordableCount;
      totals.expected += weight * computeExpectedCount(industryRate, hours);
    }
  }
  return {
    shape: all.observed,
    mean: Math.max(all.observed / all.expected, entered.observed / entered.expected),
  };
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
