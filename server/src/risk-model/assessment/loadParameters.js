import { readFileSync } from 'node:fs';

export const WEIGHT_TABLE_URL = new URL('parameters/classifier-weights.tsv', import.meta.url);
export const STEM_COUNTS_URL = new URL('parameters/stem-counts.tsv', import.meta.url);
export const TYPE_STATISTICS_URL = new URL('parameters/type-statistics.json', import.meta.url);

/** @returns {Map<string, string>} The second column of a two-column table, by its first. */
function readKeyedTable(url) {
  const lines = readFileSync(url, 'utf8').trimEnd().split('\n');
  return new Map(lines.map((line) => line.split('\t')));
}

/** Reads what `npm run train` wrote. */
export function loadParameters() {
  return {
    weightListsByFeature: readKeyedTable(WEIGHT_TABLE_URL),
    countsByStem: readKeyedTable(STEM_COUNTS_URL),
    statisticsByType: JSON.parse(readFileSync(TYPE_STATISTICS_URL, 'utf8')),
  };
}
