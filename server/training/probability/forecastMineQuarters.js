import { createIncidentPredictor } from '../../src/risk-model/probability/createIncidentPredictor.js';

/** Runs `mineQuarters` through the predictor that serves the app. */
export function forecastMineQuarters(mineQuarters, { miningRate, ...prior }) {
  const rates = { industries: { mining: miningRate }, jobTypes: {} };
  const { predictIncident } = createIncidentPredictor({ rates, prior });
  return mineQuarters.map(({ input, injuryCount }) => ({
    probability: predictIncident(input).probability,
    isPositive: injuryCount > 0,
  }));
}
