import { weakMapMemoize } from '@reduxjs/toolkit';
import { createSearchMatcher, getSearchText, normalizeText } from '../../../domain/search';

// Normalized once per record, not once per keystroke.
const getNormalizedText = weakMapMemoize((record) => normalizeText(getSearchText('jha', record)));

/** Returns a test of whether a JHA or a template has `query` in its title, crew, steps or hazards. */
export function createJhaMatcher(query) {
  if (query.trim() === '') return () => true;
  const isMatch = createSearchMatcher(query);
  return (record) => isMatch(getNormalizedText(record));
}
