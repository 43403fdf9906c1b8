/** Words that say nothing of the topic. Terms match them, but the linear classifier ignores them. */
const FUNCTION_WORDS = new Set(
  `about after all also any as at because before but by can could did do does during each for from get
  gets getting got had has have he him how i if in into it may me might near no not on onto possible possibly
  potential s she so some someone than that them then there these they this those to too us used using
  very we what when where which while who will with would you`.split(/\s+/),
);

export const isContentToken = ({ word }) => !FUNCTION_WORDS.has(word) && !/^\d/.test(word);

/** @returns {string[]} The distinct stems and stem pairs of the content words. */
export function extractFeatures(tokens) {
  const stems = tokens.filter(isContentToken).map(({ stem }) => stem);
  const pairs = stems.slice(1).map((stem, index) => `${stems[index]} ${stem}`);
  return [...new Set([...stems, ...pairs])];
}
