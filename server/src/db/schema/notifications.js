import { boolean, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { DEVICE_PLATFORMS } from '../../../../domain/entities/notification.js';
import { defineRecordTable } from '../columns.js';
import { sessions } from './accounts.js';

export const devicePlatform = pgEnum('device_platform', DEVICE_PLATFORMS);

export const notifications = defineRecordTable('notifications', {
  recipientId: uuid().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  targetEntity: text().notNull(),
  targetId: uuid().notNull(),
  read: boolean().notNull(),
});

/** A phone's push token. It belongs to one session at a time and is deleted with that session. */
export const devices = pgTable('devices', {
  token: text().primaryKey(),
  platform: devicePlatform().notNull(),
  sessionId: uuid()
    .notNull()
    .unique('devices_session_unique')
    .references(() => sessions.id, { onDelete: 'cascade' }),
});
