import { and, desc, eq, sql } from 'drizzle-orm';
import { equipment, inspections } from '../../db/schema/equipment.js';

export const selectEquipmentByTags = (database, orgId, tagKeys) =>
  database
    .select({ id: equipment.id, tagKey: equipment.tagKey })
    .from(equipment)
    .where(and(eq(equipment.orgId, orgId), sql`${equipment.tagKey} = any(${sql.param(tagKeys)})`));

export async function findEquipment(database, orgId, id) {
  const [item] = await database
    .select()
    .from(equipment)
    .where(and(eq(equipment.orgId, orgId), eq(equipment.id, id)));
  return item ?? null;
}

export function selectInspections(database, { orgId, equipmentId, beforeId, limit }) {
  const isBefore =
    beforeId &&
    sql`(${inspections.createdAt}, ${inspections.id}) < (
      select created_at, id from ${inspections} where org_id = ${orgId} and id = ${beforeId})`;
  return database
    .select()
    .from(inspections)
    .where(and(eq(inspections.orgId, orgId), eq(inspections.equipmentId, equipmentId), isBefore))
    .orderBy(desc(inspections.createdAt), desc(inspections.id))
    .limit(limit);
}
