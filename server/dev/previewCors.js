import cors from '@fastify/cors';
import fastifyPlugin from 'fastify-plugin';

/** Lets the browser preview call the API. A phone sends no Origin header and needs none of this. */
export const previewCors = fastifyPlugin(async (app) => {
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['Content-Disposition'],
  });
});
