import { OBSERVATION_CATEGORY_STYLES } from '../config/observations';

export const getThemeName = ({ kind, key, name }) =>
  kind === 'category' ? OBSERVATION_CATEGORY_STYLES[key].label : name;

/** "7 of 12 at-risk observations, 5 of them at North Yard". `sites` are the sites measured. */
export function describeTheme({ kind, count, total, siteId, countAtSite }, sites) {
  const noun = kind === 'category' ? 'at-risk observations' : 'hazards reported';
  const share = `${count} of ${total} ${noun}`;
  if (sites.length === 1) return share;
  const siteName = sites.find(({ id }) => id === siteId).name;
  return `${share}, ${countAtSite === count ? 'all' : countAtSite} of them at ${siteName}`;
}
