import { and, eq, inArray, sql } from 'drizzle-orm';
import { members } from '../../db/schema/organizations.js';
import { changeFeed } from '../../db/schema/sync.js';
import { isOpenRecord } from '../sync/feedQueries.js';

export const selectActiveMembers = (database, orgId) =>
  database
    .select()
    .from(members)
    .where(and(eq(members.orgId, orgId), eq(members.active, true)));

export async function findMemberByEmail(database, orgId, email) {
  const [member] = await database
    .select()
    .from(members)
    .where(and(eq(members.orgId, orgId), eq(members.email, email)));
  return member ?? null;
}

/** A user is an active member of at most one organization. */
export async function findActiveMemberByUser(database, userId) {
  const [member] = await database
    .select()
    .from(members)
    .where(and(eq(members.userId, userId), eq(members.active, true)));
  return member ?? null;
}

export async function incrementAccessVersions(database, orgId, memberIds) {
  if (memberIds.length === 0) return;
  await database
    .update(members)
    .set({ accessVersion: sql`${members.accessVersion} + 1` })
    .where(and(eq(members.orgId, orgId), inArray(members.id, memberIds)));
}

/** Selects the IDs of the records of `entity` that are not closed and name one of `memberIds`. */
export const selectAssignedRecords = (database, orgId, entity, field, memberIds) =>
  database
    .select({ id: changeFeed.recordId })
    .from(changeFeed)
    .where(
      and(
        eq(changeFeed.orgId, orgId),
        eq(changeFeed.entity, entity),
        isOpenRecord,
        sql`${changeFeed.record}::json ->> ${field} = any(${sql.param(memberIds)})`,
      ),
    );
