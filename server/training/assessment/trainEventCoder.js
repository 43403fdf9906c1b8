import { extractFeatures } from '../../src/risk-model/assessment/text/extractFeatures.js';
import { tokenize } from '../../src/risk-model/assessment/text/tokenize.js';
import { trainClassifier } from './trainClassifier.js';

const SETTINGS = { epochCount: 4, learningRate: 2, getMinimumCount: () => 5 };

/**
 * Learns the two-digit event code from coded narratives. Training uses it to code the MSHA and
 * investigation records, which have no such code; the server never loads it.
 *
 * @param {{text: string, event: string}[]} records
 * @returns {(tokens: object[]) => string} Predicts a narrative's event code.
 */
export function trainEventCoder(records) {
  const examples = records.map(({ text, event }) => ({
    features: extractFeatures(tokenize(text)),
    label: event,
  }));
  const { predictLabel } = trainClassifier(examples, SETTINGS);
  return (tokens) => predictLabel(extractFeatures(tokens));
}
