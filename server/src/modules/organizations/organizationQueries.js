import { eq } from 'drizzle-orm';
import { organizations } from '../../db/schema/organizations.js';

export async function findOrganization(database, orgId) {
  const [organization] = await database
    .select()
    .from(organizations)
    .where(eq(organizations.orgId, orgId));
  return organization;
}
