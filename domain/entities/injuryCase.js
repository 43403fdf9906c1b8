import { createSiteAudience } from '../audience.js';
import { addDays } from '../dates.js';
import {
  calendarDate,
  list,
  object,
  oneOf,
  optional,
  pastInstant,
  reference,
  requiredBoolean,
  requiredText,
  uuid,
  withDefault,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import {
  CASE_TYPES,
  CLASSIFICATIONS,
  classifyCase,
  FINDINGS,
  getCaseType,
  hasFatality,
  PRIVACY_REASONS,
  TREATMENTS,
} from '../osha/classification.js';
import { ABSENCE_KINDS } from '../osha/dayCounts.js';
import { hasPermission } from '../permissions.js';
import { defineEntity } from './defineEntity.js';
import { SEVERE_OUTCOMES } from './incident.js';

const absence = object({
  kind: oneOf(ABSENCE_KINDS),
  startDate: calendarDate(),
  // The first day that no longer counts, which may be an estimate. Null while it is unknown.
  returnDate: optional(calendarDate()),
});

const severeEvent = object({
  outcome: oneOf(SEVERE_OUTCOMES),
  occurredAt: pastInstant(),
  learnedAt: pastInstant(),
  // When the employer reported it to OSHA, as typed by an admin. The app reports nothing.
  reportedAt: optional(pastInstant()),
});

const listProblems = (checks) =>
  checks.filter(([isProblem]) => isProblem).map(([, path, code]) => ({ path, code }));

const validateAbsences = (next) =>
  next.absences.flatMap(({ startDate, returnDate }, index) =>
    listProblems([
      [startDate <= next.injuryDate, `absences.${index}.startDate`, 'absence_too_early'],
      [returnDate && returnDate <= startDate, `absences.${index}.returnDate`, 'return_too_early'],
      [!returnDate && hasFatality(next), `absences.${index}.returnDate`, 'required'],
    ]),
  );

const validateSevereEvents = ({ incidentAt, severeEvents }) =>
  severeEvents.flatMap(({ occurredAt, learnedAt, reportedAt }, index) =>
    listProblems([
      [!incidentAt, 'incidentAt', 'required'],
      [occurredAt < incidentAt, `severeEvents.${index}.occurredAt`, 'before_incident'],
      [learnedAt < occurredAt, `severeEvents.${index}.learnedAt`, 'before_event'],
      [reportedAt && reportedAt < occurredAt, `severeEvents.${index}.reportedAt`, 'before_event'],
    ]),
  );

function validateCase({ next, now }) {
  // A site's date can be one day ahead of UTC's.
  const latestDate = addDays(now.slice(0, 10), 1);
  const isRequestInvalid = next.privacyReason === 'worker_request' && next.caseType === 'injury';
  // 1904.9(b)(1) puts a medical removal in column H or I, never in J.
  const isRemovalWithoutAbsence =
    next.findings.includes('medical_removal') && classifyCase(next) === 'other_recordable';
  return [
    ...listProblems([
      [next.injuryDate > latestDate, 'injuryDate', 'future_date'],
      [isRequestInvalid, 'privacyReason', 'request_needs_illness'],
      [isRemovalWithoutAbsence, 'findings', 'removal_needs_absence'],
    ]),
    ...validateAbsences(next),
    ...validateSevereEvents(next),
  ];
}

/**
 * One person's injury or illness. OSHA's records are kept for five years, so a case never closes
 * and has no parent: it stays on admins' phones, and outlives its incident.
 */
export const injuryCase = defineEntity({
  fields: {
    // Not a reference, so that a case written offline is accepted after its incident's deletion.
    incidentId: optional(uuid()),
    siteId: reference('site'),
    employeeName: requiredText(LIMITS.nameLength),
    jobTitle: requiredText(LIMITS.nameLength),
    injuryDate: calendarDate(),
    location: requiredText(LIMITS.nameLength),
    description: requiredText(LIMITS.sentenceLength),
    caseType: withDefault(oneOf(CASE_TYPES), 'injury'),
    isEmployee: requiredBoolean(),
    isWorkRelated: requiredBoolean(),
    isNewCase: requiredBoolean(),
    treatments: list(oneOf(TREATMENTS), TREATMENTS.length),
    findings: list(oneOf(FINDINGS), FINDINGS.length),
    absences: list(absence, LIMITS.absencesPerCase),
    incidentAt: optional(pastInstant()),
    severeEvents: list(severeEvent, SEVERE_OUTCOMES.length),
    privacyReason: optional(oneOf(PRIVACY_REASONS)),
  },
  derivedFields: { classification: oneOf(CLASSIFICATIONS) },
  getAudience: (record) => createSiteAudience(record.siteId, 'admin'),
  derive: ({ next }) => ({ classification: classifyCase(next), caseType: getCaseType(next) }),
  canWrite: ({ member }) => hasPermission(member, 'manageInjuryCases'),
  validate: validateCase,
});
