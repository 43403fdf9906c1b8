import { toKeyword } from './cellText.js';
import { CellError } from './importErrors.js';

const DAYS_BY_UNIT = { d: 1, day: 1, week: 7, month: 30, year: 365 };
const DAYS_BY_FREQUENCY = new Map(
  Object.entries({
    daily: 1,
    weekly: 7,
    monthly: 30,
    quarterly: 90,
    annual: 365,
    annually: 365,
    yearly: 365,
  }),
);

/** Returns a parser of the keys of `namesByValue`, each also accepted by its other names. */
export function createChoiceParser(namesByValue, problemCode) {
  const valuesByKeyword = new Map(
    Object.entries(namesByValue).flatMap(([value, names]) =>
      [value, ...names].map((name) => [toKeyword(name), value]),
    ),
  );
  return (text) => {
    const value = valuesByKeyword.get(toKeyword(text));
    if (!value) throw new CellError(problemCode);
    return value;
  };
}

/** Reads 1200, 1,200, 1.200, 1 200 and 1200.00. A count has no fraction, so none is ambiguous. */
export function parseCount(text) {
  const match = /^([1-9]\d{0,2}(?:[,.'\s]\d{3})+|\d+)(?:[.,]0{1,2})?$/.exec(text);
  if (!match) throw new CellError('not_a_whole_number');
  return Number(match[1].replace(/\D/g, ''));
}

/** Reads degrees with a decimal point or a decimal comma. */
export function parseCoordinate(text) {
  const number = text.replace(',', '.').replace('\u2212', '-');
  if (!/^[+-]?\d+(\.\d+)?$/.test(number)) throw new CellError('not_a_coordinate');
  return Number(number);
}

/** Reads 30, "30 days", "6 months" or "weekly" as a number of days. */
export function parseIntervalDays(text) {
  const match = /^(\d+)\s*(d|day|week|month|year)s?$/.exec(text.toLowerCase());
  if (match) return Number(match[1]) * DAYS_BY_UNIT[match[2]];
  return DAYS_BY_FREQUENCY.get(toKeyword(text)) ?? parseCount(text);
}
