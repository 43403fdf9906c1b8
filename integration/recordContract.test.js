import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { buildHazard, buildIncident } from '../server/test/support/payloads.js';
import { uploadPhoto } from '../server/test/support/photos.js';
import { buildCreation } from '../server/test/support/TestClient.js';
import { describeEachServer } from './contractServers.js';

describeEachServer((server) => {
  let admin;
  let worker;
  let site;

  beforeEach(async () => {
    ({ admin, worker, site } = await server.createTeam());
  });

  test("a record accepts a photo that was uploaded under the phone's key", async () => {
    const key = randomUUID();
    await uploadPhoto(worker, key);

    const { photoKeys } = await worker.create('hazard', buildHazard(site, { photoKeys: [key] }));

    assert.deepEqual(photoKeys, [key]);
  });

  test("a colleague's photo is rejected with photo_not_uploaded and its key", async () => {
    const photoKeys = [await uploadPhoto(admin)];

    const { error } = await worker.push(buildCreation('hazard', buildHazard(site, { photoKeys })));

    assert.deepEqual([error.code, error.details], ['photo_not_uploaded', { photoKeys }]);
  });

  test('a history search finds the matching closed records of over 90 days ago', async () => {
    const createHazard = (title, status) =>
      admin.create('hazard', buildHazard(site, { title, status }));
    await createHazard('Old trench', 'closed');
    await createHazard('Open trench', 'open');
    await createHazard('Old ladder', 'closed');
    server.setTime('2027-04-14T15:00:00.000Z');
    await createHazard('Recent trench', 'closed');

    const { body } = await worker.get('/history/hazard?query=trench');

    assert.deepEqual([body.records.map(({ title }) => title), body.next], [['Old trench'], null]);
  });

  test('a record is read with its children', async () => {
    const hazard = await admin.create('hazard', buildHazard(site));
    const action = await admin.create('controlAction', { hazardId: hazard.id, text: 'Weld it' });

    const { body } = await worker.get(`/history/hazard/${hazard.id}`);

    assert.deepEqual(body, {
      record: hazard,
      isOlder: false,
      children: [{ entity: 'controlAction', record: action }],
    });
  });

  test('a record that the member may not see is answered with 404', async () => {
    const incident = await admin.create('incident', buildIncident(site));

    const { status, body } = await worker.get(`/history/incident/${incident.id}`);

    assert.deepEqual([status, body.code], [404, 'not_found']);
  });
});
