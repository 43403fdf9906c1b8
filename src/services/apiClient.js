import axios from 'axios';

const DEFAULT_TIMEOUT_MS = 30_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** The codes of requests that got no answer from the server. */
export const CONNECTION_ERROR_CODES = ['network_unavailable', 'timeout', 'invalid_response'];

/** A failed request. `code` is from domain/errors.js or one of CONNECTION_ERROR_CODES. */
class RequestError extends Error {
  constructor({ code, message, details }, status = null) {
    super(message);
    this.name = 'RequestError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export const createInvalidResponseError = ({ config, status }) =>
  new RequestError({
    code: 'invalid_response',
    message: `${config.url} answered ${status} with an unexpected body`,
  });

function toRequestError({ code, message, response }) {
  if (!response) {
    const isTimeout = TIMEOUT_CODES.includes(code);
    return new RequestError({ code: isTimeout ? 'timeout' : 'network_unavailable', message });
  }
  if (response.data?.code) return new RequestError(response.data, response.status);
  // A proxy or a captive portal answered, so the status says nothing about the request.
  return createInvalidResponseError(response);
}

function assertJsonResponse(response) {
  const isText = typeof response.data === 'string' && response.data !== '';
  if (isText && !response.config.responseType) throw createInvalidResponseError(response);
  return response;
}

/**
 * Returns an axios instance whose requests reject with a RequestError. It is bound to one token for
 * life, so a request that outlives a sign-out is never sent under the next member's name.
 * A request that expects something other than JSON sets `responseType`.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {import('axios').AxiosAdapter} [options.httpAdapter]
 * @param {string} [options.token]
 * @param {(error: RequestError) => void} [options.onError]
 */
export function createApiClient({ apiUrl, httpAdapter, token, onError }) {
  const api = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  api.interceptors.response.use(assertJsonResponse, (axiosError) => {
    const error = toRequestError(axiosError);
    onError?.(error);
    throw error;
  });
  return api;
}
