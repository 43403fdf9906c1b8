export const INDUSTRIES = [
  'construction',
  'manufacturing',
  'warehousing',
  'utilities',
  'agriculture',
  'health_care',
  'food_service',
  'retail',
  'offices',
  'mining',
  'transportation',
  'other',
];
