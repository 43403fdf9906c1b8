/** The words for stored values, where the app's screens and the server's exports both need them. */

export const OBSERVATION_KIND_LABELS = { safe: 'Safe', at_risk: 'At-risk' };

export const OBSERVATION_CATEGORY_LABELS = {
  housekeeping: 'Housekeeping',
  ppe: 'PPE',
  working_at_height: 'Working at height',
  lifting: 'Lifting',
  electrical: 'Electrical',
  vehicles: 'Vehicles',
  tools_and_machinery: 'Tools and machinery',
  chemicals: 'Chemicals',
  fire: 'Fire',
  procedures: 'Procedures',
  other: 'Other',
};

export const INCIDENT_TYPE_LABELS = {
  injury: 'Injury',
  near_miss: 'Near miss',
  property: 'Property damage',
  environmental: 'Environmental',
};

export const INCIDENT_CAUSE_LABELS = {
  equipment: 'Equipment fault',
  procedure: 'Procedure missing or unclear',
  training: 'Training',
  ppe: 'PPE',
  housekeeping: 'Housekeeping',
  communication: 'Communication',
  supervision: 'Planning or supervision',
  workload: 'Fatigue or time pressure',
  environment: 'Weather or site conditions',
  other: 'Other',
};

export const INSPECTION_KIND_LABELS = { periodic: 'Periodic inspection', pre_use: 'Pre-use check' };
