import { eq, sql } from 'drizzle-orm';
import { hasPermission } from '../../../domain/permissions.js';
import { incidents } from '../db/schema/incidents.js';

/** Of the incidents at `member`'s sites, selects those that `member` may read. */
export const createIncidentAccessCondition = (member) =>
  hasPermission(member, 'investigateIncidents') ? sql`true` : eq(incidents.reporterId, member.id);
