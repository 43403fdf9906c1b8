import { tokenize } from './tokenize.js';

function expandWordAlternatives(phrase) {
  return phrase
    .split(/\s+/)
    .reduce(
      (prefixes, words) =>
        prefixes.flatMap((prefix) => words.split('/').map((word) => `${prefix} ${word}`)),
      [''],
    );
}

function parseSlot(slot, wordClasses) {
  return slot
    .split('|')
    .map((phrase) => phrase.trim())
    .flatMap((phrase) => {
      if (!phrase.startsWith('$')) return expandWordAlternatives(phrase).map(tokenize);
      const wordClass = wordClasses[phrase.slice(1)];
      if (!wordClass) throw new Error(`Word class "${phrase}" is not defined`);
      return parseSlot(wordClass, wordClasses);
    });
}

/**
 * Parses a comma-separated list of terms. Within a term:
 * - `power line` is a phrase, matched in any inflection;
 * - `power/overhead line` gives alternatives for one word;
 * - `ladder|step stool` gives alternative phrases, and `$damaged` those of a word class;
 * - `ladder + $damaged` needs both slots near each other, in any order.
 *
 * @returns {import('./tokenize.js').Token[][][][]} Terms, each a list of slots, each a list of phrases.
 */
export function parseTerms(termList, wordClasses) {
  if (!termList) return [];
  return termList
    .split(',')
    .map((term) => term.split(' + ').map((slot) => parseSlot(slot, wordClasses)));
}
