import { boolean, index, jsonb, pgEnum, text, uuid } from 'drizzle-orm/pg-core';
import { INCIDENT_STATUSES, INCIDENT_TYPES } from '../../../../domain/entities/incident.js';
import { defineRecordTable, defineReference, instant } from '../columns.js';
import { sites } from './organizations.js';

export const incidentType = pgEnum('incident_type', INCIDENT_TYPES);
export const incidentStatus = pgEnum('incident_status', INCIDENT_STATUSES);

export const incidents = defineRecordTable(
  'incidents',
  {
    siteId: uuid().notNull(),
    reporterId: uuid().notNull(),
    type: incidentType().notNull(),
    occurredAt: instant().notNull(),
    injury: boolean().notNull(),
    peopleInvolved: text().array().notNull(),
    description: text().notNull(),
    photoKeys: uuid().array().notNull(),
    status: incidentStatus().notNull(),
    severeOutcomes: text().array(),
    causes: text().array().notNull(),
    causeSummary: text().notNull(),
    jhaId: uuid(),
    equipmentId: uuid(),
    history: jsonb().notNull(),
  },
  (table) => [
    defineReference('incidents_site_fk', table, 'siteId', sites),
    index('incidents_history_index').on(table.orgId, table.occurredAt, table.id),
    index('incidents_site_index').on(table.orgId, table.siteId, table.occurredAt),
  ],
);

export const investigationNotes = defineRecordTable('investigation_notes', {
  incidentId: uuid().notNull(),
  authorId: uuid().notNull(),
  text: text().notNull(),
});
