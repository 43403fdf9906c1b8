import { screen } from '@testing-library/react-native';
import { addControlledHazard, addStep, sign } from '../jha/support';
import { buildEquipment } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { DAY_MS } from '../support/fakeTime';
import { fill, press, select } from '../support/userActions';
import { findTaskRow, renderTasks } from './support';

async function submitChecklist() {
  await press(/First aid kits/);
  await press('Kit is stocked', 'checkbox');
  await press('Submit checklist');
}

async function writeJha() {
  await press('Next: steps');
  await addStep(1, 'Set up the ladder');
  await addControlledHazard();
  await press('Next: crew');
  await press('Add crew');
  await press('Lee Chen is on the crew', 'checkbox');
  await press('Done');
  await sign('Lee Chen');
}

test('a checklist submitted offline turns its task Done at once', async () => {
  const app = await renderTasks('worker');
  await app.goOffline();

  await submitChecklist();

  expect(await findTaskRow(/First aid kits.*Done/)).toBeOnTheScreen();
});

test('a task that the server has not stored is completed offline, then stored as done', async () => {
  const app = await renderTasks('worker', { repeatWeekly: true });
  await app.goOffline();
  await press('Next week');

  await submitChecklist();
  expect(await findTaskRow(/First aid kits.*Done/)).toBeOnTheScreen();
  await app.goOnline();

  expect(app.team.getRecords('safetyTask')).toContainEqual(
    expect.objectContaining({ dueDate: '2027-01-20', status: 'done' }),
  );
});

test('work done on time and synced late is on time', async () => {
  const app = await renderTasks('worker');
  await app.goOffline();
  await submitChecklist();
  await app.advanceTime(2 * DAY_MS);
  await app.goOnline();

  await press(/First aid kits.*Done/);

  expect(screen.getByText('On time')).toBeOnTheScreen();
});

test('work done after its day is late', async () => {
  const app = await renderTasks('worker');
  await app.advanceTime(DAY_MS);
  await submitChecklist();

  await press(/First aid kits.*Done/);

  expect(screen.getByText('Late')).toBeOnTheScreen();
});

test('a checklist with an unchecked item asks for a note', async () => {
  await renderTasks('worker');
  await press(/First aid kits/);

  await press('Submit checklist');

  expect(await screen.findByText('Check every item, or say why you couldn’t')).toBeOnTheScreen();
});

test('opening a task again continues its draft', async () => {
  await renderTasks('worker');
  await press(/First aid kits/);
  fill('Note', 'Two plasters short');
  await press('Back');

  await press(/First aid kits/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Two plasters short');
});

test('an observation submitted offline from its task turns it Done', async () => {
  const app = await renderTasks('worker', { title: 'Dock walk', type: 'observation' });
  await app.goOffline();

  await press(/Dock walk/);
  await press('Safe', 'radio');
  await press('Housekeeping', 'radio');
  await press('Save observation');

  expect(await findTaskRow(/Dock walk.*Done/)).toBeOnTheScreen();
});

test("an inspection task opens its equipment's checklist and turns Done offline", async () => {
  const team = createTeam();
  team.addRecord('checklistTemplate', { category: 'Hoist', items: ['Hook latch'] });
  const hoist = { name: 'Hoist 1', tagCode: 'H1', category: 'Hoist', inspectionIntervalDays: 30 };
  const { id: equipmentId } = team.addRecord('equipment', { ...hoist, siteId: team.site.id });
  const values = { title: 'Hoist check', type: 'inspection', equipmentId };
  const app = await renderTasks('worker', values, team);
  await app.goOffline();

  await press(/Hoist check/);
  await press(/Pass/, 'radio');
  await press('Submit inspection');

  expect(await findTaskRow(/Hoist check.*Done/)).toBeOnTheScreen();
});

test('a JHA task opens a JHA with its title, linked to the task', async () => {
  const app = await renderTasks('worker', { title: 'Roof deck', type: 'jha' });
  await press(/Roof deck/);
  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Roof deck');

  fill('Job title', 'Roof deck, east side');
  await press('Back');
  await app.waitUntilIdle();

  expect(app.team.getRecords('jha')).toMatchObject([{ taskLink: { id: app.task.id } }]);
  expect(await findTaskRow(/Roof deck.*Pending/)).toBeOnTheScreen();
});

test('a JHA submitted offline from its task turns it Done', async () => {
  const app = await renderTasks('worker', { title: 'Roof deck', type: 'jha' });
  await app.goOffline();
  await press(/Roof deck/);
  await writeJha();

  await press('Submit JHA');
  await press('Back');

  expect(await findTaskRow(/Roof deck.*Done/)).toBeOnTheScreen();
  await app.goOnline();
  expect(app.team.getRecord('safetyTask', app.task.id).status).toBe('done');
});

test("choosing other equipment for a task does not continue the first item's inspection", async () => {
  const team = createTeam();
  team.addRecord('equipment', buildEquipment(team.site, { name: 'Hoist 1', tagCode: 'H1' }));
  team.addRecord('equipment', buildEquipment(team.site, { name: 'Hoist 2', tagCode: 'H2' }));
  await renderTasks('worker', { title: 'Hoist check', type: 'inspection' }, team);
  await press(/Hoist check/);
  await select('Equipment', /Hoist 1/);
  await press('Start inspection');
  fill('Notes', 'Chain is dry');
  await press('Back');

  await select('Equipment', /Hoist 2/);
  await press('Start inspection');

  expect(screen.getByText('Inspect Hoist 2')).toBeOnTheScreen();
});
