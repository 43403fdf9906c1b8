import { isInAudience } from '../../domain/audience.js';
import { ApiError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/limits.js';
import { applyItem } from '../../domain/sync/applyItem.js';
import {
  assertNoRejectedDependency,
  createItemResult,
  getPushStatus,
} from '../../domain/sync/pushResults.js';
import { getRetentionStart } from '../../domain/sync/visibility.js';
import { verifyPhotoUploads } from './mediaRoutes.js';
import { refreshScores } from './scores.js';

function decodeCursor(cursor, store, member) {
  const [accessVersion, version, fullPullVersion] = (cursor ?? '').split('.').map(Number);
  const isCurrent =
    accessVersion === store.getAccessVersion(member.id) && version <= store.getLastVersion();
  return isCurrent ? { version, fullPullVersion } : null;
}

function pullChanges({ member, query }, server) {
  const { store, getNow, pageSize } = server;
  refreshScores(server, member.orgId);
  const position = decodeCursor(query.since, store, member);
  const { version = 0, fullPullVersion = store.getLastVersion() } = position ?? {};
  const retentionStart = getRetentionStart(getNow());
  const isRetained = ({ record, isClosed }) =>
    record !== null && (!isClosed || record.updatedAt >= retentionStart);

  const entries = store
    .getEntries()
    .filter((entry) => entry.orgId === member.orgId && entry.version > version)
    .filter((entry) => entry.version > fullPullVersion || isRetained(entry))
    .filter((entry) => isInAudience(member, entry.audience));
  const page = entries.slice(0, pageSize);
  const hasMore = entries.length > pageSize;
  const nextPosition = hasMore
    ? [page.at(-1).version, fullPullVersion]
    : [store.getLastVersion(), 0];
  return {
    changes: page.map(({ entity, id, version, record }) => ({ entity, id, version, record })),
    cursor: [store.getAccessVersion(member.id), ...nextPosition].join('.'),
    hasMore,
    isFullResync: position === null,
    serverTime: getNow(),
  };
}

function storeItem(server, member, item, rejectedRecordIds) {
  const { store, receipts } = server;
  const receipt = `${member.id}:${item.id}`;
  for (const id of item.replacedItemIds ?? []) receipts.add(`${member.id}:${id}`);
  if (receipts.has(receipt)) return null;
  try {
    assertNoRejectedDependency(item, rejectedRecordIds);
    const changes = applyItem(item, store.createView(member));
    if (changes.length > 0) verifyPhotoUploads(changes[0], server);
    server.verifyItem(item, changes);
    changes.forEach(store.storeChange);
    receipts.add(receipt);
    return null;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code !== 'conflict') rejectedRecordIds.add(item.recordId);
    return error;
  }
}

function pushItems(server, member, items) {
  if (items.length > LIMITS.itemsPerPush) {
    throw new ApiError('invalid_request', `items has more than ${LIMITS.itemsPerPush} elements`);
  }
  const rejectedRecordIds = new Set();
  return items.map((item) => {
    const error = storeItem(server, member, item, rejectedRecordIds);
    return createItemResult(item, error, server.store.createView(member));
  });
}

export const syncRoutes = {
  'GET /sync': { handle: pullChanges },

  'POST /sync/push': {
    handle({ member, body, reply }, server) {
      const results = pushItems(server, member, body.items);
      reply.status = getPushStatus(results);
      return { results };
    },
  },

  'POST /incidents': {
    handle({ member, body, reply }, server) {
      const results = pushItems(server, member, [body]);
      reply.status = getPushStatus(results);
      return results[0];
    },
  },
};
