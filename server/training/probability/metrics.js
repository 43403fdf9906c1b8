/** @typedef {{probability: number, isPositive: boolean}} Forecast */

export const computeMean = (items, getValue) =>
  items.reduce((sum, item) => sum + Number(getValue(item)), 0) / items.length;

export const computeBrierScore = (forecasts) =>
  computeMean(forecasts, ({ probability, isPositive }) => (probability - Number(isPositive)) ** 2);

export const computeLogLoss = (forecasts) =>
  computeMean(
    forecasts,
    ({ probability, isPositive }) => -Math.log(isPositive ? probability : 1 - probability),
  );

/** Returns the share of positive-negative pairs that are ranked correctly; a tie counts half. */
export function computeAuc(forecasts) {
  const groups = new Map();
  for (const { probability, isPositive } of forecasts) {
    const group = groups.get(probability) ?? { positives: 0, negatives: 0 };
    group[isPositive ? 'positives' : 'negatives'] += 1;
    groups.set(probability, group);
  }
  let negativeCount = 0;
  let correctPairCount = 0;
  for (const [, { positives, negatives }] of [...groups].sort(([left], [right]) => left - right)) {
    correctPairCount += positives * (negativeCount + negatives / 2);
    negativeCount += negatives;
  }
  return correctPairCount / (negativeCount * (forecasts.length - negativeCount));
}
