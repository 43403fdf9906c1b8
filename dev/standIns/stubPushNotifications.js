/** For the browser and Expo Go, which cannot receive the server's push messages. */
export const stubPushNotifications = {
  getPermission: async () => 'unavailable',
  unregister: async () => {},
  subscribe: () => () => {},
};
