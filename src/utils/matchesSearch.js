import { createSearchMatcher, normalizeText } from '../../domain/search';

/** True when every word of `query` occurs in one of `texts`, ignoring case and accents. */
export function matchesSearch(query, ...texts) {
  return query.trim() === '' || createSearchMatcher(query)(normalizeText(texts.join(' ')));
}
