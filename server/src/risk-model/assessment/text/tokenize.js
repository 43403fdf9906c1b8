import { memoize } from '../memoize.js';
import { stemWord } from './stemWord.js';

const TOKEN_PATTERN = /\d+(?:\.\d+)?\+?|[a-z][a-z\d]*|[,;.&/\n]/g;
const IGNORED_WORDS = new Set(
  'a an the of is are was were be been being my your his her their our its'.split(' '),
);
const CONJUNCTIONS = new Set([',', ';', '.', '&', '/', '\n', 'and', 'or']);
const CLAUSE_OPENERS = new Set(['near', 'around', 'beside', 'next', 'plus', 'also']);

/** Stemming is most of the cost of tokenizing, and a few thousand words make up nearly all text. */
const getStem = memoize(stemWord, 20_000);

/** Spells out the symbols of quantities (20', 95°, -10), and removes accents and apostrophes. */
const normalizeText = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/(?<=\d)['’](?![a-z])/g, ' ft ')
    .replace(/°(?![cf]\b)/g, ' degree ')
    .replace(/(?<!\S)-(?=\d)/g, 'minus ')
    .replace(/(?<=\d),(?=\d{3})/g, '')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/\bw\/o\b/g, 'without');

/** @typedef {{word: string, stem: string, clauseIndex: number}} Token */

/** @returns {Token[]} The words of `text`, without articles, conjunctions and punctuation. */
export function tokenize(text) {
  const tokens = [];
  let clauseIndex = 0;
  for (const word of normalizeText(text).match(TOKEN_PATTERN) ?? []) {
    if (CONJUNCTIONS.has(word) || CLAUSE_OPENERS.has(word)) clauseIndex += 1;
    if (!CONJUNCTIONS.has(word) && !IGNORED_WORDS.has(word)) {
      tokens.push({ word, stem: getStem(word), clauseIndex });
    }
  }
  return tokens;
}
