import { guessTimeZone } from '../utils/siteTime';

export const clock = {
  now: () => new Date(),
  getTimeZone: guessTimeZone,
};
