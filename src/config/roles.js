import { ROLES } from '../../domain/permissions';

export const ROLE_LABELS = { worker: 'Worker', supervisor: 'Supervisor', admin: 'Admin' };

export const ROLE_DESCRIPTIONS = {
  worker: 'Does JHAs, reports, inspections and tasks.',
  supervisor: 'Schedules tasks, reviews JHAs and investigates incidents.',
  admin: 'Sees every site, and manages members, sites and equipment.',
};

export const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));
