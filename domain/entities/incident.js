import { addAudienceMember, createSiteAudience } from '../audience.js';
import {
  boolean,
  instant,
  list,
  object,
  oneOf,
  optional,
  pastInstant,
  photoKeys,
  reference,
  requiredText,
  text,
  uuid,
  withDefault,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { canAccessSite, hasPermission } from '../permissions.js';
import { defineEntity, onlyAddsPhotos } from './defineEntity.js';

export const INCIDENT_TYPES = ['injury', 'near_miss', 'property', 'environmental'];
export const INCIDENT_STATUSES = ['open', 'investigating', 'closed'];
export const SEVERE_OUTCOMES = ['fatality', 'hospitalization', 'amputation', 'eye_loss'];
const INCIDENT_CAUSES = [
  'equipment',
  'procedure',
  'training',
  'ppe',
  'housekeeping',
  'communication',
  'supervision',
  'workload',
  'environment',
  'other',
];

const IMPLIED_INJURY_BY_TYPE = { injury: true, near_miss: false };

export const isInjuryImplied = (type) => type in IMPLIED_INJURY_BY_TYPE;

export const involvesInjury = ({ type, injury }) => IMPLIED_INJURY_BY_TYPE[type] ?? injury;

export const hasSevereOutcome = (incident) =>
  involvesInjury(incident) && incident.severeOutcomes?.length > 0;

export const canInvestigateIncident = (member, incident) =>
  hasPermission(member, 'investigateIncidents') && canAccessSite(member, incident.siteId);

const isUninvestigated = ({ status, causes, causeSummary }) =>
  status === 'open' && causes.length === 0 && causeSummary === '';

function deriveIncident({ member, previous, next, performedAt }) {
  const injury = involvesInjury(next);
  const isNewStatus = next.status !== (previous?.status ?? 'open');
  return {
    injury,
    severeOutcomes: injury ? next.severeOutcomes : null,
    history: isNewStatus
      ? [...next.history, { at: performedAt, by: member.id, status: next.status }]
      : next.history,
  };
}

export const incident = defineEntity({
  fields: {
    siteId: reference('site'),
    type: oneOf(INCIDENT_TYPES),
    occurredAt: pastInstant(),
    injury: boolean(),
    peopleInvolved: list(requiredText(LIMITS.nameLength), LIMITS.peoplePerIncident),
    description: requiredText(LIMITS.paragraphLength),
    photoKeys: photoKeys(),
    status: withDefault(oneOf(INCIDENT_STATUSES), 'open'),
    // Null if the question was not answered; empty if the answer was "none of these".
    severeOutcomes: optional(list(oneOf(SEVERE_OUTCOMES), SEVERE_OUTCOMES.length)),
    causes: list(oneOf(INCIDENT_CAUSES), INCIDENT_CAUSES.length),
    causeSummary: text(LIMITS.paragraphLength),
    jhaId: optional(reference('jha')),
    equipmentId: optional(reference('equipment')),
  },
  derivedFields: {
    history: list(object({ at: instant(), by: uuid(), status: oneOf(INCIDENT_STATUSES) })),
  },
  authorField: 'reporterId',
  acceptsLateReports: true,
  getAudience: (record) =>
    addAudienceMember(createSiteAudience(record.siteId, 'supervisor'), record.reporterId),
  isClosed: (record) => record.status === 'closed',
  derive: deriveIncident,
  canWrite(change) {
    const { member, previous, next } = change;
    if (canInvestigateIncident(member, previous ?? next)) return true;
    return previous ? onlyAddsPhotos(change) : isUninvestigated(next);
  },
});
