import { CONSTRUCTION_STARTERS } from './construction.js';
import { INDUSTRIAL_STARTERS } from './industrial.js';
import { OUTDOOR_STARTERS } from './outdoor.js';
import { SERVICE_STARTERS } from './services.js';

/** The templates that every organization has from its first day. */
export const JHA_STARTERS = [
  ...CONSTRUCTION_STARTERS,
  ...INDUSTRIAL_STARTERS,
  ...OUTDOOR_STARTERS,
  ...SERVICE_STARTERS,
];
