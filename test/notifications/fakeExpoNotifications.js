/** The phone's side of expo-notifications, which tests arrange and inspect. */
export const device = {};

export function resetDevice(values) {
  const defaults = { granted: true, canAskAgain: true, channelIds: [], isRegistered: false };
  Object.assign(device, defaults, { lastResponse: null }, values);
}

/** Taps a message, given as the server sends it, as expo-notifications reports it on that platform. */
export function tapMessage(platform, { fcmData, apnsPayload }) {
  const data = platform === 'android' ? JSON.parse(fcmData.body) : apnsPayload.body;
  device.lastResponse = { notification: { request: { content: { data } } } };
  device.onResponse?.(device.lastResponse);
}

function addListener(name, listener) {
  device[name] = listener;
  return { remove: () => delete device[name] };
}

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async (id) => device.channelIds.push(id),
  getPermissionsAsync: async () => device,
  requestPermissionsAsync: async () => Object.assign(device, { granted: true }),
  async getDevicePushTokenAsync() {
    device.isRegistered = true;
    return { type: 'android', data: 'device-token' };
  },
  dismissAllNotificationsAsync: async () => {},
  unregisterForNotificationsAsync: async () => Object.assign(device, { isRegistered: false }),
  addNotificationReceivedListener: (listener) => addListener('onNotification', listener),
  addNotificationResponseReceivedListener: (listener) => addListener('onResponse', listener),
  getLastNotificationResponse: () => device.lastResponse,
  clearLastNotificationResponse: () => Object.assign(device, { lastResponse: null }),
};
