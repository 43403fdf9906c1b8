/** Prepares equipment for display once per change, so that a keystroke in search only filters. */
import { getInspectionSchedule } from '../../domain/equipment';
import { normalizeText } from '../../domain/search';
import { CONDITION_STYLES } from '../config/equipment';
import { formatCount } from './formatCount';
import { getSiteDate } from './siteTime';

const CONDITION_ORDER = Object.keys(CONDITION_STYLES);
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

/** "Due 3 days ago", "Due today" or "Next in 6 days". */
export function describeSchedule({ state, daysUntilDue }) {
  if (state === 'not_required') return null;
  if (state === 'never_inspected') return 'Never inspected';
  if (daysUntilDue < -1) return `Due ${formatCount(-daysUntilDue, 'day')} ago`;
  if (daysUntilDue > 1) return `Next in ${formatCount(daysUntilDue, 'day')}`;
  return `Due ${['yesterday', 'today', 'tomorrow'][daysUntilDue + 1]}`;
}
