import { addDaysToInstant } from '../../../../domain/dates.js';
import { deriveId } from '../../../../domain/ids.js';
import { getRecordingDeadline, RECORDING_DAY_COUNT } from '../../../../domain/osha/deadlines.js';
import { hasPermission } from '../../../../domain/permissions.js';
import { selectActiveMembers } from '../members/memberQueries.js';
import { getSiteDate } from '../siteTime.js';
import { runWriteTransaction } from '../sync/WriteTransaction.js';
import { selectUnclassifiedInjuries } from './oshaQueries.js';

// Three days before the deadline, so that a weekend cannot use up the notice.
const REMINDER_DAY_COUNT = RECORDING_DAY_COUNT - 3;

// The text appears on lock screens, so it names the site and neither a person nor an injury.
const buildReminder = (incident, site, recipientId) => ({
  recipientId,
  title: 'OSHA review due',
  body: `A report at ${site.name} needs your OSHA review by ${getSiteDate(site, getRecordingDeadline(incident))}.`,
  targetEntity: 'incident',
  targetId: incident.id,
});

async function createReminders(transaction, incident) {
  const { database, orgId, getRecord } = transaction;
  const members = await selectActiveMembers(database, orgId);
  // A derived ID makes the reminder unique per incident and admin, however often the job runs.
  const reminders = members
    .filter((member) => hasPermission(member, 'manageInjuryCases'))
    .map(({ id }) => ({ id: deriveId(incident.id, `caseReminder/${id}`), recipientId: id }));
  await transaction.loadRecords([incident.siteId, ...reminders.map(({ id }) => id)]);

  const site = getRecord('site', incident.siteId);
  const newReminders = reminders.filter(({ id }) => !getRecord('notification', id));
  for (const { id, recipientId } of newReminders) {
    transaction.saveRecord('notification', id, buildReminder(incident, site, recipientId));
  }
  await transaction.enqueueJobs(
    'deliverNotification',
    newReminders.map(({ id }) => ({ orgId, notificationId: id, count: 1 })),
  );
}

/** A job: notifies the admins of each injury that still has no case as its deadline nears. */
export async function sendCaseReminders(services) {
  const now = services.clock.now();
  const incidents = await selectUnclassifiedInjuries(services.database, {
    createdUntil: addDaysToInstant(now, -REMINDER_DAY_COUNT),
    // Includes a report that synced late. Excludes the history from before recordkeeping was on.
    updatedAfter: addDaysToInstant(now, -RECORDING_DAY_COUNT),
  });
  for (const incident of incidents) {
    await runWriteTransaction(services, incident.orgId, (transaction) =>
      createReminders(transaction, incident),
    );
  }
}
