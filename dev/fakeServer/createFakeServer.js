import { ApiError } from '../../domain/errors.js';
import { createRecordStore } from './recordStore.js';
import { ROUTES } from './routes.js';

function findRoute(routes, method, path) {
  for (const [key, route] of Object.entries(routes)) {
    const pattern = new RegExp(`^${key.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const match = pattern.exec(`${method} ${path}`);
    if (match) return { ...route, params: { ...match.groups } };
  }
  throw new ApiError('not_found', `No route for ${method} ${path}`);
}

function authenticate(server, token, access = 'member') {
  if (access === 'public') return {};
  const email = server.emailByToken.get(token);
  if (!email) throw new ApiError('invalid_token', 'The bearer token is unknown or revoked');
  const member = server.findMember(email);
  if (!member && server.store.getRecords('member').some((other) => other.email === email)) {
    throw new ApiError('member_deactivated', `Member ${email} is deactivated`);
  }
  if (!member && access === 'member') {
    throw new ApiError('membership_required', `${email} has no organization`);
  }
  return { email, member };
}

/** An in-memory stand-in for the server, with its domain rules. docs/sync.md lists what it lacks. */
export function createFakeServer({ getNow, createId }) {
  const routes = { ...ROUTES };

  const server = {
    getNow,
    createId,
    store: createRecordStore({ getNow }),
    emailByToken: new Map(),
    passkeys: new Map(),
    receipts: new Set(),
    /** By key, `{ uploaderId, file }`. */
    photos: new Map(),
    pageSize: 1000,
    /** Every request received, as `{ method, path, token, query, body }`. */
    requests: [],
    /** Stands for the checks that only the server makes. It throws an ApiError to reject `item`. */
    verifyItem: (_item, _changes) => {},

    findMember: (email) =>
      server.store.getRecords('member').find((other) => other.email === email && other.active) ??
      null,

    createToken(email) {
      const token = createId();
      server.emailByToken.set(token, email);
      return token;
    },

    /** Adds or replaces a route; see routes.js. */
    setRoute(key, handle) {
      routes[key] = { ...routes[key], handle };
    },

    /** Resolves with `{ status, body }`. */
    async handleRequest({ method, path, token, query = {}, body }) {
      server.requests.push({ method, path, token, query, body });
      const reply = { status: 200 };
      try {
        const { access, handle, params } = findRoute(routes, method, path);
        const request = {
          ...authenticate(server, token, access),
          token,
          query,
          body,
          params,
          reply,
        };
        const replyBody = await handle(request, server);
        return { status: reply.status, body: replyBody };
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return { status: error.status, body: error.toJSON() };
      }
    },
  };
  return server;
}
