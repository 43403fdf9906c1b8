import { DrizzleQueryError } from 'drizzle-orm';
import pino from 'pino';

// Drizzle's message and PostgreSQL's `detail` hold query parameters, which can be secrets or
// medical details, so only these properties of the underlying error are logged.
function serializeError(error) {
  const { name, code, message, stack } = error instanceof DrizzleQueryError ? error.cause : error;
  return { type: name, code, message, stack };
}

// A query string can hold search text.
const serializeRequest = (request) => ({
  method: request.method,
  path: request.url.split('?')[0],
  remoteAddress: request.ip,
});

export const createLogger = (level, destination) =>
  pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
