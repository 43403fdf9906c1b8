import { loadParameters } from '../../src/risk-model/probability/parameterFiles.js';
import { forecastMineQuarters } from './forecastMineQuarters.js';
import { computeAuc, computeBrierScore, computeMean } from './metrics.js';
import { buildMineQuarters, readMines, TEST_YEARS } from './mineQuarters.js';

function measureForecasts(mineQuarters, prior) {
  const forecasts = forecastMineQuarters(mineQuarters, prior);
  return {
    AUC: computeAuc(forecasts).toFixed(4),
    Brier: computeBrierScore(forecasts).toFixed(5),
    'mean prediction': computeMean(forecasts, ({ probability }) => probability).toFixed(4),
    observed: computeMean(forecasts, ({ isPositive }) => isPositive).toFixed(4),
  };
}

const removeHistory = (row) => ({ ...row, input: { ...row.input, history: [] } });

export async function evaluateProbability(dataDirectory) {
  const rows = buildMineQuarters(await readMines(dataDirectory), TEST_YEARS);
  const { rates, prior } = loadParameters();
  const blsPrior = { ...prior, miningRate: rates.industries.mining };

  console.log(`\nAny operator injury in ${rows.length} mine-quarters of ${TEST_YEARS.join('-')}`);
  console.table({
    'fitted on the training years': measureForecasts(rows, prior),
    'the same, without history': measureForecasts(rows.map(removeHistory), prior),
    "with BLS's 2024 mining rate": measureForecasts(rows, blsPrior),
  });
}
