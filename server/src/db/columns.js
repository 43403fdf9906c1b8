import { customType, foreignKey, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

/** A timestamp that reads and writes as an ISO 8601 UTC string, as on the wire. */
export const instant = customType({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/**
 * Declares the table of a synced entity. `columns` are named as the record's fields. The key starts
 * with the organization, so an ID chosen on a device can never reach another organization's row.
 */
export function defineRecordTable(name, columns, getConstraints = () => []) {
  const metadataColumns = {
    orgId: uuid().notNull(),
    id: uuid().notNull(),
    createdAt: instant().notNull(),
    receivedAt: instant().notNull(),
    updatedAt: instant().notNull(),
    updatedBy: uuid(),
  };
  return pgTable(name, { ...metadataColumns, ...columns }, (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    ...getConstraints(table),
  ]);
}

/** A foreign key from `table[field]` to a record of the same organization in `target`. */
export const defineReference = (name, table, field, target) =>
  foreignKey({
    name,
    columns: [table.orgId, table[field]],
    foreignColumns: [target.orgId, target.id],
  });
