import { isInAudience } from '../../domain/audience.js';
import { VISIBILITY_FIELD_NAMES } from '../../domain/entities/member.js';
import { isEqual } from '../../domain/equality.js';
import { buildChange, includeEffects } from '../../domain/sync/buildChange.js';
import { getScope } from '../../domain/sync/visibility.js';

/** Every organization's records in memory, each with a version and an audience. */
export function createRecordStore({ getNow }) {
  // A rewritten entry is inserted again, so the map is in version order.
  const entries = new Map();
  const accessVersions = new Map();
  let lastVersion = 0;

  const getRecord = (entity, id) =>
    entries.get(id)?.entity === entity ? entries.get(id).record : null;

  const getRecords = (entity) =>
    [...entries.values()].flatMap((entry) => (entry.entity === entity && entry.record) || []);

  function requireResync(before, after) {
    for (const member of getRecords('member')) {
      const hasNewAccess =
        member.id === after.id &&
        VISIBILITY_FIELD_NAMES.some((field) => !isEqual(before.record[field], member[field]));
      const hasLostRecord =
        isInAudience(member, before.audience) && !isInAudience(member, after.audience);
      if (hasNewAccess || hasLostRecord) accessVersions.set(member.id, lastVersion);
    }
  }

  function storeChange({ entity, id, next: record }) {
    const before = entries.get(id);
    const scope = record ? { ...getScope(entity, record, getRecord), orgId: record.orgId } : before;
    const after = { ...scope, entity, id, record, version: ++lastVersion };
    entries.delete(id);
    entries.set(id, after);
    if (!before?.record) return;

    requireResync(before, after);
    if (record && before.isClosed === after.isClosed && isEqual(before.audience, after.audience)) {
      return;
    }
    const children = [...entries.values()].filter((entry) => entry.parent?.id === id);
    for (const child of children.filter((entry) => entry.record)) {
      storeChange({ entity: child.entity, id: child.id, next: record && child.record });
    }
  }

  return {
    getRecord,
    getRecords,
    storeChange,
    getEntries: () => [...entries.values()],
    getLastVersion: () => lastVersion,
    getAccessVersion: (memberId) => accessVersions.get(memberId) ?? 0,

    /** Returns the `store` argument of the domain's functions, limited to one organization. */
    createView(member) {
      const getEntry = (id) => (entries.get(id)?.orgId === member.orgId ? entries.get(id) : null);
      return {
        member: getRecord('member', member.id),
        now: getNow(),
        getRecord: (entity, id) => getEntry(id) && getRecord(entity, id),
        getVersion: (_entity, id) => getEntry(id)?.version,
        isDeleted: (_entity, id) => getEntry(id)?.record === null,
      };
    },

    /** Creates or updates a record, with its effects, from trusted `values`. It checks nothing. */
    saveRecord(entity, id, values, { member = null, orgId = member.orgId, now = getNow() }) {
      const context = { orgId, member, performedAt: now, now, getRecord };
      const change = buildChange({ entity, id, previous: getRecord(entity, id), values }, context);
      includeEffects(change, context).forEach(storeChange);
      return change.next;
    },
  };
}
