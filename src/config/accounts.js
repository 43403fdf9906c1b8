import { INDUSTRIES } from '../../domain/industries';
import { ROLES } from '../../domain/permissions';

export const ROLE_DISPLAY = {
  worker: {
    label: 'Worker',
    description: 'Writes JHAs, reports and inspects, and completes their own tasks.',
  },
  supervisor: {
    label: 'Supervisor',
    description: 'Also schedules tasks, reviews JHAs and investigates incidents.',
  },
  admin: {
    label: 'Admin',
    description: 'Also manages members, sites and equipment, and sees every site.',
  },
};

export const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_DISPLAY[role].label }));

const INDUSTRY_LABELS = {
  construction: 'Construction',
  manufacturing: 'Manufacturing',
  warehousing: 'Warehousing',
  utilities: 'Utilities',
  agriculture: 'Agriculture',
  health_care: 'Health care',
  food_service: 'Food service',
  retail: 'Retail',
  offices: 'Offices',
  mining: 'Mining, oil and gas',
  transportation: 'Transportation',
  other: 'Other',
};

export const INDUSTRY_OPTIONS = INDUSTRIES.map((industry) => ({
  value: industry,
  label: INDUSTRY_LABELS[industry],
}));
