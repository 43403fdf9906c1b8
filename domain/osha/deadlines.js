/** The reporting deadlines of 29 CFR 1904.39 and the recording deadline of 1904.29(b)(3). */
import { addDaysToInstant } from '../dates.js';

const HOUR_MS = 3_600_000;
export const RECORDING_DAY_COUNT = 7;

/** An outcome within `windowHours` of its incident is reported within `deadlineHours`. */
const FATALITY_RULE = { windowHours: 30 * 24, deadlineHours: 8 };
const SEVERE_INJURY_RULE = { windowHours: 24, deadlineHours: 24 };

const addHours = (instant, hourCount) =>
  new Date(Date.parse(instant) + hourCount * HOUR_MS).toISOString();

/** Returns null if the event need not be reported. The deadline runs from `learnedAt`. */
function getDueReport(incidentAt, { outcome, occurredAt, learnedAt }) {
  const { windowHours, deadlineHours } =
    outcome === 'fatality' ? FATALITY_RULE : SEVERE_INJURY_RULE;
  if (occurredAt > addHours(incidentAt, windowHours)) return null;
  return { outcome, deadlineHours, dueAt: addHours(learnedAt, deadlineHours) };
}

/** Assumes the earliest deadline: each outcome was immediate, and known when it was written down. */
export const createSevereEvents = ({ severeOutcomes, occurredAt, createdAt }) =>
  (severeOutcomes ?? []).map((outcome) => ({
    outcome,
    occurredAt,
    learnedAt: createdAt > occurredAt ? createdAt : occurredAt,
    reportedAt: null,
  }));

/** Returns `{ outcome, deadlineHours, dueAt }` for each report that the employer has yet to make. */
export function listCaseReports({ isEmployee, isWorkRelated, incidentAt, severeEvents }) {
  if (!isEmployee || !isWorkRelated) return [];
  return severeEvents
    .filter(({ reportedAt }) => !reportedAt)
    .map((event) => getDueReport(incidentAt, event))
    .filter(Boolean);
}

/** Like `listCaseReports`, for the incident's outcomes that none of its cases describes. */
export function listIncidentReports(incident, incidentCases) {
  const describedOutcomes = incidentCases.flatMap(({ severeEvents }) =>
    severeEvents.map(({ outcome }) => outcome),
  );
  return createSevereEvents(incident)
    .filter(({ outcome }) => !describedOutcomes.includes(outcome))
    .map((event) => getDueReport(incident.occurredAt, event));
}

export const getRecordingDeadline = (incident) =>
  addDaysToInstant(incident.createdAt, RECORDING_DAY_COUNT);
