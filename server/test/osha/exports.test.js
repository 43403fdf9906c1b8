import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSiteHoursId } from '../../../domain/entities/siteHours.js';
import { exportRows } from '../support/exports.js';
import { buildInjuryCase } from '../support/payloads.js';
import { createOrganization } from '../support/team.js';
import { buildCreation } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('an exported case has its class and its days through today', async () => {
  const { admin, site } = await createOrganization(server);
  const absences = [{ kind: 'away', startDate: '2027-01-12', returnDate: null }];
  await admin.create('injuryCase', buildInjuryCase(site, { absences }));

  const [row] = await exportRows(admin, 'injuryCase');

  assert.deepEqual([row.Name, row.Class, row['Days away']], ['Rosa Peñaloza', 'Days away', '2']);
});

test('an exported privacy case has no name', async () => {
  const { admin, site } = await createOrganization(server);
  const values = { findings: ['contaminated_sharps'], description: 'Needle in Rosa’s thumb' };
  await admin.create('injuryCase', buildInjuryCase(site, values));

  const [row] = await exportRows(admin, 'injuryCase');

  assert.deepEqual([row.Name, row.Description], ['Privacy case', 'Needle in [name]’s thumb']);
});

test('hours are exported by site and month', async () => {
  const { admin, site } = await createOrganization(server);
  const values = { siteId: site.id, month: '2026-12-01', hours: 5712, averageEmployees: 34 };
  await admin.pushAccepted(
    buildCreation('siteHours', values, getSiteHoursId(site.id, values.month)),
  );

  assert.deepEqual(await exportRows(admin, 'siteHours'), [
    { Month: '2026-12-01', Site: site.name, 'Hours worked': '5712', 'Average employees': '34' },
  ]);
});
