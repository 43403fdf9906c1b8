import { screen } from '@testing-library/react-native';
import { createRecord, deleteRecord, updateRecord } from '../../src/store/slices/recordsSlice';
import {
  buildEquipment,
  buildHazard,
  buildIncident,
  buildJha,
  buildObservation,
} from '../support/builders';
import { createTeam } from '../support/createTeam';
import { fill, press } from '../support/userActions';
import {
  renderFailedHazard,
  renderFailedHazardUpdate,
  renderFailedWrite,
} from './renderFailedWrite';
import { createId } from './support';

async function saveForm(app) {
  await press(/^(Save|Submit) /);
  await app.waitUntilIdle();
}

describe('"Edit" on a failed item', () => {
  const buildTask = (site) => ({
    siteId: site.id,
    title: 'Stair walk',
    type: 'observation',
    weekday: 5,
    weekStart: '2027-01-11',
  });

  test.each([
    ['equipment', buildEquipment, 'Name', 'name'],
    ['hazard', buildHazard, 'Title', 'title'],
    ['incident', buildIncident, 'What happened', 'description'],
    ['observation', buildObservation, 'Note', 'note'],
    ['safetyTask', buildTask, 'Title', 'title'],
    ['site', () => ({ name: 'South Yard' }), 'Site name', 'name'],
  ])('sends the corrected %s', async (entity, buildValues, label, field) => {
    const team = createTeam();
    const id = createId();
    const app = await renderFailedWrite(team, createRecord(entity, id, buildValues(team.site)));

    await press('Edit');
    fill(label, 'Corrected');
    await saveForm(app);

    expect(team.getRecord(entity, id)[field]).toBe('Corrected');
  });

  test('sends the corrected JHA', async () => {
    const team = createTeam();
    const app = await renderFailedWrite(team, createRecord('jha', createId(), buildJha(team.site)));

    await press('Edit');
    await press('Job', 'tab');
    fill('Job title', 'Corrected');
    await press('Crew', 'tab');
    await saveForm(app);

    expect(team.getRecords('jha')).toMatchObject([{ jobTitle: 'Corrected', status: 'submitted' }]);
  });

  test('sends the corrected weekly task', async () => {
    const team = createTeam();
    const task = team.addRecord('safetyTask', { ...buildTask(team.site), repeatWeekly: true });
    const write = updateRecord('taskRecurrence', task.recurrenceId, { title: 'Refused' });
    const app = await renderFailedWrite(team, write);

    await press('Edit');
    fill('Title', 'Corrected');
    await saveForm(app);

    expect(team.getRecords('taskRecurrence')).toMatchObject([{ title: 'Corrected' }]);
  });

  test('sends a failed update together with its correction', async () => {
    const app = await renderFailedHazardUpdate();

    await press('Edit');
    fill('Title', 'Corrected');
    await saveForm(app);

    expect(app.team.getRecords('hazard')).toMatchObject([{ title: 'Corrected', severity: 5 }]);
  });

  test('returns to a Sync screen without the item', async () => {
    const app = await renderFailedHazard();

    await press('Edit');
    await saveForm(app);

    expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
  });

  test('is not offered for a deletion', async () => {
    const team = createTeam();
    const { id } = team.addRecord('hazard', buildHazard(team.site));

    await renderFailedWrite(team, deleteRecord('hazard', id, { reason: 'Reported twice' }));

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});
