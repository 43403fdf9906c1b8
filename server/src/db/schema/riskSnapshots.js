import {
  date,
  doublePrecision,
  integer,
  jsonb,
  smallint,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineRecordTable, defineReference, instant } from '../columns.js';
import { sites } from './organizations.js';

export const riskSnapshots = defineRecordTable(
  'risk_snapshots',
  {
    siteId: uuid().notNull(),
    date: date().notNull(),
    computedAt: instant().notNull(),
    score: smallint().notNull(),
    scoreInputs: jsonb().notNull(),
    headcount: integer(),
    predictedAt: instant(),
    probability: doublePrecision(),
    typicalProbability: doublePrecision(),
    factors: jsonb().notNull(),
  },
  (table) => [
    defineReference('risk_snapshots_site_fk', table, 'siteId', sites),
    uniqueIndex('risk_snapshots_date_index').on(table.orgId, table.siteId, table.date),
  ],
);
