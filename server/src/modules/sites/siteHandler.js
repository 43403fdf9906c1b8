import { assertNoProblems } from '../../../../domain/errors.js';
import { sites } from '../../db/schema/organizations.js';
import { isTimeZone } from '../siteTime.js';

export const findTimeZoneProblems = (timeZone) =>
  isTimeZone(timeZone) ? [] : [{ path: 'timeZone', code: 'unknown_time_zone' }];

export const siteHandler = {
  table: sites,
  verify: ({ next }) => assertNoProblems(findTimeZoneProblems(next.timeZone)),
};
