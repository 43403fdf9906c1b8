export const INCIDENT_TYPE_STYLES = {
  injury: { label: 'Injury', icon: 'medkit', tone: 'danger' },
  near_miss: { label: 'Near miss', icon: 'flash', tone: 'warning' },
  property: { label: 'Property damage', icon: 'construct', tone: 'high' },
  environmental: { label: 'Environmental', icon: 'leaf', tone: 'info' },
};

export const INCIDENT_STATUS_STYLES = {
  open: { label: 'Open', icon: 'ellipse-outline', tone: 'info' },
  investigating: { label: 'Investigating', icon: 'search', tone: 'warning' },
  closed: { label: 'Closed', icon: 'checkmark-circle', tone: 'neutral' },
};

export const SEVERE_OUTCOME_LABELS = {
  fatality: 'Someone died',
  hospitalization: 'Someone was admitted to hospital',
  amputation: 'Someone lost a body part',
  eye_loss: 'Someone lost an eye',
};

export const INCIDENT_CAUSE_STYLES = {
  equipment: { label: 'Equipment fault' },
  procedure: { label: 'Procedure missing or unclear' },
  training: { label: 'Training' },
  ppe: { label: 'PPE' },
  housekeeping: { label: 'Housekeeping' },
  communication: { label: 'Communication' },
  supervision: { label: 'Planning or supervision' },
  workload: { label: 'Fatigue or time pressure' },
  environment: { label: 'Weather or site conditions' },
  other: { label: 'Other' },
};
