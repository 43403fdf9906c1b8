function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when every word of `query` occurs in one of `texts`, ignoring case and accents. */
export function matchesSearch(query, ...texts) {
  if (query.trim() === '') return true;
  const searchedText = normalizeText(texts.join(' '));
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}
