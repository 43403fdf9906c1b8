import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { IMPORT_COLUMNS, IMPORT_ENTITIES } from '../../../domain/importColumns.js';
import { postImport } from '../support/imports.js';
import { createImage, postMedia } from '../support/photos.js';
import {
  buildRouteInput,
  createRequestLine,
  PASSKEY_ENVIRONMENT,
  ROUTE_NAMES,
} from '../support/sampleRequests.js';
import { createOrganization, signIn } from '../support/team.js';
import { setUpTestServer } from '../support/testServer.js';
import { anyCorruption, anyText, assertProperty, corruptValue } from './arbitraries.js';
import { assertStillServes } from './samples.js';

const server = setUpTestServer({ environment: PASSKEY_ENVIRONMENT });

const CONTENT_TYPES = [
  'application/json',
  'application/xml',
  'text/plain',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
];
const MALFORMED_BODIES = [
  '['.repeat(100_000) + ']'.repeat(100_000),
  '{"items":[1e999]}',
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nunfinished',
  '--x\r\nContent-Disposition: form-data; name="file"\r\n\r\ntext\r\n--x--',
  '--x\r\nContent-Disposition: form-data; name="__proto__"\r\n\r\ntext\r\n--x--',
  '--x\r\nContent-Disposition: form-data\r\n\r\ntext\r\n--x--',
  '--x--',
];
const ONBOARDING_ROUTES = ['POST /orgs', 'POST /invites/accept'];
const SESSION_ENDING_ROUTES = ['POST /auth/sign-out', 'DELETE /account'];

async function createRequestTeam() {
  const { admin, site } = await createOrganization(server);
  return { admin, site, supervisor: admin, author: admin };
}

function assertHandled({ status, body }) {
  assert.ok(status < 500, `Status ${status}: ${body.message}`);
  if (status >= 400 && status !== 409) assert.match(body.code, /^[a-z_]+$/);
}

function getClient(routeName, team) {
  const needsNewUser = [...ONBOARDING_ROUTES, ...SESSION_ENDING_ROUTES].includes(routeName);
  return needsNewUser ? signIn(server) : team.admin;
}

const toQueryText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

const toTextValues = (values) =>
  values &&
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, toQueryText(value)]));

/** Corrupts one of the input's parts; a multipart body is left to the tests below. */
function corruptInput(input, corruption) {
  const partNames = Object.keys(input).filter((name) => !(input[name] instanceof FormData));
  if (partNames.length === 0) return input;
  const partName = partNames[corruption.index % partNames.length];
  const index = Math.floor(corruption.index / partNames.length);
  const { params, query, body } = {
    ...input,
    [partName]: corruptValue(input[partName], { ...corruption, index }),
  };
  return { params: toTextValues(params), query: toTextValues(query), body };
}

for (const routeName of ROUTE_NAMES) {
  test(`no value in a request to ${routeName} causes a server error`, async () => {
    const team = await createRequestTeam();
    const hasInput = Object.keys(await buildRouteInput(routeName, team, team.admin)).length > 0;

    await assertProperty(hasInput ? 25 : 1, anyCorruption, async (corruption) => {
      // Leaves the window of every sign-in limit.
      server.clock.advance({ minutes: 16 });
      const client = await getClient(routeName, team);
      const input = corruptInput(await buildRouteInput(routeName, team, client), corruption);
      const { method, url } = createRequestLine(routeName, input);
      assertHandled(await client.request(method, url, input.body));
    });
  });
}

test('no body or content type causes a server error on any route', async () => {
  const team = await createRequestTeam();
  const input = fc.record({
    routeName: fc.constantFrom(...ROUTE_NAMES.filter((name) => /^(POST|PUT)/.test(name))),
    body: fc.oneof(anyText, fc.json(), fc.constantFrom(...MALFORMED_BODIES)),
    contentType: fc.constantFrom(...CONTENT_TYPES),
  });

  await assertProperty(300, input, async ({ routeName, body, contentType }) => {
    const client = await getClient(routeName, team);
    const { method, url } = createRequestLine(routeName, { params: { entity: 'site' } });
    assertHandled(await client.request(method, url, body, { 'content-type': contentType }));
  });
});

test('no damage to a photo causes a server error', async () => {
  const { admin } = await createRequestTeam();
  const image = await createImage().jpeg().toBuffer();
  const input = fc.record({
    index: fc.nat(image.length - 1),
    byte: fc.nat(255),
    isTruncated: fc.boolean(),
  });

  await assertProperty(25, input, async ({ index, byte, isTruncated }) => {
    const content = isTruncated
      ? image.subarray(0, index)
      : Buffer.from(image).fill(byte, index, index + 1);
    assertHandled(await postMedia(admin, content));
  });
});

const VALID_CELLS = {
  email: 'a@example.com',
  role: 'worker',
  name: 'Ladder',
  tagCode: '0417',
  siteId: 'Main site',
};

for (const entity of IMPORT_ENTITIES) {
  test(`no cell in an import of ${entity} rows causes a server error`, async () => {
    const team = await createRequestTeam();
    const columns = IMPORT_COLUMNS[entity];
    const cells = columns.map(({ field }) =>
      fc.oneof({ weight: 3, arbitrary: fc.constant(VALID_CELLS[field] ?? '') }, anyText),
    );

    await assertProperty(25, fc.array(fc.tuple(...cells), { maxLength: 4 }), async (rows) => {
      const content = stringify([columns.map(({ header }) => header), ...rows]);
      assertHandled(await postImport(team.admin, entity, content));
      await assertStillServes(team);
    });
  });
}
