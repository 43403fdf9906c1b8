export function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a test of whether a text from `normalizeText` contains every word of `query`. */
export function createSearchMatcher(query) {
  const words = normalizeText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** True when every word of `query` occurs in one of `texts`, ignoring case and accents. */
export function matchesSearch(query, ...texts) {
  return query.trim() === '' || createSearchMatcher(query)(normalizeText(texts.join(' ')));
}
