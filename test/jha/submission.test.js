import { screen, userEvent } from '@testing-library/react-native';
import { buildStep } from '../support/builders';
import { START_TIME } from '../support/fakeTime';
import { renderApp } from '../support/renderApp';
import { fill, openTab, press } from '../support/userActions';
import {
  addControlledHazard,
  addHazard,
  addStep,
  buildCrew,
  createSoloTeam,
  openForm,
  sign,
} from './support';

const STEPS = [buildStep('Set up the ladder')];

test('acceptance check 2: blocks a JHA whose hazard has no control', async () => {
  const app = await openForm('Steps');
  await addStep(1, 'Set up the ladder');
  await addHazard(1, 'Soft ground');
  await press('Crew', 'tab');

  await press('Submit JHA');

  expect(screen.getByText('Each hazard needs a control')).toBeOnTheScreen();
  expect(app.phone.getRecords('jha')).toEqual([]);
});

test('acceptance check 3: blocks a JHA until its second crew member signs', async () => {
  const app = await openForm('Crew', { steps: STEPS, crew: buildCrew(['Dana Ruiz', 'Jo Petrov']) });
  await sign('Dana Ruiz');

  await press('Submit JHA');
  expect(screen.getByText('Every crew member needs to sign')).toBeOnTheScreen();
  expect(screen.getByText('Jo Petrov still needs to sign')).toBeOnTheScreen();
  expect(app.phone.getRecords('jha')).toEqual([]);

  await sign('Jo Petrov');
  await press('Submit JHA');
  await app.waitUntilIdle();
  expect(app.team.getRecords('jha')).toMatchObject([{ status: 'submitted' }]);
});

test('submits a JHA written from blank with no connection, and sends it on reconnect', async () => {
  const app = await renderApp();
  await app.goOffline();
  await openTab('Report');
  await press(/^New JHA/);
  await press('Start blank');
  fill('Job title', 'Gutter repair');
  await press('Next: steps');
  await addStep(1, 'Set up the ladder');
  await addControlledHazard();
  await press('Next: crew');
  await press('Add crew');
  await press('Lee Chen is on the crew', 'checkbox');
  fill('Name', 'Ben Carter');
  await press('Add “Ben Carter”');
  await press('Done');
  await sign('Lee Chen', 'Ben Carter');
  await press('Submit JHA');
  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();

  await app.goOnline();

  const hazard = {
    text: 'Soft ground',
    likelihood: 3,
    severity: 4,
    controls: ['Use a base plate'],
  };
  const signature = { signedAt: START_TIME, signedInMemberId: app.member.id };
  expect(app.team.getRecords('jha')).toMatchObject([
    {
      jobTitle: 'Gutter repair',
      date: '2027-01-13',
      steps: [{ description: 'Set up the ladder', hazards: [hazard] }],
      crew: [
        { memberId: app.team.worker.id, name: 'Lee Chen', ...signature },
        { memberId: null, name: 'Ben Carter', ...signature },
      ],
    },
  ]);
});

test.each([
  ['no title', { jobTitle: ' ', steps: STEPS }, 'Say what the job is'],
  ['no step', {}, 'Add at least one step'],
  [
    'a step without a hazard',
    { steps: [{ ...STEPS[0], hazards: [] }] },
    'Each step needs a hazard',
  ],
  ['no crew', { steps: STEPS }, 'Add at least one crew member'],
])('blocks a JHA with %s', async (_description, initialValues, expectedMessage) => {
  await openForm('Crew', initialValues);

  await press('Submit JHA');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('expands the first step that has a problem', async () => {
  const unfinishedStep = buildStep('Cut the gutter', { text: 'Sharp edges', controls: [] });
  await openForm('Steps', { steps: [...STEPS, unfinishedStep] });

  await press('Next: crew');

  expect(screen.getByRole('button', { name: 'Edit hazard: Sharp edges' })).toBeOnTheScreen();
});

test('passes a link field from the initial values to the submitted record', async () => {
  const app = await renderApp();
  const task = app.team.addRecord('safetyTask', {
    siteId: app.team.site.id,
    title: 'Gutter repair',
    type: 'jha',
    weekday: 3,
    weekStart: '2027-01-11',
    assigneeId: app.member.id,
  });
  await app.sync();
  const taskLink = { id: task.id, recurrenceId: null, weekStart: '2027-01-11' };
  const crew = buildCrew(['Dana Ruiz'], START_TIME);
  await app.navigate('JhaForm', {
    initialValues: { jobTitle: 'Gutter repair', steps: STEPS, crew, taskLink },
  });
  await press('Crew', 'tab');

  await press('Submit JHA');
  await app.waitUntilIdle();

  expect(app.team.getRecords('jha')).toMatchObject([{ taskLink }]);
});

test('puts the member of an organization of one on the crew', async () => {
  await openForm('Crew', { steps: STEPS }, { team: createSoloTeam(), role: 'admin' });

  expect(screen.getByRole('checkbox', { name: 'Maria Santos' })).not.toBeChecked();
});

test('keeps a typed name that a full crew has no room for', async () => {
  const names = Array.from({ length: 100 }, (_name, index) => `Scaffolder ${index + 1}`);
  await openForm('Crew', { crew: buildCrew(names) });
  await press('Add or remove');

  await userEvent.type(screen.getByLabelText('Name'), 'Pat', { submitEditing: true });

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pat');
});
