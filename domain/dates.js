/** Arithmetic on calendar dates (`YYYY-MM-DD`) and ISO instants. None involves a time zone. */

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const DATE_PATTERN = /^(19|20|21)\d\d-\d\d-\d\d$/;

const toTimestamp = (date) => Date.parse(`${date}T00:00:00Z`);
const toDate = (timestamp) => new Date(timestamp).toISOString().slice(0, 10);

export function isCalendarDate(value) {
  if (!DATE_PATTERN.test(value)) return false;
  const timestamp = toTimestamp(value);
  return !Number.isNaN(timestamp) && toDate(timestamp) === value;
}

export const addDays = (date, dayCount) => toDate(toTimestamp(date) + dayCount * DAY_MS);

export const countDaysBetween = (startDate, endDate) =>
  (toTimestamp(endDate) - toTimestamp(startDate)) / DAY_MS;

/** Returns the ISO weekday: Monday is 1 and Sunday is 7. */
export const getWeekday = (date) => new Date(toTimestamp(date)).getUTCDay() || 7;

export const getWeekStart = (date) => addDays(date, 1 - getWeekday(date));

export const addMinutesToInstant = (instant, minuteCount) =>
  new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();

/** Adds whole 24-hour days to an ISO instant. */
export const addDaysToInstant = (instant, dayCount) =>
  addMinutesToInstant(instant, dayCount * 24 * 60);
