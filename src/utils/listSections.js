/** Builds the `items` of a `ListScreen` that has section headers. */

/** Returns `items` below their header, or nothing if there are none. */
export const createSection = (sectionTitle, items) =>
  items.length > 0 ? [{ sectionTitle }, ...items] : [];

/** Puts a header before each run of `items` that has the same title. */
export const addSectionHeaders = (items, getSectionTitle) =>
  items.flatMap((item, index) => {
    const sectionTitle = getSectionTitle(item);
    const isFirst = index === 0 || getSectionTitle(items[index - 1]) !== sectionTitle;
    return isFirst ? [{ sectionTitle }, item] : item;
  });
