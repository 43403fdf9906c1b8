import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { applyUpsert, buildMember, FORBIDDEN, NOW, site, supervisor, worker } from './support.js';

function reportIncident(values) {
  const report = { siteId: site.id, type: 'injury', occurredAt: NOW, description: 'Cut a hand' };
  return applyUpsert(worker, { entity: 'incident', payload: { ...report, ...values } });
}

const updateIncident = (member, incident, payload) =>
  applyUpsert(
    member,
    { entity: 'incident', recordId: incident.id, payload, baseValues: incident },
    [incident],
  );

const addNote = (member, incident) =>
  applyUpsert(
    member,
    { entity: 'investigationNote', payload: { incidentId: incident.id, text: 'Met the crew' } },
    [incident],
  );

test('the injury type implies an injury', () => {
  assert.equal(reportIncident({ type: 'injury', injury: false }).injury, true);
});

test('a near miss has no injury and no severe outcome', () => {
  const values = { type: 'near_miss', injury: true, severeOutcomes: ['fatality'] };

  const { injury, severeOutcomes } = reportIncident(values);

  assert.deepEqual([injury, severeOutcomes], [false, null]);
});

test('property damage can involve an injury', () => {
  assert.equal(reportIncident({ type: 'property', injury: true }).injury, true);
});

test('an unanswered question about severe outcomes differs from "none of these"', () => {
  assert.equal(reportIncident().severeOutcomes, null);
  assert.deepEqual(reportIncident({ severeOutcomes: [] }).severeOutcomes, []);
});

test('a time in the future becomes the receipt time', () => {
  assert.equal(reportIncident({ occurredAt: '2028-01-01T00:00:00Z' }).occurredAt, NOW);
});

test('rejects a sixth photo', () => {
  const photoKeys = Array.from({ length: 6 }, () => randomUUID());

  assert.throws(() => reportIncident({ photoKeys }), /photoKeys: too_many/);
});

test('a worker cannot report an incident as closed', () => {
  assert.throws(() => reportIncident({ status: 'closed' }), FORBIDDEN);
});

test('a worker cannot record causes', () => {
  assert.throws(() => reportIncident({ causes: ['ppe'] }), FORBIDDEN);
});

test('the reporter can add photos later', () => {
  const photoKeys = [randomUUID()];

  assert.deepEqual(updateIncident(worker, reportIncident(), { photoKeys }).photoKeys, photoKeys);
});

test('the reporter cannot remove a photo once the investigation has begun', () => {
  const reported = reportIncident({ photoKeys: [randomUUID()] });
  const incident = updateIncident(supervisor, reported, { status: 'investigating' });

  assert.throws(() => updateIncident(worker, incident, { photoKeys: [] }), FORBIDDEN);
});

test('an investigator can remove a photo', () => {
  const incident = reportIncident({ photoKeys: [randomUUID()] });

  assert.deepEqual(updateIncident(supervisor, incident, { photoKeys: [] }).photoKeys, []);
});

test("the reporter's photos are accepted after the incident is closed", () => {
  const incident = updateIncident(supervisor, reportIncident(), { status: 'closed' });
  const photoKeys = [randomUUID()];

  assert.deepEqual(updateIncident(worker, incident, { photoKeys }).photoKeys, photoKeys);
});

test('the reporter cannot rewrite the description', () => {
  assert.throws(() => updateIncident(worker, reportIncident(), { description: 'No' }), FORBIDDEN);
});

test('the history lists each change of status', () => {
  const closed = updateIncident(supervisor, reportIncident(), { status: 'closed' });

  const { history } = updateIncident(supervisor, closed, { status: 'investigating' });

  assert.deepEqual(history, [
    { at: NOW, by: supervisor.id, status: 'closed' },
    { at: NOW, by: supervisor.id, status: 'investigating' },
  ]);
});

test("another site's supervisor cannot close an incident", () => {
  const outsider = buildMember('supervisor', [randomUUID()]);

  assert.throws(() => updateIncident(outsider, reportIncident(), { status: 'closed' }), FORBIDDEN);
});

test('a worker cannot add an investigation note', () => {
  assert.throws(() => addNote(worker, reportIncident()), FORBIDDEN);
});

test('an investigation note cannot be changed', () => {
  const incident = reportIncident();
  const note = addNote(supervisor, incident);
  const item = { entity: 'investigationNote', recordId: note.id, payload: { text: 'Changed' } };

  assert.throws(
    () => applyUpsert(supervisor, { ...item, baseValues: note }, [incident, note]),
    FORBIDDEN,
  );
});
