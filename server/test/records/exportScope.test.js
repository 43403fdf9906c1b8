import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { eq } from 'drizzle-orm';
import { auditEntries } from '../../src/db/schema/audit.js';
import { BATCH_SIZE } from '../../src/modules/exports/generateCsv.js';
import { exportColumn, exportRows } from '../support/exports.js';
import {
  buildEquipment,
  buildHazard,
  buildIncident,
  buildInspection,
  buildJha,
  buildObservation,
} from '../support/payloads.js';
import { createOrganization, createTeam } from '../support/team.js';
import { buildCreation, buildDeletion } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let organization, site, otherSite, admin, supervisor, worker;

beforeEach(async () => {
  ({ organization, site, otherSite, admin, supervisor, worker } = await createTeam(server));
});

const selectAuditEntries = () =>
  server.services.database
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.orgId, organization.id));

test('a worker exports only the incidents that they reported', async () => {
  await worker.create('incident', buildIncident(site, { description: 'Own' }));
  await supervisor.create('incident', buildIncident(site, { description: 'Private' }));

  assert.deepEqual(await exportColumn(worker, 'incident', 'Description'), ['Own']);
});

test('an action does not reveal an incident that its assignee may not see', async () => {
  const incident = await supervisor.create('incident', buildIncident(site));
  await supervisor.create('controlAction', {
    incidentId: incident.id,
    text: 'Wrap pallets',
    assigneeId: worker.member.id,
  });

  const [row] = await exportRows(worker, 'controlAction');

  assert.deepEqual([row.Action, row.Incident], ['Wrap pallets', '']);
});

test("leaves out other sites' and other organizations' records", async () => {
  const other = await createOrganization(server);
  await other.admin.create('hazard', buildHazard(other.site));
  await admin.create('hazard', buildHazard(otherSite));

  assert.deepEqual(await exportRows(supervisor, 'hazard'), []);
});

test('leaves out drafts', async () => {
  await worker.create('jha', buildJha(site, { status: 'draft' }));

  assert.deepEqual(await exportRows(worker, 'jha'), []);
});

test('leaves out deleted records', async () => {
  const hazard = await worker.create('hazard', buildHazard(site));
  await admin.pushAccepted(buildDeletion('hazard', hazard, 'Reported twice'));

  assert.deepEqual(await exportRows(admin, 'hazard'), []);
});

test('only an admin exports members and sites', async () => {
  assert.equal((await supervisor.get('/exports/member')).status, 403);
  assert.equal((await supervisor.get('/exports/site')).status, 403);
});

test("a site's inspections are those of its equipment", async () => {
  const lift = await admin.create('equipment', buildEquipment(site));
  const crane = await admin.create(
    'equipment',
    buildEquipment(otherSite, { name: 'Crane', tagCode: 'C-1' }),
  );
  await admin.create('inspection', buildInspection(lift, 'pass'));
  await admin.create('inspection', buildInspection(crane, 'pass'));

  assert.deepEqual(await exportColumn(admin, 'inspection', 'Equipment', { siteId: otherSite.id }), [
    'Crane',
  ]);
});

test("a site's members are those with access to it", async () => {
  assert.deepEqual(await exportColumn(admin, 'member', 'Name', { siteId: otherSite.id }), [
    'Maria Santos',
  ]);
});

test("a date range follows each site's time zone", async () => {
  const auckland = await admin.create('site', { name: 'Auckland', timeZone: 'Pacific/Auckland' });
  const occurredAt = '2027-01-01T05:30:00.000Z';
  await admin.create('incident', buildIncident(site, { occurredAt }));
  await admin.create('incident', buildIncident(auckland, { occurredAt }));

  assert.deepEqual(await exportColumn(admin, 'incident', 'Occurred', { to: '2026-12-31' }), [
    '2026-12-31 23:30',
  ]);
  assert.deepEqual(await exportColumn(admin, 'incident', 'Occurred', { from: '2027-01-01' }), [
    '2027-01-01 18:30',
  ]);
});

test('a date range includes both of its ends', async () => {
  for (const date of ['2027-01-09', '2027-01-10', '2027-01-11', '2027-01-12']) {
    await worker.create('jha', buildJha(site, { date }));
  }

  const dates = await exportColumn(worker, 'jha', 'Date', { from: '2027-01-10', to: '2027-01-11' });

  assert.deepEqual(dates, ['2027-01-10', '2027-01-11']);
});

test('exports each old record once, past a batch that the member may not see', async () => {
  const pushObservations = (observedSite, count) =>
    admin.pushAll(
      Array.from({ length: count }, (_, index) =>
        buildCreation('observation', buildObservation(observedSite, { note: `Note ${index}` })),
      ),
    );
  await pushObservations(otherSite, BATCH_SIZE);
  server.clock.advance({ minutes: 1 });
  await pushObservations(site, BATCH_SIZE);
  await worker.create('observation', buildObservation(site));
  server.clock.advance({ days: 91 });

  const notes = await exportColumn(worker, 'observation', 'Note');

  assert.deepEqual([notes.length, new Set(notes).size], [501, 501]);
});

test('an export is written to the audit log', async () => {
  await exportRows(worker, 'hazard', { siteId: site.id, from: '2027-01-01' });

  const [{ actorId, action, entity, details }] = await selectAuditEntries();
  assert.deepEqual([actorId, action, entity], [worker.member.id, 'records_exported', 'hazard']);
  assert.deepEqual(details, { siteId: site.id, siteName: site.name, from: '2027-01-01', to: null });
});

test('refuses a site that the member cannot access, and audits nothing', async () => {
  assert.equal((await worker.get(`/exports/hazard?siteId=${otherSite.id}`)).status, 404);
  assert.deepEqual(await selectAuditEntries(), []);
});

for (const path of [
  'invite',
  'hazard?from=2027-02-30',
  'hazard?to=0001-01-01',
  'hazard?from=2027-02-01&to=2027-01-01',
]) {
  test(`refuses /exports/${path}`, async () => {
    assert.equal((await admin.get(`/exports/${path}`)).body.code, 'invalid_request');
  });
}
