import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';

/** Append-only: a trigger refuses updates, deletions and truncation. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orgId: uuid().notNull(),
    at: instant().notNull(),
    actorId: uuid().notNull(),
    action: text().notNull(),
    entity: text().notNull(),
    recordId: uuid(),
    details: jsonb().notNull(),
  },
  (table) => [index('audit_entries_organization_index').on(table.orgId, table.id)],
);
