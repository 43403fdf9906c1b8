import { createOrganizationAudience } from '../audience.js';
import { boolean, oneOf, requiredText, text } from '../fields.js';
import { INDUSTRIES } from '../industries.js';
import { LIMITS } from '../limits.js';
import { hasPermission } from '../permissions.js';
import { defineEntity } from './defineEntity.js';

const NAICS_CODE_PATTERN = /^\d{2,6}$/;
const ESTABLISHMENT_FIELDS = ['address', 'industryDescription', 'naicsCode'];

/** Form 300A needs the establishment's details. */
function validateEstablishment({ next }) {
  if (!next.isOshaEnabled) return [];
  const problems = ESTABLISHMENT_FIELDS.filter((field) => next[field] === '').map((path) => ({
    path,
    code: 'required',
  }));
  const isCodeInvalid = next.naicsCode !== '' && !NAICS_CODE_PATTERN.test(next.naicsCode);
  return isCodeInvalid ? [...problems, { path: 'naicsCode', code: 'invalid_naics' }] : problems;
}

export const organization = defineEntity({
  fields: {
    name: requiredText(LIMITS.nameLength),
    industry: oneOf(INDUSTRIES),
    isOshaEnabled: boolean(),
    address: text(LIMITS.titleLength),
    industryDescription: text(LIMITS.nameLength),
    naicsCode: text(LIMITS.nameLength),
  },
  getAudience: () => createOrganizationAudience(),
  canWrite: ({ member, previous }) =>
    previous !== null && hasPermission(member, 'manageOrganization'),
  canDelete: () => false,
  validate: validateEstablishment,
});
