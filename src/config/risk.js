export const RISK_BAND_STYLES = {
  critical: { label: 'Critical', icon: 'alert-circle', tone: 'critical' },
  high: { label: 'High', icon: 'warning', tone: 'high' },
  medium: { label: 'Medium', icon: 'remove-circle', tone: 'medium' },
  low: { label: 'Low', icon: 'ellipse-outline', tone: 'low' },
};

export const RATING_SCALES = {
  likelihood: {
    label: 'Likelihood',
    words: { 1: 'rare', 2: 'unlikely', 3: 'possible', 4: 'likely', 5: 'almost certain' },
  },
  severity: {
    label: 'Severity',
    words: {
      1: 'first aid',
      2: 'medical treatment',
      3: 'time off work',
      4: 'permanent harm',
      5: 'fatal',
    },
  },
};

export const RATING_VALUES = [1, 2, 3, 4, 5];

/** For example, `formatRating('likelihood', 4)` is "Likelihood 4, likely". */
export function formatRating(scaleName, value) {
  const { label, words } = RATING_SCALES[scaleName];
  return `${label} ${value}, ${words[value]}`;
}
