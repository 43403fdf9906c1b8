/** Forms that the suffix rules would get wrong, or would merge with a word of another meaning. */
const STEM_EXCEPTIONS = new Map([
  ...Object.entries({
    fell: 'fall',
    fallen: 'fall',
    struck: 'strike',
    caught: 'catch',
    bitten: 'bite',
    burnt: 'burn',
    threw: 'throw',
    blew: 'blow',
    knives: 'knife',
    shelves: 'shelf',
    feet: 'foot',
    mice: 'mouse',
    children: 'child',
    gases: 'gas',
    buses: 'bus',
    tied: 'tie',
    tying: 'tie',
  }),
  ...'armed bearing boring cutting driving fines glasses heating leading lifting lighting opening sharps tired training wiring'
    .split(' ')
    .map((word) => [word, word]),
]);

/** Without the final "e", each would be another word: sever, flu, lath. */
const WORDS_WITH_FINAL_E = new Set(['flue', 'grille', 'lathe', 'paste', 'severe', 'suite']);

const SHORT_SYLLABLE = /^(qu|[^aeiou])*[aeiouy][^aeiouwxy]$/;

function removePlural(word) {
  if (/..ies$/.test(word)) return `${word.slice(0, -3)}y`;
  return /..[^sui]s$/.test(word) ? word.slice(0, -1) : word;
}

function removeParticiple(word) {
  const base = /^(.*[aeiouy].*)(?:ing|(?<!e)ed)$/.exec(word)?.[1];
  if (!base) return word;
  if (/([^aeiouflsz])\1$/.test(base)) return base.slice(0, -1);
  return SHORT_SYLLABLE.test(base) ? `${base}e` : base.replace(/i$/, 'y');
}

/**
 * Removes inflection only. A Porter stemmer also removes derivation, which merges different hazards:
 * excavator and excavation, radiator and radiation, elevator and elevated.
 */
export function stemWord(word) {
  if (STEM_EXCEPTIONS.has(word)) return STEM_EXCEPTIONS.get(word);
  const stem = removeParticiple(removePlural(word));
  if (WORDS_WITH_FINAL_E.has(stem)) return stem;
  const hasSilentE = /..[^e]e$/.test(stem) && !SHORT_SYLLABLE.test(stem.slice(0, -1));
  return hasSilentE ? stem.slice(0, -1) : stem;
}
