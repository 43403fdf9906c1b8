import moment from 'moment-timezone';
import { isCalendarDate } from '../../../../domain/dates.js';
import { CellError } from './importErrors.js';

const MAX_DATE_LENGTH = 60;
const TIME_PATTERN = /(T|,?\s+)\d{1,2}:\d\d.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]*\s+/i;
const NUMERIC_DATE_PATTERN = /^(\d{1,2})([./-])(\d{1,2})\2(\d{4}|\d{2})$/;
// Matched after every separator has become a space.
const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'YYYYMMDD',
  'MMM D YYYY',
  'MMMM D YYYY',
  'D MMM YYYY',
  'D MMMM YYYY',
  'D MMM YY',
  'MMM D YY',
];

const removeTime = (text) =>
  text.slice(0, MAX_DATE_LENGTH).replace(TIME_PATTERN, '').replace(WEEKDAY_PATTERN, '');

function parseStrictly(text, formats) {
  const words = text
    .replace(/(?<=\d)(st|nd|rd|th)\b/gi, '')
    .replace(/\bsept\b/i, 'Sep')
    .split(/[\s.,/-]+/)
    .map((word) => word.replace(/^0(\d)$/, '$1'));
  const date = moment.utc(words.join(' '), formats, true).format('YYYY-MM-DD');
  if (!isCalendarDate(date)) throw new CellError('not_a_date');
  return date;
}

/** Returns 'D M' or 'M D' if the column's dates, such as 25/03/2027, prove one order only. */
function inferDateOrder(columnTexts) {
  const matches = columnTexts.map((text) => NUMERIC_DATE_PATTERN.exec(removeTime(text)));
  const hasDayFirst = matches.some((match) => match?.[1] > 12);
  const hasMonthFirst = matches.some((match) => match?.[3] > 12);
  if (hasDayFirst === hasMonthFirst) return null;
  return hasDayFirst ? 'D M' : 'M D';
}

function parseNumericDate([, first, separator, second, year], columnOrder) {
  // No country writes the month first with dots.
  const isDayFirst = first > 12 || separator === '.' || Number(first) === Number(second);
  const order = second > 12 ? 'M D' : (columnOrder ?? (isDayFirst ? 'D M' : null));
  if (!order) throw new CellError('ambiguous_date');
  return parseStrictly(`${first} ${second} ${year.padStart(4, '20')}`, `${order} YYYY`);
}

/** Returns a parser from the spellings in one column, `columnTexts`, to `YYYY-MM-DD`. */
export function createDateParser(columnTexts) {
  const columnOrder = inferDateOrder(columnTexts);
  const datesByText = new Map();

  function parseDate(text) {
    const dateText = removeTime(text);
    const match = NUMERIC_DATE_PATTERN.exec(dateText);
    return match
      ? parseNumericDate(match, columnOrder)
      : parseStrictly(dateText, UNAMBIGUOUS_FORMATS);
  }

  return (text) => {
    if (!datesByText.has(text)) datesByText.set(text, parseDate(text));
    return datesByText.get(text);
  };
}
