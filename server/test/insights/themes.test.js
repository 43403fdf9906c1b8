import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildEquipment,
  buildHazard,
  buildInspection,
  buildObservation,
} from '../support/payloads.js';
import { createOrganization } from '../support/team.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const getThemes = async (client) => (await client.get('/insights')).body.themes;

async function findHazardThemes(titles) {
  const { admin, site } = await createOrganization(server);
  for (const title of titles) await admin.create('hazard', buildHazard(site, { title }));
  return (await getThemes(admin)).map(({ name, count }) => [name, count]);
}

test('finds an at-risk category that recurs', async () => {
  const { admin, site } = await createOrganization(server);
  for (const category of ['ppe', 'ppe', 'fire']) {
    await admin.create('observation', buildObservation(site, { category }));
  }

  const themes = await getThemes(admin);

  assert.deepEqual(themes, [
    {
      kind: 'category',
      key: 'ppe',
      name: null,
      count: 2,
      total: 3,
      siteId: site.id,
      countAtSite: 2,
    },
  ]);
});

test('finds a hazard type that recurs in different words', async () => {
  const titles = ['Ladder not tied off', 'Wobbly stepladder', 'Diesel fumes indoors'];

  assert.deepEqual(await findHazardThemes(titles), [['Fall from a ladder', 2]]);
});

test('finds no theme in different hazards at the same kind of location', async () => {
  const titles = ['Exposed wiring in stairwell B', 'Paint fumes in the stairwell'];

  assert.deepEqual(await findHazardThemes(titles), []);
});

test('counts a hazard under one type only', async () => {
  const titles = ['Unguarded conveyor nip point', 'Conveyor guard removed'];

  assert.deepEqual(await findHazardThemes(titles), [['Caught in a conveyor', 2]]);
});

test('finds no theme in the names of equipment that failed inspection', async () => {
  const { admin, site } = await createOrganization(server);
  for (const name of ['Forklift 1', 'Forklift 2']) {
    const forklift = await admin.create('equipment', buildEquipment(site, { name, tagCode: name }));
    await admin.create('inspection', buildInspection(forklift, 'fail'));
  }

  assert.deepEqual(await getThemes(admin), []);
});
