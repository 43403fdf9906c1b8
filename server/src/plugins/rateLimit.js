import fastifyRateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';

/**
 * Limits requests per replica. A crew often shares one address, so signed-in requests are counted
 * per session, by a route hook that follows authentication. Invalid tokens are limited in
 * authentication.js, and the limits that protect accounts are in modules/auth/accountLimits.js.
 */
export const rateLimit = fastifyPlugin(async (app) => {
  await app.register(fastifyRateLimit, {
    max: app.services.config.REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.session?.id ?? request.ip,
  });
});
