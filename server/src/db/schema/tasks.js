import { boolean, date, index, jsonb, pgEnum, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { STORED_TASK_STATUSES } from '../../../../domain/entities/safetyTask.js';
import { TASK_TYPES } from '../../../../domain/tasks.js';
import { defineRecordTable, defineReference, instant } from '../columns.js';
import { sites } from './organizations.js';

export const taskType = pgEnum('task_type', TASK_TYPES);
export const taskStatus = pgEnum('task_status', STORED_TASK_STATUSES);

const createPlanColumns = () => ({
  siteId: uuid().notNull(),
  title: text().notNull(),
  type: taskType().notNull(),
  assigneeId: uuid(),
  weekday: smallint().notNull(),
  equipmentId: uuid(),
  checklistItems: jsonb().notNull(),
});

export const taskRecurrences = defineRecordTable(
  'task_recurrences',
  { ...createPlanColumns(), nextWeekStart: date().notNull(), endWeekStart: date() },
  (table) => [
    defineReference('task_recurrences_site_fk', table, 'siteId', sites),
    index('task_recurrences_next_week_index').on(table.nextWeekStart),
  ],
);

export const safetyTasks = defineRecordTable(
  'safety_tasks',
  {
    ...createPlanColumns(),
    weekStart: date().notNull(),
    dueDate: date().notNull(),
    repeatWeekly: boolean().notNull(),
    recurrenceId: uuid(),
    status: taskStatus().notNull(),
    linkedRecordId: uuid(),
    completedAt: instant(),
    completedBy: uuid(),
  },
  (table) => [
    defineReference('safety_tasks_site_fk', table, 'siteId', sites),
    index('safety_tasks_due_date_index').on(table.orgId, table.dueDate, table.id),
    index('safety_tasks_site_index').on(table.orgId, table.siteId, table.dueDate),
  ],
);

export const checklists = defineRecordTable(
  'checklists',
  {
    siteId: uuid().notNull(),
    authorId: uuid().notNull(),
    title: text().notNull(),
    items: jsonb().notNull(),
    note: text().notNull(),
    taskLink: jsonb(),
  },
  (table) => [defineReference('checklists_site_fk', table, 'siteId', sites)],
);
