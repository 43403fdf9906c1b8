import { boolean, foreignKey, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';

export const photos = pgTable(
  'photos',
  {
    orgId: uuid().notNull(),
    key: uuid().notNull(),
    uploaderId: uuid().notNull(),
    // Unique to one upload, so that deleting its files cannot affect a later upload of `key`.
    fileId: uuid().notNull(),
    wasAttached: boolean().notNull().default(false),
    // The upload, or the latest removal from a record.
    lastUsedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.key] })],
);

/** Mirrors `photoKeys` of every entity, so that a photo's records are found by index. */
export const photoAttachments = pgTable(
  'photo_attachments',
  {
    orgId: uuid().notNull(),
    key: uuid().notNull(),
    recordId: uuid().notNull(),
    entity: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.key, table.recordId, table.entity] }),
    foreignKey({
      name: 'photo_attachments_photo_fk',
      columns: [table.orgId, table.key],
      foreignColumns: [photos.orgId, photos.key],
    }),
  ],
);
