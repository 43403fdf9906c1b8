import { email, oneOf, requiredText, text, uuid } from './fields.js';
import { INDUSTRIES } from './industries.js';
import { LIMITS } from './limits.js';

export const CODE_LENGTH = 6;
export const CODE_VALIDITY_MINUTES = 10;
export const DEFAULT_SITE_NAME = 'Main site';

export const SIGN_IN_FIELDS = { email: email() };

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
