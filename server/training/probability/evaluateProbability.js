import { loadParameters } from '../../src/risk-model/probability/parameterFiles.js';
import { forecastMineQuarters } from './forecastMineQuarters.js';
import { computeAuc, computeBrierScore, computeMean } from './metrics.js';
import {
  buildMineQuarters,
  measureRates,
  readMines,
  TEST_YEARS,
  TRAINING_YEARS,
} from './mineQuarters.js';

function measureForecasts(mineQuarters, parameters) {
  const forecasts = forecastMineQuarters(mineQuarters, parameters);
  return {
    AUC: computeAuc(forecasts).toFixed(4),
    Brier: computeBrierScore(forecasts).toFixed(5),
    'mean prediction': computeMean(forecasts, ({ probability }) => probability).toFixed(4),
    observed: computeMean(forecasts, ({ isPositive }) => isPositive).toFixed(4),
  };
}

const removeHistory = (row) => ({ ...row, input: { ...row.input, history: [] } });

export async function evaluateProbability(dataDirectory) {
  const mines = await readMines(dataDirectory);
  const testRows = buildMineQuarters(mines, TEST_YEARS);
  const shipped = loadParameters();
  // BLS's rate was published after the test years, so the back-test proper must not use it.
  const fitted = { ...shipped, rates: measureRates(buildMineQuarters(mines, TRAINING_YEARS)) };

  const baseRate = fitted.rates.industries.mining.toFixed(2);
  console.log(`Any operator injury in ${testRows.length} mine-quarters of ${TEST_YEARS.join('-')}`);
  console.table({
    [`training years' base rate (${baseRate})`]: measureForecasts(testRows, fitted),
    'the same, without history': measureForecasts(testRows.map(removeHistory), fitted),
    "BLS's base rate, as shipped": measureForecasts(testRows, shipped),
  });
}
