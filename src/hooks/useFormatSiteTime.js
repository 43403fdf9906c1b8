import { formatRelativeTime } from '../utils/siteTime';
import { useSiteDate, useSiteTimeZone } from './useSiteTime';

/** Returns a function that formats an instant at the site, such as "Yesterday, 4:55 PM". */
export function useFormatSiteTime(siteId) {
  const timeZone = useSiteTimeZone(siteId);
  const today = useSiteDate(siteId);
  return (instant) => formatRelativeTime(instant, timeZone, today);
}
