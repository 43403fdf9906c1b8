import { eq } from 'drizzle-orm';

/** Returns all of the organization's records of `entity`, oldest first, loaded into `transaction`. */
export async function loadAllRecords(transaction, entity, table) {
  const rows = await transaction.database
    .select({ id: table.id })
    .from(table)
    .where(eq(table.orgId, transaction.orgId))
    .orderBy(table.createdAt);
  await transaction.loadRecords(rows.map(({ id }) => id));
  return rows.map(({ id }) => transaction.getRecord(entity, id));
}
