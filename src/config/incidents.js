import { INCIDENT_CAUSE_LABELS, INCIDENT_TYPE_LABELS } from '../../domain/labels';
import { createLabelStyles } from '../utils/createOptions';

export const INCIDENT_TYPE_STYLES = {
  injury: { label: INCIDENT_TYPE_LABELS.injury, icon: 'medkit', tone: 'danger' },
  near_miss: { label: INCIDENT_TYPE_LABELS.near_miss, icon: 'flash', tone: 'warning' },
  property: { label: INCIDENT_TYPE_LABELS.property, icon: 'construct', tone: 'high' },
  environmental: { label: INCIDENT_TYPE_LABELS.environmental, icon: 'leaf', tone: 'info' },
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

export const INCIDENT_CAUSE_STYLES = createLabelStyles(INCIDENT_CAUSE_LABELS);
