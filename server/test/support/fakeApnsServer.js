import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import selfsigned from 'selfsigned';
import { createApnsSender } from '../../src/adapters/apnsSender.js';
import { generatePemKeys, verifyJwt } from './pushCredentials.js';

const HOST = '127.0.0.1';
const CONFIG = {
  APNS_KEY_ID: 'KEY1234567',
  APNS_TEAM_ID: 'TEAM123456',
  APNS_BUNDLE_ID: 'com.example.midrail',
};
const STATUSES_BY_REASON = {
  BadDeviceToken: 400,
  InvalidPushType: 400,
  TopicDisallowed: 400,
  ExpiredProviderToken: 403,
  InvalidProviderToken: 403,
  ExpiredToken: 410,
  Unregistered: 410,
  TooManyRequests: 429,
  InternalServerError: 500,
  ServiceUnavailable: 503,
};

function findRequestProblem({ headers, params }, publicKey) {
  const jwt = verifyJwt(headers.authorization.replace(/^bearer /, ''), publicKey);
  const isAuthorized =
    jwt?.header.alg === 'ES256' &&
    jwt.header.kid === CONFIG.APNS_KEY_ID &&
    jwt.claims.iss === CONFIG.APNS_TEAM_ID;
  if (!isAuthorized) return 'InvalidProviderToken';
  if (headers['apns-topic'] !== CONFIG.APNS_BUNDLE_ID) return 'TopicDisallowed';
  if (headers['apns-push-type'] !== 'alert') return 'InvalidPushType';
  return /^[0-9a-f]+$/.test(params.token) ? null : 'BadDeviceToken';
}

/**
 * Serves the APNs provider API over HTTP/2 and TLS on the loopback interface, and returns the real
 * sender connected to it. `errorsByToken` holds the `reason` to answer with.
 */
export async function startFakeApnsServer(keyDirectory) {
  const { publicKey, privateKey } = generatePemKeys('ec', { namedCurve: 'P-256' });
  const { private: key, cert } = await selfsigned.generate([{ name: 'commonName', value: HOST }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: HOST }] }],
  });
  const messages = [];
  const errorsByToken = new Map();
  const app = Fastify({ http2: true, https: { key, cert }, bodyLimit: 4096 });
  // APNs requests have no Content-Type.
  app.addHook('onRequest', async ({ raw }) => {
    raw.headers['content-type'] = 'application/json';
  });
  app.post('/3/device/:token', async (request, reply) => {
    const { token } = request.params;
    const reason = findRequestProblem(request, publicKey) ?? errorsByToken.get(token);
    if (reason) return reply.code(STATUSES_BY_REASON[reason]).send({ reason });
    messages.push({ token, headers: request.headers, payload: request.body });
    return reply.send();
  });
  await app.listen({ host: HOST, port: 0 });

  const keyPath = join(keyDirectory, 'apns-key.p8');
  await writeFile(keyPath, privateKey);
  const { port } = app.server.address();
  const sender = createApnsSender(
    { ...CONFIG, APNS_KEY_FILE: keyPath },
    { address: `${HOST}:${port}`, port, ca: [cert] },
  );

  return {
    sender,
    errorsByToken,
    listMessages: (token) => messages.filter((message) => message.token === token),
    stop: () => app.close(),
  };
}
