import { randomUUID } from 'node:crypto';
import { addMinutesToInstant } from '../../../../domain/dates.js';
import { getScope } from '../../../../domain/sync/visibility.js';
import { selectActiveMembers } from '../members/memberQueries.js';
import { selectAnnouncedRecurrences } from './notificationQueries.js';
import { NOTIFICATION_RULES } from './notificationRules.js';

// A phone edits a task and its recurrence as two items, which can arrive in separate pushes.
const RECURRENCE_ANNOUNCEMENT_WINDOW_MINUTES = 10;

async function buildNotifications(change, members, transaction) {
  const { entity, id, member: actor, next } = change;
  const { title, getBody, isRecipient, getRecurrenceId } = NOTIFICATION_RULES[entity];
  const { getRecord, loadRecords } = transaction;
  // Later changes in the transaction may have moved the record and deleted the parent of `next`.
  const { siteId } = getScope(entity, getRecord(entity, id), getRecord).audience;
  await loadRecords([siteId]);
  const site = getRecord('site', siteId);
  const values = { title, body: getBody(site), targetEntity: entity, targetId: id };
  return members
    .filter((member) => member.id !== actor?.id && isRecipient(member, change, site))
    .map((member) => ({
      values: { ...values, recipientId: member.id },
      recurrenceId: getRecurrenceId?.(next),
    }));
}

/** Keeps one notification for each recipient of a repeating task, however many records changed. */
async function omitAnnouncedRecurrences(candidates, { database, orgId, now }) {
  if (!candidates.some(({ recurrenceId }) => recurrenceId)) return candidates;
  const windowStart = addMinutesToInstant(now, -RECURRENCE_ANNOUNCEMENT_WINDOW_MINUTES);
  const rows = await selectAnnouncedRecurrences(database, orgId, windowStart);
  const announcedKeys = new Set(rows.map((row) => `${row.recipientId}:${row.recurrenceId}`));
  return candidates.filter(({ values, recurrenceId }) => {
    const key = `${values.recipientId}:${recurrenceId}`;
    if (recurrenceId && announcedKeys.has(key)) return false;
    announcedKeys.add(key);
    return true;
  });
}

/** Returns the job payloads: one for each report, and one for all of a recipient's assignments. */
function planDeliveries(orgId, notifications) {
  const payloadsByKey = new Map();
  for (const { id, recipientId, targetEntity } of notifications) {
    const key = NOTIFICATION_RULES[targetEntity].isAssignment ? recipientId : id;
    if (!payloadsByKey.has(key)) payloadsByKey.set(key, { orgId, notificationId: id, count: 0 });
    payloadsByKey.get(key).count += 1;
  }
  return [...payloadsByKey.values()];
}

/** Creates each recipient's notification and its delivery job in the transaction of the change. */
export async function createNotifications(changes, transaction) {
  const { database, orgId, getRecord } = transaction;
  const triggeringChanges = changes.filter(
    (change) =>
      change.next &&
      NOTIFICATION_RULES[change.entity]?.isTriggered(change) &&
      getRecord(change.entity, change.id),
  );
  if (triggeringChanges.length === 0) return;

  const members = await selectActiveMembers(database, orgId);
  const candidates = [];
  for (const change of triggeringChanges) {
    candidates.push(...(await buildNotifications(change, members, transaction)));
  }
  const notifications = (await omitAnnouncedRecurrences(candidates, transaction)).map(
    ({ values }) => transaction.saveRecord('notification', randomUUID(), values),
  );
  await transaction.enqueueJobs('deliverNotification', planDeliveries(orgId, notifications));
}
