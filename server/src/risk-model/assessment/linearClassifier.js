import { memoize } from './memoize.js';

/** Converts scores to probabilities, in place. */
export function applySoftmax(scores) {
  let maximum = -Infinity;
  for (let index = 0; index < scores.length; index += 1) maximum = Math.max(maximum, scores[index]);
  let sum = 0;
  for (let index = 0; index < scores.length; index += 1) {
    scores[index] = Math.exp(scores[index] - maximum);
    sum += scores[index];
  }
  for (let index = 0; index < scores.length; index += 1) scores[index] /= sum;
  return scores;
}

/** The value of each feature in a vector of unit length. */
export const getFeatureValue = (featureCount) => 1 / Math.sqrt(Math.max(1, featureCount));

/**
 * Applies a multinomial logistic regression. Each feature's weights, `label:weight label:weight`, are
 * parsed on first use, which keeps loading fast and memory small.
 *
 * @returns {(features: string[]) => (label: string) => number} Gives each label's probability.
 */
export function createLinearClassifier(weightListsByFeature, labels) {
  const indexesByLabel = new Map(labels.map((label, index) => [label, index]));
  const getWeights = memoize((feature) =>
    weightListsByFeature
      .get(feature)
      .split(' ')
      .map((entry) => {
        const [label, weight] = entry.split(':');
        return { labelIndex: indexesByLabel.get(label), weight: Number(weight) };
      }),
  );

  return function predictProbabilities(features) {
    const knownFeatures = features.filter((feature) => weightListsByFeature.has(feature));
    const value = getFeatureValue(knownFeatures.length);
    const scores = new Float64Array(labels.length);
    for (const feature of knownFeatures) {
      for (const { labelIndex, weight } of getWeights(feature))
        scores[labelIndex] += value * weight;
    }
    applySoftmax(scores);
    return (label) => scores[indexesByLabel.get(label)];
  };
}
