import { boolean, date, index, integer, jsonb, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineRecordTable, defineReference, instant } from '../columns.js';
import { sites } from './organizations.js';

export const injuryCases = defineRecordTable(
  'injury_cases',
  {
    incidentId: uuid(),
    siteId: uuid().notNull(),
    employeeName: text().notNull(),
    jobTitle: text().notNull(),
    injuryDate: date().notNull(),
    location: text().notNull(),
    description: text().notNull(),
    caseType: text().notNull(),
    isEmployee: boolean().notNull(),
    isWorkRelated: boolean().notNull(),
    isNewCase: boolean().notNull(),
    treatments: text().array().notNull(),
    findings: text().array().notNull(),
    absences: jsonb().notNull(),
    incidentAt: instant(),
    severeEvents: jsonb().notNull(),
    privacyReason: text(),
    classification: text().notNull(),
  },
  (table) => [
    defineReference('injury_cases_site_fk', table, 'siteId', sites),
    index('injury_cases_site_index').on(table.orgId, table.siteId, table.injuryDate),
    index('injury_cases_incident_index').on(table.orgId, table.incidentId),
  ],
);

export const siteHours = defineRecordTable(
  'site_hours',
  {
    siteId: uuid().notNull(),
    month: date().notNull(),
    hours: integer().notNull(),
    averageEmployees: integer().notNull(),
  },
  (table) => [
    defineReference('site_hours_site_fk', table, 'siteId', sites),
    uniqueIndex('site_hours_month_index').on(table.orgId, table.siteId, table.month),
  ],
);
