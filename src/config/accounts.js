import { INDUSTRIES } from '../../domain/industries';

/** The draft ID of a form that keeps one unfinished new record, such as an invite. */
export const NEW_RECORD_DRAFT_ID = 'new';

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
