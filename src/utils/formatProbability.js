/** The digits of a percentage. A chance never reads as 0 or 100, since neither can be promised. */
export function formatPercentDigits(probability) {
  const percentage = probability * 100;
  if (percentage < 0.05) return '<0.1';
  if (percentage >= 99.5) return '>99';
  return String(Number(percentage.toFixed(percentage < 1 ? 1 : 0)));
}

export const formatProbability = (probability) => `${formatPercentDigits(probability)}%`;

/** "3–7", or one number when both ends round alike. */
export const formatIntervalDigits = ({ low, high }) =>
  [...new Set([low, high].map(formatPercentDigits))].join('–');
