import multipart from '@fastify/multipart';
import { ApiError } from '../../../domain/errors.js';

async function readParts(request, maxByteCount) {
  const body = {};
  for await (const part of request.parts()) {
    body[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
    if (part.file?.truncated)
      throw new ApiError('payload_too_large', `file exceeds ${maxByteCount} bytes`);
  }
  return body;
}

// The parser reports a malformed body as a plain Error, which would be answered with 500.
function throwRequestError(error) {
  if (error instanceof ApiError || error.statusCode) throw error;
  throw new ApiError('invalid_request', `The multipart body is malformed: ${error.message}`);
}

/** Lets the routes of `app` take one multipart file of up to `maxByteCount`, as a Buffer. */
export async function acceptFileUploads(app, maxByteCount) {
  await app.register(multipart, {
    limits: { fileSize: maxByteCount, files: 1, fields: 5, fieldSize: 100 },
  });
  app.addHook('preValidation', async (request) => {
    if (request.isMultipart())
      request.body = await readParts(request, maxByteCount).catch(throwRequestError);
  });
}

export function getUploadedFile(body) {
  if (Buffer.isBuffer(body.file)) return body.file;
  throw new ApiError('invalid_request', 'file must be a multipart file part');
}
