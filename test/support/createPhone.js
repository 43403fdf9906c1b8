import { SIGN_IN_CODE } from '../../dev/fakeServer/accountRoutes';
import { createHttpAdapter, createNetworkError } from '../../dev/fakeServer/createHttpAdapter';
import { createStore } from '../../src/store/createStore';
import { startApp } from '../../src/store/sessionLifecycle';
import { verifyCode } from '../../src/store/sessionThunks';
import { selectRecord, selectRecords } from '../../src/store/slices/recordsSlice';
import { selectSyncStatus, syncNow } from '../../src/store/slices/syncSlice';
import { createFakeServices } from './createFakeServices';

const waitForTimeout = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Resolves once background work is done. The fakes only ever wait for a timeout of zero. */
export async function waitUntilIdle() {
  await waitForTimeout();
  await waitForTimeout();
}

/** A phone of `team` without screens: its services, and the app's store once started. */
export function createPhone(team, serviceOverrides) {
  let isConnected = true;
  let stopApp = () => {};

  const httpAdapter = createHttpAdapter((request) => {
    if (!isConnected) throw createNetworkError();
    return phone.interceptRequest(request, team.server.handleRequest);
  });
  const services = { ...createFakeServices(team), httpAdapter, ...serviceOverrides };

  const phone = {
    services,
    store: createStore(services),
    /** Replace to delay, drop or answer requests; `forward(request)` reaches the server. */
    interceptRequest: (request, forward) => forward(request),

    getRecord: (entity, id) => selectRecord(phone.store.getState(), entity, id),
    getRecords: (entity) => selectRecords(phone.store.getState(), entity),
    getSyncStatus: () => selectSyncStatus(phone.store.getState()),
    select: (selector, ...args) => selector(phone.store.getState(), ...args),

    /** Resolves with the thunk's result, after the sync that it starts. */
    async dispatch(action) {
      const result = await phone.store.dispatch(action);
      await waitUntilIdle();
      return result;
    },

    signIn: ({ email }) => phone.dispatch(verifyCode(email, SIGN_IN_CODE)),
    sync: () => phone.dispatch(syncNow()),

    /** Changes the connection without telling the app, as when NetInfo is wrong. */
    setServerReachable(isReachable) {
      isConnected = isReachable;
    },

    setOnline(isOnline) {
      isConnected = isOnline;
      services.network.emit(isOnline);
      return waitUntilIdle();
    },

    advanceTime(durationMs) {
      team.clock.advance(durationMs);
      services.timers.advance(durationMs);
      return waitUntilIdle();
    },

    /** Ends the running app, with no background event, and creates a store on the same storage. */
    stop() {
      stopApp();
      phone.store = createStore(services);
    },

    async start() {
      phone.stop();
      stopApp = phone.store.dispatch(startApp());
      await waitUntilIdle();
    },
  };
  return phone;
}

/** Starts a phone without screens, signed in as `member` and synced. */
export async function startPhone(team, member, serviceOverrides) {
  const phone = createPhone(team, serviceOverrides);
  await phone.start();
  await phone.signIn(member);
  return phone;
}
