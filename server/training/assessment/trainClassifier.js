import { applySoftmax, getFeatureValue } from '../../src/risk-model/assessment/linearClassifier.js';
import { createRandom } from './createRandom.js';

/** Replaces each example's features by indexes, and drops the features that are too rare. */
function encodeExamples(examples, getMinimumCount) {
  const countsByFeature = new Map();
  for (const { features } of examples) {
    for (const feature of features) {
      countsByFeature.set(feature, (countsByFeature.get(feature) ?? 0) + 1);
    }
  }
  const features = [...countsByFeature.keys()]
    .filter((feature) => countsByFeature.get(feature) >= getMinimumCount(feature))
    .sort();
  const indexesByFeature = new Map(features.map((feature, index) => [feature, index]));
  const encodeFeatures = (names) =>
    names.map((name) => indexesByFeature.get(name)).filter((index) => index !== undefined);
  return { features, encodeFeatures };
}

/**
 * Fits a multinomial logistic regression by stochastic gradient descent, with a step that falls
 * linearly to zero. It has no intercept, so a text with no known word favors no label.
 *
 * @param {{features: string[], label: string}[]} examples
 */
export function trainClassifier(examples, { epochCount, learningRate, getMinimumCount }) {
  const labels = [...new Set(examples.map(({ label }) => label))].sort();
  const labelCount = labels.length;
  const { features, encodeFeatures } = encodeExamples(examples, getMinimumCount);
  const weights = new Float32Array(features.length * labelCount);
  const scores = new Float64Array(labelCount);

  function computeProbabilities(featureIndexes) {
    const value = getFeatureValue(featureIndexes.length);
    scores.fill(0);
    for (const featureIndex of featureIndexes) {
      const offset = featureIndex * labelCount;
      for (let index = 0; index < labelCount; index += 1) {
        scores[index] += value * weights[offset + index];
      }
    }
    return applySoftmax(scores);
  }

  function updateWeights({ featureIndexes, labelIndex }, stepSize) {
    const errors = computeProbabilities(featureIndexes);
    errors[labelIndex] -= 1;
    const scale = stepSize * getFeatureValue(featureIndexes.length);
    for (const featureIndex of featureIndexes) {
      const offset = featureIndex * labelCount;
      for (let index = 0; index < labelCount; index += 1) {
        weights[offset + index] -= scale * errors[index];
      }
    }
  }

  const encodedExamples = examples.map((example) => ({
    featureIndexes: encodeFeatures(example.features),
    labelIndex: labels.indexOf(example.label),
  }));
  const { shuffleItems } = createRandom();
  for (let epoch = 0; epoch < epochCount; epoch += 1) {
    shuffleItems(encodedExamples).forEach((example, index) => {
      const progress = (epoch + index / examples.length) / epochCount;
      updateWeights(example, learningRate * (1 - progress));
    });
  }

  return {
    labels,
    features,
    getWeights: (featureIndex) =>
      weights.subarray(featureIndex * labelCount, (featureIndex + 1) * labelCount),
    predictLabel(featureNames) {
      const probabilities = computeProbabilities(encodeFeatures(featureNames));
      return labels[probabilities.indexOf(Math.max(...probabilities))];
    },
  };
}
