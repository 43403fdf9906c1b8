import { readdirSync, readFileSync } from 'node:fs';
import { load } from 'js-yaml';
import { parseTerms } from '../text/parseTerms.js';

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
    suggestion: definition.suggestion,
    controls: definition.controls.map(parseControl),
  };
}

/** Reads the hazard types, the terms that indicate each, and the wording that adjusts a rating. */
export function loadTaxonomy() {
  const wordClasses = readYaml('word-classes.yaml');
  const definitions = readdirSync(new URL('types', import.meta.url))
    .sort()
    .flatMap((fileName) => readYaml(`types/${fileName}`));
  const types = definitions.map(parseType);
  const typeTerms = definitions.flatMap((definition, index) =>
    TERM_ROLES.flatMap((role) =>
      parseTerms(definition[role], wordClasses).map((slots) => ({
        type: types[index],
        role,
        slots,
      })),
    ),
  );
  const wordingTerms = Object.entries(readYaml('wording.yaml')).flatMap(([role, termList]) =>
    parseTerms(termList, wordClasses).map((slots) => ({ role, slots })),
  );
  const phrases = [...typeTerms, ...wordingTerms].flatMap(({ slots }) => slots.flat());
  return { types, typeTerms, wordingTerms, phrases };
}
