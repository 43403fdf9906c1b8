import { ApiError } from '../../../../domain/errors.js';
import { canAccessSite } from '../../../../domain/permissions.js';
import { findEquipment, selectInspections } from './equipmentQueries.js';

const PAGE_SIZE = 200;

/** Returns a page of an item's inspections, the newest first, including those too old for phones. */
export async function listInspections({ database }, member, equipmentId, beforeId) {
  const { orgId } = member;
  const item = await findEquipment(database, orgId, equipmentId);
  if (!item || !canAccessSite(member, item.siteId)) {
    throw new ApiError('not_found', `equipment ${equipmentId} does not exist`);
  }
  const rows = await selectInspections(database, { orgId, equipmentId, beforeId, limit: PAGE_SIZE + 1 });
  return { inspections: rows.slice(0, PAGE_SIZE), hasMore: rows.length > PAGE_SIZE };
}
