import { createSiteAudience } from '../audience.js';
import { instant, optional, reference, uuid } from '../fields.js';
import { canWorkAtSite, hasPermission } from '../permissions.js';
import { subtractPhotoKeys } from '../photos.js';

/** Set by the server on every record. `createdAt` is the device's time, `receivedAt` the server's. */
const METADATA_FIELDS = {
  id: uuid(),
  orgId: uuid(),
  createdAt: instant(),
  receivedAt: instant(),
  updatedAt: instant(),
  updatedBy: optional(uuid()),
};

/**
 * The argument of an entity's rules.
 *
 * @typedef {object} Change
 * @property {object} member Who makes the change.
 * @property {object | null} previous The stored record; null for a creation.
 * @property {object} next The record after the change.
 * @property {string[]} changedFields Writable fields that differ; all of them for a creation.
 * @property {string} performedAt When the member made the change, never later than `now`.
 * @property {string} now When the server received it.
 * @property {(entity: string, id: string) => object | null} getRecord Reads a referenced record.
 */

const DEFAULT_DEFINITION = {
  /** Fields that a push may write. */
  fields: {},
  /** Fields that only `derive` or the server writes, each starting at its default. */
  derivedFields: {},
  /** Writable fields that are fixed once the record is no longer a draft. */
  immutableFields: [],
  /** The derived field that receives the creating member's ID. */
  authorField: null,
  /** Whether a creation is accepted from a member who has since left the site. */
  acceptsLateReports: false,
  /** Whether a late report may name this record, which `member` could once see but now cannot. */
  wasVisibleTo: (_member, _record) => false,
  needsDeletionReason: true,
  isDraft: () => false,
  /** Returns `{ entity, id }` of the record that this one is visible and deleted with. */
  getParent: () => null,
  getAudience: (record, parentAudience) => parentAudience ?? createSiteAudience(record.siteId),
  /** A closed record leaves phones after the retention window. */
  isClosed: (_record, isParentClosed) => isParentClosed,
  /** Returns IDs, beyond its reference fields, that the rules pass to `getRecord`. */
  getRelatedIds: () => [],
  /** @type {(change: Change) => object} Returns values to overwrite in `next`. */
  derive: () => ({}),
  /** @type {(change: Change) => boolean} */
  canWrite: () => false,
  canDelete: ({ member }) => hasPermission(member, 'deleteSubmittedRecords'),
  /** @type {(change: Change) => object[]} Returns problems that involve more than one field. */
  validate: () => [],
  /** @type {(change: Change) => object[]} Returns `{ entity, id, values }` writes to other records. */
  getEffects: () => [],
};

/** Declares a synced entity: its fields and the rules that the app and the server both apply. */
export function defineEntity(options) {
  const definition = { ...DEFAULT_DEFINITION, ...options };
  const { authorField, fields, derivedFields } = definition;
  const authorFields = authorField ? { [authorField]: reference('member') } : {};
  return {
    ...definition,
    recordFields: { ...METADATA_FIELDS, ...fields, ...authorFields, ...derivedFields },
  };
}

export const changesOnly = ({ changedFields }, allowedFields) =>
  changedFields.every((field) => allowedFields.includes(field));

/** Photos can follow a submitted record, but they are evidence, so its author cannot remove one. */
export const onlyAddsPhotos = (change) =>
  changesOnly(change, ['photoKeys']) &&
  subtractPhotoKeys(change.previous, change.next).length === 0;

/** Returns a problem if a change of `field` or of the site assigns a member who cannot work there. */
export function validateAssignee({ next, changedFields, getRecord }, field, siteId) {
  const isAssignmentChanged = changedFields.includes(field) || changedFields.includes('siteId');
  if (!next[field] || !isAssignmentChanged) return [];
  const assignee = getRecord('member', next[field]);
  return canWorkAtSite(assignee, siteId) ? [] : [{ path: field, code: 'member_not_at_site' }];
}
