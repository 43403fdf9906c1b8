import { distance } from 'fastest-levenshtein';
import { stemWord } from './stemWord.js';

/** Whole words come before stems, so that "opning" becomes "opening" and not "open". */
const CORRECTION_PASSES = [
  { form: 'word', minimumLength: 4, editLimit: 1 },
  { form: 'stem', minimumLength: 4, editLimit: 1 },
  { form: 'word', minimumLength: 8, editLimit: 2 },
];
const MINIMUM_COMPOUND_PART_LENGTH = 3;

const sortLetters = (word) => [...word].sort().join('');

/** Levenshtein distance, with two swapped letters counted as one edit. */
function countEdits(word, candidate) {
  const editCount = distance(word, candidate);
  const isSwap =
    editCount === 2 &&
    word.length === candidate.length &&
    sortLetters(word) === sortLetters(candidate);
  return isSwap ? 1 : editCount;
}

function indexVocabulary(phrases) {
  const entriesByWord = new Map();
  const stemPairs = new Set();
  const phrasesByCompound = new Map();
  for (const phrase of phrases) {
    phrase.forEach(({ word, stem }, index) => {
      if (!entriesByWord.has(word)) entriesByWord.set(word, { word, stem, useCount: 0 });
      entriesByWord.get(word).useCount += 1;
      if (index > 0) stemPairs.add(`${phrase[index - 1].stem} ${stem}`);
    });
    if (phrase.length > 1) {
      phrasesByCompound.set(stemWord(phrase.map(({ word }) => word).join('')), phrase);
    }
  }
  const entries = [...entriesByWord.values()].sort((left, right) => right.useCount - left.useCount);
  return { entries, stemPairs, phrasesByCompound };
}

/**
 * @param {object[][]} phrases The taxonomy's phrases, which are the targets of corrections.
 * @param {(token: object) => boolean} isKnownWord True for other words that are spelled correctly.
 * @returns {object} `correctSpelling(tokens)`, and its first step alone, `separateCompounds(tokens)`.
 */
export function createSpellingCorrector(phrases, isKnownWord) {
  const { entries, stemPairs, phrasesByCompound } = indexVocabulary(phrases);
  const stems = new Set(entries.map(({ stem }) => stem));
  const candidatesByInitial = new Map();
  const candidates = [
    ...entries.map((entry) => ({ ...entry, phrase: [entry] })),
    ...[...phrasesByCompound]
      .filter(([, phrase]) => phrase.length === 2)
      .map(([stem, phrase]) => ({ word: stem, stem, phrase })),
  ];
  for (const candidate of candidates) {
    const initial = candidate.word[0];
    if (!candidatesByInitial.has(initial)) candidatesByInitial.set(initial, []);
    candidatesByInitial.get(initial).push(candidate);
  }

  function findNearestPhrase(token) {
    const nearCandidates = (candidatesByInitial.get(token.word[0]) ?? []).filter(
      ({ stem }) => Math.abs(stem.length - token.stem.length) <= 3,
    );
    for (const { form, minimumLength, editLimit } of CORRECTION_PASSES) {
      if (token[form].length < minimumLength) continue;
      const nearest = nearCandidates.find(
        (candidate) => countEdits(token[form], candidate[form]) <= editLimit,
      );
      if (nearest) return nearest.phrase;
    }
    return null;
  }

  function splitCompound({ word }) {
    const lastIndex = word.length - MINIMUM_COMPOUND_PART_LENGTH;
    for (let index = MINIMUM_COMPOUND_PART_LENGTH; index <= lastIndex; index += 1) {
      const parts = [word.slice(0, index), word.slice(index)].map((part) => ({
        word: part,
        stem: stemWord(part),
      }));
      if (parts.every(({ stem }) => stems.has(stem))) return parts;
    }
    return null;
  }

  /** Rewrites a compound that the taxonomy spells as two words: "forklift" to "fork lift". */
  function separateCompound(token) {
    const phrase = stems.has(token.stem) ? null : phrasesByCompound.get(token.stem);
    return phrase?.map((part) => ({ ...part, clauseIndex: token.clauseIndex })) ?? [token];
  }

  function correctToken(token) {
    if (stems.has(token.stem) || isKnownWord(token) || /\d/.test(token.word)) return [token];
    // "sliping" lacks its doubled consonant, so its stem gains an "e".
    const shortStem = token.stem.replace(/e$/, '');
    if (/(ing|ed)$/.test(token.word) && stems.has(shortStem))
      return [{ ...token, stem: shortStem }];
    const phrase = findNearestPhrase(token) ?? splitCompound(token) ?? [token];
    return phrase.map(({ word, stem }) => ({ word, stem, clauseIndex: token.clauseIndex }));
  }

  /**
   * Rewrites two words that the taxonomy spells as one: "stair well" to "stairwell". A word that is
   * part of a phrase stays in it, so "nail gun firing" doesn't become gunfire.
   */
  function joinCompounds(tokens) {
    const joinedTokens = [];
    for (const token of tokens) {
      const previous = joinedTokens.at(-1);
      const word = `${previous?.word}${token.word}`;
      const isCompound =
        previous?.word.length >= MINIMUM_COMPOUND_PART_LENGTH &&
        token.word.length >= MINIMUM_COMPOUND_PART_LENGTH &&
        stems.has(stemWord(word)) &&
        !stemPairs.has(`${previous.stem} ${token.stem}`) &&
        !stemPairs.has(`${joinedTokens.at(-2)?.stem} ${previous.stem}`);
      if (isCompound) joinedTokens.splice(-1, 1, { ...previous, word, stem: stemWord(word) });
      else joinedTokens.push(token);
    }
    return joinedTokens;
  }

  return {
    separateCompounds: (tokens) => tokens.flatMap(separateCompound),
    correctSpelling: (tokens) =>
      joinCompounds(tokens.flatMap(separateCompound).flatMap(correctToken)),
  };
}
