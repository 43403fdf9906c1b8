// docs/model-card.md gives the source of each multiplier, and says which are assumptions.
const SHIFT_FACTORS = {
  evening: { name: 'Evening shift', multiplier: 1.18 },
  night: { name: 'Night shift', multiplier: 1.3 },
};

const WEATHER_FACTORS = {
  rain: { name: 'Rain', multiplier: 1.016 },
  wind: { name: 'High wind', multiplier: 1.05 },
  heat: { name: 'Heat', multiplier: 1.1 },
  cold: { name: 'Cold weather', multiplier: 1.04 },
};

const NEW_WORKER_MULTIPLIER = 3.5;
const MAX_SITE_SCORE_MULTIPLIER = 1.6;

function getSiteFactor({ siteScore, hasCriticalHazard }) {
  if (hasCriticalHazard) {
    const multiplier = MAX_SITE_SCORE_MULTIPLIER;
    return { key: 'critical_hazard', name: 'An open critical hazard', multiplier };
  }
  const multiplier = 1 + ((MAX_SITE_SCORE_MULTIPLIER - 1) * siteScore) / 100;
  return { key: 'site_score', name: 'This site’s risk score', multiplier };
}

/** One worker of the crew is new, and only that worker's rate is raised. */
const getNewWorkerFactor = (crewSize) => ({
  key: 'new_workers',
  name: 'New workers on the crew',
  multiplier: 1 + (NEW_WORKER_MULTIPLIER - 1) / crewSize,
});

/** @returns {{key: string, name: string, multiplier: number}[]} Largest first; none equals 1. */
export function listFactors({ job, ...site }, historyMultiplier) {
  const factors = [
    { key: 'history', name: 'This site’s injury record', multiplier: historyMultiplier },
    getSiteFactor(site),
    job?.hasNewWorkers && getNewWorkerFactor(job.crewSize),
    SHIFT_FACTORS[job?.shift] && { key: 'shift', ...SHIFT_FACTORS[job.shift] },
    WEATHER_FACTORS[job?.weather] && { key: 'weather', ...WEATHER_FACTORS[job.weather] },
  ];
  return factors
    .filter((factor) => factor && factor.multiplier !== 1)
    .sort((left, right) => right.multiplier - left.multiplier);
}
