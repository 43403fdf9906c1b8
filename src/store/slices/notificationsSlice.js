import { createSelector, createSlice } from '@reduxjs/toolkit';
import { deleteDevice, putDevice } from '../../services/deviceApi';
import { compareTimes } from '../../utils/compare';
import { selectRecord, selectRecords, updateRecord } from './recordsSlice';
import { syncNow } from './syncSlice';

const notificationsSlice = createSlice({
  name: 'notifications',
  // The phone's answer to `pushNotifications.getPermission`; null until it is read.
  initialState: { permission: null },
  reducers: {
    permissionChanged(state, { payload }) {
      state.permission = payload;
    },
  },
});

export const notificationsReducer = notificationsSlice.reducer;

/** Tells the server whether this phone can be notified, so that it e-mails when none can. */
export const refreshDeviceRegistration =
  () =>
  async (dispatch, _getState, { connection, pushNotifications }) => {
    const { api } = connection;
    try {
      const permission = await pushNotifications.getPermission();
      dispatch(notificationsSlice.actions.permissionChanged(permission));
      if (permission === 'unavailable') return;
      const device = permission === 'granted' ? await pushNotifications.getDevice() : null;
      // A late registration would take the token back from whoever has signed in since.
      if (connection.api !== api) return;
      await (device ? putDevice(api, device) : deleteDevice(api));
    } catch {
      // The next foreground or reconnection tries again.
    }
  };

export const requestPushPermission =
  () =>
  async (dispatch, _getState, { pushNotifications }) => {
    await pushNotifications.requestPermission();
    await dispatch(refreshDeviceRegistration());
  };

/** A push message can arrive before its notification has synced. */
export const markNotificationRead = (id) => async (dispatch, getState) => {
  const isOnPhone = () => selectRecord(getState(), 'notification', id) !== null;
  if (!isOnPhone()) await dispatch(syncNow());
  if (isOnPhone()) await dispatch(updateRecord('notification', id, { read: true }));
};

export const markAllNotificationsRead = () => (dispatch, getState) =>
  Promise.all(
    selectUnreadNotifications(getState()).map(({ id }) => dispatch(markNotificationRead(id))),
  );

export const selectPushPermission = (state) => state.notifications.permission;

/** Newest first. */
export const selectNotifications = createSelector(
  [(state) => selectRecords(state, 'notification')],
  (notifications) =>
    [...notifications].sort((left, right) => compareTimes(right.createdAt, left.createdAt)),
);

export const selectUnreadNotifications = createSelector([selectNotifications], (notifications) =>
  notifications.filter((notification) => !notification.read),
);
