import { createHazardAssessor } from './assessment/createHazardAssessor.js';
import { createIncidentPredictor } from './probability/createIncidentPredictor.js';

let hazardAssessor;

/** The assessor is immutable and slow to load, so a process loads one, on first use. */
export function getHazardAssessor() {
  hazardAssessor ??= createHazardAssessor();
  return hazardAssessor;
}

/** Returns the trained implementation of the risk model's interface. */
export function createRiskModel() {
  const assessHazards = (input) => getHazardAssessor().assessHazards(input);
  const { predictIncident } = createIncidentPredictor();
  return { assessHazards, predictIncident };
}

/** @returns {{key: string, name: string} | null} The one hazard type that a title is about. */
export const findMainHazardType = (title) => getHazardAssessor().findMainHazardType(title);
