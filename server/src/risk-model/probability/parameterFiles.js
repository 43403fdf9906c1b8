import { readFileSync } from 'node:fs';

export const RATES_FILE = new URL('parameters/injury-rates.json', import.meta.url);
export const PRIOR_FILE = new URL('parameters/history-prior.json', import.meta.url);

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

export const loadParameters = () => ({ rates: readJson(RATES_FILE), prior: readJson(PRIOR_FILE) });
