import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { auditEntries } from '../../src/db/schema/audit.js';
import { buildHazard, buildIncident, buildJha, buildObservation } from '../support/payloads.js';
import { createTeam } from '../support/team.js';
import { buildCreation, buildDeletion, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer, START_TIME } from '../support/testServer.js';

const server = setUpTestServer();

async function reportIncident(values) {
  const team = await createTeam(server);
  const incident = await team.worker.create('incident', buildIncident(team.site, values));
  return { ...team, incident };
}

test('POST /incidents stores the incident and returns one result', async () => {
  const { worker, site } = await createTeam(server);
  const item = buildCreation('incident', buildIncident(site));

  const { status, body } = await worker.post('/incidents', item);

  assert.deepEqual([status, body.id, body.record.reporterId], [200, item.id, worker.member.id]);
});

test('stores one incident when its item reaches both routes at once', async () => {
  const { worker, supervisor, site } = await createTeam(server);
  const item = buildCreation('incident', buildIncident(site));

  const [direct, pushed] = await Promise.all([worker.post('/incidents', item), worker.push(item)]);

  assert.deepEqual(direct.body, pushed);
  assert.equal((await supervisor.listRecords('incident')).length, 1);
});

test('POST /incidents refuses another entity', async () => {
  const { worker, site } = await createTeam(server);

  const { status } = await worker.post('/incidents', buildCreation('hazard', buildHazard(site)));

  assert.equal(status, 400);
});

test("POST /incidents answers a conflict with 409 and the server's record", async () => {
  const { admin, supervisor, incident } = await reportIncident();
  await admin.update('incident', incident, { status: 'closed' });

  const item = buildUpdate('incident', incident, { status: 'investigating' });
  const { status, body } = await supervisor.post('/incidents', item);

  assert.deepEqual([status, body.record.status], [409, 'closed']);
});

test('accepts an injury report that follows a refused observation in one push', async () => {
  const { worker, site, otherSite } = await createTeam(server);

  const results = await worker.pushAll([
    buildCreation('observation', buildObservation(otherSite)),
    buildCreation('incident', buildIncident(site, { type: 'injury' })),
  ]);

  assert.deepEqual([results[0].status, results[1].status], [403, 200]);
});

test('stores the answers about severe outcomes', async () => {
  const severeOutcomes = ['hospitalization', 'amputation'];
  const { supervisor } = await reportIncident({ type: 'injury', severeOutcomes });

  const [incident] = await supervisor.listRecords('incident');

  assert.deepEqual(incident.severeOutcomes, ['hospitalization', 'amputation']);
});

test("stores an investigation's findings", async () => {
  const { worker, supervisor, site, incident } = await reportIncident();
  const jha = await worker.create('jha', buildJha(site));

  const values = { causes: ['training'], jhaId: jha.id };
  const { causes, jhaId } = await supervisor.update('incident', incident, values);

  assert.deepEqual([causes, jhaId], [['training'], jha.id]);
});

test('records who closed the incident', async () => {
  const { supervisor, incident } = await reportIncident();

  const { history } = await supervisor.update('incident', incident, { status: 'closed' });

  assert.deepEqual(history, [{ at: START_TIME, by: supervisor.member.id, status: 'closed' }]);
});

test('refuses to let the reporting worker close their incident', async () => {
  const { worker, incident } = await reportIncident();

  const { status } = await worker.push(buildUpdate('incident', incident, { status: 'closed' }));

  assert.equal(status, 403);
});

test('keeps the notes of two investigators who write at once', async () => {
  const { admin, supervisor, incident } = await reportIncident();

  await Promise.all([
    admin.create('investigationNote', { incidentId: incident.id, text: 'Called the supplier' }),
    supervisor.create('investigationNote', { incidentId: incident.id, text: 'Met the driver' }),
  ]);

  assert.equal((await admin.listRecords('investigationNote')).length, 2);
});

test("refuses a supervisor's deletion", async () => {
  const { supervisor, incident } = await reportIncident();

  const { status } = await supervisor.push(buildDeletion('incident', incident, 'Duplicate'));

  assert.equal(status, 403);
});

test("records the reason for an admin's deletion in the audit table", async () => {
  const { admin, incident } = await reportIncident();

  await admin.pushAccepted(buildDeletion('incident', incident, 'Duplicate'));

  const [{ actorId, details }] = await server.services.database
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.recordId, incident.id));
  assert.deepEqual([actorId, details.reason], [admin.member.id, 'Duplicate']);
});

test('deletes the notes with their incident', async () => {
  const { admin, incident } = await reportIncident();
  await admin.create('investigationNote', { incidentId: incident.id, text: 'Met the driver' });

  await admin.pushAccepted(buildDeletion('incident', incident, 'Duplicate'));

  assert.deepEqual(await admin.listRecords('investigationNote'), []);
});

test('scores 10 for an incident, 3 for an at-risk and -2 for a safe observation', async () => {
  const { worker, site } = await reportIncident();
  await worker.create('observation', buildObservation(site, { kind: 'at_risk' }));
  await worker.create('observation', buildObservation(site, { kind: 'safe' }));

  const [snapshot] = await worker.listRecords('riskSnapshot');

  assert.equal(snapshot.score, 11);
});
