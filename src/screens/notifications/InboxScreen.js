import { useDispatch, useSelector } from 'react-redux';
import { EmptyState, IconButton, ListScreen, showErrorToast } from '../../components/common';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { PushPermissionBanner } from '../../components/notifications/PushPrompts';
import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useHasPermission } from '../../hooks/useMember';
import { useIsLoadingRecords } from '../../hooks/useRecords';
import { useSyncNow } from '../../hooks/useSync';
import {
  markAllNotificationsRead,
  selectNotifications,
  selectUnreadNotifications,
} from '../../store/slices/notificationsSlice';
import { createSection } from '../../utils/listSections';

export function InboxScreen() {
  const dispatch = useDispatch();
  const unreadNotifications = useSelector(selectUnreadNotifications);
  const readNotifications = useSelector(selectNotifications).filter(({ read }) => read);
  const isSupervisor = useHasPermission('investigateIncidents');
  const formatSiteTime = useFormatSiteTime();
  const isLoading = useIsLoadingRecords();
  const syncNow = useSyncNow();

  return (
    <ListScreen
      title="Notifications"
      right={
        unreadNotifications.length > 0 && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            onPress={() => dispatch(markAllNotificationsRead()).catch(showErrorToast)}
          />
        )
      }
      header={<PushPermissionBanner />}
      items={[
        ...createSection('Unread', unreadNotifications),
        ...createSection('Read', readNotifications),
      ]}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          timeText={formatSiteTime(notification.createdAt)}
        />
      )}
      isLoading={isLoading}
      onRefresh={syncNow}
      empty={
        <EmptyState
          icon="notifications-outline"
          title="No notifications yet"
          message={
            isSupervisor
              ? 'Incidents, failed inspections and work assigned to you show up here.'
              : 'Tasks, hazards and actions assigned to you show up here.'
          }
        />
      }
    />
  );
}
