import { and, eq, isNull, sql } from 'drizzle-orm';
import { sessions, users } from '../../db/schema/accounts.js';
import { members } from '../../db/schema/organizations.js';
import { syncCounters } from '../../db/schema/sync.js';

/** Returns a prepared query for everything a request needs to know about its `tokenHash`. */
export const prepareSessionLookup = (database) =>
  database
    .select({
      session: {
        id: sessions.id,
        userId: sessions.userId,
        email: users.email,
        revocationCode: sessions.revocationCode,
      },
      member: {
        id: members.id,
        orgId: members.orgId,
        role: members.role,
        siteIds: members.siteIds,
        accessVersion: members.accessVersion,
      },
      syncCounter: syncCounters,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(members, and(eq(members.userId, sessions.userId), sql`${members.active}`))
    .leftJoin(syncCounters, eq(syncCounters.orgId, members.orgId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

export async function findOrCreateUser(database, email, now) {
  const [user] = await database
    .insert(users)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return user;
}

/** Serializes the transactions that give a user a membership. */
export const lockUser = (database, userId) =>
  database.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');

export const insertSession = (database, session) => database.insert(sessions).values(session);

export const deleteSession = (database, sessionId) =>
  database.delete(sessions).where(eq(sessions.id, sessionId));

/** Keeps the rows, so that each phone learns `revocationCode` on its next request. */
export const revokeUserSessions = (database, userId, revocationCode) =>
  database
    .update(sessions)
    .set({ revocationCode })
    .where(and(eq(sessions.userId, userId), isNull(sessions.revocationCode)));
