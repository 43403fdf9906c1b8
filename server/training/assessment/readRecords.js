import { getIndustry } from '../getIndustry.js';
import { MSHA_FORMAT, readTable } from '../readTable.js';

/**
 * @typedef {object} InjuryRecord
 * @property {string} text What happened.
 * @property {string|null} event The two-digit OIICS 2.01 event code, where the publisher gives one.
 * @property {string|null} industry
 * @property {number|null} severity The outcome, from 1 (first aid) to 5 (fatal).
 */

/** MSHA's degree codes. Those left out are accidents with no injury, natural causes and non-employees. */
const SEVERITY_BY_DEGREE = { '01': 5, '02': 4, '03': 3, '04': 3, '05': 2, '06': 2, '07': 2, 10: 1 };

/** A one-digit division padded with 0, and 99, stand for an unspecified event. */
const parseEvent = (code) => (/^[1-7][1-8]/.test(code) ? code.slice(0, 2) : null);

async function collectRows(rows, toRecord) {
  const records = [];
  for await (const row of rows) records.push(toRecord(row));
  return records;
}

export const readSevereInjuries = (dataDirectory) =>
  collectRows(readTable(dataDirectory, 'osha-severe-injuries.csv.gz'), (row) => ({
    text: row['Final Narrative'],
    sourceTitle: row.SourceTitle,
    year: Number(row.EventDate.slice(-4)),
    publishedEvent: row.Event.slice(0, 2),
    event: parseEvent(row.Event),
    industry: getIndustry(row['Primary NAICS']),
    severity: Number(row.Amputation) > 0 || Number(row['Loss of Eye']) > 0 ? 4 : 3,
  }));

export const readEmergencyVisits = (dataDirectory) =>
  collectRows(readTable(dataDirectory, 'niosh-narratives.csv.gz'), (row) => ({
    text: row.text,
    publishedEvent: row.event,
    event: parseEvent(row.event),
    industry: null,
    severity: null,
  }));

function getInvestigationSeverity({ title, narrative }) {
  const text = `${title} ${narrative}`;
  if (/\b(killed|dies|died|death|dead|fatal\w*|electrocuted|drown(s|ed))\b/i.test(text)) return 5;
  return /amputat|paraly[sz]/i.test(text) ? 4 : 3;
}

export const readInvestigations = (dataDirectory) =>
  collectRows(readTable(dataDirectory, 'osha-investigations.csv.gz'), (row) => ({
    text: `${row.title}. ${row.narrative}`,
    event: null,
    industry: getIndustry(row.naics),
    severity: getInvestigationSeverity(row),
  }));

export async function readMineInjuries(dataDirectory) {
  const rows = readTable(dataDirectory, 'msha-accidents.txt.gz', MSHA_FORMAT);
  const records = await collectRows(rows, (row) => ({
    text: row.NARRATIVE,
    event: null,
    industry: 'mining',
    severity: SEVERITY_BY_DEGREE[row.DEGREE_INJURY_CD],
  }));
  return records.filter(({ severity }) => severity);
}

/** Recordable cases of every severity. They have no narrative, but show how often each event occurs. */
export async function readRecordableCases(dataDirectory) {
  const cases = await collectRows(readTable(dataDirectory, 'osha-case-outcomes.csv.gz'), (row) => ({
    event: parseEvent(row.event),
    industry: getIndustry(row.naics6),
  }));
  return cases.filter(({ event }) => event);
}
