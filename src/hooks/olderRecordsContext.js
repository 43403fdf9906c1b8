import { createContext } from 'react';

/**
 * What navigation/withOlderRecord.js has loaded from the server for the screen below it.
 *
 * - `recordsByEntity`: records that the hooks in useRecords.js add to those on the phone. Each has
 *   `isOlder` and cannot be changed.
 * - `status`: `loading`, `failed` if the server gave no answer, or `complete`.
 */
export const OlderRecordsContext = createContext({
  recordsByEntity: {},
  status: 'complete',
  reload: () => {},
});

/** Returns `storedRecords`, then the `olderRecords` that are not among them. */
export function appendOlderRecords(storedRecords, olderRecords) {
  if (!olderRecords?.length) return storedRecords;
  const storedIds = new Set(storedRecords.map(({ id }) => id));
  return [...storedRecords, ...olderRecords.filter(({ id }) => !storedIds.has(id))];
}
