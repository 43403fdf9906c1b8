import { and, eq, lt } from 'drizzle-orm';
import { notifications } from '../../src/db/schema/notifications.js';
import { runWriteTransaction } from '../../src/modules/sync/WriteTransaction.js';

/** Leaves each inbox as a member who opens the app most days would. */
export const markNotificationsReadBefore = (services, orgId, instant) =>
  runWriteTransaction(services, orgId, async (transaction) => {
    const rows = await transaction.database
      .select({ id: notifications.id })
      .from(notifications)
      .where(and(eq(notifications.orgId, orgId), lt(notifications.createdAt, instant)));
    await transaction.loadRecords(rows.map(({ id }) => id));
    for (const { id } of rows) transaction.saveRecord('notification', id, { read: true });
  });
