import { createPrivateAudience } from '../audience.js';
import { boolean, requiredText, uuid } from '../fields.js';
import { LIMITS } from '../limits.js';
import { defineEntity } from './defineEntity.js';

export const DEVICE_PLATFORMS = ['android', 'ios'];

/** The Android channel that the app creates and the server names in each message. */
export const NOTIFICATION_CHANNEL_ID = 'safety-alerts';

/** An entry in one member's inbox. The server creates it; the recipient marks it read. */
export const notification = defineEntity({
  fields: { read: boolean() },
  derivedFields: {
    recipientId: uuid(),
    title: requiredText(LIMITS.titleLength),
    body: requiredText(LIMITS.sentenceLength),
    // The record that the notification opens.
    targetEntity: requiredText(LIMITS.nameLength),
    targetId: uuid(),
  },
  getAudience: (record) => createPrivateAudience(record.recipientId),
  isClosed: () => true,
  canWrite: ({ previous }) => previous !== null,
  canDelete: () => false,
});
