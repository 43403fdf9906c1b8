import { isContentToken } from './text/extractFeatures.js';

const MAXIMUM_TYPE_COUNT = 3;

/** What each matched word adds to a type's score. The classifier adds a probability, 0 to 1. */
const WORD_SCORES = { terms: 1, sources: 0.8, cues: 0.3 };
const CONTEXT_SCORE = 0.8;

/** The share of foreign words from which a text can be off topic. */
const OFF_TOPIC_SHARE = 0.25;

/** From this probability of a type, its cues count as evidence that a text is on topic. */
const CERTAIN_PROBABILITY = 0.9;

/** The least score at which cues and the classifier alone decide the type, by the kind of text. */
const MINIMUM_SCORES = { hazardWording: 0.35, workplaceWords: 0.4, other: 1.3 };
const MINIMUM_WORKPLACE_WORD_COUNT = 3;

/** The least probability at which the classifier adds a type, by what the text has matched. */
const MINIMUM_ADDED_PROBABILITIES = { terms: 0.6, sources: 0.35 };

/** From this probability a source is a hazard of its own, unless the harm is an emission. */
const PROBABLE_SOURCE_PROBABILITY = 0.15;

/** A runner-up this close to the best inferred type is as plausible, and is kept with it. */
const RUNNER_UP_RATIO = 0.8;

/** Words of a message to somebody, as in "we need more paper clips". */
const CONVERSATION_WORDS = new Set(
  'how i lets need needs please remember should thank thanks want wants we what who why you'.split(
    ' ',
  ),
);

const LOCATION_WORDS = new Set(['in', 'inside', 'into', 'on', 'under', 'up']);

/**
 * In "noise from the excavator" the hazard is the noise, and the excavator is only its source. In
 * "wasps on the ladder" the person is on the ladder, so it remains a hazard.
 */
function dropExplainedSources({ matches, tokens, getProbability }) {
  const getClauseIndex = ({ indexes }) => tokens[indexes[0]].clauseIndex;
  const isLocation = ({ indexes }) => LOCATION_WORDS.has(tokens[indexes[0] - 1]?.word);
  const harmMatches = matches.filter(
    ({ term }) => term.role === 'terms' && term.type.isSpecificHarm,
  );
  const isExplainedBy = (source, harm) =>
    getClauseIndex(harm) === getClauseIndex(source) &&
    (harm.term.type.isEmission ||
      getProbability(source.term.type.key) < PROBABLE_SOURCE_PROBABILITY);
  return matches.filter(
    (match) =>
      match.term.role !== 'sources' ||
      isLocation(match) ||
      !harmMatches.some((harm) => isExplainedBy(match, harm)),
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
  const namingMatches = dropExplainedSources(analysis).filter(({ term }) => term.role !== 'cues');
  return [...new Set(namingMatches.map(({ term }) => term.type))]
    .map((type) => ({ type, score: scoreType(type, analysis) }))
    .sort((left, right) => right.score - left.score)
    .map(({ type }) => type);
}

/** True when a hazard word is incidental: "booked a trip to Italy". */
function isOffTopic({ tokens, matches, wordingMatches, foreignWordCount, getProbability }) {
  const evidence = [
    ...matches.filter(
      ({ term }) => term.role !== 'cues' || getProbability(term.type.key) >= CERTAIN_PROBABILITY,
    ),
    ...wordingMatches.filter(({ term }) => term.role !== 'adverseCondition'),
  ];
  const evidenceWordCount = new Set(evidence.flatMap(({ indexes }) => indexes)).size;
  const foreignShare = foreignWordCount / tokens.filter(isContentToken).length;
  return foreignWordCount > evidenceWordCount && foreignShare >= OFF_TOPIC_SHARE;
}

/** The less a text reads like a hazard at work, the more evidence a type needs. */
function getMinimumScore({ tokens, matches, wordingMatches, foreignWordCount }) {
  const isOnlyCues = new Set(matches.flatMap(({ indexes }) => indexes)).size === tokens.length;
  if (isOnlyCues || wordingMatches.length > 0) return MINIMUM_SCORES.hazardWording;
  const contentStems = new Set(tokens.filter(isContentToken).map(({ stem }) => stem));
  const isWorkplaceText =
    foreignWordCount === 0 &&
    contentStems.size >= MINIMUM_WORKPLACE_WORD_COUNT &&
    !tokens.some(({ word }) => CONVERSATION_WORDS.has(word));
  return isWorkplaceText ? MINIMUM_SCORES.workplaceWords : MINIMUM_SCORES.other;
}

/** Chooses among weak evidence: cues, the classifier, and the types that the step suggests. */
function inferTypes(analysis, types, contextTypes) {
  const cuedTypes = new Set(analysis.matches.map(({ term }) => term.type));
  const ranking = (cuedTypes.size > 0 ? [...cuedTypes] : types)
    .map((type) => {
      const isInContext = cuedTypes.has(type) && contextTypes.includes(type);
      return { type, score: scoreType(type, analysis) + (isInContext ? CONTEXT_SCORE : 0) };
    })
    .sort((left, right) => right.score - left.score);
  const minimumScore = Math.max(getMinimumScore(analysis), RUNNER_UP_RATIO * ranking[0].score);
  return ranking
    .slice(0, 2)
    .filter(({ score }) => score >= minimumScore)
    .map(({ type }) => type);
}

/** Adds the classifier's choice if the terms missed it: a buried cable for "core drilling". */
function addProbableType(namedTypes, types, { matches, getProbability }) {
  if (namedTypes.every(({ isEmission }) => isEmission)) return namedTypes;
  const probableType = types.reduce((left, right) =>
    getProbability(right.key) > getProbability(left.key) ? right : left,
  );
  const hasTerm = matches.some(({ term }) => term.role === 'terms');
  const isSupported =
    getProbability(probableType.key) >= MINIMUM_ADDED_PROBABILITIES[hasTerm ? 'terms' : 'sources'];
  return isSupported ? [...new Set([...namedTypes, probableType])] : namedTypes;
}

/** Keeps the best matches, and always the gravest, so that the limit never lowers the severity. */
function limitTypes(types) {
  const gravestType = types.reduce((left, right) =>
    right.severity > left.severity ? right : left,
  );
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
  return namedTypes.length > 0
    ? limitTypes(addProbableType(namedTypes, types, analysis))
    : inferTypes(analysis, types, contextTypes);
}
