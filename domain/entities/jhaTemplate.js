import { createOrganizationAudience } from '../audience.js';
import { requiredText } from '../fields.js';
import { findStepsProblems } from '../jhaProblems.js';
import { LIMITS } from '../limits.js';
import { hasPermission } from '../permissions.js';
import { defineEntity } from './defineEntity.js';
import { jhaStepsField } from './jha.js';

const canManageTemplates = ({ member }) => hasPermission(member, 'manageJhaTemplates');

/** Steps, hazards and controls that every member of the organization can start a JHA from. */
export const jhaTemplate = defineEntity({
  fields: { name: requiredText(LIMITS.titleLength), steps: jhaStepsField },
  authorField: 'authorId',
  needsDeletionReason: false,
  getAudience: () => createOrganizationAudience(),
  canWrite: canManageTemplates,
  canDelete: canManageTemplates,
  validate: ({ next }) => findStepsProblems(next.steps),
});
