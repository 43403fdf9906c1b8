import { LIMITS } from '../../../../domain/limits.js';
import { getPushStatus } from '../../../../domain/sync/pushResults.js';
import { areScoresStale, refreshScores } from '../scores/scoreService.js';
import { pullChanges } from './pullService.js';
import { pushItems } from './pushService.js';
import { pullSchema, pushSchema } from './syncSchemas.js';

export async function syncRoutes(app) {
  const { services } = app;

  app.get('/sync', { schema: pullSchema }, async (request, reply) => {
    if (areScoresStale(request.syncCounter, services.clock.now())) {
      await refreshScores(services, request.member.orgId);
      // Reads the member and the counter again, so that the page includes the new snapshots.
      await app.authenticateRequest(request);
    }
    const { member, syncCounter, query } = request;
    reply.type('application/json');
    return pullChanges(services, member, syncCounter, query.since);
  });

  app.post(
    '/sync/push',
    { schema: pushSchema, bodyLimit: LIMITS.pushBytes },
    async (request, reply) => {
      const results = await pushItems(services, request.member, request.body.items);
      reply.code(getPushStatus(results));
      return { results };
    },
  );
}
