/**
 * A group is `{ title, persona, rows }`, and a row `[picture name, route name, ...steps]`. The
 * steps start at the persona's first screen and end on that route.
 */
const SCREEN_GROUPS = [
  ...require('./fieldWork'),
  ...require('./management'),
  ...require('./session'),
  ...require('./states'),
];

module.exports = { SCREEN_GROUPS };
