import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTeam } from '../support/createTeam';
import { createFakePhotoPicker } from '../support/fakePhotos';
import { START_TIME } from '../support/fakeTime';
import { fill, openTab, press } from '../support/userActions';
import {
  answerChecklist,
  getDaysAgo,
  openInspection,
  renderEquipment,
  submitInspection,
} from './support';

const HAZARD_TITLE = 'Failed inspection: Forklift FL-02';

test('acceptance check 8: one failed item takes equipment out of service and lists an open hazard', async () => {
  const app = await renderEquipment();
  await openInspection();

  await submitInspection('Fail');

  expect(await app.getStoredRecords('equipment')).toMatchObject([{ status: 'out_of_service' }]);
  expect(screen.getByText('Out of service')).toBeOnTheScreen();
  await app.navigate('HazardList');
  expect(screen.getByRole('radio', { name: 'Open 1' })).toBeOnTheScreen();
  expect(screen.getByText(HAZARD_TITLE)).toBeOnTheScreen();
});

test('shows both effects of a failure offline', async () => {
  const app = await renderEquipment();
  await app.goOffline();
  await openInspection();

  await submitInspection('Fail');

  expect(await screen.findByText('Out of service')).toBeOnTheScreen();
  expect(screen.getByText(HAZARD_TITLE)).toBeOnTheScreen();
});

test('a failure says that only this phone knows, until it is sent', async () => {
  const app = await renderEquipment();
  await app.goOffline();
  await openInspection();
  await submitInspection('Fail');
  expect(await screen.findByText(/only this phone knows/)).toBeOnTheScreen();

  await app.goOnline();

  expect(screen.queryByText(/only this phone knows/)).not.toBeOnTheScreen();
});

test('the hazard of a failure is read-only until the inspection is sent', async () => {
  const app = await renderEquipment([{}], { role: 'supervisor' });
  await app.goOffline();
  await openInspection();
  await submitInspection('Fail');
  await press(new RegExp(HAZARD_TITLE));
  expect(screen.queryByRole('button', { name: 'Edit hazard' })).not.toBeOnTheScreen();

  await app.goOnline();

  expect(screen.getByRole('button', { name: 'Edit hazard' })).toBeOnTheScreen();
});

test("the hazard of a failure can be edited while the inspection's photo is unsent", async () => {
  const uploadPhoto = () => Promise.reject(new Error('The upload timed out'));
  const app = await renderEquipment([{}], { role: 'supervisor', services: { uploadPhoto } });
  await openInspection();
  await answerChecklist('Fail');
  await press('Take a photo of Brakes');
  await press('Submit inspection');
  await app.waitUntilIdle();

  await press(new RegExp(HAZARD_TITLE));

  expect(screen.getByRole('button', { name: 'Edit hazard' })).toBeOnTheScreen();
});

test('tapping Submit twice stores one inspection and one hazard', async () => {
  const app = await renderEquipment();
  await openInspection();
  await answerChecklist('Fail');
  const submitButton = screen.getByRole('button', { name: 'Submit inspection' });

  await act(async () => {
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });

  expect(await app.getStoredRecords('inspection')).toHaveLength(1);
  expect(await app.getStoredRecords('hazard')).toHaveLength(1);
});

test('preselects nothing and asks for every answer', async () => {
  await renderEquipment();
  await openInspection();

  await press('Submit inspection');

  expect(screen.getAllByText('Choose Pass, Fail or N/A')).toHaveLength(2);
});

test('asks for a note on a failed item', async () => {
  await renderEquipment();
  await openInspection();
  await press('Tires: Pass', 'radio');
  await press('Brakes: Fail', 'radio');

  await press('Submit inspection');

  expect(screen.getByText('Say what is wrong')).toBeOnTheScreen();
});

test('does not accept N/A for every item', async () => {
  const app = await renderEquipment();
  await openInspection();
  await press('Tires: N/A', 'radio');
  await press('Brakes: N/A', 'radio');

  await press('Submit inspection');

  expect(await screen.findByText(/Pass or fail at least one check/)).toBeOnTheScreen();
  expect(await app.getStoredRecords('inspection')).toEqual([]);
});

test('a pre-use check leaves an item overdue', async () => {
  await renderEquipment([{ lastInspectedAt: getDaysAgo(31) }]);
  await openInspection();
  await press('Pre-use', 'radio');

  await submitInspection('Pass');

  expect(await screen.findByText('Passed pre-use check')).toBeOnTheScreen();
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('attaches a photo taken beside a failed item', async () => {
  const app = await renderEquipment();
  await openInspection();
  await answerChecklist('Fail');

  await press('Take a photo of Brakes');
  await press('Submit inspection');

  expect(await app.getStoredRecords('inspection')).toMatchObject([
    { photoKeys: [expect.any(String)] },
  ]);
});

test('confirms a photo beside the failed item', async () => {
  await renderEquipment();
  await openInspection();
  await answerChecklist('Fail');

  await press('Take a photo of Brakes');

  expect(await screen.findByText('1 photo at the end of this form')).toBeOnTheScreen();
});

test('says beside the failed item that the camera is denied', async () => {
  const photoPicker = createFakePhotoPicker();
  photoPicker.camera.requestPermission = async () => false;
  await renderEquipment([{}], { services: { photoPicker } });
  await openInspection();
  await answerChecklist('Fail');

  await press('Take a photo of Brakes');

  expect(await screen.findByText(/or save without a photo\.$/)).toBeOnTheScreen();
});

test('keeps the note of a passed item open while its text is erased', async () => {
  await renderEquipment();
  await openInspection();
  await answerChecklist('Fail');
  await press('Brakes: Pass', 'radio');

  fill('Note on Brakes', '');

  expect(await screen.findByLabelText('Note on Brakes')).toBeOnTheScreen();
});

test('a submitted inspection counts its answers', async () => {
  await renderEquipment();
  await openInspection();
  await submitInspection('Fail');

  await press(/^Failed periodic inspection/);

  expect(await screen.findByText('1 passed · 1 failed')).toBeOnTheScreen();
});

test('continues an inspection after the app is restarted', async () => {
  const app = await renderEquipment();
  await openInspection();
  await answerChecklist('Fail');

  await app.restart();
  await openTab('Equipment');
  await press(/Forklift FL-02/);
  await press('Continue inspection');

  expect(screen.getByDisplayValue('Pedal sinks to the floor')).toBeOnTheScreen();
});

test('does not carry answers from the day before into a new inspection', async () => {
  const app = await renderEquipment();
  await openInspection();
  await answerChecklist('Pass');

  app.team.clock.set(getDaysAgo(-1));
  await app.restart();
  await openTab('Equipment');
  await openInspection();

  expect(screen.getByText('0 of 2')).toBeOnTheScreen();
});

test('a link among the initial values reaches the record', async () => {
  const app = await renderEquipment();
  const equipmentId = app.items[0].id;
  const { id, weekStart } = app.team.addRecord('safetyTask', {
    id: randomUUID(),
    siteId: app.team.site.id,
    title: 'Inspect the forklift',
    type: 'inspection',
    equipmentId,
    weekday: 3,
    weekStart: '2027-01-11',
  });
  const taskLink = { id, recurrenceId: null, weekStart };
  await app.sync();
  await app.navigate('InspectionForm', { initialValues: { equipmentId, taskLink } });

  await submitInspection('Pass');

  expect(await app.getStoredRecords('inspection')).toMatchObject([{ taskLink }]);
});

test('a task whose item is gone says who can change the task', async () => {
  const app = await renderEquipment();
  const taskLink = { id: randomUUID(), recurrenceId: null, weekStart: '2027-01-11' };

  await app.navigate('InspectionForm', { initialValues: { equipmentId: randomUUID(), taskLink } });

  expect(await screen.findByText(/A supervisor can change or remove the task/)).toBeOnTheScreen();
});

describe('an inspection with a clock that is a year ahead', () => {
  async function inspectWithWrongClock() {
    const team = createTeam();
    const clock = { ...team.clock, now: () => new Date(getDaysAgo(-365)) };
    const app = await renderEquipment([{}], { team, services: { clock } });
    await openInspection();
    await submitInspection('Pass');
    await app.waitUntilIdle();
    return app;
  }

  test('sets the next inspection from the server’s time', async () => {
    const app = await inspectWithWrongClock();

    expect(app.team.getRecords('equipment')).toMatchObject([{ lastInspectedAt: START_TIME }]);
    expect(screen.getByText('Feb 12, 2027')).toBeOnTheScreen();
  });

  test('leaves a warning on the Sync screen', async () => {
    const app = await inspectWithWrongClock();

    await app.navigate('Sync');

    expect(screen.getByText(/clock is wrong/)).toBeOnTheScreen();
  });
});
