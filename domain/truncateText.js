/** Keeps at most `maxLength` UTF-16 code units, as `LIMITS` counts, without splitting a character. */
export const truncateText = (text, maxLength) =>
  text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
