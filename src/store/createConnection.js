import { getRecordTitle } from '../config/entities';
import { createApiClient } from '../services/apiClient';
import { createSyncApi } from '../services/syncApi';
import { createCredentialStore } from '../sync/credentialStore';
import { createMemberStorage } from '../sync/memberStorage';
import { openSyncEngine } from '../sync/openSyncEngine';
import { startSyncTriggers } from '../sync/startSyncTriggers';

/**
 * Holds the objects that belong to the signed-in account and cannot live in Redux state:
 * `api` (axios), and for a member also `engine` and `memberStorage`.
 */
export function createConnection(services) {
  const anonymousApi = createApiClient(services);
  let stopTriggers = null;

  const connection = {
    credentials: createCredentialStore(services.secureStore),
    anonymousApi,
    api: anonymousApi,
    engine: null,
    memberStorage: null,

    /** `onError` hears of failed requests only while `token` is the current one. */
    authorize(token, onError) {
      const api = createApiClient({
        ...services,
        token,
        onError: (error) => connection.api === api && onError(error),
      });
      connection.api = api;
    },

    async openEngine(member, onChange) {
      const { api } = connection;
      const memberStorage = createMemberStorage(services.storage, member.id);
      connection.memberStorage = memberStorage;
      connection.engine = await openSyncEngine({
        storage: memberStorage,
        api: createSyncApi(api),
        uploadPhoto: (key, onProgress) =>
          services.uploadPhoto(api, key, { memberId: member.id, onProgress }),
        clock: services.clock,
        timers: services.timers,
        createId: services.createId,
        getRecordTitle,
        member,
        onChange,
      });
    },

    startSyncing() {
      stopTriggers = startSyncTriggers(services, connection.engine.sync);
    },

    close() {
      stopTriggers?.();
      stopTriggers = null;
      connection.engine?.close();
      Object.assign(connection, { api: anonymousApi, engine: null, memberStorage: null });
    },
  };
  return connection;
}
