import { and, eq, isNull, ne } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { sessions } from '../../db/schema/accounts.js';
import { devices } from '../../db/schema/notifications.js';

/** Gives `token` to the session, taking it from any other session and replacing the previous one. */
export const saveDevice = (database, { sessionId, token, platform }) =>
  runTransaction(database, async (transaction) => {
    await transaction
      .delete(devices)
      .where(and(eq(devices.token, token), ne(devices.sessionId, sessionId)));
    await transaction
      .insert(devices)
      .values({ sessionId, token, platform })
      .onConflictDoUpdate({ target: devices.sessionId, set: { token, platform } });
  });

export const deleteSessionDevice = (database, sessionId) =>
  database.delete(devices).where(eq(devices.sessionId, sessionId));

export const deleteDevice = (database, token) =>
  database.delete(devices).where(eq(devices.token, token));

/** Selects the devices of the user's sessions that have not been revoked. */
export const selectUserDevices = (database, userId) =>
  database
    .select({ token: devices.token, platform: devices.platform, sessionId: devices.sessionId })
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .where(and(eq(sessions.userId, userId), isNull(sessions.revocationCode)));
