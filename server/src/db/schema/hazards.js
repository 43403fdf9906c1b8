import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  jsonb,
  pgEnum,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { HAZARD_STATUSES } from '../../../../domain/entities/hazard.js';
import { defineRecordTable, defineReference, instant } from '../columns.js';
import { sites } from './organizations.js';

export const hazardStatus = pgEnum('hazard_status', HAZARD_STATUSES);

export const hazards = defineRecordTable(
  'hazards',
  {
    siteId: uuid().notNull(),
    reporterId: uuid().notNull(),
    title: text().notNull(),
    likelihood: smallint().notNull(),
    severity: smallint().notNull(),
    riskScore: smallint().notNull(),
    equipmentId: uuid(),
    inspectionId: uuid(),
    ownerId: uuid(),
    dueDate: date(),
    controlPlan: text().notNull(),
    status: hazardStatus().notNull(),
    controlledAt: instant(),
    photoKeys: uuid().array().notNull(),
    history: jsonb().notNull(),
  },
  (table) => [
    defineReference('hazards_site_fk', table, 'siteId', sites),
    check('hazards_risk_score', sql`${table.riskScore} = ${table.likelihood} * ${table.severity}`),
    index('hazards_open_index')
      .on(table.orgId, table.siteId)
      .where(sql`${table.status} = 'open'`),
    index('hazards_history_index').on(table.orgId, table.createdAt, table.id),
    index('hazards_created_index').on(table.orgId, table.siteId, table.createdAt),
    index('hazards_controlled_index').on(table.orgId, table.siteId, table.controlledAt),
  ],
);

export const controlActions = defineRecordTable(
  'control_actions',
  {
    hazardId: uuid(),
    incidentId: uuid(),
    authorId: uuid().notNull(),
    text: text().notNull(),
    assigneeId: uuid(),
    dueDate: date(),
    done: boolean().notNull(),
    doneAt: instant(),
    doneBy: uuid(),
  },
  (table) => [
    check('control_actions_parent', sql`num_nonnulls(${table.hazardId}, ${table.incidentId}) = 1`),
    index('control_actions_history_index').on(table.orgId, table.createdAt, table.id),
    index('control_actions_due_date_index').on(table.orgId, table.dueDate),
    index('control_actions_done_index').on(table.orgId, sql`coalesce(${table.doneAt}, 'infinity')`),
  ],
);
