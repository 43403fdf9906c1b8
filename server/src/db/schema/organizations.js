import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  integer,
  pgEnum,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ROLES } from '../../../../domain/permissions.js';
import { defineRecordTable, instant } from '../columns.js';

export const role = pgEnum('role', ROLES);

export const organizations = defineRecordTable('organizations', {
  name: text().notNull(),
  industry: text().notNull(),
  isOshaEnabled: boolean().notNull(),
  address: text().notNull(),
  industryDescription: text().notNull(),
  naicsCode: text().notNull(),
});

export const sites = defineRecordTable('sites', {
  name: text().notNull(),
  timeZone: text().notNull(),
  headcount: integer(),
  address: text().notNull(),
  archived: boolean().notNull(),
  lat: doublePrecision(),
  lng: doublePrecision(),
});

export const members = defineRecordTable(
  'members',
  {
    userId: uuid(),
    email: text().notNull(),
    displayName: text().notNull(),
    role: role().notNull(),
    siteIds: uuid().array(),
    formerSiteIds: uuid().array(),
    active: boolean().notNull(),
    successorId: uuid(),
    // Not synced. It is part of the cursor, so incrementing it forces a full resync.
    accessVersion: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex('members_active_user_index')
      .on(table.userId)
      .where(sql`${table.active}`),
    uniqueIndex('members_email_index').on(table.orgId, table.email),
  ],
);

export const invites = defineRecordTable(
  'invites',
  {
    email: text().notNull(),
    displayName: text().notNull(),
    role: role().notNull(),
    siteIds: uuid().array(),
    inviterId: uuid().notNull(),
    resentAt: instant(),
    expiresAt: instant().notNull(),
  },
  (table) => [uniqueIndex('invites_email_index').on(table.email, table.orgId)],
);
