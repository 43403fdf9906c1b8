/** Turns `{ value: { label, icon, tone } }` into the options of a field or a filter. */
export const createOptions = (stylesByValue) =>
  Object.entries(stylesByValue).map(([value, style]) => ({ value, ...style }));

/** Returns "All", then one chip for each value of `field`, with the number of `records` in each. */
export function createCountOptions(stylesByValue, records, field) {
  const countRecords = (value) => records.filter((record) => record[field] === value).length;
  return [
    { value: null, label: `All ${records.length}` },
    ...createOptions(stylesByValue).map(({ value, label }) => ({
      value,
      label: `${label} ${countRecords(value)}`,
    })),
  ];
}

/** Turns `{ value: label }` into `{ value: { label } }`. */
export const createLabelStyles = (labelsByValue) =>
  Object.fromEntries(Object.entries(labelsByValue).map(([value, label]) => [value, { label }]));
