import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { errorSchema, recordSchemas } from '../modules/schemas.js';

const ERROR_RESPONSES = { '4xx': { $ref: 'Error#' }, '5xx': { $ref: 'Error#' } };

function describeRoute({ schema, url, route }) {
  const isPublic = route.config?.access === 'public';
  return { url, schema: isPublic ? { ...schema, security: [] } : schema };
}

/** Registers the shared schemas, adds the error responses to every route, and collects OpenAPI. */
export const openApi = fastifyPlugin(async (app) => {
  for (const schema of [errorSchema, ...recordSchemas]) app.addSchema(schema);

  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, response: { ...ERROR_RESPONSES, ...route.schema?.response } };
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.0.3',
      info: { title: 'Midrail API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
    refResolver: { buildLocalReference: (schema) => schema.$id },
    transform: describeRoute,
  });
});
