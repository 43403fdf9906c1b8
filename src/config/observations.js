import { OBSERVATION_CATEGORY_LABELS, OBSERVATION_KIND_LABELS } from '../../domain/labels';
import { createLabelStyles } from '../utils/createOptions';

export const OBSERVATION_KIND_STYLES = {
  safe: { label: OBSERVATION_KIND_LABELS.safe, icon: 'shield-checkmark', tone: 'success' },
  at_risk: { label: OBSERVATION_KIND_LABELS.at_risk, icon: 'warning', tone: 'warning' },
};

export const OBSERVATION_CATEGORY_STYLES = createLabelStyles(OBSERVATION_CATEGORY_LABELS);
