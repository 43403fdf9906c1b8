import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import { createFcmSender } from '../../src/adapters/fcmSender.js';
import { generatePemKeys, verifyJwt } from './pushCredentials.js';

const ACCESS_TOKEN = 'fake-access-token';
const CLIENT_EMAIL = 'push@example.com';

// FcmError code: [HTTP status, google.rpc.Status name].
const ERRORS = {
  INVALID_ARGUMENT: [400, 'INVALID_ARGUMENT'],
  SENDER_ID_MISMATCH: [403, 'PERMISSION_DENIED'],
  UNREGISTERED: [404, 'NOT_FOUND'],
  QUOTA_EXCEEDED: [429, 'RESOURCE_EXHAUSTED'],
  INTERNAL: [500, 'INTERNAL'],
  UNAVAILABLE: [503, 'UNAVAILABLE'],
};

function sendError(reply, errorCode) {
  const [code, status] = ERRORS[errorCode];
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return reply.code(code).send({ error: { code, message: errorCode, status, details } });
}

function isValidGrant(form, publicKey) {
  const claims = verifyJwt(form.get('assertion'), publicKey)?.claims;
  return (
    form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    claims?.iss === CLIENT_EMAIL &&
    claims.aud === 'https://oauth2.googleapis.com/token' &&
    claims.scope === 'https://www.googleapis.com/auth/firebase.messaging'
  );
}

const isValidMessage = ({ token, data }) =>
  typeof token === 'string' &&
  Object.values(data).every((value) => typeof value === 'string') &&
  Buffer.byteLength(JSON.stringify(data)) <= 4096;

/**
 * Serves Google's service account grant and FCM v1's `messages:send` on the loopback interface, and
 * returns the real sender connected to it. `errorsByToken` holds the FcmError code to answer with.
 */
export async function startFakeFcmServer(keyDirectory) {
  const { publicKey, privateKey } = generatePemKeys('rsa', { modulusLength: 2048 });
  const messages = [];
  const errorsByToken = new Map();
  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, body) => new URLSearchParams(body),
  );
  app.post('/oauth2.googleapis.com/token', async ({ body }, reply) =>
    isValidGrant(body, publicKey)
      ? { access_token: ACCESS_TOKEN, expires_in: 3599, token_type: 'Bearer' }
      : reply.code(400).send({ error: 'invalid_grant' }),
  );
  app.post('/fcm.googleapis.com/v1/projects/midrail/messages::send', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      return reply.code(401).send({ error: { code: 401, status: 'UNAUTHENTICATED' } });
    }
    const { message } = request.body;
    if (!isValidMessage(message)) return sendError(reply, 'INVALID_ARGUMENT');
    if (errorsByToken.has(message.token)) return sendError(reply, errorsByToken.get(message.token));
    messages.push(message);
    return { name: `projects/midrail/messages/${messages.length}` };
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  const accountPath = join(keyDirectory, 'service-account.json');
  const account = { project_id: 'midrail', client_email: CLIENT_EMAIL, private_key: privateKey };
  await writeFile(accountPath, JSON.stringify(account));
  const fetchImplementation = (url, options) =>
    fetch(String(url).replace('https:/', origin), options);

  return {
    sender: createFcmSender({ FCM_SERVICE_ACCOUNT_FILE: accountPath }, { fetchImplementation }),
    errorsByToken,
    listMessages: (token) => messages.filter((message) => message.token === token),
    stop: () => app.close(),
  };
}
