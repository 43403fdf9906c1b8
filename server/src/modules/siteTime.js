import moment from 'moment-timezone';

export const isTimeZone = (name) => moment.tz.zone(name) !== null;

/** Returns the IANA spelling of `name`, in which case does not matter, or null. */
export const findTimeZoneName = (name) => moment.tz.zone(name)?.name ?? null;

export const getSiteDate = (site, instant) =>
  moment.tz(instant, site.timeZone).format('YYYY-MM-DD');

/** Returns the instant at which calendar `date` begins at `site`. */
export const getSiteDayStart = (site, date) => moment.tz(date, site.timeZone).toISOString();
