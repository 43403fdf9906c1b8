import { NO_HAZARD_LABEL } from './linearClassifier.js';
import { isContentToken } from './text/extractFeatures.js';

const MAXIMUM_TYPE_COUNT = 3;

/** What each matched word adds to a type's score. The classifier adds a probability, 0 to 1. */
const WORD_SCORES = { terms: 1, sources: 0.8, cues: 0.3 };
const CONTEXT_SCORE = 0.8;

/** Above this probability of no hazard, one matched word is a figure of speech ("bull market"). */
const OFF_TOPIC_PROBABILITY = 0.6;
const MINIMUM_SCORE_WITH_HARM_WORDING = 0.3;
const MINIMUM_SCORE_WITHOUT_HARM_WORDING = 0.75;

const hasHarmWording = ({ wordingMatches }) =>
  wordingMatches.some(({ term }) => term.role === 'harm' || term.role.endsWith('Outcome'));

/** In "noise from the excavator" the hazard is the noise, and the excavator is only its source. */
function dropExplainedSources(matches, tokens) {
  const getClauseIndex = ({ indexes }) => tokens[indexes[0]].clauseIndex;
  const harmMatches = matches.filter(
    ({ term }) => term.role === 'terms' && term.type.isSpecificHarm,
  );
  return matches.filter(
    (match) =>
      match.term.role !== 'sources' ||
      !harmMatches.some((harmMatch) => getClauseIndex(harmMatch) === getClauseIndex(match)),
  );
}

function scoreType(type, { matches, getProbability }) {
  const scoresByIndex = new Map();
  for (const { term, indexes } of matches.filter((match) => match.term.type === type)) {
    for (const index of indexes) {
      scoresByIndex.set(index, Math.max(scoresByIndex.get(index) ?? 0, WORD_SCORES[term.role]));
    }
  }
  return [...scoresByIndex.values()].reduce((sum, score) => sum + score, getProbability(type.key));
}

/** @returns {object[]} The types that the text names by a term or a source, best match first. */
export function findNamedTypes(analysis) {
  const namingMatches = dropExplainedSources(analysis.matches, analysis.tokens).filter(
    ({ term }) => term.role !== 'cues',
  );
  return [...new Set(namingMatches.map(({ term }) => term.type))]
    .map((type) => ({ type, score: scoreType(type, analysis) }))
    .sort((a, b) => b.score - a.score)
    .map(({ type }) => type);
}

function isOffTopic(analysis) {
  const matchedIndexes = new Set(analysis.matches.flatMap(({ indexes }) => indexes));
  const contentWordCount = analysis.tokens.filter(isContentToken).length;
  return (
    matchedIndexes.size * 2 <= contentWordCount &&
    analysis.getProbability(NO_HAZARD_LABEL) > OFF_TOPIC_PROBABILITY &&
    !hasHarmWording(analysis)
  );
}

/** Chooses among weak evidence: cues, the classifier, and the types that the step suggests. */
function inferType(analysis, types, contextTypes) {
  const cuedTypes = new Set(analysis.matches.map(({ term }) => term.type));
  const [best] = types
    .map((type) => {
      const isInContext = cuedTypes.has(type) && contextTypes.includes(type);
      return { type, score: scoreType(type, analysis) + (isInContext ? CONTEXT_SCORE : 0) };
    })
    .sort((a, b) => b.score - a.score);
  const minimumScore = hasHarmWording(analysis)
    ? MINIMUM_SCORE_WITH_HARM_WORDING
    : MINIMUM_SCORE_WITHOUT_HARM_WORDING;
  return best.score >= minimumScore ? [best.type] : [];
}

/** Keeps the best matches, and always the gravest, so that the limit never lowers the severity. */
function limitTypes(types) {
  const gravestType = types.reduce((a, b) => (b.severity > a.severity ? b : a));
  const otherTypes = types.filter((type) => type !== gravestType).slice(0, MAXIMUM_TYPE_COUNT - 1);
  return types.filter((type) => type === gravestType || otherTypes.includes(type));
}

/**
 * @param {import('./createTextAnalyzer.js').Analysis} analysis
 * @param {object[]} types Every hazard type.
 * @param {object[]} contextTypes The types that the step and the job name. They resolve a vague text.
 * @returns {object[]} The text's hazard types, best match first; none if it is not recognized.
 */
export function selectTypes(analysis, types, contextTypes = []) {
  if (isOffTopic(analysis)) return [];
  const namedTypes = findNamedTypes(analysis);
  return namedTypes.length > 0 ? limitTypes(namedTypes) : inferType(analysis, types, contextTypes);
}
