import { findNamedTypes } from './selectTypes.js';

/** In a title, the words from one of these on say where the hazard is. */
const LOCATION_PREPOSITIONS = new Set(
  `above across along around at behind below beside by from in inside near next on outside over
  under`.split(/\s+/),
);

const getStartIndex = ({ indexes }) => Math.min(...indexes);

const isTermMatch = ({ term }) => term.role === 'terms';

function findLocationIndex(tokens) {
  const index = tokens.slice(1).findIndex(({ word }) => LOCATION_PREPOSITIONS.has(word));
  return index === -1 ? tokens.length : index + 1;
}

/** A title starts with its subject, so the earliest term wins, and then the best match. */
function findLeadingType(namedTypes, matches) {
  const termMatches = matches.filter(isTermMatch);
  const firstIndex = Math.min(...termMatches.map(getStartIndex));
  const leadingTypes = termMatches
    .filter((match) => getStartIndex(match) === firstIndex)
    .map(({ term }) => term.type);
  return namedTypes.find((type) => leadingTypes.includes(type)) ?? namedTypes[0];
}

/**
 * Returns the one type that a hazard's title is about, or null. An assessment also counts the
 * location, where the crew will work, but "wasp nest on the stairs" does not report a stair hazard.
 * A term that reaches into the location counts: "water in the trench".
 *
 * @param {import('./createTextAnalyzer.js').Analysis} analysis
 * @param {object[]} types All the types of the title, best match first.
 */
export function selectMainType(analysis, types) {
  if (types.length === 0) return null;
  const locationIndex = findLocationIndex(analysis.tokens);
  const subjectMatches = analysis.matches.filter((match) => getStartIndex(match) < locationIndex);
  // In "worker under a suspended load", the location is the hazard.
  const matches = subjectMatches.length > 0 ? subjectMatches : analysis.matches.filter(isTermMatch);
  const namedTypes = findNamedTypes({ ...analysis, matches });
  if (namedTypes.length > 0) return findLeadingType(namedTypes, matches);
  return types.find((type) => matches.some(({ term }) => term.type === type)) ?? null;
}
