import { screen } from '@testing-library/react-native';
import { ApiError } from '../../domain/errors';
import { buildJha, buildStep } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { fill, openTab, press } from '../support/userActions';
import {
  addStep,
  buildCrew,
  CREW_NAMES,
  getDraftValues,
  getStepLabels,
  openForm,
  sign,
} from './support';

const STEPS = ['Set up', 'Climb', 'Pack up'].map((description) => buildStep(description));
const STEP_LABELS = ['Step 1: Set up', 'Step 2: Climb', 'Step 3: Pack up'];

async function openSyncedDraft(values) {
  const team = createTeam();
  const draftValues = buildJha(team.site, { status: 'draft', crew: [], ...values });
  const { id } = team.addRecord('jha', draftValues, { member: team.supervisor });
  const app = await renderApp({ team });
  await app.navigate('JhaForm', { id });
  return app;
}

test('restores one complete draft, focused text included, after the app is killed', async () => {
  const app = await openForm('Crew', { steps: STEPS, crew: buildCrew(CREW_NAMES) });
  await sign(...CREW_NAMES.slice(0, 5));
  await press('Job', 'tab');
  fill('Job title', 'Gutter repair, north si');
  await app.waitUntilIdle();

  await app.restart();

  await openTab('Report');
  expect(screen.getAllByText('Continue')).toHaveLength(1);
  await press(/^Gutter repair, north si/);
  expect(screen.getByText('Crew · 5 of 8 signed')).toBeOnTheScreen();
  await press('Steps', 'tab');
  expect(getStepLabels()).toEqual(STEP_LABELS);
});

test('restores the text of an open hazard sheet after the app is killed', async () => {
  const app = await openForm('Steps', { steps: STEPS });
  await press('Edit hazard: Soft ground');
  fill('Hazard', 'Icy gro');
  await app.waitUntilIdle();

  await app.restart();

  expect(getDraftValues(app).steps[0].hazards).toMatchObject([{ text: 'Icy gro' }]);
});

test('keeps every step when the session expires in the middle of a JHA', async () => {
  const app = await openForm('Steps', { steps: STEPS });
  await addStep(4, 'Sweep up');
  app.team.server.setRoute('POST /ai/assess', () => {
    throw new ApiError('invalid_token', 'The token was revoked');
  });
  await press('Run AI assessment');
  await screen.findByLabelText('Work e-mail');

  fill('Work e-mail', app.member.email);
  await press('Send me a code');
  await screen.findByLabelText(/digit code/i);
  fill(/digit code/i, '123456');

  await openTab('Report');
  await press(/^Gutter repair/);
  expect(getStepLabels()).toEqual([...STEP_LABELS, 'Step 4: Sweep up']);
});

test('syncs a draft on leaving the form', async () => {
  const app = await openForm('Steps');
  await addStep(1, 'Set up the ladder');

  await press('Back');
  await app.waitUntilIdle();

  expect(app.team.getRecords('jha')).toMatchObject([
    { status: 'draft', steps: [{ description: 'Set up the ladder' }] },
  ]);
});

test('lists a draft on the screen that the form returns to', async () => {
  const app = await renderApp();
  await openTab('Report');
  await app.navigate('JhaForm');
  fill('Job title', 'Gutter repair');

  await press('Back');

  expect(await screen.findByText('JHA · 0 steps')).toBeOnTheScreen();
});

test('leaves no draft behind a form that was only looked at', async () => {
  const app = await openForm('Steps', { steps: STEPS });

  await press('Back');
  await app.waitUntilIdle();

  expect(app.phone.getRecords('jha')).toEqual([]);
});

test('submits a draft from another phone as the same record', async () => {
  const app = await openSyncedDraft();

  await press('Only me');
  await sign('Sam Okafor');
  await press('Submit JHA');
  await app.waitUntilIdle();

  expect(app.team.getRecords('jha')).toMatchObject([{ status: 'submitted' }]);
});

test('opens a draft from an earlier day at its date', async () => {
  await openSyncedDraft({ date: '2027-01-12' });

  expect(screen.getByText(/^This date has passed/)).toBeOnTheScreen();
});

test('deletes a draft from the phone and the server', async () => {
  const app = await openSyncedDraft();
  await press('Job', 'tab');
  fill('Job title', 'Not needed');

  await press('Delete draft');
  await press('Delete');
  await app.waitUntilIdle();

  expect(app.team.getRecords('jha')).toEqual([]);
  expect(app.phone.store.getState().drafts).toEqual({});
});

test('deletes a draft that was never synced', async () => {
  const app = await openForm('Job');
  fill('Job title', 'Not needed');

  await press('Delete draft');
  await press('Delete');
  await app.waitUntilIdle();

  expect(app.phone.store.getState().drafts).toEqual({});
});

test('lists a draft that has no crew without a signature count', async () => {
  await openSyncedDraft();

  await press('Back');
  await openTab('Report');

  expect(screen.getByText('JHA · 1 step')).toBeOnTheScreen();
});

test('does not list a draft that another phone submitted while its form was open', async () => {
  const app = await openSyncedDraft();
  const [{ id }] = app.team.getRecords('jha');
  app.team.updateRecord('jha', id, buildJha(app.team.site));
  await app.sync();
  await press('Job', 'tab');
  fill('Job title', 'Gutter repair, south side');

  await press('Back');
  await openTab('Report');

  expect(screen.queryByText('Your drafts')).toBeNull();
});
