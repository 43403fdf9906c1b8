import { findTimeZoneName } from '../siteTime.js';
import { parseCoordinate, parseCount } from './cellParsers.js';
import { toNameKey } from './cellText.js';
import { CellError } from './importErrors.js';
import { loadSiteDirectory } from './siteDirectory.js';

function parseTimeZone(text) {
  const timeZone = findTimeZoneName(text.replaceAll(' ', '_'));
  // "EST" is a valid zone, but it has no daylight saving time, which its writer rarely means.
  if (timeZone !== 'UTC' && !timeZone?.includes('/')) throw new CellError('not_a_time_zone');
  return timeZone;
}

/** A site is identified by its name. A new one defaults to the first site's time zone. */
export async function createSiteImporter(transaction) {
  const { sites, findSite } = await loadSiteDirectory(transaction);
  return {
    keyField: 'name',
    toKey: toNameKey,
    parsers: {
      timeZone: parseTimeZone,
      headcount: parseCount,
      lat: parseCoordinate,
      lng: parseCoordinate,
    },
    getTitle: (texts) => texts.name,
    planWrite({ name, ...values }) {
      const previous = findSite(name);
      const initialValues = previous ? {} : { name, timeZone: sites[0].timeZone };
      return { entity: 'site', previous, values: { ...initialValues, ...values } };
    },
  };
}
