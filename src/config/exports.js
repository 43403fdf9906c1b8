import { addDays } from '../../domain/dates';
import { getMonth } from '../../domain/osha/rates';

const IMPORTABLE_DESCRIPTION = 'An admin can edit this file and import it again.';

/** An entity without a `dateLabel` is exported whole. */
export const EXPORT_OPTIONS = [
  {
    value: 'jha',
    label: 'JHAs',
    description: 'With hazards, controls and signatures.',
    dateLabel: 'Job date',
  },
  {
    value: 'hazard',
    label: 'Hazards',
    description: 'With ratings, owners and control plans.',
    dateLabel: 'Reported',
  },
  {
    value: 'observation',
    label: 'Observations',
    description: 'Safe and at-risk, with notes.',
    dateLabel: 'Observed',
  },
  {
    value: 'incident',
    label: 'Incidents',
    description: 'With causes and investigation notes.',
    dateLabel: 'Occurred',
  },
  {
    value: 'inspection',
    label: 'Inspections',
    description: 'With each checklist’s answers.',
    dateLabel: 'Inspected',
  },
  {
    value: 'controlAction',
    label: 'Actions',
    description: 'From hazards and incidents.',
    dateLabel: 'Created',
  },
  {
    value: 'safetyTask',
    label: 'Tasks',
    description: 'Done, pending and overdue, with checklist answers.',
    dateLabel: 'Due',
  },
  {
    value: 'injuryCase',
    label: 'Injury cases',
    description: 'The OSHA log’s columns, for first aid too. A privacy case has no name.',
    dateLabel: 'Date of injury',
    needsOsha: true,
  },
  {
    value: 'siteHours',
    label: 'Hours worked',
    description: 'A row for each site and month.',
    dateLabel: 'Month starting',
    needsOsha: true,
  },
  { value: 'equipment', label: 'Equipment', description: IMPORTABLE_DESCRIPTION },
  { value: 'member', label: 'Members', description: IMPORTABLE_DESCRIPTION },
  { value: 'site', label: 'Sites', description: IMPORTABLE_DESCRIPTION },
];

const getYearStart = (date) => `${date.slice(0, 4)}-01-01`;

function getPreviousRange(today, getStart) {
  const to = addDays(getStart(today), -1);
  return { from: getStart(to), to };
}

/** `getRange(today, customRange)` returns the site dates `{ from, to }`, null for no bound. */
export const EXPORT_PERIODS = {
  all: { label: 'Any time', getRange: () => ({ from: null, to: null }) },
  lastMonth: { label: 'Last month', getRange: (today) => getPreviousRange(today, getMonth) },
  thisYear: {
    label: 'This year',
    getRange: (today) => ({ from: getYearStart(today), to: `${today.slice(0, 4)}-12-31` }),
  },
  lastYear: { label: 'Last year', getRange: (today) => getPreviousRange(today, getYearStart) },
  custom: { label: 'Choose dates', getRange: (_today, customRange) => customRange },
};
