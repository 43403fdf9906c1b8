/** The layout of one member's data in AsyncStorage. docs/sync.md describes each key. */
import { createJsonStorage, StorageError } from './jsonStorage.js';

export const KEYS = { format: 'format', profile: 'profile', checkpoint: 'checkpoint' };
export const PREFIXES = {
  records: 'records/',
  outbox: 'outbox/',
  notice: 'notice/',
  draft: 'draft/',
  cache: 'cache/',
};

/**
 * `MIGRATIONS[n]` converts format n + 1 to format n + 2. Each receives the member's storage and
 * must be safe to run again, because the app can be killed before the new version is written.
 */
const MIGRATIONS = [];

export const createMemberStorage = (storage, memberId) =>
  createJsonStorage(storage, `member/${memberId}/`);

export const filterKeys = (keys, prefix) => keys.filter((key) => key.startsWith(prefix));

export async function migrateStorage(memberStorage, migrations = MIGRATIONS) {
  const currentVersion = migrations.length + 1;
  const storedVersion = await memberStorage.read(KEYS.format);
  if (storedVersion === null) return memberStorage.write(KEYS.format, currentVersion);
  if (storedVersion > currentVersion) {
    throw new StorageError(`Storage format ${storedVersion} is newer than ${currentVersion}`);
  }
  for (let version = storedVersion; version < currentVersion; version += 1) {
    await migrations[version - 1](memberStorage);
    await memberStorage.write(KEYS.format, version + 1);
  }
}

/** Erases everything that the server can send again. The outbox, drafts and notices stay. */
export async function eraseConfirmedData(memberStorage) {
  // Without its cursor, a partly erased copy is replaced by the next full pull.
  await memberStorage.remove([KEYS.checkpoint]);
  const keys = await memberStorage.listKeys();
  await memberStorage.remove([
    ...filterKeys(keys, PREFIXES.records),
    ...filterKeys(keys, PREFIXES.cache),
  ]);
}

export async function eraseMemberData(memberStorage) {
  await eraseConfirmedData(memberStorage);
  await memberStorage.remove(await memberStorage.listKeys());
}

/** Resolves with what exists only on this phone: outbox items in order, drafts and notices. */
export async function readUnsentWork(memberStorage, keys) {
  const [itemLists, drafts, notices] = await Promise.all(
    [PREFIXES.outbox, PREFIXES.draft, PREFIXES.notice].map((prefix) =>
      memberStorage.readMany(filterKeys(keys, prefix)),
    ),
  );
  const items = itemLists.flat().sort((left, right) => left.sequence - right.sequence);
  return { items, drafts, notices };
}
