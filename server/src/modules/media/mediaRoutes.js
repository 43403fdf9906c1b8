import multipart from '@fastify/multipart';
import { ApiError } from '../../../../domain/errors.js';
import { LIMITS } from '../../../../domain/limits.js';
import { downloadSchema, uploadSchema } from './mediaSchemas.js';
import { readPhoto, savePhoto } from './mediaService.js';

async function bufferFile(part) {
  part.value = await part.toBuffer();
  if (part.file.truncated) {
    throw new ApiError('payload_too_large', `file exceeds ${LIMITS.photoBytes} bytes`);
  }
}

export async function mediaRoutes(app) {
  const { services } = app;
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    onFile: bufferFile,
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 5, fieldSize: 100 },
  });

  app.post('/media', { schema: uploadSchema }, async ({ member, body }) => {
    if (!Buffer.isBuffer(body.file)) {
      throw new ApiError('invalid_request', 'file must be a multipart file part');
    }
    return { key: await savePhoto(services, member, body.file, body.key) };
  });

  app.get('/media/:key', { schema: downloadSchema }, async ({ member, params, query }, reply) => {
    const content = await readPhoto(services, member, params.key, query.size);
    return reply.type('image/jpeg').header('cache-control', 'private, no-store').send(content);
  });
}
