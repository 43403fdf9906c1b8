import { memoize } from '../memoize.js';
import { tokenize } from './tokenize.js';

function expandWordAlternatives(phrase) {
  if (!phrase.includes('/')) return [phrase];
  return phrase
    .split(/\s+/)
    .reduce(
      (prefixes, words) =>
        prefixes.flatMap((prefix) => words.split('/').map((word) => `${prefix} ${word}`)),
      [''],
    );
}

/**
 * Returns a parser of a comma-separated list of terms. Within a term:
 * - `power line` is a phrase, matched in any inflection;
 * - `power/overhead line` gives alternatives for one word;
 * - `ladder|step stool` gives alternative phrases, and `$damaged` those of a word class;
 * - `6+ ft` matches any number from 6;
 * - `ladder + $damaged` needs both slots near each other, in any order.
 *
 * A parsed term is a list of slots, a slot a list of phrases, and a phrase a list of tokens.
 */
export function createTermParser(wordClasses) {
  const parseAlternative = memoize((alternative) => {
    if (!alternative.startsWith('$')) return expandWordAlternatives(alternative).map(tokenize);
    const wordClass = wordClasses[alternative.slice(1)];
    if (!wordClass) throw new Error(`Word class "${alternative}" is not defined`);
    return parseSlot(wordClass);
  });

  function parseSlot(slot) {
    return slot.split('|').flatMap((alternative) => parseAlternative(alternative.trim()));
  }

  return function parseTerms(termList) {
    return termList?.split(',').map((term) => term.split(' + ').map(parseSlot)) ?? [];
  };
}
