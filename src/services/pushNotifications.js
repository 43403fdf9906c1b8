import * as Notifications from 'expo-notifications';
import { NOTIFICATION_CHANNEL_ID } from '../../domain/entities/notification';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function parsePermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

// Android 13 shows its permission prompt only once a channel exists. iOS has no channels.
const createChannel = () =>
  Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
    name: 'Safety alerts',
    description: 'Incidents, failed inspections and work assigned to you',
    importance: Notifications.AndroidImportance.HIGH,
  });

export const pushNotifications = {
  /** Resolves with `granted`, `undetermined` or `denied`. A stand-in may answer `unavailable`. */
  getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return parsePermission(await Notifications.requestPermissionsAsync());
  },

  /** Resolves with the platform and its own FCM or APNs token. */
  async getDevice() {
    await createChannel();
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { platform: type, token: data };
  },

  /** Clears the delivered notifications and gives up the token. */
  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  /**
   * Calls `onReceive()` for a message that arrives in the foreground, and `onTap(data)` for each
   * tap, including the one that launched the app. Returns a function that stops both.
   */
  subscribe({ onReceive, onTap }) {
    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      onTap(notification.request.content.data);
    }

    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const subscriptions = [
      Notifications.addNotificationReceivedListener(() => onReceive()),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => {
      Notifications.setNotificationHandler(null);
      for (const subscription of subscriptions) subscription.remove();
    };
  },
};
