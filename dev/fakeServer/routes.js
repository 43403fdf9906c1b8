import { accountRoutes } from './accountRoutes.js';
import { deviceRoutes } from './deviceRoutes.js';
import { historyRoutes } from './historyRoutes.js';
import { mediaRoutes } from './mediaRoutes.js';
import { profileRoutes } from './profileRoutes.js';
import { syncRoutes } from './syncRoutes.js';

/**
 * Routes by "METHOD /path", where `:name` matches one segment. `access` is `member` (the default),
 * `user` or `public`. `handle(request, server)` returns the body or throws an ApiError; `request`
 * is `{ member, email, token, body, query, params, reply }`.
 */
export const ROUTES = {
  'GET /health': { access: 'public', handle: () => ({ status: 'ok' }) },
  ...accountRoutes,
  ...profileRoutes,
  ...mediaRoutes,
  ...deviceRoutes,
  ...syncRoutes,
  ...historyRoutes,
};
