import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    deviceName: text().notNull(),
    createdAt: instant().notNull(),
    // The error code that a revoked token receives; null while the session is valid.
    revocationCode: text(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

/** The one valid sign-in code of an address. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
  attemptCount: integer().notNull(),
});

/** Fixed-window counters, kept here so that every replica enforces the same limit. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
