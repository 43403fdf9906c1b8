import { and, eq } from 'drizzle-orm';
import { sites } from '../../db/schema/organizations.js';

export const selectActiveSites = (database, orgId) =>
  database
    .select()
    .from(sites)
    .where(and(eq(sites.orgId, orgId), eq(sites.archived, false)));
