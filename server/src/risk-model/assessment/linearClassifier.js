/** The label of text that describes no hazard. */
export const NO_HAZARD_LABEL = 'none';

/** Converts scores to probabilities, in place. */
export function applySoftmax(scores) {
  let maximum = -Infinity;
  for (const score of scores) maximum = Math.max(maximum, score);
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
 * Reads a multinomial logistic regression from lines of `feature<TAB>label:weight label:weight`.
 * A line is parsed when its feature is used, which keeps loading fast and memory small.
 */
export function createLinearClassifier(weightTable, labels) {
  const indexesByLabel = new Map(labels.map((label, index) => [label, index]));
  const weightListsByFeature = new Map(weightTable.split('\n').map((line) => line.split('\t')));

  function predictProbabilities(features) {
    const scores = new Float64Array(labels.length);
    const weightLists = features.flatMap((feature) => weightListsByFeature.get(feature) ?? []);
    const value = getFeatureValue(weightLists.length);
    for (const entry of weightLists.flatMap((weightList) => weightList.split(' '))) {
      const [label, weight] = entry.split(':');
      scores[indexesByLabel.get(label)] += value * Number(weight);
    }
    applySoftmax(scores);
    return (label) => scores[indexesByLabel.get(label)];
  }

  return { predictProbabilities, hasFeature: (feature) => weightListsByFeature.has(feature) };
}
