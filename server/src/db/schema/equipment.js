import { index, jsonb, pgEnum, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { INSPECTION_KINDS } from '../../../../domain/entities/inspection.js';
import { EQUIPMENT_STATUSES } from '../../../../domain/equipment.js';
import { defineRecordTable, defineReference, instant } from '../columns.js';
import { sites } from './organizations.js';

export const equipmentStatus = pgEnum('equipment_status', EQUIPMENT_STATUSES);
export const inspectionKind = pgEnum('inspection_kind', INSPECTION_KINDS);
export const inspectionResult = pgEnum('inspection_result', ['pass', 'fail']);

export const equipment = defineRecordTable(
  'equipment',
  {
    siteId: uuid().notNull(),
    name: text().notNull(),
    tagCode: text().notNull(),
    tagKey: text().notNull(),
    category: text().notNull(),
    location: text().notNull(),
    status: equipmentStatus().notNull(),
    inspectionIntervalDays: smallint().notNull(),
    lastInspectedAt: instant(),
    lastPassedAt: instant(),
    lastFailedAt: instant(),
    formerSiteIds: uuid().array().notNull(),
  },
  (table) => [
    defineReference('equipment_site_fk', table, 'siteId', sites),
    uniqueIndex('equipment_tag_index').on(table.orgId, table.tagKey),
  ],
);

export const inspections = defineRecordTable(
  'inspections',
  {
    equipmentId: uuid().notNull(),
    inspectorId: uuid().notNull(),
    kind: inspectionKind().notNull(),
    items: jsonb().notNull(),
    note: text().notNull(),
    photoKeys: uuid().array().notNull(),
    result: inspectionResult().notNull(),
    taskLink: jsonb(),
  },
  (table) => [
    index('inspections_history_index').on(table.orgId, table.createdAt, table.id),
    index('inspections_equipment_index').on(table.orgId, table.equipmentId, table.createdAt),
  ],
);

export const checklistTemplates = defineRecordTable('checklist_templates', {
  category: text().notNull(),
  items: jsonb().notNull(),
});
