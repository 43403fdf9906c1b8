import { areScoresStale, refreshScores } from '../scores/scoreService.js';
import { insightsQuerySchema, insightsSchema } from './insightSchemas.js';
import { getInsights } from './insightService.js';

const getInsightsSchema = {
  summary: "Measures the member's sites over a period, beside the period before",
  querystring: insightsQuerySchema,
  response: { 200: insightsSchema },
};

export async function insightRoutes(app) {
  const { services } = app;

  app.get('/insights', { schema: getInsightsSchema }, async ({ member, syncCounter, query }) => {
    if (areScoresStale(syncCounter, services.clock.now())) {
      await refreshScores(services, member.orgId);
    }
    return getInsights(services, member, query);
  });
}
