import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { ROUTES } from './modules/routes.js';
import { authentication } from './plugins/authentication.js';
import { errorHandler, sendError } from './plugins/errorHandler.js';
import { openApi } from './plugins/openApi.js';
import { rateLimit } from './plugins/rateLimit.js';

const REQUEST_TIMEOUT_MS = 120_000;

/**
 * Builds the Fastify instance. It does not listen, and it does not own `services`.
 *
 * @param {Function[]} [plugins] Registered first, so that their hooks run before authentication.
 */
export function buildApp(services, plugins = []) {
  const app = Fastify({
    loggerInstance: services.logger,
    trustProxy: services.config.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Refusing the whole body instead would let one item of a push block the others.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    frameworkErrors: sendError,
    // Coercion would turn a null coordinate into 0.
    ajv: { customOptions: { coerceTypes: false, keywords: ['x-entity', 'x-past'] } },
  });
  app.decorate('services', services);

  for (const plugin of plugins) app.register(plugin);
  app.register(errorHandler);
  app.register(openApi);
  app.register(helmet);
  app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  app.register(authentication);
  app.register(rateLimit);
  for (const routes of ROUTES) app.register(routes);
  return app;
}
