import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { buildJha, buildStep } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { START_TIME } from '../support/fakeTime';
import { fill, press } from '../support/userActions';
import { addHazard, addStep, buildCrew, getDraftValues, getStepLabels, openForm } from './support';

const STEPS = ['Set up', 'Climb', 'Pack up'].map((description) => buildStep(description));
const SIGNED_VALUES = { steps: STEPS, crew: buildCrew(['Dana Ruiz'], START_TIME) };

async function openStepsWithHistory() {
  const team = createTeam();
  const hazard = { text: 'Overhead lines', severity: 5, controls: ['Use a fiberglass ladder'] };
  team.addRecord('jha', buildJha(team.site, { steps: [buildStep('Carry the ladder', hazard)] }));
  const app = await openForm('Steps', { steps: STEPS }, { team });
  await app.goOffline();
  return app;
}

test('moves a step down', async () => {
  await openForm('Steps', { steps: STEPS });

  await press('Move step 1 down');

  expect(getStepLabels()).toEqual(['Step 1: Climb', 'Step 2: Set up', 'Step 3: Pack up']);
});

test('stores the order that a drag ends with', async () => {
  const app = await openForm('Steps', { steps: STEPS });

  fireEvent(screen.getByText('Pack up'), 'dragEnd', { fromIndex: 2, toIndex: 0 });
  await app.waitUntilIdle();

  expect(getDraftValues(app).steps).toMatchObject([
    { order: 0, description: 'Pack up' },
    { order: 1, description: 'Set up' },
    { order: 2, description: 'Climb' },
  ]);
});

test('deletes a step after asking', async () => {
  await openForm('Steps', { steps: STEPS });

  await press('Delete step 1');
  await press('Delete');

  expect(getStepLabels()).toEqual(['Step 1: Climb', 'Step 2: Pack up']);
});

test('wraps the description of a step while it is edited', async () => {
  await openForm('Steps', { steps: STEPS });

  await press('Reword step 1');

  expect(screen.getByLabelText('Step 1')).toHaveProp('multiline', true);
});

test('ends the rewording of a step with the return key', async () => {
  await openForm('Steps', { steps: STEPS });
  await press('Reword step 1');

  await userEvent.type(screen.getByLabelText('Step 1'), ' the ladder', { submitEditing: true });

  expect(screen.getByText('Set up the ladder')).toBeOnTheScreen();
});

test('ends the rewording of a step when a hazard is added', async () => {
  await openForm('Steps', { steps: STEPS });
  await press('Reword step 1');

  await addHazard(1, 'Wind');

  expect(screen.getByText('Set up')).toBeOnTheScreen();
});

test('joins the lines of a pasted step', async () => {
  const app = await openForm('Steps');

  await addStep(1, 'Set up\r\nthe ladder');
  await app.waitUntilIdle();

  expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Set up the ladder');
});

test('asks before removing a hazard', async () => {
  await openForm('Steps', { steps: STEPS });
  await press('Edit hazard: Soft ground');

  await press('Remove hazard');

  expect(screen.getByText('Remove this hazard?')).toBeOnTheScreen();
});

test('names the hazard in the question about removing it', async () => {
  await openForm('Steps', { steps: STEPS });
  await press('Edit hazard: Soft ground');

  await press('Remove hazard');

  expect(screen.getByText('“Soft ground” and its 1 control will be removed.')).toBeOnTheScreen();
});

test('removes a hazard from its step', async () => {
  const app = await openForm('Steps', { steps: STEPS });
  await press('Edit hazard: Soft ground');

  await press('Remove hazard');
  await press('Remove');

  expect(getDraftValues(app).steps[0].hazards).toEqual([]);
});

test('shows an edited hazard in its step once the sheet closes', async () => {
  await openForm('Steps', { steps: STEPS });
  await press('Edit hazard: Soft ground');
  fill('Hazard', 'Icy ground');

  await press('Done');

  expect(screen.getByRole('button', { name: 'Edit hazard: Icy ground' })).toBeOnTheScreen();
});

test('hides the assessment button while the keyboard is open', async () => {
  await useKeyboardState.withImplementation(
    (selector) => selector({ isVisible: true }),
    () => openForm('Steps', { steps: STEPS }),
  );

  expect(screen.getByRole('button', { name: 'Next: crew' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Run AI assessment' })).toBeNull();
});

test('clears the signatures when a control changes', async () => {
  await openForm('Steps', SIGNED_VALUES);

  await press('Edit hazard: Soft ground');
  fill('Control 1', 'Use a lift');
  await press('Done');
  await press('Crew', 'tab');

  expect(screen.getByRole('checkbox', { name: 'Dana Ruiz' })).not.toBeChecked();
});

test('keeps the signatures when a new hazard is closed empty', async () => {
  await openForm('Steps', SIGNED_VALUES);

  await press('Add hazard to step 1');
  await press('Done');
  await press('Crew', 'tab');

  expect(screen.getByRole('checkbox', { name: 'Dana Ruiz' })).toBeChecked();
});

test('fills a hazard from a match in an earlier JHA, offline', async () => {
  const app = await openStepsWithHistory();

  await press('Add hazard to step 1');
  fill('Hazard', 'overh');
  await press('Use “Overhead lines”');

  expect(getDraftValues(app).steps[0].hazards[1]).toMatchObject({
    text: 'Overhead lines',
    likelihood: 3,
    severity: 5,
    controls: ['Use a fiberglass ladder'],
  });
});

test('completes a control from a match in an earlier JHA, offline', async () => {
  await openStepsWithHistory();

  await press('Edit hazard: Soft ground');
  await press('Add control');
  fill('Control 2', 'fiberg');
  await press('Use “Use a fiberglass ladder”');

  expect(screen.getByLabelText('Control 2')).toHaveDisplayValue('Use a fiberglass ladder');
});

test('fills an empty JHA from a template', async () => {
  await openForm('Steps');

  await press('Use a template');
  await press('Work from a ladder', 'radio');

  expect(getStepLabels()).toEqual([
    'Step 1: Carry and set up the ladder',
    'Step 2: Climb and do the work',
    'Step 3: Take the ladder down',
  ]);
});

test('states the limit instead of offering a 51st step', async () => {
  const steps = Array.from({ length: 50 }, (_value, index) => buildStep(`Task ${index}`));

  await openForm('Steps', { steps });

  expect(screen.getByText('A JHA holds 50 steps. Split a longer job in two.')).toBeOnTheScreen();
  expect(screen.queryByText('Add step')).toBeNull();
});
