import { and, eq } from 'drizzle-orm';
import { notifications } from '../../db/schema/notifications.js';
import { members } from '../../db/schema/organizations.js';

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
