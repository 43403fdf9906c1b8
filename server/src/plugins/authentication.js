import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../../../domain/errors.js';
import { hasPermission } from '../../../domain/permissions.js';
import { createTokenAuthenticator, hashToken } from '../modules/auth/sessionService.js';

const BEARER_PATTERN = /^Bearer (\S+)$/;

/**
 * Limits each address's invalid tokens, since each costs a query. A token that this replica has
 * accepted is exempt, so that one faulty client cannot lock out a crew that shares its address.
 */
function createLimitedAuthenticator(app) {
  const authenticateToken = createTokenAuthenticator(app.services.database);
  const countLookup = app.createRateLimit({ keyGenerator: (request) => request.ip });
  const acceptedTokenHashes = new Set();

  return async (request, tokenHash) => {
    const isCounted = !acceptedTokenHashes.has(tokenHash);
    if (isCounted && (await countLookup(request)).isExceeded) {
      throw new ApiError('rate_limited', `Address ${request.ip} sent too many invalid tokens`);
    }
    try {
      const identity = await authenticateToken(tokenHash);
      acceptedTokenHashes.add(tokenHash);
      if (isCounted) await countLookup(request, { refund: true });
      return identity;
    } catch (error) {
      if (error instanceof ApiError) acceptedTokenHashes.delete(tokenHash);
      throw error;
    }
  };
}

/**
 * Every route needs an active member unless its `config.access` is `user` (signed in, perhaps with
 * no organization yet) or `public`. `config.permission` names a permission the member must have.
 */
export const authentication = fastifyPlugin(async (app) => {
  const authenticateToken = createLimitedAuthenticator(app);
  app.decorateRequest('session', null);
  app.decorateRequest('member', null);
  app.decorateRequest('syncCounter', null);

  async function authenticateRequest(request) {
    const { access = 'member', permission } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('invalid_token', 'The Authorization header has no bearer token');
    const { session, member, syncCounter } = await authenticateToken(request, hashToken(token));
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
