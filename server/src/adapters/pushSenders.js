import { createApnsSender } from './apnsSender.js';
import { createFcmSender } from './fcmSender.js';

/**
 * Returns a sender for each device platform, or null for one that is not configured.
 * `send(token, { id, title, body, data })` resolves with `sent` or `unregistered`, and rejects on
 * any other outcome.
 */
export const createPushSenders = (config) => ({
  android: config.FCM_SERVICE_ACCOUNT_FILE ? createFcmSender(config) : null,
  ios: config.APNS_KEY_FILE ? createApnsSender(config) : null,
});
