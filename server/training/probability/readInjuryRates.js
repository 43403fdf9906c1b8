import { JOB_TYPE_NAICS_CODES } from '../../../domain/prediction.js';
import { readTable } from '../readTable.js';

const INDUSTRY_NAICS_CODES = {
  construction: '23',
  manufacturing: '31-33',
  warehousing: '493',
  utilities: '22',
  agriculture: '11',
  health_care: '62',
  food_service: '722',
  retail: '44-45',
  offices: '54',
  mining: '212',
  transportation: '48-49',
  // Rows without a code are found by their title.
  other: 'Private industry',
};

/** Returns BLS's recordable cases per 100 full-time workers, by industry and by job type. */
export async function readInjuryRates(dataDirectory) {
  const ratesByCode = new Map();
  for await (const row of readTable(dataDirectory, 'bls-industry-rates-2024.csv.gz')) {
    if (row.ownership === 'private') ratesByCode.set(row.naics || row.industry, Number(row.trc));
  }
  function getRate(code) {
    const rate = ratesByCode.get(code);
    if (!rate) throw new Error(`The BLS table has no private-industry rate for "${code}"`);
    return rate;
  }
  const mapToRates = (codes) =>
    Object.fromEntries(Object.entries(codes).map(([key, code]) => [key, getRate(code)]));
  return {
    industries: mapToRates(INDUSTRY_NAICS_CODES),
    jobTypes: mapToRates(JOB_TYPE_NAICS_CODES),
  };
}
