import { createHazardAssessor } from './assessment/createHazardAssessor.js';
import { createIncidentPredictor } from './probability/createIncidentPredictor.js';

let hazardAssessor;

/** The assessor is immutable and takes a moment to load, so a process shares one. */
function getHazardAssessor() {
  hazardAssessor ??= createHazardAssessor();
  return hazardAssessor;
}

/** Returns the trained implementation of the risk model's interface. */
export function createRiskModel() {
  const { assessHazards } = getHazardAssessor();
  const { predictIncident } = createIncidentPredictor();
  return { assessHazards, predictIncident };
}

/** @returns {{key: string, name: string}[]} Up to three hazard types of `text`, best match first. */
export const classifyHazard = (text) => getHazardAssessor().classifyHazard(text);
