import { INDUSTRIES } from '../../domain/industries';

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
