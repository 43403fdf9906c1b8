/** Comparators for `sort`. Hermes's `localeCompare` calls the platform's collator, which is slow. */

const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Orders names alphabetically, with "Pier 2" before "Pier 10". */
export const compareNames = (left, right) => nameCollator.compare(left, right);

/** Orders ISO 8601 dates, or UTC instants, the earliest first. */
export const compareTimes = (left, right) => Number(left > right) - Number(left < right);
