import { createLinearClassifier } from './linearClassifier.js';
import { createSpellingCorrector } from './text/createSpellingCorrector.js';
import { createTermMatcher, keepLongestMatches } from './text/createTermMatcher.js';
import { extractFeatures, isContentToken } from './text/extractFeatures.js';
import { loadDictionary } from './text/loadDictionary.js';
import { tokenize } from './text/tokenize.js';

/** A long report names its hazard early, and the bound keeps the cost of any text small. */
const MAXIMUM_TOKEN_COUNT = 120;

/** An everyday word belongs to the workplace only if the records use it this often. */
const MINIMUM_EVERYDAY_WORD_COUNT = 150;

/** The records have typing errors too. A word outside the dictionary is correct from this count. */
const MINIMUM_TRADE_WORD_COUNT = 100;

/** The least probability at which a source inside a longer match still counts as a hazard of its own. */
const MINIMUM_SOURCE_PROBABILITY = 0.05;

/**
 * Keeps the longest matches, and a source inside one if it is a hazard in its own right: the roof in
 * "high wind on the roof" and the ladder in "ladder near the line", not the roof in "roof leak".
 */
function resolveOverlaps(matches, getProbability) {
  const longestMatches = keepLongestMatches(matches);
  const isInGraverPairing = ({ term, indexes }) =>
    longestMatches.some(
      (other) =>
        other.term.slots.length > 1 &&
        other.term.type.severity > term.type.severity &&
        other.indexes.includes(indexes[0]),
    );
  const sources = matches.filter(
    (match) =>
      match.term.role === 'sources' &&
      (getProbability(match.term.type.key) >= MINIMUM_SOURCE_PROBABILITY ||
        isInGraverPairing(match)),
  );
  return [...new Set([...longestMatches, ...sources])];
}

/**
 * @typedef {object} Analysis
 * @property {object[]} tokens The words, with spelling corrected.
 * @property {number} foreignWordCount Content words that neither the records nor the taxonomy use.
 * @property {{term: object, indexes: number[]}[]} matches The hazard terms, sources and cues found.
 * @property {Set<object>} activityTypes The types that go with an activity named in the text.
 * @property {{term: object, indexes: number[]}[]} wordingMatches
 * @property {(label: string) => number} getProbability The classifier's output; 0 for an excluded type.
 */

/** @returns {(text: string) => Analysis} Collects all the evidence that a text holds. */
export function createTextAnalyzer(taxonomy, { weightListsByFeature, countsByStem }) {
  const labels = taxonomy.types.map(({ key }) => key);
  const predictProbabilities = createLinearClassifier(weightListsByFeature, labels);
  const getRecordCount = (stem) => Number(countsByStem.get(stem) ?? 0);
  const dictionary = loadDictionary();
  const { correctSpelling } = createSpellingCorrector(
    taxonomy.phrases,
    ({ word, stem }) => dictionary.has(word) || getRecordCount(stem) >= MINIMUM_TRADE_WORD_COUNT,
  );
  const findTypeMatches = createTermMatcher(taxonomy.typeTerms);
  const findWordingMatches = createTermMatcher(taxonomy.wordingTerms);

  function isForeignWord({ word, stem }) {
    const minimumCount = dictionary.has(word) ? MINIMUM_EVERYDAY_WORD_COUNT : 1;
    return !taxonomy.stems.has(stem) && getRecordCount(stem) < minimumCount;
  }

  return function analyzeText(text) {
    const tokens = correctSpelling(tokenize(text).slice(0, MAXIMUM_TOKEN_COUNT));
    const allMatches = findTypeMatches(tokens);
    const getTypes = (role) =>
      new Set(allMatches.filter(({ term }) => term.role === role).map(({ term }) => term.type));
    const excludedTypes = getTypes('exclusions');
    const matches = allMatches.filter(
      ({ term }) => term.role !== 'activities' && !excludedTypes.has(term.type),
    );
    const excludedKeys = [...excludedTypes].map(({ key }) => key);
    const getClassProbability = predictProbabilities(extractFeatures(tokens));
    const getProbability = (key) => (excludedKeys.includes(key) ? 0 : getClassProbability(key));
    return {
      tokens,
      foreignWordCount: tokens.filter(isContentToken).filter(isForeignWord).length,
      matches: resolveOverlaps(matches, getProbability),
      activityTypes: getTypes('activities'),
      wordingMatches: findWordingMatches(tokens),
      getProbability,
    };
  };
}
