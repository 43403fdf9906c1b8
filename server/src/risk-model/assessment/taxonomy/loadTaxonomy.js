import { readdirSync, readFileSync } from 'node:fs';
import { load } from 'js-yaml';
import { createTermParser } from '../text/createTermParser.js';

/** The hierarchy of controls, most effective first. */
export const CONTROL_LEVELS = [
  'elimination',
  'substitution',
  'engineering',
  'administrative',
  'protective_equipment',
];

/** The term lists of a hazard type. docs/model-card.md describes each. */
const TERM_ROLES = ['terms', 'sources', 'cues', 'activities', 'exclusions'];

const readYaml = (path) => load(readFileSync(new URL(path, import.meta.url), 'utf8'));

/** Parses `{engineering: 'Cover the hole [1926.502, 1910.29]'}`. */
function parseControl(entry) {
  const [[level, line]] = Object.entries(entry);
  const [, text, sectionList] = /^(.*?)(?: \[(.*)\])?$/.exec(line);
  return { text, level, sections: sectionList?.split(', ') ?? [] };
}

function parseType(definition) {
  return {
    key: definition.key,
    name: definition.name,
    events: definition.events.map(String),
    minimumSeverity: definition.minimumSeverity ?? 1,
    maximumSeverity: definition.maximumSeverity ?? 5,
    isSpecificHarm: definition.isSpecificHarm ?? false,
    isEmission: definition.isEmission ?? false,
    suggestion: definition.suggestion,
    controls: definition.controls.map(parseControl),
  };
}

/** Terms share most of their phrases, and the parser returns one object for each. */
function collectPhrases(terms) {
  const phrases = new Set();
  for (const { slots } of terms) {
    for (const slot of slots) slot.forEach((phrase) => phrases.add(phrase));
  }
  return [...phrases];
}

/** Where one term spells "sunburn" and another "sun burn", lets the second match both spellings. */
function addJoinedSpellings(terms, tokensByWord) {
  for (const phrases of terms.flatMap(({ slots }) => slots)) {
    for (const [first, second] of phrases.filter(({ length }) => length === 2)) {
      const joinedToken = tokensByWord.get(first.word + second.word);
      if (joinedToken) phrases.push([joinedToken]);
    }
  }
}

/** Reads the hazard types, the terms that indicate each, and the wording that adjusts a rating. */
export function loadTaxonomy() {
  const parseTerms = createTermParser(readYaml('word-classes.yaml'));
  const definitions = readdirSync(new URL('types', import.meta.url))
    .sort()
    .flatMap((fileName) => readYaml(`types/${fileName}`));
  const types = definitions.map(parseType);
  const typeTerms = definitions.flatMap((definition, index) =>
    TERM_ROLES.flatMap((role) =>
      parseTerms(definition[role]).map((slots) => ({
        type: types[index],
        role,
        slots,
      })),
    ),
  );
  const wordingTerms = Object.entries(readYaml('wording.yaml')).flatMap(([role, termList]) =>
    parseTerms(termList).map((slots) => ({ role, slots })),
  );
  const phrases = collectPhrases([...typeTerms, ...wordingTerms]);
  const tokensByWord = new Map();
  for (const phrase of phrases) phrase.forEach((token) => tokensByWord.set(token.word, token));
  addJoinedSpellings(typeTerms, tokensByWord);
  const stems = new Set([...tokensByWord.values()].map(({ stem }) => stem));
  return { types, typeTerms, wordingTerms, phrases, stems };
}
