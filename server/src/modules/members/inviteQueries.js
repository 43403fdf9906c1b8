import { and, eq, gt } from 'drizzle-orm';
import { invites, members, organizations } from '../../db/schema/organizations.js';

const selectInvites = (database, condition) =>
  database
    .select({
      id: invites.id,
      orgId: invites.orgId,
      email: invites.email,
      role: invites.role,
      displayName: invites.displayName,
      organizationName: organizations.name,
      inviterName: members.displayName,
    })
    .from(invites)
    .innerJoin(organizations, eq(organizations.orgId, invites.orgId))
    .innerJoin(members, and(eq(members.orgId, invites.orgId), eq(members.id, invites.inviterId)))
    .where(condition)
    .orderBy(invites.createdAt);

export const selectPendingInvites = (database, email, now) =>
  selectInvites(database, and(eq(invites.email, email), gt(invites.expiresAt, now)));

export async function findInviteByEmail(database, orgId, email) {
  const condition = and(eq(invites.orgId, orgId), eq(invites.email, email));
  const [invite] = await selectInvites(database, condition);
  return invite ?? null;
}
