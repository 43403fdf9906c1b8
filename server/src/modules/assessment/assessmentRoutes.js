import { assessmentRequestSchema, assessmentSchema } from './assessmentSchemas.js';
import { assessHazards } from './assessmentService.js';

const assessSchema = {
  summary: "Rates a JHA's hazards, and suggests controls and missing hazards",
  body: assessmentRequestSchema,
  response: { 200: assessmentSchema },
};

export async function assessmentRoutes(app) {
  app.post('/ai/assess', { schema: assessSchema }, (request) =>
    assessHazards(app.services, request.member, request.body),
  );
}
