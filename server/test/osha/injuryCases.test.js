import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildIncident, buildInjuryCase } from '../support/payloads.js';
import { createOrganization, createTeam } from '../support/team.js';
import { buildCreation, buildDeletion, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const listProblems = (result) =>
  result.error.details.problems.map(({ path, code }) => [path, code]);

test('an admin turns recordkeeping on only with the details of form 300A', async () => {
  const { admin, organization } = await createOrganization(server);
  const values = { isOshaEnabled: true, industryDescription: 'Builders', naicsCode: '23x' };

  const result = await admin.push(buildUpdate('organization', organization, values));

  assert.deepEqual(listProblems(result), [
    ['address', 'required'],
    ['naicsCode', 'invalid_naics'],
  ]);
});

test('the server classifies a case, whatever class the push claims', async () => {
  const { admin, site } = await createOrganization(server);

  const injuryCase = await admin.create(
    'injuryCase',
    buildInjuryCase(site, { classification: 'first_aid' }),
  );

  assert.equal(injuryCase.classification, 'other_recordable');
});

for (const role of ['supervisor', 'worker']) {
  test(`a ${role} cannot create, change or delete a case, or read it from the refusal`, async () => {
    const team = await createTeam(server);
    const injuryCase = await team.admin.create('injuryCase', buildInjuryCase(team.site));

    const results = [
      await team[role].push(buildCreation('injuryCase', buildInjuryCase(team.site))),
      await team[role].push(buildUpdate('injuryCase', injuryCase, { jobTitle: 'Roofer' })),
      await team[role].push(buildDeletion('injuryCase', injuryCase, 'Entered twice')),
    ];

    assert.deepEqual(
      results.map(({ status }) => status),
      [403, 403, 403],
    );
    assert.doesNotMatch(JSON.stringify(results), /Peñaloza/);
  });

  test(`a ${role} who reported the incident finds nothing of its case`, async () => {
    const team = await createTeam(server);
    const incident = await team[role].create(
      'incident',
      buildIncident(team.site, { type: 'injury' }),
    );
    const values = buildInjuryCase(team.site, { incidentId: incident.id });
    const { id } = await team.admin.create('injuryCase', values);
    await server.runJobs();

    const paths = [
      '/sync',
      '/insights',
      '/audit-entries',
      '/exports/incident',
      '/exports/injuryCase',
      `/history/incident/${incident.id}`,
      `/history/injuryCase/${id}`,
    ];
    const responses = await Promise.all(paths.map((path) => team[role].get(path)));

    const receivedText = JSON.stringify([responses.map(({ body }) => body), server.sentMails]);
    assert.match(receivedText, new RegExp(incident.id));
    assert.doesNotMatch(receivedText, new RegExp(`Peñaloza|stitches|${id}`));
  });
}

test('a case stays, and can be edited, after its incident is deleted', async () => {
  const { admin, site } = await createOrganization(server);
  const incident = await admin.create('incident', buildIncident(site, { type: 'injury' }));
  const injuryCase = await admin.create(
    'injuryCase',
    buildInjuryCase(site, { incidentId: incident.id }),
  );

  await admin.pushAccepted(buildDeletion('incident', incident, 'Reported twice'));
  await admin.update('injuryCase', injuryCase, { jobTitle: 'Roofer' });

  assert.equal((await admin.listRecords('injuryCase'))[0].jobTitle, 'Roofer');
});

test('a new phone receives a case that last changed six years ago', async () => {
  const { admin, site } = await createOrganization(server);
  server.clock.set('2021-01-13T15:00:00Z');
  await admin.create('injuryCase', buildInjuryCase(site, { injuryDate: '2021-01-11' }));
  server.clock.set('2027-01-13T15:00:00Z');

  assert.equal((await admin.listRecords('injuryCase')).length, 1);
});

for (const [description, dates, problem] of [
  [
    'starts on the day of the injury',
    { startDate: '2027-01-11', returnDate: null },
    ['absences.0.startDate', 'absence_too_early'],
  ],
  [
    'ends before it starts',
    { startDate: '2027-01-12', returnDate: '2027-01-10' },
    ['absences.0.returnDate', 'return_too_early'],
  ],
]) {
  test(`refuses an absence that ${description}`, async () => {
    const { admin, site } = await createOrganization(server);
    const payload = buildInjuryCase(site, { absences: [{ kind: 'away', ...dates }] });

    const result = await admin.push(buildCreation('injuryCase', payload));

    assert.deepEqual(listProblems(result), [problem]);
  });
}
