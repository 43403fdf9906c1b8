import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { importLines, listProblems } from '../support/imports.js';
import { createOrganization } from '../support/team.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let admin;

beforeEach(async () => ({ admin } = await createOrganization(server)));

const importSites = (lines) => importLines(admin, 'site', lines);
const findSite = async (name) =>
  (await admin.listRecords('site')).find((site) => site.name === name);

test('reads a time zone, a headcount and coordinates with decimal commas', async () => {
  await importSites([
    'Site name;Timezone;Workers;Lat;Long',
    'Quay;america/new york;1.200;40,7;-74,01',
  ]);

  const { timeZone, headcount, lat, lng } = await findSite('Quay');
  assert.deepEqual([timeZone, headcount, lat, lng], ['America/New_York', 1200, 40.7, -74.01]);
});

test('gives a new site the time zone of the first site', async () => {
  await importSites(['Site', 'Quay']);

  assert.equal((await findSite('Quay')).timeZone, 'America/Chicago');
});

test('updates a site whose name differs only in case and accents', async () => {
  await importSites(['Site', 'Peñasco Yard']);

  await importSites(['Site,Headcount', 'PENASCO YARD,12']);

  assert.equal((await findSite('Peñasco Yard')).headcount, 12);
});

test('refuses a time zone abbreviation', async () => {
  const report = await importSites(['Site,Time zone', 'Quay,EST']);

  assert.deepEqual(listProblems(report), [[2, 'not_a_time_zone']]);
});

test('refuses a name that two sites share', async () => {
  await admin.create('site', { name: 'Quay' });
  await admin.create('site', { name: 'Quay' });

  assert.deepEqual(listProblems(await importSites(['Site', 'Quay'])), [[2, 'ambiguous_site']]);
});

test('does not turn a total row into a site', async () => {
  const report = await importSites(['Site,Headcount', 'Quay,12', 'Total,12']);

  assert.deepEqual(listProblems(report), [[3, 'summary_row']]);
});

test('stores tabs and no-break spaces in a name as spaces', async () => {
  await importSites(['Site,Headcount', 'North\u00a0Quay\tWest,12']);

  assert.equal((await findSite('North Quay West')).headcount, 12);
});
