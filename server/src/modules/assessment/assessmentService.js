import moment from 'moment-timezone';
import { ApiError } from '../../../../domain/errors.js';
import { callRiskModel } from '../callRiskModel.js';
import { findOrganization } from '../organizations/organizationQueries.js';
import {
  selectAcceptedControls,
  selectAtRiskNotes,
  selectIncidentDescriptions,
} from './assessmentQueries.js';
import { assessmentSchema } from './assessmentSchemas.js';

const INCIDENT_WINDOW_DAYS = 365;
const OBSERVATION_WINDOW_DAYS = 90;

/** Loads only the reports that `member` may read, since a rating would reveal the others. */
async function loadContext({ database, clock }, member) {
  const getWindowStart = (days) => moment.utc(clock.now()).subtract(days, 'days').toISOString();
  const [organization, incidentDescriptions, observationNotes, acceptedControls] =
    await Promise.all([
      findOrganization(database, member.orgId),
      selectIncidentDescriptions(database, member, getWindowStart(INCIDENT_WINDOW_DAYS)),
      selectAtRiskNotes(database, member, getWindowStart(OBSERVATION_WINDOW_DAYS)),
      selectAcceptedControls(database, member.orgId),
    ]);
  const { industry } = organization;
  return { industry, incidentDescriptions, observationNotes, acceptedControls };
}

const isConsistent = ({ isRecognized, likelihood, severity, explanation }) =>
  [likelihood, severity, explanation].every((value) => (value !== null) === isRecognized);

/** Checks what the schema can't: one result for each hazard, rated if and only if recognized. */
function assertComplete(assessment, hazards) {
  const resultsById = new Map(assessment.hazards.map((result) => [result.id, result]));
  const invalidHazard = hazards.find(
    ({ id }) => !resultsById.has(id) || !isConsistent(resultsById.get(id)),
  );
  if (invalidHazard) {
    const message = `The risk model's result for hazard "${invalidHazard.id}" is missing or incomplete`;
    throw new ApiError('model_invalid_output', message);
  }
}

export async function assessHazards(services, member, { jobTitle, hazards, steps }) {
  const input = { jobTitle, hazards, steps, ...(await loadContext(services, member)) };
  const assessment = await callRiskModel(
    () => services.riskModel.assessHazards(input),
    assessmentSchema,
  );
  assertComplete(assessment, hazards);
  return assessment;
}
