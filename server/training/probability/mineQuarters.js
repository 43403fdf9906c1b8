import { HISTORY_MONTHS } from '../../src/risk-model/probability/exposure.js';
import { MSHA_FORMAT, readTable } from '../readTable.js';

export const TRAINING_YEARS = [2017, 2018, 2019, 2020, 2021];
export const TEST_YEARS = [2022, 2023];

/** From a fatality to an injury with medical treatment only. */
const INJURY_DEGREE_CODES = ['01', '02', '03', '04', '05', '06'];

const getQuarterIndex = (row) => Number(row.CAL_YR) * 4 + Number(row.CAL_QTR) - 1;

/** @returns {Promise<Map<string, Map<number, {hours, injuryCount}>>>} By mine and quarter index. */
export async function readMines(dataDirectory) {
  const mines = new Map();
  for await (const row of readTable(dataDirectory, 'msha-quarterly-hours.txt.gz', MSHA_FORMAT)) {
    const hours = Number(row.HOURS_WORKED);
    if (!(hours > 0)) continue;
    if (!mines.has(row.MINE_ID)) mines.set(row.MINE_ID, new Map());
    const quarters = mines.get(row.MINE_ID);
    const quarterIndex = getQuarterIndex(row);
    const previousHours = quarters.get(quarterIndex)?.hours ?? 0;
    quarters.set(quarterIndex, { hours: previousHours + hours, injuryCount: 0 });
  }
  for await (const row of readTable(dataDirectory, 'msha-accidents.txt.gz', MSHA_FORMAT)) {
    if (row.CONTRACTOR_ID || !INJURY_DEGREE_CODES.includes(row.DEGREE_INJURY_CD)) continue;
    const quarter = mines.get(row.MINE_ID)?.get(getQuarterIndex(row));
    if (quarter) quarter.injuryCount += 1;
  }
  return mines;
}

/** Each earlier quarter is entered as its middle month. */
function buildHistory(quarters, quarterIndex) {
  const history = [];
  for (let offset = 1; offset <= HISTORY_MONTHS / 3; offset += 1) {
    const quarter = quarters.get(quarterIndex - offset);
    if (!quarter) continue;
    const { hours, injuryCount: recordableCount } = quarter;
    history.push({ monthsAgo: offset * 3 - 1, hours, isEntered: true, recordableCount });
  }
  return history;
}

/** Returns each mine-quarter of `years` that has hours: the model's input and the outcome. */
export function buildMineQuarters(mines, years) {
  return [...mines.values()].flatMap((quarters) =>
    [...quarters]
      .filter(([quarterIndex]) => years.includes(Math.floor(quarterIndex / 4)))
      .map(([quarterIndex, { hours, injuryCount }]) => ({
        input: {
          industry: 'mining',
          siteScore: 0,
          hasCriticalHazard: false,
          siteHours: hours,
          history: buildHistory(quarters, quarterIndex),
        },
        injuryCount,
      })),
  );
}
