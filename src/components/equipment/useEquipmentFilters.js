import { useMemo, useState } from 'react';
import { useSiteFilter } from '../../hooks/useSiteFilter';

/** Returns the site and category filters for `ListScreen`, and the `entries` that pass them. */
export function useEquipmentFilters(entries) {
  const { siteId, isSiteShown, siteFilters } = useSiteFilter();
  const [category, setCategory] = useState(null);

  const categoryOptions = useMemo(() => {
    const names = [...new Set(entries.map(({ equipment }) => equipment.category))].sort();
    return [
      { value: null, label: 'Any category' },
      ...names.map((name) => ({ value: name, label: name })),
    ];
  }, [entries]);

  const filteredEntries = useMemo(
    () =>
      entries.filter(
        ({ equipment }) =>
          (!siteId || equipment.siteId === siteId) &&
          (!category || equipment.category === category),
      ),
    [entries, siteId, category],
  );

  const categoryFilter = {
    label: 'Category',
    options: categoryOptions,
    value: category,
    onChange: setCategory,
  };
  return { filters: [...siteFilters, categoryFilter], filteredEntries, isSiteShown };
}
