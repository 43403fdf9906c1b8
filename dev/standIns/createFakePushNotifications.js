import { stubPushNotifications } from './stubPushNotifications';

/** Shows the permission prompts in the browser, which receives no push and so denies a request. */
export function createFakePushNotifications(initialPermission) {
  let permission = initialPermission;
  return {
    ...stubPushNotifications,
    getPermission: async () => permission,
    async requestPermission() {
      permission = 'denied';
      return permission;
    },
  };
}
