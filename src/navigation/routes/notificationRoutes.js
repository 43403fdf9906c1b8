import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { NotificationTargetScreen } from '../../screens/notifications/NotificationTargetScreen';

export const notificationRoutes = {
  Inbox: InboxScreen,
  NotificationTarget: NotificationTargetScreen,
};
