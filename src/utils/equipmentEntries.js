/** Prepares equipment for display once per change, so that a keystroke in search only filters. */
import { getInspectionSchedule } from '../../domain/equipment';
import { normalizeText } from '../../domain/search';
import { CONDITION_STYLES } from '../config/equipment';
import { formatCount } from './formatCount';
import { getSiteDate } from './siteTime';

const CONDITION_ORDER = Object.keys(CONDITION_STYLES);
const NEAR_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const ATTENTION_STATES = ['overdue', 'never_inspected'];

export const needsInspection = ({ schedule }) => ATTENTION_STATES.includes(schedule.state);

/** Returns `equipment` with its schedule and condition on `today`, the date at its site. */
export function createEquipmentEntry(equipment, timeZone, today) {
  const { id, name, tagCode, category, location, status, lastInspectedAt } = equipment;
  const lastInspectedDate = lastInspectedAt && getSiteDate(lastInspectedAt, timeZone);
  const schedule = getInspectionSchedule(equipment, { lastInspectedDate, today });
  const isFlagged = status === 'in_service' && needsInspection({ schedule });
  const condition = isFlagged ? schedule.state : status;
  const searchText = normalizeText(`${name} ${tagCode} ${category} ${location}`);
  // Hermes's localeCompare is too slow for thousands of items. Padding puts 2 before 10.
  const nameKey = searchText.replace(/\d+/g, (digits) => digits.padStart(8, '0'));
  const sortKey = `${CONDITION_ORDER.indexOf(condition)} ${schedule.dueDate ?? ''} ${nameKey}`;
  return {
    id,
    equipment,
    timeZone,
    today,
    lastInspectedDate,
    schedule,
    condition,
    searchText,
    nameKey,
    sortKey,
  };
}

/** The most urgent first: by condition, then by due date, then by name. */
export const compareEntries = (left, right) => (left.sortKey < right.sortKey ? -1 : 1);

export const compareEntryNames = (left, right) => (left.nameKey < right.nameKey ? -1 : 1);

/** "3 days ago", "today" or "in 6 days", for a `dayOffset` from today of -3, 0 or 6. */
export function formatDayOffset(dayOffset) {
  if (dayOffset < -1) return `${formatCount(-dayOffset, 'day')} ago`;
  if (dayOffset > 1) return `in ${formatCount(dayOffset, 'day')}`;
  return NEAR_DAY_NAMES[dayOffset];
}
