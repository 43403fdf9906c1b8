import { canReturnToService, EQUIPMENT_STATUSES, getTagKey } from '../equipment.js';
import {
  instant,
  integer,
  list,
  oneOf,
  optional,
  pastInstant,
  reference,
  requiredText,
  text,
  uuid,
  withDefault,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { canAccessSite, hasPermission } from '../permissions.js';
import { GENERAL_CATEGORY } from '../starterChecklists.js';
import { defineEntity } from './defineEntity.js';

function getFormerSiteIds({ previous, next }) {
  if (!previous || previous.siteId === next.siteId) return next.formerSiteIds;
  return [...new Set([...previous.formerSiteIds, previous.siteId])];
}

export const equipment = defineEntity({
  fields: {
    siteId: reference('site'),
    name: requiredText(LIMITS.nameLength),
    tagCode: requiredText(LIMITS.titleLength),
    category: withDefault(requiredText(LIMITS.nameLength), GENERAL_CATEGORY),
    // Where the item is kept within its site.
    location: text(LIMITS.nameLength),
    status: withDefault(oneOf(EQUIPMENT_STATUSES), 'in_service'),
    inspectionIntervalDays: withDefault(integer(1, LIMITS.inspectionIntervalDays), 30),
    // The latest periodic inspection. An admin can enter one that was recorded elsewhere.
    lastInspectedAt: optional(pastInstant()),
  },
  derivedFields: {
    tagKey: { type: 'string' },
    lastPassedAt: optional(instant()),
    lastFailedAt: optional(instant()),
    formerSiteIds: list(uuid()),
  },
  derive: (change) => ({
    tagKey: getTagKey(change.next.tagCode ?? ''),
    formerSiteIds: getFormerSiteIds(change),
  }),
  // A failed inspection that was queued offline must still arrive after the item has been moved.
  wasVisibleTo: (member, { formerSiteIds }) =>
    formerSiteIds.some((siteId) => canAccessSite(member, siteId)),
  canWrite: ({ member }) => hasPermission(member, 'manageEquipment'),
  validate: ({ next }) =>
    next.status === 'in_service' && !canReturnToService(next)
      ? [{ path: 'status', code: 'passing_inspection_required' }]
      : [],
});
