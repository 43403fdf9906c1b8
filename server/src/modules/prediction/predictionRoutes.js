import { predictionRequestSchema, predictionSchema } from './predictionSchemas.js';
import { predictIncident } from './predictionService.js';

const predictSchema = {
  summary: "Predicts the chance of a recordable injury in 30 days of a crew's work",
  body: predictionRequestSchema,
  response: { 200: predictionSchema },
};

export async function predictionRoutes(app) {
  app.post('/ai/predict', { schema: predictSchema }, (request) =>
    predictIncident(app.services, request.member, request.body),
  );
}
