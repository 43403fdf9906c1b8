import { addDays, getWeekStart } from '../../../../domain/dates.js';
import { groupBy } from '../../../../domain/groupBy.js';
import { addWeeks, expandRecurrenceThrough } from '../../../../domain/tasks.js';
import { getSiteDate } from '../siteTime.js';
import { runWriteTransaction } from '../sync/WriteTransaction.js';
import { selectUnexpandedRecurrences } from './taskQueries.js';

// The recurrences are read again under the organization's lock, so concurrent runs store a task once.
async function storeDueTasks(transaction, recurrenceIds) {
  await transaction.loadRecords(recurrenceIds);
  const tasks = [];
  for (const id of recurrenceIds) {
    const recurrence = transaction.getRecord('taskRecurrence', id);
    const site = transaction.getRecord('site', recurrence.siteId);
    const weekStart = getWeekStart(getSiteDate(site, transaction.now));
    if (recurrence.nextWeekStart > weekStart) continue;
    if (!site.archived) tasks.push(...expandRecurrenceThrough(recurrence, weekStart));
    transaction.saveRecord('taskRecurrence', id, { nextWeekStart: addWeeks(weekStart, 1) });
  }

  await transaction.loadRecords(tasks.map((task) => task.id));
  for (const task of tasks) {
    const isStored = transaction.getRecord('safetyTask', task.id) !== null;
    if (!isStored) transaction.saveRecord('safetyTask', task.id, task);
  }
}

/** A job: stores the repeating tasks of each week that has begun at their site, missed ones too. */
export async function generateWeeklyTasks(services) {
  const now = services.clock.now();
  // No time zone is more than a day ahead of UTC.
  const latestSiteDate = addDays(now.slice(0, 10), 1);
  const candidates = await selectUnexpandedRecurrences(services.database, latestSiteDate);
  const dueRecurrences = candidates.filter(
    ({ nextWeekStart, site }) => nextWeekStart <= getSiteDate(site, now),
  );
  for (const [orgId, recurrences] of groupBy(dueRecurrences, (recurrence) => recurrence.orgId)) {
    const ids = recurrences.map(({ id }) => id);
    await runWriteTransaction(services, orgId, (transaction) => storeDueTasks(transaction, ids));
  }
}
