/** Caches a function of one string. The cache is emptied when it reaches `maximumSize` entries. */
export function memoize(compute, maximumSize = Infinity) {
  const resultsByKey = new Map();
  return function getResult(key) {
    let result = resultsByKey.get(key);
    if (result === undefined) {
      if (resultsByKey.size >= maximumSize) resultsByKey.clear();
      result = compute(key);
      resultsByKey.set(key, result);
    }
    return result;
  };
}
