import { LIMITS } from '../../../../domain/limits.js';
import { acceptFileUploads, getUploadedFile } from '../../plugins/fileUploads.js';
import { downloadSchema, uploadSchema } from './mediaSchemas.js';
import { readPhoto, savePhoto } from './mediaService.js';

export async function mediaRoutes(app) {
  const { services } = app;
  await acceptFileUploads(app, LIMITS.photoBytes);

  app.post('/media', { schema: uploadSchema }, async ({ member, body }) => ({
    key: await savePhoto(services, member, getUploadedFile(body), body.key),
  }));

  app.get('/media/:key', { schema: downloadSchema }, async ({ member, params, query }, reply) => {
    const content = await readPhoto(services, member, params.key, query.size);
    return reply.type('image/jpeg').header('cache-control', 'private, no-store').send(content);
  });
}
