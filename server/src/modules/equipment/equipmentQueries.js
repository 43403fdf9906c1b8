import { and, eq, sql } from 'drizzle-orm';
import { equipment } from '../../db/schema/equipment.js';

export const selectEquipmentByTags = (database, orgId, tagKeys) =>
  database
    .select({ id: equipment.id, tagKey: equipment.tagKey })
    .from(equipment)
    .where(and(eq(equipment.orgId, orgId), sql`${equipment.tagKey} = any(${sql.param(tagKeys)})`));
