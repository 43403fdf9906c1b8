/**
 * Instants are shown in a site's time zone. Calendar dates (`YYYY-MM-DD`) never pass through one.
 * Hermes's `Intl` depends on the phone's zone table, so the rules come from moment-timezone.
 */
// Five years either side of the package's release, in a twelfth of the full table's size.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import { countDaysBetween } from '../../domain/dates';

const DATE_FORMAT = 'YYYY-MM-DD';
// The no-break space keeps "AM" on the line of its time.
export const TIME_FORMAT = 'h:mm\u00a0A';
const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// moment ignores a zone name as short as "UTC", and then picks a city with the same offset.
export const guessTimeZone = () =>
  Intl.DateTimeFormat().resolvedOptions().timeZone === 'UTC' ? 'UTC' : moment.tz.guess(true);

/** Lists the zones of every country, which leaves out aliases such as "EST5EDT" and "Asia/Calcutta". */
export const getTimeZoneNames = () =>
  moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));

/** Returns the calendar date in `timeZone` at `instant`, a Date or an ISO string. */
export const getSiteDate = (instant, timeZone) => moment.tz(instant, timeZone).format(DATE_FORMAT);

/** Returns the instant at which calendar `date` begins in `timeZone`. */
export const getSiteDayStart = (date, timeZone) => moment.tz(date, timeZone).toISOString();

/** "Mar 15, 2027", or any moment `format`. */
export const formatDate = (date, format = 'MMM D, YYYY') =>
  moment.utc(date, DATE_FORMAT).format(format);

/** "Today", "Yesterday", "Tomorrow", "Mar 15", or "Mar 15, 2026" in another year than `today`. */
export function formatRelativeDate(date, today) {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    formatDate(date, isSameYear ? 'MMM D' : undefined)
  );
}

/** "Today" or "Monday" */
export const formatWeekday = (date, today) => (date === today ? 'Today' : formatDate(date, 'dddd'));

/** "4:55 PM" */
export const formatTime = (instant, timeZone) => moment.tz(instant, timeZone).format(TIME_FORMAT);

/** "Mar 15, 2027, 4:55 PM" */
export const formatDateTime = (instant, timeZone) =>
  moment.tz(instant, timeZone).format(`MMM D, YYYY, ${TIME_FORMAT}`);

/** "4:55 PM" if `instant` falls on `today`, otherwise "Yesterday, 4:55 PM" or "Mar 15, 4:55 PM". */
export function formatRelativeTime(instant, timeZone, today) {
  const date = getSiteDate(instant, timeZone);
  const time = formatTime(instant, timeZone);
  return date === today ? time : `${formatRelativeDate(date, today)}, ${time}`;
}

/** "New York (America)" for "America/New_York". */
export function formatTimeZone(timeZone) {
  const [region, ...locations] = timeZone.replaceAll('_', ' ').split('/');
  return locations.length > 0 ? `${locations.at(-1)} (${region})` : region;
}
