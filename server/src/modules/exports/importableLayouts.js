/** Layouts, as in recordLayouts.js, that start with the import's columns and so import back. */
import {
  ALL_SITES_CELL,
  getTemplateColumns,
  SITE_NAME_SEPARATOR,
} from '../../../../domain/importColumns.js';
import { canAccessSite } from '../../../../domain/permissions.js';
import { getSiteDate } from '../siteTime.js';
import { readKey, readSiteName, readValue } from './cellReaders.js';
import { createDateCell } from './csvCells.js';

/** A field that has no entry in `gettersByField` is written as it is stored. */
const createTemplateColumns = (entity, gettersByField = {}) =>
  Object.fromEntries(
    getTemplateColumns(entity).map(({ field, header }) => [
      header,
      gettersByField[field] ?? readValue(field),
    ]),
  );

export const IMPORTABLE_LAYOUTS = {
  equipment: {
    sortField: 'tagKey',
    columns: createTemplateColumns('equipment', {
      siteId: readSiteName,
      status: readKey('status'),
      lastInspectedAt: ({ lastInspectedAt }, { site }) =>
        createDateCell(lastInspectedAt && getSiteDate(site, lastInspectedAt)),
    }),
  },
  member: {
    sortField: 'displayName',
    getRows: (member, { site }) => (!site || canAccessSite(member, site.id) ? [member] : []),
    columns: {
      ...createTemplateColumns('member', {
        // A deleted account has a placeholder address.
        email: ({ userId, email }) => (userId ? email : ''),
        role: readKey('role'),
        siteIds: ({ siteIds }, { sitesById }) =>
          siteIds?.map((id) => sitesById.get(id).name).join(SITE_NAME_SEPARATOR) ?? ALL_SITES_CELL,
      }),
      Active: readValue('active'),
    },
  },
  site: {
    sortField: 'name',
    columns: { ...createTemplateColumns('site'), Archived: readValue('archived') },
  },
};
