import { Type } from '@sinclair/typebox';
import { getPushStatus } from '../../../../domain/sync/pushResults.js';
import { createEnumSchema } from '../schemas.js';
import { pushItems } from '../sync/pushService.js';
import { pushItemSchema, pushResultSchema } from '../sync/syncSchemas.js';

const incidentSchema = {
  summary: 'Applies one incident item, exactly as /sync/push would',
  body: Type.Object({ ...pushItemSchema.properties, entity: createEnumSchema(['incident']) }),
  response: { 200: pushResultSchema, 409: pushResultSchema },
};

export async function incidentRoutes(app) {
  app.post('/incidents', { schema: incidentSchema }, async (request, reply) => {
    const results = await pushItems(app.services, request.member, [request.body]);
    reply.code(getPushStatus(results));
    return results[0];
  });
}
