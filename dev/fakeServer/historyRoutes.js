import { isInAudience } from '../../domain/audience.js';
import { ApiError } from '../../domain/errors.js';
import { createRecordMatcher } from '../../domain/search.js';
import { getRetentionStart } from '../../domain/sync/visibility.js';

const listVisibleEntries = ({ store }, member) =>
  store
    .getEntries()
    .filter(
      ({ orgId, record, audience }) =>
        orgId === member.orgId && record && isInAudience(member, audience),
    );

const isOlder = ({ isClosed, record }, { getNow }) =>
  isClosed && record.updatedAt < getRetentionStart(getNow());

export const historyRoutes = {
  // Every match is on one page.
  'GET /history/:entity': {
    handle(
      { member, params: { entity }, query: { query = '', siteId, equipmentId, weekStart } },
      server,
    ) {
      const getMemberName = (id) => server.store.getRecord('member', id).displayName;
      const records = listVisibleEntries(server, member)
        .filter((entry) => entry.entity === entity && isOlder(entry, server))
        .filter(({ audience }) => !siteId || audience.siteId === siteId)
        .map(({ record }) => record)
        .filter((record) => !equipmentId || record.equipmentId === equipmentId)
        .filter((record) => !weekStart || record.weekStart === weekStart)
        .filter(createRecordMatcher(entity, query, getMemberName));
      return { records: records.reverse(), next: null };
    },
  },

  'GET /history/:entity/:id': {
    handle({ member, params: { entity, id } }, server) {
      const entries = listVisibleEntries(server, member);
      const entry = entries.find((other) => other.entity === entity && other.id === id);
      if (!entry) throw new ApiError('not_found', `No accessible ${entity} has ID ${id}`);
      const children = entries
        .filter(({ parent }) => parent?.id === id)
        .map((child) => ({ entity: child.entity, record: child.record }));
      return { record: entry.record, isOlder: isOlder(entry, server), children };
    },
  },
};
