import { and, gte, lte } from 'drizzle-orm';
import { addDays } from '../../../../domain/dates.js';
import { ENTITIES } from '../../../../domain/entities/index.js';
import { EXPORTS } from '../../../../domain/exports.js';
import {
  selectHistoryBatch,
  selectVisibleChildren,
  selectVisibleRecords,
} from '../history/historyQueries.js';
import { formatSiteTime } from '../siteTime.js';
import { HANDLERS } from '../sync/handlers.js';
import { formatHeader, formatRows } from './csvCells.js';
import { IMPORTABLE_LAYOUTS } from './importableLayouts.js';
import { OSHA_LAYOUTS } from './oshaLayouts.js';
import { RECORD_LAYOUTS } from './recordLayouts.js';

export const BATCH_SIZE = 500;

const LAYOUTS = { ...RECORD_LAYOUTS, ...OSHA_LAYOUTS, ...IMPORTABLE_LAYOUTS };
const DATE_LENGTH = 'YYYY-MM-DD'.length;

/** Yields the rows that `member` may see, from a range wide enough for every time zone. */
async function* readBatches(database, member, entity, { siteId, from, to }) {
  const { table } = HANDLERS[entity];
  const dateColumn = table[EXPORTS[entity].dateField];
  const options = {
    entity,
    table,
    siteId,
    sortColumn: table[LAYOUTS[entity].sortField] ?? dateColumn,
    condition: and(
      from && gte(dateColumn, addDays(from, -2)),
      to && lte(dateColumn, addDays(to, 3)),
    ),
    limit: BATCH_SIZE,
  };
  let rows = [];
  do {
    rows = await selectHistoryBatch(database, member, { ...options, after: rows.at(-1) });
    yield rows.filter(({ record }) => record);
  } while (rows.length === BATCH_SIZE);
}

/** `value` is a calendar date or an instant. A member has no site, and is dated in UTC. */
function isInDateRange(value, site, { from, to }) {
  if (!from && !to) return true;
  const siteTime = site && value.length > DATE_LENGTH ? formatSiteTime(site, value) : value;
  const date = siteTime.slice(0, DATE_LENGTH);
  return (!from || date >= from) && (!to || date <= to);
}

async function loadRelatedRecords(
  database,
  member,
  { referenceFields = [], childEntity },
  records,
) {
  const ids = records.flatMap((record) => referenceFields.flatMap((field) => record[field] ?? []));
  const references = await selectVisibleRecords(database, member, ids);
  const recordsById = new Map(references.map(({ record }) => [record.id, record]));

  const parentIds = childEntity ? records.map(({ id }) => id) : [];
  const childrenByParentId = new Map(parentIds.map((id) => [id, []]));
  for (const { entity, record } of await selectVisibleChildren(database, member, parentIds)) {
    if (entity !== childEntity) continue;
    childrenByParentId.get(ENTITIES[entity].getParent(record).id).push(record);
  }
  return { getRecord: (id) => recordsById.get(id), childrenByParentId };
}

/**
 * Yields an export's text one batch at a time. No connection is held between batches, so a slow
 * download takes neither memory nor the pool from other requests.
 */
export async function* generateCsv(
  database,
  member,
  entity,
  filters,
  { sitesById, getMemberName, now },
) {
  const layout = LAYOUTS[entity];
  const { columns, getRows = (record) => [record] } = layout;
  const cellGetters = Object.values(columns);
  yield formatHeader(Object.keys(columns));

  for await (const batch of readBatches(database, member, entity, filters)) {
    const records = batch.map(({ record }) => record);
    const { getRecord, childrenByParentId } = await loadRelatedRecords(
      database,
      member,
      layout,
      records,
    );
    const rows = batch.flatMap(({ record, siteId }) => {
      const site = sitesById.get(siteId ?? filters.siteId);
      if (!isInDateRange(record[EXPORTS[entity].dateField], site, filters)) return [];
      const children = childrenByParentId.get(record.id);
      const context = { site, sitesById, now, getMemberName, getRecord, children };
      return getRows(record, context).map((row) =>
        cellGetters.map((getCell) => getCell(row, context)),
      );
    });
    yield formatRows(rows);
  }
}
