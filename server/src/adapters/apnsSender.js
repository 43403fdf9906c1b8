import apn from '@parse/node-apn';

const REQUIRED_VARIABLES = ['APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'];
const UNREGISTERED_REASONS = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];
const MESSAGE_LIFETIME_SECONDS = 7 * 24 * 60 * 60;

/** Sends through the APNs provider API. `connectionOptions` are node-apn provider options. */
export function createApnsSender(config, connectionOptions = {}) {
  const missingVariables = REQUIRED_VARIABLES.filter((name) => !config[name]);
  if (missingVariables.length > 0) {
    throw new Error(`APNS_KEY_FILE is set without ${missingVariables.join(', ')}`);
  }
  const provider = new apn.Provider({
    token: { key: config.APNS_KEY_FILE, keyId: config.APNS_KEY_ID, teamId: config.APNS_TEAM_ID },
    production: config.APNS_ENVIRONMENT === 'production',
    // Retries the request once, which renews an expired provider token. The job queue does the rest.
    connectionRetryLimit: 1,
    ...connectionOptions,
  });

  return {
    async send(token, { id, title, body, data }) {
      const notification = new apn.Notification({
        topic: config.APNS_BUNDLE_ID,
        pushType: 'alert',
        collapseId: id,
        expiry: Math.floor(Date.now() / 1000) + MESSAGE_LIFETIME_SECONDS,
        alert: { title, body },
        sound: 'default',
        // expo-notifications passes the `body` key to the app as the notification's data.
        payload: { body: data },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';
      const reason = failure.response?.reason ?? failure.error?.message;
      if (UNREGISTERED_REASONS.includes(reason)) return 'unregistered';
      throw new Error(`The APNs request failed with status ${failure.status}: ${reason}`);
    },

    close: () => new Promise((resolve) => provider.shutdown(resolve)),
  };
}
