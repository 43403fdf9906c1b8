import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { getEntityDisplay } from '../../src/config/entities';
import { INSIGHT_METRICS } from '../../src/config/insights';
import { addCase, addHours, createOshaTeam } from '../osha/support';
import {
  buildEquipment,
  buildHazard,
  buildIncident,
  buildJha,
  buildObservation,
  buildStep,
} from '../support/builders';
import { createTeam } from '../support/createTeam';
import { START_TIME } from '../support/fakeTime';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';
import { shareDocument } from './support';

const LITERAL_TEXT = '<b>=1+1</b> & Peñasco';

const BUILDERS = {
  jha: ({ site }, text) =>
    buildJha(site, { jobTitle: text, steps: [buildStep(text, { text, controls: [text] })] }),
  hazard: ({ site }, text) => buildHazard(site, { title: text, controlPlan: text }),
  incident: ({ site }, text) => buildIncident(site, { description: text, peopleInvolved: [text] }),
  observation: ({ site }, text) => buildObservation(site, { note: text }),
  inspection: (team, text) => ({
    equipmentId: team.addRecord('equipment', buildEquipment(team.site, { name: text })).id,
    items: [{ label: text, result: 'pass', note: text }],
  }),
};

async function openRecord(team, entity, record, services) {
  const app = await renderApp({ team, role: 'supervisor', services });
  await app.goOffline();
  await app.navigate(getEntityDisplay(entity).detailRoute, { id: record.id });
  return app;
}

test.each(Object.keys(BUILDERS))(
  'the offline PDF of a %s keeps its text literal',
  async (entity) => {
    const team = createTeam();
    const app = await openRecord(
      team,
      entity,
      team.addRecord(entity, BUILDERS[entity](team, LITERAL_TEXT)),
    );

    const { text, content } = await shareDocument(app);

    expect(text).toContain(LITERAL_TEXT);
    expect(content).not.toContain('<b>');
  },
);

async function openInsights(team, role) {
  const figure = { value: 0.5, previousValue: 0.25 };
  team.server.setRoute('GET /insights', () => ({
    startDate: '2026-12-15',
    endDate: '2027-01-13',
    metrics: Object.fromEntries(INSIGHT_METRICS.map(({ key }) => [key, figure])),
    sites: [{ id: team.site.id, name: LITERAL_TEXT, score: 54, previousScore: 40 }],
    members: [],
    themes: [],
  }));
  const app = await renderApp({ team, role });
  await app.navigate('Insights');
  return app;
}

test('the Insights PDF has its figures', async () => {
  const { text } = await shareDocument(await openInsights(createTeam(), 'supervisor'));

  expect(text).toContain('Tasks on time 50% +25 points');
});

test('the Insights PDF keeps a site name literal', async () => {
  const { text } = await shareDocument(await openInsights(createTeam(), 'supervisor'));

  expect(text).toContain(`${LITERAL_TEXT} High 54 40`);
});

test("an admin's Insights PDF has TRIR and DART beside the industry's rates", async () => {
  const team = createOshaTeam();
  addCase(team);
  addHours(team, 80_000);

  const { text } = await shareDocument(await openInsights(team, 'admin'));

  expect(text).toContain('TRIR 2.50 Industry 2.2 DART 0.00 Industry 1.3 Jan 2027 · 80,000 hours');
});

test('a JHA has its ratings, controls and every signature', async () => {
  const team = createTeam();
  const jha = team.addRecord('jha', buildJha(team.site));
  team.addRecord('jhaSignature', { jhaId: jha.id, name: 'Ana Ruiz', signedAt: START_TIME });

  const { text } = await shareDocument(await openRecord(team, 'jha', jha));

  expect(text).toContain(
    'Soft ground 9 Medium Likelihood 3, possible Severity 3, time off work Use a base plate',
  );
  expect(text).toContain('Lee Chen Jan 13, 2027, 9:00 AM');
  expect(text).toContain('Ana Ruiz Jan 13, 2027, 9:00 AM Joined later');
});

test("an incident has its own notes and actions and no other incident's", async () => {
  const team = createTeam();
  const incident = team.addRecord('incident', buildIncident(team.site));
  const otherIncident = team.addRecord('incident', buildIncident(team.site));
  team.addRecord('investigationNote', { incidentId: incident.id, text: 'Spoke to the driver' });
  team.addRecord('controlAction', { incidentId: incident.id, text: 'Wrap pallets' });
  team.addRecord('investigationNote', { incidentId: otherIncident.id, text: 'Unrelated note' });
  team.addRecord('controlAction', { incidentId: otherIncident.id, text: 'Unrelated action' });

  const { text } = await shareDocument(await openRecord(team, 'incident', incident));

  expect(text).toMatch(/Wrap pallets.*Spoke to the driver/);
  expect(text).not.toContain('Unrelated');
});

test('embeds the photos that can be read and says which cannot', async () => {
  const team = createTeam();
  const photoKeys = [randomUUID(), randomUUID()];
  const hazard = team.addRecord('hazard', buildHazard(team.site, { photoKeys }));
  async function readPhotoDataUrl({ uri }) {
    if (!uri.includes(photoKeys[0])) throw new Error(`${uri} is not cached`);
    return 'data:image/jpeg;base64,Zmlyc3Q=';
  }

  const { content, text } = await shareDocument(
    await openRecord(team, 'hazard', hazard, { readPhotoDataUrl }),
  );

  expect(content).toContain('src="data:image/jpeg;base64,Zmlyc3Q="');
  expect(text).toContain('This photo was not on the phone when this PDF was made. Photo 2 of 2');
});

test('a file name has no path separator', async () => {
  const team = createTeam();
  const jha = team.addRecord('jha', buildJha(team.site, { jobTitle: '../Bay 3/4: lights' }));

  const { name } = await shareDocument(await openRecord(team, 'jha', jha));

  expect(name).toBe('JHA 2027-01-13 .. Bay 3 4 lights');
});

test.each([
  ['observation', 'Observation - Jan 13, 2027, 9 00 AM - Housekeeping'],
  ['inspection', 'Inspection - Jan 13, 2027, 9 00 AM - Forklift'],
])('the file name of an %s has its time', async (entity, expectedName) => {
  const team = createTeam();
  const record = team.addRecord(entity, BUILDERS[entity](team, 'Forklift'));

  const { name } = await shareDocument(await openRecord(team, entity, record));

  expect(name).toBe(expectedName);
});

test('says so when the PDF cannot be made', async () => {
  const team = createTeam();
  const sharePdf = jest.fn().mockRejectedValue(new Error('No space left on device'));
  await openRecord(team, 'jha', team.addRecord('jha', buildJha(team.site)), { sharePdf });

  await press('Share as PDF');

  expect(await screen.findByText('Couldn’t make the PDF. Try again.')).toBeOnTheScreen();
});
