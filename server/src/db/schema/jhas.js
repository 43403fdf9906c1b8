import { date, index, jsonb, pgEnum, text, uuid } from 'drizzle-orm/pg-core';
import { JHA_STATUSES } from '../../../../domain/entities/jha.js';
import { defineRecordTable, defineReference, instant } from '../columns.js';
import { sites } from './organizations.js';

export const jhaStatus = pgEnum('jha_status', JHA_STATUSES);

export const jhas = defineRecordTable(
  'jhas',
  {
    siteId: uuid().notNull(),
    authorId: uuid().notNull(),
    jobTitle: text().notNull(),
    date: date().notNull(),
    status: jhaStatus().notNull(),
    crew: jsonb().notNull(),
    steps: jsonb().notNull(),
    aiAssessedAt: instant(),
    reviewComment: text().notNull(),
    reviewerId: uuid(),
    reviewedAt: instant(),
    taskLink: jsonb(),
  },
  (table) => [
    defineReference('jhas_site_fk', table, 'siteId', sites),
    index('jhas_date_index').on(table.orgId, table.date, table.id),
    index('jhas_site_index').on(table.orgId, table.siteId, table.date),
  ],
);

export const jhaSignatures = defineRecordTable('jha_signatures', {
  jhaId: uuid().notNull(),
  memberId: uuid(),
  name: text().notNull(),
  signedAt: instant().notNull(),
  signedInMemberId: uuid().notNull(),
});

export const jhaTemplates = defineRecordTable('jha_templates', {
  authorId: uuid().notNull(),
  name: text().notNull(),
  steps: jsonb().notNull(),
});
