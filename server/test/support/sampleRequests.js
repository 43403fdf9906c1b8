import { readFileSync } from 'node:fs';
import { FakeAuthenticator } from './FakeAuthenticator.js';
import { buildIncident } from './payloads.js';
import { createImage, uploadPhoto } from './photos.js';
import { createSample } from './sampleRecords.js';
import { createEmail, signIn } from './team.js';
import { buildCreation } from './TestClient.js';

export const PASSKEY_ENVIRONMENT = {
  PASSKEY_DOMAIN: 'safety.example.com',
  APP_ID: 'com.example.midrail',
};
const ORIGIN = `https://${PASSKEY_ENVIRONMENT.PASSKEY_DOMAIN}`;

const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url)));

/** Every documented route, as "GET /media/{key}". */
export const ROUTE_NAMES = Object.entries(paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
);

export function createForm(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'upload');
  return form;
}

async function buildRegistration(user, authenticator = new FakeAuthenticator(ORIGIN)) {
  const { body: options } = await user.post('/auth/passkey/register/options', {});
  const { challenge = 'refused', rp = { id: 'refused' } } = options;
  return { challenge, credential: authenticator.create({ challenge, rp }), deviceName: 'Pixel' };
}

async function registerPasskey(user, authenticator) {
  const registration = await buildRegistration(user, authenticator);
  return (await user.post('/auth/passkey/register', registration)).body;
}

/**
 * By route, `(team, client) => { params?, query?, body? }` for a valid request from `client` about
 * the team's site. A route that is not listed takes no input.
 */
const INPUT_BUILDERS = {
  'GET /sync': () => ({ query: { since: '' } }),
  'POST /sync/push': ({ site }) => ({
    body: { items: [buildCreation('incident', buildIncident(site))] },
  }),
  'POST /incidents': ({ site }) => ({ body: buildCreation('incident', buildIncident(site)) }),

  'POST /auth/code/request': () => ({ body: { email: createEmail() } }),
  async 'POST /auth/code/verify'({ admin }) {
    const email = createEmail();
    const code = await admin.server.services.signInCodes.issue(email);
    return { body: { email, code, deviceName: 'Pixel' } };
  },
  'POST /auth/passkey/register': async (_team, client) => ({
    body: await buildRegistration(client),
  }),
  async 'POST /auth/passkey/assert'({ admin }) {
    const authenticator = new FakeAuthenticator(ORIGIN);
    await registerPasskey(await signIn(admin.server), authenticator);
    const { body: options } = await admin.post('/auth/passkey/assert/options', {});
    return { body: { challenge: options.challenge, credential: authenticator.get(options) } };
  },
  'DELETE /account/passkeys/{id}': async ({ author }) => ({
    params: { id: (await registerPasskey(author)).id },
  }),
  async 'DELETE /account/sessions/{id}'({ admin, author }) {
    const secondPhone = await signIn(admin.server, author.member.email);
    const { sessions } = (await secondPhone.get('/account/sessions')).body;
    return { params: { id: sessions.find(({ isCurrent }) => isCurrent).id } };
  },
  'PUT /device': () => ({ body: { platform: 'android', token: 'push-token' } }),

  'POST /orgs': () => ({
    body: {
      name: 'Reyes Roofing',
      industry: 'construction',
      timeZone: 'UTC',
      displayName: 'Dana',
      siteName: 'Yard',
    },
  }),
  async 'POST /invites/accept'(team) {
    const invite = await createSample('invite', team);
    return { body: { inviteId: invite.id, displayName: 'Dana Reyes' } };
  },

  async 'GET /history/{entity}'(team) {
    const { id, equipmentId } = await createSample('inspection', team);
    const query = { query: 'hose', siteId: team.site.id, equipmentId, cursor: id };
    return { params: { entity: 'inspection' }, query };
  },
  async 'GET /history/{entity}/{id}'(team) {
    const { id } = await createSample('incident', team);
    return { params: { entity: 'incident', id } };
  },
  'POST /media': async () => ({ body: createForm(await createImage().jpeg().toBuffer()) }),
  async 'GET /media/{key}'(team) {
    const key = await uploadPhoto(team.author);
    await createSample('incident', team, { photoKeys: [key] });
    return { params: { key }, query: { size: 'thumbnail' } };
  },

  'POST /ai/assess': () => ({
    body: {
      jobTitle: 'Gutter repair',
      steps: [{ id: 'step-1', description: 'Set up the ladder' }],
      hazards: [{ id: 'hazard-1', stepId: 'step-1', text: 'Fall from a ladder' }],
    },
  }),
  'POST /ai/predict': ({ site }) => ({
    body: {
      siteId: site.id,
      jobType: 'roofing',
      crewSize: 4,
      weather: 'rain',
      shift: 'day',
      hasNewWorkers: true,
    },
  }),
  'GET /insights': ({ site }) => ({ query: { period: 'month', siteId: site.id } }),

  'GET /audit-entries': () => ({ query: { beforeId: '999999999' } }),

  'GET /exports/{entity}': ({ site }) => ({
    params: { entity: 'incident' },
    query: { siteId: site.id, from: '2027-01-01', to: '2027-01-31' },
  }),
  'POST /imports/{entity}': () => ({
    params: { entity: 'site' },
    query: { dryRun: 'false' },
    body: createForm('Site\nQuarry'),
  }),
};

export const buildRouteInput = async (routeName, team, client) =>
  (await INPUT_BUILDERS[routeName]?.(team, client)) ?? {};

export function createRequestLine(routeName, { params, query }) {
  const [method, template] = routeName.split(' ');
  const path = template.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return { method, url: query ? `${path}?${new URLSearchParams(query)}` : path };
}

export function sendRequest(client, routeName, input) {
  const { method, url } = createRequestLine(routeName, input);
  return client.request(method, url, input.body);
}
