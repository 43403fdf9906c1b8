import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { showErrorToast } from '../components/common';
import { getEntityDisplay } from '../config/entities';
import {
  markNotificationRead,
  refreshDeviceRegistration,
} from '../store/slices/notificationsSlice';
import { selectRecord } from '../store/slices/recordsSlice';
import { syncNow } from '../store/slices/syncSlice';
import { useMember } from './useMember';
import { useServices } from './useServices';

/** Returns a function that marks a notification read and opens its record, or waits for it. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const store = useStore();
  return useCallback(
    ({ id, targetEntity, targetId }) => {
      if (selectRecord(store.getState(), targetEntity, targetId)) {
        navigation.push(getEntityDisplay(targetEntity).detailRoute, { id: targetId });
      } else {
        navigation.push('NotificationTarget', { entity: targetEntity, id: targetId });
      }
      store.dispatch(markNotificationRead(id)).catch(showErrorToast);
    },
    [navigation, store],
  );
}

/** Keeps this phone registered for the signed-in member, and handles their push messages. */
export function usePushNotifications() {
  const { appState, network, pushNotifications } = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const memberId = useMember()?.id;
  const openNotification = useOpenNotification();

  useEffect(() => {
    const refreshRegistration = () => dispatch(refreshDeviceRegistration());
    // `network` reports its state on subscribing, which makes the first registration.
    const unsubscribeNetwork = network.subscribe(refreshRegistration);
    const unsubscribeAppState = appState.subscribe((isActive) => isActive && refreshRegistration());
    return () => {
      unsubscribeNetwork();
      unsubscribeAppState();
    };
  }, [appState, dispatch, network]);

  useEffect(
    () =>
      pushNotifications.subscribe({
        onReceive: () => dispatch(syncNow()),
        onTap(data) {
          if (data?.recipientId !== memberId) return;
          if (data.targetId) openNotification({ ...data, id: data.notificationId });
          else navigation.navigate('Inbox');
        },
      }),
    [dispatch, memberId, navigation, openNotification, pushNotifications],
  );
}

/** Gives up the push token while no member is signed in, even if the server is unreachable. */
export function usePushUnregistration(isSignedIn) {
  const { pushNotifications } = useServices();
  useEffect(() => {
    // If this fails, revoking the session or the next sign-in still ends the messages.
    if (!isSignedIn) pushNotifications.unregister().catch(() => {});
  }, [isSignedIn, pushNotifications]);
}
