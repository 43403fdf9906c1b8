import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: instant().notNull(),
});

const referenceUser = () => uuid().references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: referenceUser().notNull(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    deviceName: text().notNull(),
    createdAt: instant().notNull(),
    // The error code that a revoked token receives; null while the session is valid.
    revocationCode: text(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: referenceUser().notNull(),
    credentialId: text().notNull().unique('passkeys_credential_unique'),
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    deviceName: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [index('passkeys_user_index').on(table.userId)],
);

/** WebAuthn challenges that await their one answer. A sign-in's challenge has no user. */
export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text().primaryKey(),
  userId: referenceUser(),
  expiresAt: instant().notNull(),
});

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
