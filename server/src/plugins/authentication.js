import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../../../domain/errors.js';
import { hasPermission } from '../../../domain/permissions.js';
import { createTokenAuthenticator } from '../modules/auth/sessionService.js';

const BEARER_PATTERN = /^Bearer (\S+)$/;

/**
 * Every route needs an active member unless its `config.access` is `user` (signed in, perhaps with
 * no organization yet) or `public`. `config.permission` names a permission the member must have.
 */
export const authentication = fastifyPlugin(async (app) => {
  const authenticateToken = createTokenAuthenticator(app.services.database);
  app.decorateRequest('session', null);
  app.decorateRequest('member', null);
  app.decorateRequest('syncCounter', null);

  async function authenticateRequest(request) {
    const { access = 'member', permission } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('invalid_token', 'The Authorization header has no bearer token');
    const { session, member, syncCounter } = await authenticateToken(token);
    Object.assign(request, { session, member, syncCounter });
    if (access === 'user') return;

    if (!member) {
      throw new ApiError('membership_required', `User ${session.userId} has no organization`);
    }
    if (permission && !hasPermission(member, permission)) {
      throw new ApiError('forbidden', `Role ${member.role} lacks permission ${permission}`);
    }
  }

  app.decorate('authenticateRequest', authenticateRequest);
  app.addHook('onRequest', authenticateRequest);
});
