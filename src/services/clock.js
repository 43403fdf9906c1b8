import moment from 'moment-timezone';

export const clock = {
  now: () => new Date(),
  getTimeZone: () => moment.tz.guess(true),
};
