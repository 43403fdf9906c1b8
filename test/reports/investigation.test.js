import { screen } from '@testing-library/react-native';
import { buildIncident, buildJha } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { fill, press, select } from '../support/userActions';
import { pressAndWait } from './support';

let team;
let incident;

beforeEach(() => {
  team = createTeam();
  incident = team.addRecord('incident', buildIncident(team.site), { member: team.worker });
});

async function renderDetail(role = 'supervisor') {
  const app = await renderApp({ team, role });
  await app.navigate('IncidentDetail', { id: incident.id });
  return app;
}

const getStoredIncident = () => team.getRecord('incident', incident.id);
const queryButton = (name) => screen.queryByRole('button', { name });

test('a supervisor investigates and closes an incident', async () => {
  const app = await renderDetail();

  await pressAndWait(app, 'Investigate');
  await pressAndWait(app, 'Close incident');

  expect(getStoredIncident().status).toBe('closed');
  expect(screen.getByText('Investigation opened')).toBeOnTheScreen();
});

test('marks a status changed offline as not sent', async () => {
  const app = await renderDetail();
  await app.goOffline();

  await pressAndWait(app, 'Investigate');

  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
});

test('closing with an open corrective action asks first', async () => {
  team.addRecord('controlAction', { incidentId: incident.id, text: 'Wrap pallets' });
  const app = await renderDetail();

  await pressAndWait(app, 'Close incident');

  expect(screen.getByText('1 corrective action is not done yet.')).toBeOnTheScreen();
  expect(getStoredIncident().status).toBe('open');
});

test('adds a corrective action with an assignee', async () => {
  const app = await renderDetail();

  await press('Add action');
  fill('What needs doing', 'Wrap pallets');
  await select('Assignee', 'Lee Chen');
  await pressAndWait(app, 'Save action');

  expect(team.getRecords('controlAction')).toMatchObject([
    { incidentId: incident.id, assigneeId: team.worker.id },
  ]);
});

test('shows a note with its author and time, offline too', async () => {
  const app = await renderDetail();
  await app.goOffline();

  await press('Add note');
  fill('Note', 'Spoke to the driver');
  await pressAndWait(app, 'Save note');

  expect(screen.getByText('Spoke to the driver')).toBeOnTheScreen();
  expect(screen.getByText('Sam Okafor · 9:00 AM')).toBeOnTheScreen();
});

test('records causes and the JHA', async () => {
  const jha = team.addRecord('jha', buildJha(team.site));
  const app = await renderDetail();

  await press('Add findings');
  await press(/^Causes: /);
  await press('Training', 'checkbox');
  await press('Done');
  await select('JHA for the job', 'Gutter repair');
  await pressAndWait(app, 'Save findings');

  expect(getStoredIncident()).toMatchObject({ causes: ['training'], jhaId: jha.id });
  expect(queryButton(/Gutter repair/)).toBeOnTheScreen();
});

test('the findings form names a linked JHA of another site', async () => {
  const depot = team.addRecord('site', { name: 'Harbor Depot', timeZone: 'America/Chicago' });
  team.updateRecord('incident', incident.id, { jhaId: team.addRecord('jha', buildJha(depot)).id });
  await renderDetail();

  await press('Edit findings');

  expect(queryButton('JHA for the job: Gutter repair')).toBeOnTheScreen();
});

test('links the equipment involved', async () => {
  const forklift = team.addRecord('equipment', {
    siteId: team.site.id,
    name: 'Forklift FL-02',
    tagCode: '000417',
    category: 'Forklift',
    inspectionIntervalDays: 30,
  });
  const app = await renderDetail();

  await press('Add findings');
  await select('Equipment involved', 'Forklift FL-02');
  await pressAndWait(app, 'Save findings');

  expect(getStoredIncident().equipmentId).toBe(forklift.id);
});

test('a supervisor corrects the description', async () => {
  const app = await renderDetail();

  await press('Edit incident');
  fill('What happened', 'Two pallets slid off the forks');
  await pressAndWait(app, 'Save changes');

  expect(getStoredIncident().description).toBe('Two pallets slid off the forks');
});

test('the reporting worker can read the incident but not change it', async () => {
  await renderDetail('worker');

  expect(screen.getByText('A pallet slid off the forks')).toBeOnTheScreen();
  expect(queryButton(/Close|Investigate|Add|Edit|Delete/)).not.toBeOnTheScreen();
});

test('a supervisor is not offered deletion', async () => {
  await renderDetail();

  expect(queryButton('Delete incident')).not.toBeOnTheScreen();
});

test('an admin deletes an incident with a reason', async () => {
  const app = await renderDetail('admin');

  await press('Delete incident');
  fill('Reason', 'Reported twice');
  await pressAndWait(app, 'Delete for everyone');

  expect(team.getRecords('incident')).toEqual([]);
});

test('the list finds an incident by a person involved', async () => {
  const values = { description: 'Cut a hand', peopleInvolved: ['Jo Petrov'] };
  team.addRecord('incident', buildIncident(team.site, values));
  await (await renderApp({ team })).navigate('IncidentList');

  fill('Search', 'petrov');

  expect(screen.getByText('Cut a hand')).toBeOnTheScreen();
  expect(screen.queryByText('A pallet slid off the forks')).not.toBeOnTheScreen();
});

test('the list filters by status', async () => {
  await (await renderApp({ team })).navigate('IncidentList');

  await press('Closed 0', 'radio');

  expect(screen.getByText('No incidents match these filters')).toBeOnTheScreen();
});

test('month-old incidents arrive on promotion and leave on demotion', async () => {
  const colleague = team.addMember('Dana Ruiz', 'worker');
  team.clock.set('2027-02-15T15:00:00.000Z');
  const app = await renderApp({ team, member: colleague });
  await app.navigate('IncidentList');
  const isListed = () => screen.queryByText('A pallet slid off the forks') !== null;
  const listedStates = [isListed()];

  for (const role of ['supervisor', 'worker']) {
    team.updateRecord('member', colleague.id, { role });
    await app.sync();
    listedStates.push(isListed());
  }

  expect(listedStates).toEqual([false, true, false]);
});
