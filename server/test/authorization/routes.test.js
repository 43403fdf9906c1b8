import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EXPORTS } from '../../../domain/exports.js';
import { SEARCHABLE_ENTITIES } from '../../../domain/search.js';
import { buildJha } from '../support/payloads.js';
import { createSample } from '../support/sampleRecords.js';
import {
  buildRouteInput,
  PASSKEY_ENVIRONMENT,
  ROUTE_NAMES,
  sendRequest,
} from '../support/sampleRequests.js';
import { addMember } from '../support/team.js';
import { buildCreation, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createActors,
  mapActors,
  runAsEachActor,
  SITE_MEMBERS,
  SITE_SUPERVISORS,
} from './actors.js';
import { ADMINS_ONLY, ROUTE_TABLE } from './routeTable.js';

const server = setUpTestServer({ environment: PASSKEY_ENVIRONMENT });

const SITE_TEXT = 'Tie off the ladder at the Kestrel bay';
const INCIDENT_TEXT = 'Fell from a ladder at the Osprey bay';
const CASE_TEXT = 'Fractured wrist at the Heron bay';
const DRAFT_TEXT = 'Unfinished Plover job';

const READERS_BY_TEXT = {
  [SITE_TEXT]: SITE_MEMBERS,
  [INCIDENT_TEXT]: ['author', ...SITE_SUPERVISORS],
  [CASE_TEXT]: ['admin'],
  [DRAFT_TEXT]: ['author'],
};

async function createConfidentialRecords(actors) {
  const { steps } = buildJha(actors.site);
  Object.assign(steps[0].hazards[0], { text: 'Fall from a ladder', controls: [SITE_TEXT] });
  await createSample('jha', actors, { steps });
  await createSample('hazard', actors, { title: SITE_TEXT });
  const incident = await createSample('incident', actors, { description: INCIDENT_TEXT });
  await actors.admin.update('incident', incident, { status: 'closed' });
  await createSample('injuryCase', actors, { description: CASE_TEXT });
  await createSample('jha', actors, { status: 'draft', jobTitle: DRAFT_TEXT });
}

const listLeakedTexts = (rawBody, actorName) =>
  Object.keys(READERS_BY_TEXT).filter(
    (text) => rawBody.includes(text) && !READERS_BY_TEXT[text].includes(actorName),
  );

const getStatus = ({ status, body }) =>
  [body.results?.[0].status, body.status, status].find(Number.isInteger);

test('every route in openapi.json has a row', () => {
  assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), ROUTE_NAMES.toSorted());
});

for (const [routeName, expectedStatuses] of Object.entries(ROUTE_TABLE)) {
  test(`${routeName} answers each actor with only what they may have`, async () => {
    const actors = await createActors(server);
    await createConfidentialRecords(actors);

    const outcomes = await runAsEachActor(actors, async (client, name) => {
      const input = await buildRouteInput(routeName, actors, client);
      const response = await sendRequest(client, routeName, input);
      const leakedTexts = listLeakedTexts(response.rawBody, name);
      return leakedTexts.length > 0 ? { leakedTexts } : getStatus(response);
    });

    assert.deepEqual(outcomes, expectedStatuses);
  });
}

const LISTING_URLS = {
  exports: Object.keys(EXPORTS).map((entity) => `/exports/${entity}`),
  searches: SEARCHABLE_ENTITIES.map((entity) => `/history/${entity}`),
};

for (const [kind, urls] of Object.entries(LISTING_URLS)) {
  test(`the ${kind} of every entity hold only what each actor may read`, async () => {
    const actors = await createActors(server);
    await createConfidentialRecords(actors);
    server.clock.advance({ days: 91 });

    const outcomes = await runAsEachActor(actors, async (client, name) => {
      const responses = await Promise.all(urls.map((url) => client.get(url)));
      const content = Buffer.concat(responses.map(({ rawBody }) => rawBody));
      return {
        leaks: listLeakedTexts(content, name),
        hasIncident: content.includes(INCIDENT_TEXT),
      };
    });

    assert.deepEqual(
      outcomes,
      mapActors((name) => ({
        leaks: [],
        hasIncident: READERS_BY_TEXT[INCIDENT_TEXT].includes(name),
      })),
    );
  });
}

for (const entity of ['member', 'site', 'injuryCase', 'siteHours']) {
  test(`only an admin exports the ${entity} list`, async () => {
    const actors = await createActors(server);

    const outcomes = await runAsEachActor(
      actors,
      async (client) => (await client.get(`/exports/${entity}`)).status,
    );

    assert.deepEqual(outcomes, ADMINS_ONLY);
  });
}

for (const collection of ['sessions', 'passkeys']) {
  test(`an admin cannot delete one of a member's ${collection}`, async () => {
    const actors = await createActors(server);
    const routeName = `DELETE /account/${collection}/{id}`;
    const input = await buildRouteInput(routeName, actors);

    await sendRequest(actors.admin, routeName, input);

    const { body } = await actors.author.get(`/account/${collection}`);
    assert.ok(body[collection].some(({ id }) => id === input.params.id));
  });
}

test('an admin who deactivates themselves can write nothing more in that push', async () => {
  const { admin } = await createActors(server);
  const leavingAdmin = await addMember(admin, { role: 'admin' });

  const results = await leavingAdmin.pushAll([
    buildUpdate('member', leavingAdmin.member, { active: false }),
    buildCreation('invite', { email: 'return@example.com', role: 'admin' }),
  ]);

  assert.deepEqual(
    results.map(({ status }) => status),
    [200, 403],
  );
});
