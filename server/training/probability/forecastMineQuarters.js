import { createIncidentPredictor } from '../../src/risk-model/probability/createIncidentPredictor.js';

/** Runs `mineQuarters` through the predictor that serves the app. */
export function forecastMineQuarters(mineQuarters, parameters) {
  const { predictIncident } = createIncidentPredictor(parameters);
  return mineQuarters.map(({ input, injuryCount }) => ({
    probability: predictIncident(input).probability,
    isPositive: injuryCount > 0,
  }));
}
