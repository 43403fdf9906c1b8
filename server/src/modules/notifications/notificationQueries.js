import { and, eq, gt } from 'drizzle-orm';
import { notifications } from '../../db/schema/notifications.js';
import { members } from '../../db/schema/organizations.js';
import { safetyTasks } from '../../db/schema/tasks.js';

/** Returns `{ notification, recipient }`, or null if it was read or its recipient deactivated. */
export async function findDeliverableNotification(database, orgId, notificationId) {
  const [row] = await database
    .select({ notification: notifications, recipient: members })
    .from(notifications)
    .innerJoin(members, and(eq(members.orgId, orgId), eq(members.id, notifications.recipientId)))
    .where(
      and(
        eq(notifications.orgId, orgId),
        eq(notifications.id, notificationId),
        eq(notifications.read, false),
        eq(members.active, true),
      ),
    );
  return row ?? null;
}

/** Selects the recipient and recurrence of each unread task notification made after `instant`. */
export const selectAnnouncedRecurrences = (database, orgId, instant) =>
  database
    .select({ recipientId: notifications.recipientId, recurrenceId: safetyTasks.recurrenceId })
    .from(notifications)
    .innerJoin(
      safetyTasks,
      and(eq(safetyTasks.orgId, orgId), eq(safetyTasks.id, notifications.targetId)),
    )
    .where(
      and(
        eq(notifications.orgId, orgId),
        eq(notifications.read, false),
        gt(notifications.createdAt, instant),
      ),
    );
