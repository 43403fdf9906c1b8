import compress from '@fastify/compress';
import Fastify from 'fastify';
import { ROUTES } from './modules/routes.js';
import { authentication } from './plugins/authentication.js';
import { errorHandler, sendError } from './plugins/errorHandler.js';
import { openApi } from './plugins/openApi.js';
import { rateLimit } from './plugins/rateLimit.js';
import { securityHeaders } from './plugins/securityHeaders.js';

const REQUEST_TIMEOUT_MS = 120_000;
// A compressed page of changes fits one chunk, so it takes one trip to the thread pool.
const GZIP_OPTIONS = { level: 1, chunkSize: 256 * 1024 };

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
  app.register(securityHeaders);
  app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: GZIP_OPTIONS,
    globalDecompression: false,
  });
  app.register(rateLimit);
  app.register(authentication);
  for (const routes of ROUTES) app.register(routes);
  return app;
}
