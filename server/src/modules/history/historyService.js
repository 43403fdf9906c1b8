import { and, between, eq, lt } from 'drizzle-orm';
import { addDays, isCalendarDate } from '../../../../domain/dates.js';
import { ApiError } from '../../../../domain/errors.js';
import { EXPORTS } from '../../../../domain/exports.js';
import { createRecordMatcher } from '../../../../domain/search.js';
import { getRetentionStart } from '../../../../domain/sync/visibility.js';
import { HANDLERS } from '../sync/handlers.js';
import {
  findHistoryPosition,
  loadMemberNames,
  selectHistoryBatch,
  selectVisibleChildren,
  selectVisibleRecords,
} from './historyQueries.js';

export const PAGE_SIZE = 50;
export const MAX_SCANNED_ROW_COUNT = 5000;
const BATCH_SIZE = 500;
// Their dates can be later than their last change. The other entities' times cannot.
const PLANNED_ENTITIES = ['jha', 'safetyTask'];

const isOlder = ({ isClosed, record }, retentionStart) =>
  isClosed && record.updatedAt < retentionStart;

function assertFilters(entity, { equipmentId, weekStart }) {
  if (equipmentId && entity !== 'inspection') {
    throw new ApiError('invalid_request', `equipmentId does not apply to entity "${entity}"`);
  }
  if (weekStart && entity !== 'safetyTask') {
    throw new ApiError('invalid_request', `weekStart does not apply to entity "${entity}"`);
  }
  if (weekStart && !isCalendarDate(weekStart)) {
    throw new ApiError(
      'invalid_request',
      `weekStart "${weekStart}" is not a date from 1900 to 2199`,
    );
  }
}

function createScanOptions(entity, { siteId, equipmentId, weekStart }, retentionStart) {
  const { table } = HANDLERS[entity];
  const sortColumn = table[EXPORTS[entity].dateField];
  const condition = and(
    PLANNED_ENTITIES.includes(entity) ? undefined : lt(sortColumn, retentionStart),
    equipmentId && eq(table.equipmentId, equipmentId),
    weekStart && between(table.dueDate, weekStart, addDays(weekStart, 6)),
  );
  return { entity, table, sortColumn, condition, siteId, isDescending: true, limit: BATCH_SIZE };
}

// The last scanned row can be one that the member may not see, so only its ID and month are told.
const createPage = (records, lastRow) => ({
  records,
  next: lastRow ? { cursor: lastRow.id, month: lastRow.sortValue.slice(0, 7) } : null,
});

/**
 * Returns a page of the records that phones no longer keep, the newest first. A request scans a
 * bounded number of rows, so a page can be empty and still have a `next`. If the record of `cursor`
 * has been deleted, the search starts again.
 */
export async function searchOlderRecords({ database, clock }, member, entity, filters) {
  assertFilters(entity, filters);
  const { query = '', cursor } = filters;
  const retentionStart = getRetentionStart(clock.now());
  const options = createScanOptions(entity, filters, retentionStart);
  const isMatch = createRecordMatcher(entity, query, await loadMemberNames(database, member.orgId));
  const records = [];
  let after = cursor && (await findHistoryPosition(database, member.orgId, options, cursor));

  for (let scannedCount = 0; scannedCount < MAX_SCANNED_ROW_COUNT; scannedCount += BATCH_SIZE) {
    const rows = await selectHistoryBatch(database, member, { ...options, after });
    for (const row of rows) {
      const isResult = row.record && isOlder(row, retentionStart) && isMatch(row.record);
      if (isResult) records.push(row.record);
      if (records.length === PAGE_SIZE) return createPage(records, row);
    }
    if (rows.length < BATCH_SIZE) return createPage(records, null);
    after = rows.at(-1);
  }
  return createPage(records, after);
}

/** A record that `member` may not see is answered like one that does not exist. */
export async function getRecordWithChildren({ database, clock }, member, entity, id) {
  const rows = await selectVisibleRecords(database, member, [id]);
  const row = rows.find((candidate) => candidate.entity === entity);
  if (!row) throw new ApiError('not_found', `No accessible ${entity} has ID ${id}`);
  return {
    record: row.record,
    isOlder: isOlder(row, getRetentionStart(clock.now())),
    children: await selectVisibleChildren(database, member, [id]),
  };
}
