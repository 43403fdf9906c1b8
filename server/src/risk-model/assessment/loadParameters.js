import { readFileSync } from 'node:fs';

export const WEIGHT_TABLE_URL = new URL('parameters/classifier-weights.tsv', import.meta.url);
export const TYPE_STATISTICS_URL = new URL('parameters/type-statistics.json', import.meta.url);

/** Reads what `npm run train` wrote. */
export function loadParameters() {
  return {
    weightTable: readFileSync(WEIGHT_TABLE_URL, 'utf8').trimEnd(),
    statisticsByType: JSON.parse(readFileSync(TYPE_STATISTICS_URL, 'utf8')),
  };
}
