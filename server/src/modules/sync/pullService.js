import { getAccessibleSiteIds } from '../../../../domain/permissions.js';
import { getRetentionStart } from '../../../../domain/sync/visibility.js';
import { decodeCursor, encodeCursor } from './cursor.js';
import { selectFeedPage, selectFirstRecentVersion } from './feedQueries.js';

const PAGE_SIZE = 1000;

// Records are stored as JSON text, so a page is assembled without parsing them.
const serializeChange = ({ entity, id, version, record }) =>
  `{"entity":"${entity}","id":"${id}","version":${version},"record":${record}}`;

async function startFullPull({ database, clock }, orgId, fullPullVersion) {
  const retentionStart = getRetentionStart(clock.now());
  const [{ version }] = await selectFirstRecentVersion(database, { orgId, retentionStart });
  return {
    version: 0,
    fullPullVersion,
    firstRecentVersion: Math.min(version ?? Infinity, fullPullVersion),
  };
}

async function readPage(services, member, position, lastVersion) {
  if (position.version === lastVersion) return [];
  return selectFeedPage(services.database, {
    orgId: member.orgId,
    memberId: member.id,
    role: member.role,
    siteIds: getAccessibleSiteIds(member),
    afterVersion: position.version,
    fullPullVersion: position.fullPullVersion,
    firstRecentVersion: position.firstRecentVersion,
    lastVersion,
    retentionStart: getRetentionStart(services.clock.now()),
    pageSize: PAGE_SIZE,
  });
}

/**
 * Returns the JSON text of the page of changes after cursor `since`.
 *
 * `member` and `counter` come from one statement. Every later write gets a higher version, so
 * reading up to `counter.version` gives rows from the same snapshot as the member's access.
 */
export async function pullChanges(services, member, counter, since) {
  const serverTime = services.clock.now();
  const previousPosition = decodeCursor(since, member, counter);
  const position =
    previousPosition ?? (await startFullPull(services, member.orgId, counter.version));
  const rows = await readPage(services, member, position, counter.version);
  const hasMore = rows.length === PAGE_SIZE;
  const cursor = encodeCursor({
    epoch: counter.epoch,
    accessVersion: member.accessVersion,
    version: hasMore ? rows.at(-1).version : counter.version,
    fullPullVersion: hasMore ? position.fullPullVersion : 0,
    firstRecentVersion: hasMore ? position.firstRecentVersion : 0,
  });
  const state = JSON.stringify({ cursor, hasMore, isFullResync: !previousPosition, serverTime });
  return `{"changes":[${rows.map(serializeChange).join(',')}],${state.slice(1)}`;
}
