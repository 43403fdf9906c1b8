import { getProbabilityBand } from '../../../../domain/prediction.js';
import { estimateCrewHours } from './exposure.js';
import {
  computeExpectedCount,
  computeInterval,
  computeProbability,
  estimateRelativeRate,
} from './gammaPoisson.js';
import { listFactors } from './listFactors.js';
import { loadParameters } from './parameterFiles.js';

/**
 * @typedef {object} PredictionInput
 * @property {string} industry
 * @property {number} siteScore 0 to 100.
 * @property {boolean} hasCriticalHazard
 * @property {number} siteHours The whole site's hours in the forecast period.
 * @property {import('./gammaPoisson.js').HistoryMonth[]} history
 * @property {{jobType, crewSize, weather, shift, hasNewWorkers}} [job] Limits the forecast to one crew.
 */

/** Returns the largest factor that can be changed, and the share of the probability it causes. */
function findBestChange(factors, expectedCount, shape) {
  const factor = factors.find(({ key }) => key !== 'history');
  if (!factor) return null;
  const probability = computeProbability(expectedCount, shape);
  const loweredProbability = computeProbability(expectedCount / factor.multiplier, shape);
  return { factorKey: factor.key, reduction: 1 - loweredProbability / probability };
}

export function createIncidentPredictor({ rates, prior } = loadParameters()) {
  /**
   * Returns the probability of at least one recordable injury in the forecast period.
   *
   * @param {PredictionInput} input
   */
  function predictIncident(input) {
    const { industry, history, siteHours, job } = input;
    const industryRate = rates.industries[industry];
    const baseRate = rates.jobTypes[job?.jobType] ?? industryRate;
    const hours = job ? estimateCrewHours(job.crewSize) : siteHours;
    const typicalCount = computeExpectedCount(baseRate, hours);

    const { shape, mean } = estimateRelativeRate(history, industryRate, prior);
    const factors = listFactors(input, mean);
    const ratio = factors.reduce((product, { multiplier }) => product * multiplier, 1);
    const expectedCount = typicalCount * ratio;

    return {
      probability: computeProbability(expectedCount, shape),
      factors: factors.map(({ key, name, multiplier }) => ({ key, name, weight: multiplier - 1 })),
      interval: computeInterval(expectedCount, shape),
      comparison: {
        baseRate,
        typicalProbability: computeProbability(typicalCount, prior.priorShape),
        ratio,
        band: getProbabilityBand(ratio),
      },
      bestChange: findBestChange(factors, expectedCount, shape),
    };
  }

  return { predictIncident };
}
