import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../../../domain/errors.js';

const CODES_BY_STATUS = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

// PostgreSQL's SQLSTATEs for a NUL character in text and in JSON.
const UNSTORABLE_TEXT_STATES = ['22021', '22P05'];

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(CODES_BY_STATUS[error.statusCode] ?? 'invalid_request', error.message);
  }
  if (UNSTORABLE_TEXT_STATES.includes((error.cause ?? error).code)) {
    return new ApiError('invalid_request', 'A text parameter contains a NUL character');
  }
  return new ApiError('internal_error', 'The server could not complete the request');
}

/** Answers a failure as `{ code, message, details? }` from the error catalogue. */
export function sendError(error, request, reply) {
  const apiError = toApiError(error);
  if (apiError.status >= 500) request.log.error({ err: error }, 'Request failed');
  return reply.code(apiError.status).send(apiError.toJSON());
}

export const errorHandler = fastifyPlugin(async (app) => {
  app.setErrorHandler(sendError);

  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.url}`);
  });
});
