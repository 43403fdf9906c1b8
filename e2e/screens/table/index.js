/**
 * A group is `{ title, persona, rows }`, and a row `[picture name, route name, ...steps]`. The
 * steps start at the persona's first screen and end on that route.
 */
const SCREEN_GROUPS = [
  ...require('./accounts'),
  ...require('./analysis'),
  ...require('./crash'),
  ...require('./equipment'),
  ...require('./jhas'),
  ...require('./recordkeeping'),
  ...require('./reports'),
  ...require('./sync'),
  ...require('./tasks'),
];

module.exports = { SCREEN_GROUPS };
