import { and, arrayContains, desc, eq, isNull } from 'drizzle-orm';
import { sessions, users } from '../../db/schema/accounts.js';
import { invites, members } from '../../db/schema/organizations.js';
import { changeFeed } from '../../db/schema/sync.js';
import { isOpenRecord } from '../sync/feedQueries.js';

export const selectValidSessions = (database, userId) =>
  database
    .select({ id: sessions.id, deviceName: sessions.deviceName, createdAt: sessions.createdAt })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), isNull(sessions.revocationCode)))
    .orderBy(desc(sessions.createdAt));

export const deleteUserSession = (database, userId, sessionId) =>
  database.delete(sessions).where(and(eq(sessions.userId, userId), eq(sessions.id, sessionId)));

/** Ordered, so that two transactions lock the same organizations in the same order. */
export const selectMemberships = (database, userId) =>
  database
    .select({ id: members.id, orgId: members.orgId })
    .from(members)
    .where(eq(members.userId, userId))
    .orderBy(members.orgId);

export async function selectInviteIds(database, orgId) {
  const rows = await database
    .select({ id: invites.id })
    .from(invites)
    .where(eq(invites.orgId, orgId));
  return rows.map(({ id }) => id);
}

/** Selects the open records whose audience names the member. */
export const selectPersonalRecords = (database, orgId, memberId) =>
  database
    .select({ entity: changeFeed.entity, id: changeFeed.recordId })
    .from(changeFeed)
    .where(
      and(
        eq(changeFeed.orgId, orgId),
        arrayContains(changeFeed.memberIds, [memberId]),
        isOpenRecord,
      ),
    );

export const deleteUser = (database, userId) => database.delete(users).where(eq(users.id, userId));
