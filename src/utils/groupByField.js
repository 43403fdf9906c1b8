/** Returns a function that lists the `records` whose `field` has a given value, in constant time. */
export function groupByField(records, field) {
  const groups = new Map();
  for (const record of records) {
    if (!groups.has(record[field])) groups.set(record[field], []);
    groups.get(record[field]).push(record);
  }
  return (value) => groups.get(value) ?? [];
}
