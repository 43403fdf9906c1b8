import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildHazard, buildIncident, buildObservation } from '../support/payloads.js';
import { uploadPhoto } from '../support/photos.js';
import { addMember, createOrganization, createTeam } from '../support/team.js';
import { buildCreation, buildDeletion, buildUpdate, TestClient } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const DESCRIPTION = 'Cut a hand on banding';

/** `worker` reports an incident with a photo; `colleague` is another worker at the same site. */
async function reportIncident() {
  const team = await createTeam(server);
  const { admin, site, worker } = team;
  const colleague = await addMember(admin, { siteIds: [site.id] });
  const key = await uploadPhoto(worker);
  const values = { type: 'injury', description: DESCRIPTION, photoKeys: [key] };
  const item = buildCreation('incident', buildIncident(site, values));
  return { ...team, colleague, key, item, incident: await worker.pushAccepted(item) };
}

const getPhotoStatus = async (client, key) => (await client.get(`/media/${key}`)).status;

function assertRefusedWithoutContent(result) {
  assert.equal(result.status, 403);
  assert.doesNotMatch(JSON.stringify(result), new RegExp(DESCRIPTION));
}

describe("a worker cannot obtain a colleague's incident", () => {
  test('or its notes by pulling', async () => {
    const { colleague, supervisor, incident } = await reportIncident();
    await supervisor.create('investigationNote', { incidentId: incident.id, text: DESCRIPTION });

    const { changes } = await colleague.pull();

    assert.doesNotMatch(JSON.stringify(changes), new RegExp(`${DESCRIPTION}|${incident.id}`));
  });

  test('from any GET route that the API documents', async () => {
    const { colleague, incident, site, key } = await reportIncident();
    const parameters = { id: incident.id, entity: 'incident', siteId: site.id, key };
    const paths = Object.entries(server.app.swagger().paths).filter(([, methods]) => methods.get);
    assert.ok(paths.length > 0);

    for (const [path] of paths) {
      const url = path.replace(/{(\w+)}/g, (_match, name) => parameters[name]);
      const { rawBody } = await colleague.get(`${url}?siteId=${site.id}`);

      assert.ok(!rawBody.includes(DESCRIPTION), `GET ${path} reveals the description`);
    }
  });

  test('by pushing a conflicting update', async () => {
    const { colleague, incident } = await reportIncident();
    const staleIncident = { ...incident, description: 'stale' };

    const result = await colleague.push(
      buildUpdate('incident', staleIncident, { description: 'changed' }),
    );

    assertRefusedWithoutContent(result);
  });

  test('by pushing a deletion', async () => {
    const { colleague, incident } = await reportIncident();

    assertRefusedWithoutContent(await colleague.push(buildDeletion('incident', incident, 'Why')));
  });

  test("by replaying the reporter's item to POST /incidents", async () => {
    const { colleague, item } = await reportIncident();

    assertRefusedWithoutContent((await colleague.post('/incidents', item)).body);
  });

  test("by replaying one of their own items with the incident's ID", async () => {
    const { colleague, site, incident } = await reportIncident();
    const ownItem = buildCreation('incident', buildIncident(site));
    await colleague.pushAccepted(ownItem);

    const { record } = await colleague.push({ ...ownItem, recordId: incident.id });

    assert.equal(record, null);
  });

  test('by being assigned one of its actions', async () => {
    const { colleague, supervisor, incident } = await reportIncident();
    const assigneeId = colleague.member.id;
    await supervisor.create('controlAction', { incidentId: incident.id, text: 'Fix', assigneeId });

    const actions = await colleague.listRecords('controlAction');

    assert.deepEqual([actions.length, await colleague.listRecords('incident')], [1, []]);
  });
});

describe("a worker cannot obtain the photo of a colleague's incident", () => {
  test('by its key, in either size', async () => {
    const { colleague, key } = await reportIncident();

    assert.equal(await getPhotoStatus(colleague, key), 404);
    assert.equal(await getPhotoStatus(colleague, `${key}?size=thumbnail`), 404);
  });

  test('by naming its key in a new record', async () => {
    const { colleague, site, key } = await reportIncident();

    const { error } = await colleague.push(
      buildCreation('observation', buildObservation(site, { photoKeys: [key] })),
    );

    assert.equal(error.code, 'photo_not_uploaded');
    assert.equal(await getPhotoStatus(colleague, key), 404);
  });

  test('by adding its key to an existing record', async () => {
    const { colleague, site, key } = await reportIncident();
    const hazard = await colleague.create('hazard', buildHazard(site));

    await colleague.push(buildUpdate('hazard', hazard, { photoKeys: [key] }));

    assert.equal(await getPhotoStatus(colleague, key), 404);
  });

  test("by giving a record of their own the incident's ID", async () => {
    const { colleague, site, key, incident } = await reportIncident();

    await colleague.push(buildCreation('observation', buildObservation(site), incident.id));

    assert.equal(await getPhotoStatus(colleague, key), 404);
  });

  test('before its record has arrived', async () => {
    const { colleague, worker } = await reportIncident();

    assert.equal(await getPhotoStatus(colleague, await uploadPhoto(worker)), 404);
  });
});

test("serves an incident's photo to its reporter, the site's supervisor and an admin", async () => {
  const { worker, supervisor, admin, key } = await reportIncident();

  const statuses = await Promise.all(
    [worker, supervisor, admin].map((client) => getPhotoStatus(client, key)),
  );

  assert.deepEqual(statuses, [200, 200, 200]);
});

test("hides an incident's photo from other sites, other organizations and the public", async () => {
  const { admin, otherSite, key } = await reportIncident();
  const clients = [
    await addMember(admin, { role: 'supervisor', siteIds: [otherSite.id] }),
    (await createOrganization(server)).admin,
    new TestClient(server),
  ];

  const statuses = await Promise.all(clients.map((client) => getPhotoStatus(client, key)));

  assert.deepEqual(statuses, [404, 404, 401]);
});

test('stops serving a photo, to its uploader too, once its incident is deleted', async () => {
  const { admin, worker, incident, key } = await reportIncident();

  await admin.pushAccepted(buildDeletion('incident', incident, 'Duplicate'));

  assert.equal(await getPhotoStatus(worker, key), 404);
});

test("serves an observation's photo to the site's other workers", async () => {
  const { colleague, worker, site } = await reportIncident();
  const key = await uploadPhoto(worker);

  await worker.create('observation', buildObservation(site, { photoKeys: [key] }));

  assert.equal(await getPhotoStatus(colleague, key), 200);
});

const getIncidentIds = ({ changes }) =>
  changes.filter(({ entity }) => entity === 'incident').map(({ id }) => id);

test('delivers month-old incidents on promotion', async () => {
  const { admin, colleague, incident } = await reportIncident();
  server.clock.advance({ days: 31 });
  await colleague.pull();

  await admin.update('member', colleague.member, { role: 'supervisor' });

  assert.deepEqual(getIncidentIds(await colleague.pull()), [incident.id]);
});

test('withdraws incidents on demotion', async () => {
  const { admin, supervisor } = await reportIncident();
  await supervisor.pull();

  await admin.update('member', supervisor.member, { role: 'worker' });
  const pull = await supervisor.pull();

  assert.deepEqual([pull.isFullResync, getIncidentIds(pull)], [true, []]);
});

test("stops serving an incident's photo on demotion", async () => {
  const { admin, supervisor, key } = await reportIncident();

  await admin.update('member', supervisor.member, { role: 'worker' });

  assert.equal(await getPhotoStatus(supervisor, key), 404);
});
