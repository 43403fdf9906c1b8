import { addDays } from './dates.js';

export const RISK_BANDS = ['low', 'medium', 'high', 'critical'];
export const SCORE_WINDOW_DAYS = 30;
export const SCORE_WEIGHTS = {
  hazards: 2,
  incidents: 10,
  atRiskObservations: 3,
  safeObservations: -2,
};

export const computeRiskScore = ({ likelihood, severity }) => likelihood * severity;

/** Returns the band of a hazard's risk score, 1 to 25. */
export function getRiskBand(riskScore) {
  if (riskScore >= 17) return 'critical';
  if (riskScore >= 10) return 'high';
  if (riskScore >= 5) return 'medium';
  return 'low';
}

/** Returns the band of a site's score, 0 to 100. */
export function getSiteScoreBand(score) {
  if (score >= 75) return 'critical';
  if (score >= 50) return 'high';
  if (score >= 25) return 'medium';
  return 'low';
}

/** Returns the first site date whose incidents and observations count toward the score. */
export const getScoreWindowStart = (siteDate) => addDays(siteDate, 1 - SCORE_WINDOW_DAYS);

/** Returns the four signed, unrounded terms of the site score. */
export function computeSiteScoreTerms(inputs) {
  return {
    hazards:
      (SCORE_WEIGHTS.hazards * inputs.openHazardScoreSum) / Math.max(1, inputs.openHazardCount),
    incidents: SCORE_WEIGHTS.incidents * inputs.incidentCount,
    atRiskObservations: SCORE_WEIGHTS.atRiskObservations * inputs.atRiskObservationCount,
    safeObservations: SCORE_WEIGHTS.safeObservations * inputs.safeObservationCount,
  };
}

export function computeSiteScore(inputs) {
  const total = Object.values(computeSiteScoreTerms(inputs)).reduce((sum, term) => sum + term);
  return Math.min(100, Math.max(0, Math.round(total)));
}

export const hasScoreData = (inputs) => Object.values(inputs).some((count) => count > 0);
