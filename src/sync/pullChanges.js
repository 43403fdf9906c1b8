import { canSeeRecord, getRetentionStart, getScope } from '../../domain/sync/visibility.js';

function isExpired(entity, record, records, retentionStart) {
  return record.updatedAt < retentionStart && getScope(entity, record, records.getRecord).isClosed;
}

/** A full pull leaves out old closed records, but one with an outbox item stays on the phone. */
function findRetainedChanges({ records, outbox }, member, serverTime) {
  const retentionStart = getRetentionStart(serverTime);
  return outbox.getItems().flatMap(({ entity, recordId: id }) => {
    const record = records.getRecord(entity, id);
    const isRetained =
      record !== null &&
      isExpired(entity, record, records, retentionStart) &&
      canSeeRecord(member, entity, record, records.getRecord);
    return isRetained ? [{ entity, id, version: 0, record }] : [];
  });
}

function replaceRecords(context, changeById, serverTime) {
  const member = changeById.get(context.getMember().id)?.record ?? context.getMember();
  for (const change of findRetainedChanges(context, member, serverTime)) {
    if (!changeById.has(change.id)) changeById.set(change.id, change);
  }
  context.records.replaceAll([...changeById.values()]);
}

/** Removes closed records that have left the retention window, by the server's clock. */
export function pruneRecords({ records, outbox }, serverTime) {
  const retentionStart = getRetentionStart(serverTime);
  const queuedRecordIds = new Set(outbox.getItems().map((item) => item.recordId));
  const deletions = Object.entries(records.getTables()).flatMap(([entity, table]) =>
    [...table.values()]
      .filter((record) => isExpired(entity, record, records, retentionStart))
      .filter((record) => !queuedRecordIds.has(record.id))
      .map(({ id }) => ({ entity, id, version: records.getVersion(id), record: null })),
  );
  records.merge(deletions);
}

/**
 * Returns a function that pulls and applies one page. The pages of a full resync are held in memory
 * and replace the records after the last one; an interrupted resync resumes from its own cursor.
 */
export function createPagePuller(context) {
  const { api, records } = context;
  let resync = null;

  return async function pullPage() {
    const page = await api.pullChanges(resync?.cursor ?? records.getCheckpoint().cursor);
    context.assertOpen();
    if (page.isFullResync) resync = { changeById: new Map() };

    if (resync) {
      for (const change of page.changes) resync.changeById.set(change.id, change);
      resync.cursor = page.cursor;
      if (page.hasMore) return page;
      replaceRecords(context, resync.changeById, page.serverTime);
      resync = null;
    } else {
      records.merge(page.changes);
    }
    records.setCheckpoint({ cursor: page.cursor });
    return page;
  };
}
