import { writeFile } from 'node:fs/promises';
import { PRIOR_FILE, RATES_FILE } from '../../src/risk-model/probability/parameterFiles.js';
import { forecastMineQuarters } from './forecastMineQuarters.js';
import { computeLogLoss } from './metrics.js';
import { buildMineQuarters, readMines, TRAINING_YEARS } from './mineQuarters.js';
import { readInjuryRates } from './readInjuryRates.js';

const PRIOR_SHAPES = [0.75, 1, 1.5, 2];
const HALF_LIVES_MONTHS = [24, 36, 48, 72];
const MINING_RATES = [1.4, 1.6, 1.8, 2];

const writeJson = (file, value) => writeFile(file, `${JSON.stringify(value, null, 2)}\n`);

/**
 * Returns the candidate with the lowest log loss on `mineQuarters`. Only the back-test reads
 * `miningRate`: it stands in for BLS's rate, which was published after the test years.
 */
function fitPrior(mineQuarters) {
  const candidates = PRIOR_SHAPES.flatMap((priorShape) =>
    HALF_LIVES_MONTHS.flatMap((halfLifeMonths) =>
      MINING_RATES.map((miningRate) => ({ priorShape, halfLifeMonths, miningRate })),
    ),
  );
  const losses = candidates.map((prior) =>
    computeLogLoss(forecastMineQuarters(mineQuarters, prior)),
  );
  return candidates[losses.indexOf(Math.min(...losses))];
}

export async function trainProbability(dataDirectory) {
  await writeJson(RATES_FILE, await readInjuryRates(dataDirectory));
  const mineQuarters = buildMineQuarters(await readMines(dataDirectory), TRAINING_YEARS);
  const prior = fitPrior(mineQuarters);
  await writeJson(PRIOR_FILE, prior);
  console.log(`Incident probability: ${mineQuarters.length} mine-quarters`, prior);
}
