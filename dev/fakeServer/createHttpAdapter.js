import { AxiosError } from 'axios';

export const createNetworkError = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK);

export const createTimeoutError = () => new AxiosError('Timeout', AxiosError.ECONNABORTED);

const serializeBody = (body) => (typeof body === 'object' ? JSON.stringify(body) : (body ?? ''));

/**
 * Returns an axios adapter that passes each request to `handleRequest` instead of the network.
 * Bodies are serialized both ways, so the two sides never share an object.
 */
export function createHttpAdapter(handleRequest) {
  return async (config) => {
    const { pathname, searchParams } = new URL(config.url, config.baseURL);
    const parameters = Object.entries(config.params ?? {}).filter(([, value]) => value != null);
    const { status, body } = await handleRequest({
      method: config.method.toUpperCase(),
      path: pathname,
      token: config.headers.Authorization?.replace('Bearer ', ''),
      query: Object.fromEntries(
        [...searchParams, ...parameters].map(([name, value]) => [name, String(value)]),
      ),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
    const response = { status, data: serializeBody(body), headers: {}, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}
