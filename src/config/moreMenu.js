/**
 * The sections of the More tab. An item is `{ title, subtitle?, icon, route, permission? }`, where
 * `permission` is a key of the table in domain/permissions.js. An empty section is not shown.
 */
export const MORE_SECTIONS = [
  {
    title: 'Analysis',
    items: [],
  },

  {
    title: 'Organization',
    items: [],
  },

  {
    title: 'Account',
    items: [],
  },
];
