import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { selectUnreadNotifications } from '../../store/slices/notificationsSlice';
import { IconButton } from '../common';

export function InboxButton() {
  const navigation = useNavigation();
  const unreadCount = useSelector((state) => selectUnreadNotifications(state).length);
  const isSolo = useIsSoloOrganization();
  // Nobody is notified of their own work.
  if (isSolo && unreadCount === 0) return null;
  return (
    <IconButton
      variant="circle"
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      count={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
