import { configureStore } from '@reduxjs/toolkit';
import { createConnection } from './createConnection';
import { cacheReducer } from './slices/cacheSlice';
import { draftsReducer } from './slices/draftsSlice';
import { notificationsReducer } from './slices/notificationsSlice';
import { sessionReducer } from './slices/sessionSlice';
import { syncReducer } from './slices/syncSlice';

/** Every thunk receives the device services and `connection` as its third argument. */
export function createStore(services) {
  return configureStore({
    reducer: {
      cache: cacheReducer,
      drafts: draftsReducer,
      notifications: notificationsReducer,
      session: sessionReducer,
      sync: syncReducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, connection: createConnection(services) } },
        // Both checks visit every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}
