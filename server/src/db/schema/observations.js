import { doublePrecision, index, jsonb, pgEnum, text, uuid } from 'drizzle-orm/pg-core';
import { OBSERVATION_KINDS } from '../../../../domain/entities/observation.js';
import { defineRecordTable, defineReference } from '../columns.js';
import { sites } from './organizations.js';

export const observationKind = pgEnum('observation_kind', OBSERVATION_KINDS);

export const observations = defineRecordTable(
  'observations',
  {
    siteId: uuid().notNull(),
    authorId: uuid().notNull(),
    kind: observationKind().notNull(),
    category: text().notNull(),
    note: text().notNull(),
    photoKeys: uuid().array().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    taskLink: jsonb(),
  },
  (table) => [
    defineReference('observations_site_fk', table, 'siteId', sites),
    index('observations_history_index').on(table.orgId, table.createdAt, table.id),
    index('observations_site_index').on(table.orgId, table.siteId, table.createdAt),
  ],
);
