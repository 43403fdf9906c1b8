import { isContentToken } from './extractFeatures.js';

/** Greatest distance, in tokens, between the slots of one term. */
const MAXIMUM_SLOT_DISTANCE = 6;

/** Bounds the work on a text that repeats the same words. */
const MAXIMUM_COMBINATION_COUNT = 3;

/** After a preposition a phrase may skip modifiers: "on floor" matches "on the shower room floor". */
const PREPOSITIONS = new Set(
  'across beneath from in inside into near off on onto under'.split(' '),
);
const MAXIMUM_MODIFIER_COUNT = 2;

const createTrieNode = () => ({ children: new Map(), minimumStems: [], entries: [] });

function addPhrase(root, phrase) {
  let node = root;
  for (const { stem } of phrase) {
    if (!node.children.has(stem)) {
      node.children.set(stem, createTrieNode());
      if (stem.endsWith('+')) node.minimumStems.push(stem);
    }
    node = node.children.get(stem);
  }
  return node;
}

/** A lone participle means something other than its stem: milking and milk, benching and bench. */
function getRequiredWord(slots, phrase) {
  const isLoneWord = slots.length === 1 && phrase.length === 1;
  return isLoneWord && /(ings?|ed)$/.test(phrase[0].word) ? phrase[0].word : null;
}

/** Every phrase gets a node, and each term is entered at the nodes of its first slot. */
function buildTrie(terms) {
  const root = createTrieNode();
  for (const term of terms) {
    const [firstSlot, ...otherSlots] = term.slots;
    const otherSlotNodes = otherSlots.map(
      (phrases) => new Set(phrases.map((phrase) => addPhrase(root, phrase))),
    );
    for (const phrase of firstSlot) {
      const requiredWord = getRequiredWord(term.slots, phrase);
      addPhrase(root, phrase).entries.push({ term, requiredWord, otherSlotNodes });
    }
  }
  return root;
}

/** @returns {number[]} The indexes at which a phrase that has matched `indexes` can continue. */
function getNextIndexes(tokens, indexes) {
  const lastIndex = indexes.at(-1);
  const { word, clauseIndex } = tokens[lastIndex];
  const nextIndexes = [lastIndex + 1];
  if (!PREPOSITIONS.has(word)) return nextIndexes;
  for (let index = lastIndex + 2; index <= lastIndex + 1 + MAXIMUM_MODIFIER_COUNT; index += 1) {
    if (tokens[index]?.clauseIndex !== clauseIndex || !isContentToken(tokens[index - 1])) break;
    nextIndexes.push(index);
  }
  return nextIndexes;
}

/** A number matches its own stem and each minimum that it reaches: "25" matches `6+`. */
function findChildren({ children, minimumStems }, { stem }) {
  const reachedStems = minimumStems.filter((minimum) => parseFloat(stem) >= parseFloat(minimum));
  return [stem.replace('+', ''), ...reachedStems].map((key) => children.get(key)).filter(Boolean);
}

/** @returns {{node: object, indexes: number[]}[]} Each phrase of the trie in `tokens`. */
function findPhrases(root, tokens) {
  const occurrences = [];

  function visitNode(node, indexes) {
    occurrences.push({ node, indexes });
    for (const nextIndex of getNextIndexes(tokens, indexes)) {
      if (nextIndex === tokens.length) continue;
      for (const child of findChildren(node, tokens[nextIndex])) {
        visitNode(child, [...indexes, nextIndex]);
      }
    }
  }

  tokens.forEach((token, index) => {
    for (const child of findChildren(root, token)) visitNode(child, [index]);
  });
  return occurrences;
}

const canCombine = (indexes, otherIndexes) =>
  indexes.some((index) => Math.abs(index - otherIndexes[0]) <= MAXIMUM_SLOT_DISTANCE) &&
  otherIndexes.every((index) => !indexes.includes(index));

/** @returns {number[][]} The ways to extend a match of a term's first slot by its other slots. */
function combineSlots(firstIndexes, otherSlotNodes, occurrences) {
  let combinations = [firstIndexes];
  for (const nodes of otherSlotNodes) {
    const candidates = occurrences.filter(({ node }) => nodes.has(node));
    if (candidates.length === 0) return [];
    combinations = combinations
      .flatMap((indexes) =>
        candidates
          .filter((candidate) => canCombine(indexes, candidate.indexes))
          .map((candidate) => [...indexes, ...candidate.indexes]),
      )
      .slice(0, MAXIMUM_COMBINATION_COUNT);
  }
  return combinations;
}

/**
 * @param {{slots: object[][][]}[]} terms Parsed terms, with any other properties.
 * @returns {(tokens: object[]) => {term: object, indexes: number[]}[]} Finds the terms in a text.
 */
export function createTermMatcher(terms) {
  const root = buildTrie(terms);
  return function findMatches(tokens) {
    const occurrences = findPhrases(root, tokens);
    const matches = [];
    for (const { node, indexes: firstIndexes } of occurrences) {
      for (const { term, requiredWord, otherSlotNodes } of node.entries) {
        if (requiredWord && requiredWord !== tokens[firstIndexes[0]].word) continue;
        for (const indexes of combineSlots(firstIndexes, otherSlotNodes, occurrences)) {
          matches.push({ term, indexes });
        }
      }
    }
    return matches;
  };
}

/** Drops each match that lies inside a longer one: "fire" in "fire ant", "slip" in "knife slips". */
export function keepLongestMatches(matches) {
  const spansByIndex = [];
  for (const { indexes } of matches.filter((match) => match.indexes.length > 1)) {
    for (const index of indexes) (spansByIndex[index] ??= []).push(indexes);
  }
  const isInside = (indexes, span) =>
    span.length > indexes.length && indexes.every((index) => span.includes(index));
  return matches.filter(
    ({ indexes }) => !spansByIndex[indexes[0]]?.some((span) => isInside(indexes, span)),
  );
}
