import { deriveId } from './ids.js';
import { GENERAL_CATEGORY, STARTER_CHECKLISTS } from './starterChecklists.js';

/** "Aerial lift", "AERIAL LIFT" and "aerial_lift" are one category. */
export const getCategoryKey = (category) =>
  category
    .trim()
    .toLowerCase()
    .replace(/[\s_-]+/g, ' ');

/** Two admins who write a checklist for the same category write the same record. */
export const getChecklistTemplateId = (orgId, category) =>
  deriveId(orgId, `checklist:${getCategoryKey(category)}`);

const STARTERS = Object.entries(STARTER_CHECKLISTS).map(([category, items]) => ({
  category,
  items,
}));

/** Returns a map from category key to `{ category, items, id? }`; `templates` replace starters. */
export const indexChecklists = (templates) =>
  new Map([...STARTERS, ...templates].map((entry) => [getCategoryKey(entry.category), entry]));

/** Returns the checklist for `category`, or the general one if the category has none. */
export const getChecklist = (checklists, category) =>
  checklists.get(getCategoryKey(category)) ?? checklists.get(getCategoryKey(GENERAL_CATEGORY));
