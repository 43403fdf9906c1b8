import { hasPermission } from './permissions.js';

/** A date range applies to `dateField`. Without a `permission`, every member may export. */
export const EXPORTS = {
  jha: { fileName: 'jhas', dateField: 'date' },
  hazard: { fileName: 'hazards', dateField: 'createdAt' },
  observation: { fileName: 'observations', dateField: 'createdAt' },
  incident: { fileName: 'incidents', dateField: 'occurredAt' },
  inspection: { fileName: 'inspections', dateField: 'createdAt' },
  controlAction: { fileName: 'actions', dateField: 'createdAt' },
  safetyTask: { fileName: 'tasks', dateField: 'dueDate' },
  injuryCase: {
    fileName: 'injury-cases',
    dateField: 'injuryDate',
    permission: 'manageInjuryCases',
  },
  siteHours: { fileName: 'hours-worked', dateField: 'month', permission: 'manageInjuryCases' },
  equipment: { fileName: 'equipment', dateField: 'createdAt' },
  member: { fileName: 'members', dateField: 'createdAt', permission: 'manageMembers' },
  site: { fileName: 'sites', dateField: 'createdAt', permission: 'manageSites' },
};

export function canExport(member, entity) {
  const { permission } = EXPORTS[entity];
  return !permission || hasPermission(member, permission);
}

/** For example, "midrail-hazards-from-2027-01-01-to-2027-01-31.csv". */
export function getExportFileName(entity, { from, to }) {
  const parts = ['midrail', EXPORTS[entity].fileName, from && `from-${from}`, to && `to-${to}`];
  return `${parts.filter(Boolean).join('-')}.csv`;
}
