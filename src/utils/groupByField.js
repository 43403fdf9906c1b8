import { groupBy } from '../../domain/groupBy';

/** Returns a function that lists the `records` whose `field` has a given value, in constant time. */
export function groupByField(records, field) {
  const groups = groupBy(records, (record) => record[field]);
  return (value) => groups.get(value) ?? [];
}
