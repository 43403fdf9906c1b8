import { addAudienceMember, createSiteAudience } from '../audience.js';
import {
  boolean,
  list,
  oneOf,
  pastInstant,
  photoKeys,
  reference,
  requiredText,
  withDefault,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { canAccessSite, hasPermission } from '../permissions.js';
import { changesOnly, defineEntity } from './defineEntity.js';

export const INCIDENT_TYPES = ['injury', 'near_miss', 'property', 'environmental'];
export const INCIDENT_STATUSES = ['open', 'investigating', 'closed'];

const IMPLIED_INJURY_BY_TYPE = { injury: true, near_miss: false };

export const canInvestigateIncident = (member, incident) =>
  hasPermission(member, 'investigateIncidents') && canAccessSite(member, incident.siteId);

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
  },
  authorField: 'reporterId',
  acceptsLateReports: true,
  getAudience: (record) =>
    addAudienceMember(createSiteAudience(record.siteId, 'supervisor'), record.reporterId),
  isClosed: (record) => record.status === 'closed',
  derive: ({ next }) => ({ injury: IMPLIED_INJURY_BY_TYPE[next.type] ?? next.injury }),
  canWrite(change) {
    const { member, previous, next } = change;
    if (canInvestigateIncident(member, previous ?? next)) return true;
    return previous ? changesOnly(change, ['photoKeys']) : next.status === 'open';
  },
});
