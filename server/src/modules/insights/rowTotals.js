export const sumField = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

/** Returns null when there is nothing to measure, which is not the same as zero. */
export function computeRatio(rows) {
  const total = sumField(rows, 'total');
  return total > 0 ? sumField(rows, 'count') / total : null;
}

export const filterByPeriod = (rows, isCurrent) =>
  rows.filter((row) => row.isCurrent === isCurrent);
