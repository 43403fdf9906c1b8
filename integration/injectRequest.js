/** Sends a request, in the fake server's format, through the real Fastify app. */
export async function injectRequest(app, { method, path, token, query = {}, body }) {
  const response = await app.inject({
    method,
    url: path,
    query,
    payload: body,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
  return { status: response.statusCode, body: response.body ? response.json() : undefined };
}
