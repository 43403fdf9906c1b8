import { addDays, countDaysBetween } from './dates.js';

export const EQUIPMENT_STATUSES = ['in_service', 'out_of_service', 'retired'];
const DUE_SOON_DAYS = 7;

/** Tags are compared as text, without regard to letter case. Leading zeros count. */
export const getTagKey = (tagCode) => tagCode.trim().normalize('NFC').toLowerCase();

/**
 * Returns the tag keys that a scanned code can stand for, the exact one first. A UPC-A code is an
 * EAN-13 code that begins with 0, and scanners report the same label as either.
 */
export function getScannedTagKeys(code) {
  const tagKey = getTagKey(code);
  if (/^0\d{12}$/.test(tagKey)) return [tagKey, tagKey.slice(1)];
  return /^\d{12}$/.test(tagKey) ? [tagKey, `0${tagKey}`] : [tagKey];
}

/** Whether the latest failure, if any, was followed by a pass. Both are times of performance. */
export const canReturnToService = ({ lastFailedAt, lastPassedAt }) =>
  lastFailedAt === null || (lastPassedAt !== null && lastPassedAt > lastFailedAt);

function getDueState(daysUntilDue) {
  if (daysUntilDue < 0) return 'overdue';
  return daysUntilDue <= DUE_SOON_DAYS ? 'due_soon' : 'current';
}

/**
 * Returns when the next periodic inspection is due. Both dates are calendar dates at the site.
 *
 * @param {object} equipment
 * @param {{ lastInspectedDate: string | null, today: string }} dates
 * @returns {{ state: 'not_required' | 'never_inspected' | 'overdue' | 'due_soon' | 'current',
 *   dueDate: string | null, daysUntilDue: number | null }}
 */
export function getInspectionSchedule(equipment, { lastInspectedDate, today }) {
  const unscheduled = { dueDate: null, daysUntilDue: null };
  if (equipment.status === 'retired') return { state: 'not_required', ...unscheduled };
  if (!lastInspectedDate) return { state: 'never_inspected', ...unscheduled };
  const dueDate = addDays(lastInspectedDate, equipment.inspectionIntervalDays);
  const daysUntilDue = countDaysBetween(today, dueDate);
  return { state: getDueState(daysUntilDue), dueDate, daysUntilDue };
}
