import multipart from '@fastify/multipart';
import { ApiError } from '../../../domain/errors.js';

/** Lets the routes of `app` take one multipart file of up to `maxByteCount`, as a Buffer. */
export function acceptFileUploads(app, maxByteCount) {
  return app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: maxByteCount, files: 1, fields: 5, fieldSize: 100 },
    async onFile(part) {
      part.value = await part.toBuffer();
      if (part.file.truncated) {
        throw new ApiError('payload_too_large', `file exceeds ${maxByteCount} bytes`);
      }
    },
  });
}

export function getUploadedFile(body) {
  if (Buffer.isBuffer(body.file)) return body.file;
  throw new ApiError('invalid_request', 'file must be a multipart file part');
}
