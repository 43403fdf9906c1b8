import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendCaseReminders } from '../../src/modules/osha/reminderService.js';
import { buildIncident, buildInjuryCase } from '../support/payloads.js';
import { createTeam } from '../support/team.js';
import { buildUpdate } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const OSHA_SETTINGS = {
  isOshaEnabled: true,
  address: '1400 Foundry Road, Joliet, IL 60431',
  industryDescription: 'Commercial construction',
  naicsCode: '236220',
};

async function createTeamWithIncident({ type = 'injury', isOshaEnabled = true } = {}) {
  const team = await createTeam(server);
  const settings = { ...OSHA_SETTINGS, isOshaEnabled };
  await team.admin.pushAccepted(buildUpdate('organization', team.organization, settings));
  const incident = await team.worker.create('incident', buildIncident(team.site, { type }));
  return { ...team, incident };
}

async function runReminderJobAfter(duration) {
  server.clock.advance(duration);
  await sendCaseReminders(server.services);
}

const listReminders = async (client) =>
  (await client.listRecords('notification')).filter(({ title }) => title === 'OSHA review due');

test('after 4 days an admin is told the deadline of an injury without a case', async () => {
  const { admin, incident } = await createTeamWithIncident();

  await runReminderJobAfter({ days: 4 });

  assert.deepEqual(
    (await listReminders(admin)).map(({ body, targetId }) => [body, targetId]),
    [['A report at Main site needs your OSHA review by 2027-01-20.', incident.id]],
  );
});

test('the reminder is delivered once, however often the job runs', async () => {
  const { admin } = await createTeamWithIncident();

  await runReminderJobAfter({ days: 4 });
  await runReminderJobAfter({ days: 1 });
  await server.runJobs();

  const mails = server.sentMails.filter(
    ({ to, subject }) => to === admin.member.email && subject === 'Midrail: OSHA review due',
  );
  assert.equal(mails.length, 1);
});

test('a supervisor gets no reminder', async () => {
  const { supervisor } = await createTeamWithIncident();

  await runReminderJobAfter({ days: 4 });

  assert.deepEqual(await listReminders(supervisor), []);
});

test('an injury that has a case causes no reminder', async () => {
  const { admin, site, incident } = await createTeamWithIncident();
  await admin.create('injuryCase', buildInjuryCase(site, { incidentId: incident.id }));

  await runReminderJobAfter({ days: 4 });

  assert.deepEqual(await listReminders(admin), []);
});

for (const [description, options, days] of [
  ['a 3-day-old injury', {}, 3],
  ['an injury that has not changed for a month', {}, 30],
  ['a near miss', { type: 'near_miss' }, 4],
  ['an injury while recordkeeping is off', { isOshaEnabled: false }, 4],
]) {
  test(`${description} causes no reminder`, async () => {
    const { admin } = await createTeamWithIncident(options);

    await runReminderJobAfter({ days });

    assert.deepEqual(await listReminders(admin), []);
  });
}
