import {
  extractFeatures,
  isContentToken,
} from '../../src/risk-model/assessment/text/extractFeatures.js';
import { tokenize } from '../../src/risk-model/assessment/text/tokenize.js';

/** The cap keeps the common types from crowding out the rare ones. */
const FRAGMENTS_PER_TYPE = 2000;
const MAXIMUM_FRAGMENTS_PER_RECORD = 4;
const PHRASES_PER_TYPE = 1200;
const CONTROL_FRAGMENTS_PER_TYPE = 150;

/** People describe what might happen, so the words for what did happen would only mislead. */
const OUTCOME_WORDS = new Set(
  `abrasion admitted am amputated amputation approximately april august co contusion coworker days dead
  death december died dies doctor dx ee emergency employee employees er fatal february fracture fractured
  fractures hospital hospitalization hospitalized injured injuries injury january july june killed lac left
  lt m march medical november october p pm pt received reported required requiring resulted resulting right
  rt september stitches suffered suffers sustained sustains sutures treated treatment work worker working
  yf ym yo yof yom`.split(/\s+/),
);

export const removeOutcomeWords = (tokens) =>
  tokens.filter((token) => isContentToken(token) && !OUTCOME_WORDS.has(token.word));

/** Cuts texts into runs of 3 to 8 words, the length of a typed hazard. */
function drawFragments(texts, count, random) {
  return Array.from({ length: count }, () => {
    const tokens = random.drawItem(texts);
    const length = 3 + random.drawInteger(6);
    const start = random.drawInteger(Math.max(1, tokens.length - length + 1));
    return tokens.slice(start, start + length);
  });
}

/** Spells out one or two of the type's terms. They cover harms that injury records barely show. */
function drawPhrases(terms, random) {
  const drawPhrase = () => random.drawItem(terms).slots.flatMap(random.drawItem);
  return Array.from({ length: PHRASES_PER_TYPE }, (_, index) =>
    index % 2 === 0 ? drawPhrase() : [...drawPhrase(), ...drawPhrase()],
  );
}

/**
 * Builds the hazard classifier's examples. The controls are among them because people often describe
 * a hazard by the control that is missing.
 *
 * @param {Map<object, object[][]>} narrativesByType Each type's narratives, as tokens.
 */
export function buildExamples(taxonomy, narrativesByType, random) {
  return taxonomy.types.flatMap((type) => {
    const terms = taxonomy.typeTerms.filter(
      (term) => term.type === type && ['terms', 'sources', 'cues'].includes(term.role),
    );
    const narratives = narrativesByType.get(type);
    const fragmentCount = Math.min(
      FRAGMENTS_PER_TYPE,
      narratives.length * MAXIMUM_FRAGMENTS_PER_RECORD,
    );
    const controls = type.controls.map(({ text }) => tokenize(text));
    return [
      ...drawFragments(narratives, fragmentCount, random),
      ...drawFragments(controls, CONTROL_FRAGMENTS_PER_TYPE, random),
      ...drawPhrases(terms, random),
    ].map((tokens) => ({ features: extractFeatures(tokens), label: type.key }));
  });
}
