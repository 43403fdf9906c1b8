import { writeFile } from 'node:fs/promises';
import { PRIOR_FILE, RATES_FILE } from '../../src/risk-model/probability/parameterFiles.js';
import { forecastMineQuarters } from './forecastMineQuarters.js';
import { computeLogLoss } from './metrics.js';
import { buildMineQuarters, measureRates, readMines, TRAINING_YEARS } from './mineQuarters.js';
import { readInjuryRates } from './readInjuryRates.js';

const PRIOR_SHAPES = [1, 1.5, 2, 2.5, 3, 4];
const HALF_LIVES_MONTHS = [12, 18, 24, 36, 48];

const writeJson = (file, value) => writeFile(file, `${JSON.stringify(value, null, 2)}\n`);

/** Returns the prior with the lowest log loss on `mineQuarters`. */
function fitPrior(mineQuarters) {
  const rates = measureRates(mineQuarters);
  const candidates = PRIOR_SHAPES.flatMap((priorShape) =>
    HALF_LIVES_MONTHS.map((halfLifeMonths) => {
      const prior = { priorShape, halfLifeMonths };
      return { prior, loss: computeLogLoss(forecastMineQuarters(mineQuarters, { rates, prior })) };
    }),
  );
  return candidates.sort((left, right) => left.loss - right.loss)[0].prior;
}

export async function trainProbability(dataDirectory) {
  await writeJson(RATES_FILE, await readInjuryRates(dataDirectory));
  const mineQuarters = buildMineQuarters(await readMines(dataDirectory), TRAINING_YEARS);
  const prior = fitPrior(mineQuarters);
  await writeJson(PRIOR_FILE, prior);
  console.log(`Incident probability: ${mineQuarters.length} mine-quarters`, prior);
}
