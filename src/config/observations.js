export const OBSERVATION_KIND_STYLES = {
  safe: { label: 'Safe', icon: 'shield-checkmark', tone: 'success' },
  at_risk: { label: 'At-risk', icon: 'warning', tone: 'warning' },
};

export const OBSERVATION_CATEGORY_STYLES = {
  housekeeping: { label: 'Housekeeping' },
  ppe: { label: 'PPE' },
  working_at_height: { label: 'Working at height' },
  lifting: { label: 'Lifting' },
  electrical: { label: 'Electrical' },
  vehicles: { label: 'Vehicles' },
  tools_and_machinery: { label: 'Tools and machinery' },
  chemicals: { label: 'Chemicals' },
  fire: { label: 'Fire' },
  procedures: { label: 'Procedures' },
  other: { label: 'Other' },
};
