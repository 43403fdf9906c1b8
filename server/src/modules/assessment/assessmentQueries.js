import { and, desc, eq, gte, inArray, ne, sql } from 'drizzle-orm';
import { getAccessibleSiteIds } from '../../../../domain/permissions.js';
import { incidents } from '../../db/schema/incidents.js';
import { jhas } from '../../db/schema/jhas.js';
import { observations } from '../../db/schema/observations.js';
import { createIncidentAccessCondition } from '../createIncidentAccessCondition.js';

const INCIDENT_LIMIT = 50;
const OBSERVATION_LIMIT = 100;
const JHA_LIMIT = 100;
const CONTROL_LIMIT = 1000;

/** A report names its hazard in its first sentences. */
const EXCERPT_LENGTH = 300;

function createSiteCondition(table, member) {
  const siteIds = getAccessibleSiteIds(member);
  return and(eq(table.orgId, member.orgId), siteIds ? inArray(table.siteId, siteIds) : undefined);
}

export async function selectIncidentDescriptions(database, member, since) {
  const rows = await database
    .select({ text: sql`left(${incidents.description}, ${EXCERPT_LENGTH})` })
    .from(incidents)
    .where(
      and(
        createSiteCondition(incidents, member),
        createIncidentAccessCondition(member),
        gte(incidents.occurredAt, since),
      ),
    )
    .orderBy(desc(incidents.occurredAt))
    .limit(INCIDENT_LIMIT);
  return rows.map(({ text }) => text);
}

export async function selectAtRiskNotes(database, member, since) {
  const rows = await database
    .select({ text: sql`left(${observations.note}, ${EXCERPT_LENGTH})` })
    .from(observations)
    .where(
      and(
        createSiteCondition(observations, member),
        eq(observations.kind, 'at_risk'),
        gte(observations.createdAt, since),
      ),
    )
    .orderBy(desc(observations.createdAt))
    .limit(OBSERVATION_LIMIT);
  return rows.map(({ text }) => text);
}

/** Returns the distinct controls of the organization's latest submitted JHAs. */
export async function selectAcceptedControls(database, orgId) {
  const recentJhas = database
    .select({ steps: jhas.steps })
    .from(jhas)
    .where(and(eq(jhas.orgId, orgId), ne(jhas.status, 'draft')))
    .orderBy(desc(jhas.date))
    .limit(JHA_LIMIT)
    .as('recent_jhas');
  const rows = await database
    .selectDistinct({
      text: sql`jsonb_path_query(${recentJhas.steps}, '$[*].hazards[*].controls[*]') #>> '{}'`,
    })
    .from(recentJhas)
    .limit(CONTROL_LIMIT);
  return rows.map(({ text }) => text);
}
