import { createSiteAudience } from '../audience.js';
import { addDays } from '../dates.js';
import { calendarDate, integer, reference } from '../fields.js';
import { deriveId } from '../ids.js';
import { LIMITS } from '../limits.js';
import { getMonth } from '../osha/rates.js';
import { hasPermission } from '../permissions.js';
import { defineEntity } from './defineEntity.js';

const MAX_HOURS_PER_EMPLOYEE = 31 * 24;

/** Two admins who enter the same month write the same record, so it is never counted twice. */
export const getSiteHoursId = (siteId, month) => deriveId(siteId, `siteHours/${month}`);

function validateSiteHours({ next: { id, siteId, month, hours, averageEmployees }, now }) {
  if (month !== getMonth(month) || id !== getSiteHoursId(siteId, month)) {
    return [{ path: 'month', code: 'invalid' }];
  }
  if (month > addDays(now.slice(0, 10), 1)) return [{ path: 'month', code: 'future_date' }];
  const isPossible = hours <= averageEmployees * MAX_HOURS_PER_EMPLOYEE;
  return isPossible ? [] : [{ path: 'hours', code: 'hours_exceed_employees' }];
}

/** The hours that all employees worked at a site in `month`, which is that month's first date. */
export const siteHours = defineEntity({
  fields: {
    siteId: reference('site'),
    month: calendarDate(),
    hours: integer(0, LIMITS.employeesPerSite * MAX_HOURS_PER_EMPLOYEE),
    averageEmployees: integer(0, LIMITS.employeesPerSite),
  },
  immutableFields: ['siteId', 'month'],
  getAudience: (record) => createSiteAudience(record.siteId, 'admin'),
  canWrite: ({ member }) => hasPermission(member, 'manageInjuryCases'),
  canDelete: () => false,
  validate: validateSiteHours,
});
