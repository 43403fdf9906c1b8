import { reference, requiredText } from '../fields.js';
import { LIMITS } from '../limits.js';
import { defineEntity } from './defineEntity.js';
import { canInvestigateIncident } from './incident.js';

/** A dated entry in an incident's investigation. It never changes; a correction is a new note. */
export const investigationNote = defineEntity({
  fields: {
    incidentId: reference('incident'),
    text: requiredText(LIMITS.paragraphLength),
  },
  authorField: 'authorId',
  getParent: (record) => ({ entity: 'incident', id: record.incidentId }),
  canWrite: ({ member, previous, next, getRecord }) =>
    !previous && canInvestigateIncident(member, getRecord('incident', next.incidentId)),
});
