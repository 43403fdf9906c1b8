import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { fill, openTab, press, select, selectDate } from '../support/userActions';
import { renderHazard } from './support';

async function renderNewHazardForm(options) {
  const app = await renderApp(options);
  await openTab('Report');
  await press(/^Hazard\./);
  return app;
}

async function fillRequiredFields() {
  fill('Title', 'Open floor hole');
  await press('Likelihood 4, likely', 'radio');
  await press('Severity 5, fatal', 'radio');
}

test('acceptance check 7: likelihood 4 and severity 5 show score 20 and the band Critical', async () => {
  await renderNewHazardForm({ role: 'worker' });
  await fillRequiredFields();

  await press('Save hazard');

  expect(await screen.findByText('20')).toBeOnTheScreen();
  expect(screen.getByText('Critical')).toBeOnTheScreen();
});

test('sends the owner, due date and control plan to the server', async () => {
  const { team, waitUntilIdle } = await renderNewHazardForm();
  await fillRequiredFields();
  await select('Owner', 'Lee Chen');
  await selectDate('Due date', '2027-03-15T09:00');
  fill('Control plan', 'Fit a cover');

  await press('Save hazard');
  await waitUntilIdle();

  expect(team.getRecords('hazard')).toMatchObject([
    { ownerId: team.worker.id, dueDate: '2027-03-15', controlPlan: 'Fit a cover' },
  ]);
});

test('names each missing required field', async () => {
  await renderNewHazardForm();

  await press('Save hazard');

  expect(await screen.findByText('Say what the hazard is')).toBeOnTheScreen();
  expect(screen.getByText('Choose how likely it is')).toBeOnTheScreen();
  expect(screen.getByText('Choose how bad it could be')).toBeOnTheScreen();
});

test('clears a field’s error when the field is edited', async () => {
  await renderNewHazardForm();
  await press('Save hazard');
  await screen.findByText('Say what the hazard is');

  fill('Title', 'O');

  expect(screen.queryByText('Say what the hazard is')).toBeNull();
  await screen.findByText('Saved');
});

test('marks a hazard saved offline as not sent', async () => {
  const { goOffline } = await renderNewHazardForm();
  await goOffline();
  await fillRequiredFields();

  await press('Save hazard');

  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
});

test('restores an unsaved form after the app is killed', async () => {
  const { restart } = await renderNewHazardForm();
  await fillRequiredFields();

  await restart();
  await openTab('Report');
  await press(/Open floor hole/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Open floor hole');
  expect(screen.getByText('20 Critical')).toBeOnTheScreen();
});

test('removes a discarded draft from the Report tab', async () => {
  await renderNewHazardForm();
  await fillRequiredFields();

  await press('Discard draft');
  await press('Discard');

  expect(await screen.findByText('Records')).toBeOnTheScreen();
  expect(screen.queryByText('Your drafts')).toBeNull();
});

test('starts from the initialValues route parameter', async () => {
  const { navigate } = await renderApp();

  await navigate('HazardForm', { initialValues: { title: 'Soft ground' } });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Soft ground');
});

test('an edit keeps what another member changed while the form was open', async () => {
  const { team, id, sync, getStoredHazard } = await renderHazard();
  await press('Edit hazard');
  fill('Title', 'Broken handrail');
  team.updateRecord('hazard', id, { controlPlan: 'Replace the rail' });
  await sync();

  await press('Save changes');

  expect(await getStoredHazard()).toMatchObject({
    title: 'Broken handrail',
    controlPlan: 'Replace the rail',
  });
});
