/** What a search matches. The phone and the server share it, so both find the same records. */
import {
  INCIDENT_TYPE_LABELS,
  INSPECTION_KIND_LABELS,
  OBSERVATION_CATEGORY_LABELS,
} from './labels.js';

const SEARCH_TEXT_GETTERS = {
  hazard: ({ title }) => [title],
  incident: ({ description, type, peopleInvolved }) => [
    description,
    INCIDENT_TYPE_LABELS[type],
    ...peopleInvolved,
  ],
  inspection: ({ kind, result, note, items, inspectorId }, getMemberName) => [
    INSPECTION_KIND_LABELS[kind],
    `${result}ed`,
    note,
    ...items.flatMap((item) => (item.result === 'fail' ? [item.label, item.note] : item.note)),
    getMemberName(inspectorId),
  ],
  // A template has a name in place of a job title, and no crew.
  jha: ({ jobTitle, name, crew = [], steps }) => [
    jobTitle ?? name,
    ...crew.map((entry) => entry.name),
    ...steps.flatMap((step) => [step.description, ...step.hazards.map(({ text }) => text)]),
  ],
  observation: ({ note, category, authorId }, getMemberName) => [
    note,
    OBSERVATION_CATEGORY_LABELS[category],
    getMemberName(authorId),
  ],
  safetyTask: ({ title }) => [title],
};

export const SEARCHABLE_ENTITIES = Object.keys(SEARCH_TEXT_GETTERS);

export const getSearchText = (entity, record, getMemberName) =>
  SEARCH_TEXT_GETTERS[entity](record, getMemberName).join(' ');

export function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a test of whether a text from `normalizeText` contains every word of `query`. */
export function createSearchMatcher(query) {
  const words = normalizeText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Returns a test of whether a record of `entity` has every word of `query`. */
export function createRecordMatcher(entity, query, getMemberName) {
  if (query.trim() === '') return () => true;
  const isMatch = createSearchMatcher(query);
  return (record) => isMatch(normalizeText(getSearchText(entity, record, getMemberName)));
}
