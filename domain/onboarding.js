import { oneOf, requiredText, text, uuid } from './fields.js';
import { INDUSTRIES } from './industries.js';
import { LIMITS } from './limits.js';

export const NEW_ORGANIZATION_FIELDS = {
  displayName: requiredText(LIMITS.nameLength),
  name: requiredText(LIMITS.nameLength),
  industry: oneOf(INDUSTRIES),
  siteName: text(LIMITS.nameLength),
  timeZone: requiredText(LIMITS.nameLength),
};

export const ACCEPT_INVITE_FIELDS = {
  inviteId: uuid(),
  displayName: requiredText(LIMITS.nameLength),
};
