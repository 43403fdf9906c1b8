/**
 * storage.json is an admin's phone as release 1.0.0 wrote it, with each value parsed. Phones hold
 * data in this format, so the file never changes: a new format needs a migration that opens it.
 */
import { File, Paths } from 'expo-file-system';
import { createFakeServer } from '../../../dev/fakeServer/createFakeServer';
import { createFakeAsyncStorage } from '../../../dev/standIns/createFakeAsyncStorage';
import { createFakeSecureStore } from '../../../dev/standIns/createFakeSecureStore';
import { ENTITY_NAMES } from '../../../domain/entities';
import { createFakeClock } from '../../support/fakeTime';
import { createId } from '../support';
import fixture from './storage.json';

const { account } = fixture.secureStore.credentials;

const listEntries = (prefix) =>
  Object.entries(fixture.asyncStorage).filter(([key]) =>
    key.startsWith(`member/${account.memberId}/${prefix}`),
  );

export const getStoredValues = (prefix) => listEntries(prefix).map(([, value]) => value);

/** Returns the `{ version, record }` entries of `entity`. */
const getStoredEntries = (entity) =>
  ['current', 'history'].flatMap((tier) => getStoredValues(`records/${tier}/${entity}/`).flat());

export const getStoredPhotoKeys = () =>
  getStoredValues('outbox/')
    .flat()
    .flatMap((item) => item.pendingPhotoKeys);

/** Returns a team whose server accepts the phone's token and holds its confirmed records. */
export function restoreTeam() {
  const clock = createFakeClock();
  clock.set('2027-01-13T16:00:00.000Z');
  const server = createFakeServer({ getNow: () => clock.now().toISOString(), createId });
  const { store } = server;
  server.emailByToken.set(account.token, account.email);
  for (const entity of ENTITY_NAMES) {
    for (const { version, record } of getStoredEntries(entity)) {
      // Each write takes the next version, and the phone ignores one that is lower than its own.
      do store.storeChange({ entity, id: record.id, next: record });
      while (store.getLastVersion() < version);
    }
  }
  return { clock, server, getRecords: store.getRecords };
}

/** Writes the phone's photo files, and returns its `storage` and `secureStore` services. */
export async function restoreStorage() {
  const storage = createFakeAsyncStorage();
  const secureStore = createFakeSecureStore(createFakeAsyncStorage());
  await secureStore.setItem('credentials', JSON.stringify(fixture.secureStore.credentials));
  for (const [key, value] of Object.entries(fixture.asyncStorage)) {
    await storage.setItem(key, JSON.stringify(value));
  }
  for (const key of getStoredPhotoKeys()) {
    const file = new File(Paths.document, 'photos', account.memberId, `${key}.jpg`);
    file.create({ intermediates: true, overwrite: true });
  }
  return { storage, secureStore };
}
