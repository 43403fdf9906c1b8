import { countDaysBetween } from '../../domain/dates';
import { formatCount } from './formatCount';
import { formatRelativeDate } from './siteTime';

/** "3 days overdue", "Due today", "Due tomorrow" or "Due Mar 15". */
export function formatDueDate(dueDate, today) {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} overdue`;
  const dateText = formatRelativeDate(dueDate, today);
  return `Due ${dayCount <= 1 ? dateText.toLowerCase() : dateText}`;
}
