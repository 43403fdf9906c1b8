import { createOrganizationAudience } from '../audience.js';
import { oneOf, requiredText } from '../fields.js';
import { INDUSTRIES } from '../industries.js';
import { LIMITS } from '../limits.js';
import { hasPermission } from '../permissions.js';
import { defineEntity } from './defineEntity.js';

export const organization = defineEntity({
  fields: {
    name: requiredText(LIMITS.nameLength),
    industry: oneOf(INDUSTRIES),
  },
  getAudience: () => createOrganizationAudience(),
  canWrite: ({ member, previous }) =>
    previous !== null && hasPermission(member, 'manageOrganization'),
  canDelete: () => false,
});
