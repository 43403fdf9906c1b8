import { randomUUID } from 'node:crypto';
import { getScope } from '../../../../domain/sync/visibility.js';
import { selectActiveMembers } from '../members/memberQueries.js';
import { NOTIFICATION_RULES } from './notificationRules.js';

async function buildNotifications({ entity, id, member: actor, next }, members, transaction) {
  const { title, getBody, isRecipient } = NOTIFICATION_RULES[entity];
  const { siteId } = getScope(entity, next, transaction.getRecord).audience;
  await transaction.loadRecords([siteId]);
  const site = transaction.getRecord('site', siteId);
  const values = { title, body: getBody(site), targetEntity: entity, targetId: id };
  return members
    .filter((member) => member.id !== actor?.id && isRecipient(member, next, site))
    .map((member) => ({ ...values, recipientId: member.id }));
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
  const jobPayloads = [];
  for (const change of triggeringChanges) {
    for (const values of await buildNotifications(change, members, transaction)) {
      const { id } = transaction.saveRecord('notification', randomUUID(), values);
      jobPayloads.push({ orgId, notificationId: id });
    }
  }
  await transaction.enqueueJobs('deliverNotification', jobPayloads);
}
