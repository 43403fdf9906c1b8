import { createOrganizationAudience } from '../audience.js';
import { list, requiredText } from '../fields.js';
import { LIMITS } from '../limits.js';
import { hasPermission } from '../permissions.js';
import { defineEntity } from './defineEntity.js';

const canManageEquipment = ({ member }) => hasPermission(member, 'manageEquipment');

/** The organization's own checklist for a category. Without one, the starter checklist applies. */
export const checklistTemplate = defineEntity({
  fields: {
    category: requiredText(LIMITS.nameLength),
    items: list(requiredText(LIMITS.titleLength), LIMITS.itemsPerChecklist),
  },
  immutableFields: ['category'],
  needsDeletionReason: false,
  getAudience: () => createOrganizationAudience(),
  canWrite: canManageEquipment,
  canDelete: canManageEquipment,
  validate: ({ next }) => (next.items.length === 0 ? [{ path: 'items', code: 'required' }] : []),
});
