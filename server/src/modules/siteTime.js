import moment from 'moment-timezone';

// moment.tz.zone also accepts "america_chicago", which PostgreSQL does not.
const TIME_ZONE_NAMES = new Map(moment.tz.names().map((name) => [name.toLowerCase(), name]));

/** Returns the IANA spelling of `name`, in which case does not matter, or null. */
export const findTimeZoneName = (name) => TIME_ZONE_NAMES.get(name.toLowerCase()) ?? null;

export const findTimeZoneProblems = (timeZone) =>
  findTimeZoneName(timeZone) ? [] : [{ path: 'timeZone', code: 'unknown_time_zone' }];

export const getSiteDate = (site, instant) =>
  moment.tz(instant, site.timeZone).format('YYYY-MM-DD');

/** Returns the instant at which calendar `date` begins at `site`. */
export const getSiteDayStart = (site, date) => moment.tz(date, site.timeZone).toISOString();

/** Returns `YYYY-MM-DD HH:mm` at `site`. It builds no moment, because an export calls it per row. */
export function formatSiteTime(site, instant) {
  const timestamp = Date.parse(instant);
  const offsetMs = moment.tz.zone(site.timeZone).utcOffset(timestamp) * 60_000;
  return new Date(timestamp - offsetMs).toISOString().slice(0, 16).replace('T', ' ');
}
