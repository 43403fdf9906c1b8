import { groupBy } from '../../../../domain/groupBy.js';
import { findMainHazardType } from '../../risk-model/index.js';
import { selectAtRiskCategories, selectLatestHazardTitles } from './insightQueries.js';
import { sumField } from './rowTotals.js';

const MIN_RECURRENCE_COUNT = 2;
const MAX_THEMES_PER_KIND = 2;
const UNSPECIFIC_KEY = 'other';

const compareByCount = (left, right) =>
  right.count - left.count || left.key.localeCompare(right.key);

/** Groups `rows` by `field` into `{ key, count, rows }`, the most frequent first. */
const rankGroups = (rows, field) =>
  [...groupBy(rows, (row) => row[field])]
    .map(([key, groupRows]) => ({ key, count: sumField(groupRows, 'count'), rows: groupRows }))
    .sort(compareByCount);

function findThemes(kind, allRows, total) {
  return rankGroups(allRows, 'key')
    .filter(({ key, count }) => key !== UNSPECIFIC_KEY && count >= MIN_RECURRENCE_COUNT)
    .slice(0, MAX_THEMES_PER_KIND)
    .map(({ key, count, rows }) => {
      const [topSite] = rankGroups(rows, 'siteId');
      return {
        kind,
        key,
        name: rows[0].name ?? null,
        count,
        total,
        siteId: topSite.key,
        countAtSite: topSite.count,
      };
    });
}

/** Returns the at-risk categories and hazard types that recur, each with its most affected site. */
export async function loadThemes(scope) {
  const categoryRows = await selectAtRiskCategories(scope);
  const hazards = await selectLatestHazardTitles(scope);
  const typeRows = hazards.flatMap(({ siteId, title }) => {
    const type = findMainHazardType(title);
    return type ? { ...type, siteId, count: 1 } : [];
  });
  return [
    ...findThemes('category', categoryRows, sumField(categoryRows, 'count')),
    ...findThemes('hazard', typeRows, hazards.length),
  ].sort(compareByCount);
}
