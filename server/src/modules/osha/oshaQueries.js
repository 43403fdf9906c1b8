import { and, eq, gt, lte, notExists } from 'drizzle-orm';
import { incidents } from '../../db/schema/incidents.js';
import { organizations } from '../../db/schema/organizations.js';
import { injuryCases } from '../../db/schema/osha.js';

/** Selects the injury incidents that have no case, in every organization that keeps OSHA records. */
export function selectUnclassifiedInjuries(database, { createdUntil, updatedAfter }) {
  const incidentCases = database
    .select({ id: injuryCases.id })
    .from(injuryCases)
    .where(and(eq(injuryCases.orgId, incidents.orgId), eq(injuryCases.incidentId, incidents.id)));
  const { orgId, id, siteId, createdAt } = incidents;
  return database
    .select({ orgId, id, siteId, createdAt })
    .from(incidents)
    .innerJoin(organizations, eq(organizations.orgId, incidents.orgId))
    .where(
      and(
        eq(organizations.isOshaEnabled, true),
        eq(incidents.injury, true),
        lte(incidents.createdAt, createdUntil),
        gt(incidents.updatedAt, updatedAfter),
        notExists(incidentCases),
      ),
    );
}
