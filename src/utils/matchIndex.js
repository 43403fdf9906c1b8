import { createSearchMatcher, normalizeText } from '../../domain/search';

const MIN_QUERY_LENGTH = 2;
const MAX_MATCH_COUNT = 3;

/** Indexes `entries` by their `text`, the most repeated first. Of equal texts, the first is kept. */
export function createMatchIndex(entries) {
  const rowsByText = new Map();
  for (const entry of entries) {
    const key = entry.text.toLowerCase();
    const row = rowsByText.get(key) ?? { entry, searchText: normalizeText(key), count: 0 };
    row.count += 1;
    rowsByText.set(key, row);
  }
  return [...rowsByText.values()].sort((left, right) => right.count - left.count);
}

/** Returns the first few entries that contain every word of `query` and pass `isOffered`. */
export function findMatches(index, query, isOffered = () => true) {
  if (query.trim().length < MIN_QUERY_LENGTH) return [];
  const isMatch = createSearchMatcher(query);
  const matches = [];
  for (const { entry, searchText } of index) {
    if (isMatch(searchText) && isOffered(entry)) matches.push(entry);
    if (matches.length === MAX_MATCH_COUNT) break;
  }
  return matches;
}
