/** Greatest distance, in tokens, between the slots of one term. */
const MAXIMUM_SLOT_DISTANCE = 6;

/** Bounds the work on a text that repeats the same words. */
const MAXIMUM_MATCHES_PER_TERM = 4;

const createTrieNode = () => ({ children: new Map(), slotReferences: [] });

/** A lone participle means something other than its stem: milking and milk, benching and bench. */
function getRequiredWord(slots, phrase) {
  const isLoneWord = slots.length === 1 && phrase.length === 1;
  return isLoneWord && /(ing|ed)$/.test(phrase[0].word) ? phrase[0].word : null;
}

function buildTrie(terms) {
  const root = createTrieNode();
  for (const term of terms) {
    term.slots.forEach((phrases, slotIndex) => {
      for (const phrase of phrases) {
        let node = root;
        for (const { stem } of phrase) {
          if (!node.children.has(stem)) node.children.set(stem, createTrieNode());
          node = node.children.get(stem);
        }
        const requiredWord = getRequiredWord(term.slots, phrase);
        node.slotReferences.push({ term, slotIndex, requiredWord });
      }
    });
  }
  return root;
}

/** @returns {Map<object, number[][][]>} For each term and slot, the token indexes of each occurrence. */
function findSlotOccurrences(root, tokens) {
  const occurrencesByTerm = new Map();
  tokens.forEach(({ word, stem }, start) => {
    let indexes = [start];
    let node = root.children.get(stem);
    while (node) {
      for (const { term, slotIndex, requiredWord } of node.slotReferences) {
        if (requiredWord && requiredWord !== word) continue;
        if (!occurrencesByTerm.has(term)) {
          occurrencesByTerm.set(
            term,
            term.slots.map(() => []),
          );
        }
        occurrencesByTerm.get(term)[slotIndex].push(indexes);
      }
      const nextIndex = start + indexes.length;
      node = node.children.get(tokens[nextIndex]?.stem);
      indexes = [...indexes, nextIndex];
    }
  });
  return occurrencesByTerm;
}

const canCombine = (indexes, occurrence) =>
  occurrence.every((index) => !indexes.includes(index)) &&
  indexes.some((index) => Math.abs(index - occurrence[0]) <= MAXIMUM_SLOT_DISTANCE);

/** Extends each occurrence of the first slot by the other slots. */
function combineSlots([firstOccurrences, ...otherSlots]) {
  return otherSlots.reduce(
    (combinations, occurrences) =>
      combinations.flatMap((indexes) =>
        occurrences
          .filter((occurrence) => canCombine(indexes, occurrence))
          .map((occurrence) => [...indexes, ...occurrence]),
      ),
    firstOccurrences,
  );
}

/**
 * @param {{slots: object[][][]}[]} terms Parsed terms, with any other properties.
 * @returns {(tokens: object[]) => {term: object, indexes: number[]}[]} Finds the terms in a text.
 */
export function createTermMatcher(terms) {
  const root = buildTrie(terms);
  return function findMatches(tokens) {
    const matches = [];
    for (const [term, slotOccurrences] of findSlotOccurrences(root, tokens)) {
      if (slotOccurrences.some((occurrences) => occurrences.length === 0)) continue;
      const combinations = combineSlots(slotOccurrences).slice(0, MAXIMUM_MATCHES_PER_TERM);
      for (const indexes of combinations) matches.push({ term, indexes });
    }
    return matches;
  };
}

/** Drops each match that lies inside a longer one: "fire" in "fire ant", "slip" in "knife slips". */
export function keepLongestMatches(matches) {
  return matches.filter(
    ({ indexes }) =>
      !matches.some(
        (other) =>
          other.indexes.length > indexes.length &&
          indexes.every((index) => other.indexes.includes(index)),
      ),
  );
}
