import { Readable } from 'node:stream';
import { isCalendarDate } from '../../../../domain/dates.js';
import { ApiError } from '../../../../domain/errors.js';
import { canExport } from '../../../../domain/exports.js';
import { canAccessSite } from '../../../../domain/permissions.js';
import { insertAuditEntries } from '../audit/auditQueries.js';
import { loadMemberNames, loadSitesById } from '../history/historyQueries.js';
import { generateCsv } from './generateCsv.js';

function assertDateRange({ from, to }) {
  for (const [name, date] of Object.entries({ from, to })) {
    if (date && !isCalendarDate(date)) {
      throw new ApiError('invalid_request', `${name} "${date}" is not a date from 1900 to 2199`);
    }
  }
  if (from && to && from > to) {
    throw new ApiError('invalid_request', `from "${from}" is later than to "${to}"`);
  }
}

/** Writes the audit entry, which an interrupted download also needs, and returns the CSV stream. */
export async function startExport({ database, clock }, member, entity, filters) {
  if (!canExport(member, entity)) {
    throw new ApiError('forbidden', `Role ${member.role} cannot export entity "${entity}"`);
  }
  assertDateRange(filters);
  const { orgId } = member;
  const { siteId = null, from = null, to = null } = filters;
  const sitesById = await loadSitesById(database, orgId);
  if (siteId && !(sitesById.has(siteId) && canAccessSite(member, siteId))) {
    throw new ApiError('not_found', `siteId "${siteId}" is not one of your sites`);
  }
  const getMemberName = await loadMemberNames(database, orgId);

  const now = clock.now();
  const details = { siteId, siteName: sitesById.get(siteId)?.name ?? null, from, to };
  await insertAuditEntries(database, [
    { orgId, at: now, actorId: member.id, action: 'records_exported', entity, details },
  ]);
  const chunks = generateCsv(database, member, entity, filters, { sitesById, getMemberName, now });
  return Readable.from(chunks, { objectMode: false });
}
