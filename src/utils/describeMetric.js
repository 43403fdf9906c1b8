import { formatCount } from './formatCount';

/** `scale` converts to the displayed unit, and `decimalCount` is the precision shown. */
const UNITS = {
  share: { scale: 100, decimalCount: 0, suffix: '%', changeNoun: 'point' },
  days: { scale: 1, decimalCount: 1, suffix: '', changeNoun: 'day' },
  count: { scale: 1, decimalCount: 0, suffix: '' },
};

function describeChange(change, { unit, isLowerBetter = false }) {
  if (change === 0) return { label: 'No change', tone: 'neutral' };
  const { changeNoun } = UNITS[unit];
  const amount = changeNoun ? formatCount(Math.abs(change), changeNoun) : Math.abs(change);
  const isImprovement = isLowerBetter ? change < 0 : change > 0;
  return {
    label: `${change > 0 ? '+' : '−'}${amount}`,
    tone: isImprovement ? 'success' : 'danger',
  };
}

/** Returns the props of a MetricTile for an entry of INSIGHT_METRICS. */
export function describeMetric(metric, { value, previousValue }) {
  const { label, unit, emptyText } = metric;
  if (value === null) return { label, value: '–', caption: emptyText };
  const { scale, decimalCount, suffix } = UNITS[unit];
  const roundNumber = (number) => Number(number.toFixed(decimalCount));
  const tile = { label, value: `${roundNumber(value * scale)}${suffix}` };
  if (previousValue === null) return { ...tile, caption: 'No earlier figure' };
  const change = roundNumber(roundNumber(value * scale) - roundNumber(previousValue * scale));
  return { ...tile, badge: describeChange(change, metric) };
}
