import { readFileSync } from 'node:fs';
import { JWT } from 'google-auth-library';
import { NOTIFICATION_CHANNEL_ID } from '../../../domain/entities/notification.js';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const REQUEST_TIMEOUT_MS = 5000;

const isUnregistered = (error) =>
  error.response?.data?.error?.details?.some((detail) => detail.errorCode === 'UNREGISTERED');

// expo-notifications shows a data message by these keys, and parses `body` into the app's data.
const toFcmMessage = (token, { id, title, body, data }) => ({
  token,
  android: { priority: 'HIGH' },
  data: {
    title,
    message: body,
    body: JSON.stringify(data),
    channelId: NOTIFICATION_CHANNEL_ID,
    tag: id,
  },
});

/** Sends through the FCM HTTP v1 API. `transportOptions` are Gaxios request defaults. */
export function createFcmSender(config, transportOptions = {}) {
  const account = JSON.parse(readFileSync(config.FCM_SERVICE_ACCOUNT_FILE, 'utf8'));
  const url = `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`;
  const client = new JWT({
    scopes: [SCOPE],
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS, ...transportOptions },
  });
  client.fromJSON(account);

  return {
    async send(token, message) {
      try {
        const data = { message: toFcmMessage(token, message) };
        await client.request({ url, method: 'POST', data });
        return 'sent';
      } catch (error) {
        if (isUnregistered(error)) return 'unregistered';
        throw error;
      }
    },
  };
}
