import { createSiteAudience } from '../audience.js';
import {
  boolean,
  coordinateFields,
  integer,
  optional,
  requiredText,
  text,
  withDefault,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { hasPermission } from '../permissions.js';
import { defineEntity } from './defineEntity.js';

/** An organization keeps at least one site to report at. */
export const isLastActiveSite = (site, sites) =>
  !site.archived && !sites.some((other) => other.id !== site.id && !other.archived);

export const site = defineEntity({
  fields: {
    name: requiredText(LIMITS.nameLength),
    timeZone: withDefault(requiredText(LIMITS.nameLength), 'UTC'),
    headcount: optional(integer(1, LIMITS.employeesPerSite)),
    address: text(LIMITS.titleLength),
    archived: boolean(),
    ...coordinateFields(),
  },
  getAudience: (record) => createSiteAudience(record.id),
  canWrite: ({ member }) => hasPermission(member, 'manageSites'),
  canDelete: () => false,
});
