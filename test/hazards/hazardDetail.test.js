import { screen } from '@testing-library/react-native';
import { openInspection, renderEquipment, submitInspection } from '../equipment/support';
import { fill, press, select } from '../support/userActions';
import { renderHazard } from './support';

const ownedByWorker = (team) => ({ ownerId: team.worker.id });
const buildAction = () => ({ text: 'Weld the bracket' });

test('the owner marks a hazard as controlled', async () => {
  const { getStoredHazard } = await renderHazard({ role: 'worker', getValues: ownedByWorker });

  await press('Mark as controlled');

  expect(await getStoredHazard()).toMatchObject({ status: 'controlled' });
});

test('the history says who changed the status and when', async () => {
  await renderHazard();

  await press('Mark as controlled');

  expect(await screen.findByText('Marked as controlled')).toBeOnTheScreen();
  expect(screen.getByText('Sam Okafor · 9:00 AM')).toBeOnTheScreen();
});

test('a worker is offered no change to another member’s hazard', async () => {
  await renderHazard({ role: 'worker' });

  const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Back', 'Share as PDF']);
});

test('a supervisor assigns an owner', async () => {
  const { team, getStoredHazard } = await renderHazard();

  await press(/No owner yet/);
  await press('Lee Chen', 'radio');

  expect(await getStoredHazard()).toMatchObject({ ownerId: team.worker.id });
});

test('a closed hazard offers no change of owner', async () => {
  await renderHazard({ getValues: () => ({ status: 'closed' }) });

  expect(screen.queryByRole('button', { name: /No owner yet/ })).not.toBeOnTheScreen();
});

test('the hazard of an unsent inspection offers no change of owner', async () => {
  const app = await renderEquipment([{}], { role: 'supervisor' });
  await app.goOffline();
  await openInspection();
  await submitInspection('Fail');

  await press(/Failed inspection: Forklift FL-02/);

  expect(screen.getByText('No owner yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /No owner yet/ })).not.toBeOnTheScreen();
});

test('a supervisor reopens a closed hazard', async () => {
  const { getStoredHazard } = await renderHazard({ getValues: () => ({ status: 'closed' }) });

  await press('Reopen');

  expect(await getStoredHazard()).toMatchObject({ status: 'open' });
});

test('flags an open hazard whose due date has passed', async () => {
  await renderHazard({ getValues: () => ({ dueDate: '2027-01-12' }) });

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('asks before closing a hazard with an unfinished action', async () => {
  await renderHazard({ getValues: () => ({ status: 'controlled' }), actions: [buildAction] });

  await press('Close hazard');

  expect(screen.getByText('1 control action is not done yet.')).toBeOnTheScreen();
});

test('adds a control action with an assignee', async () => {
  const { team, id, waitUntilIdle } = await renderHazard();
  await press('Add action');
  fill('What needs doing', 'Weld the bracket');
  await select('Assignee', 'Lee Chen');

  await press('Save action');
  await waitUntilIdle();

  expect(team.getRecords('controlAction')).toMatchObject([
    { hazardId: id, text: 'Weld the bracket', assigneeId: team.worker.id },
  ]);
});

test('keeps a new action’s text when its sheet is closed', async () => {
  await renderHazard();
  await press('Add action');
  fill('What needs doing', 'Weld the');

  await press('Close');
  await press('Add action');

  expect(screen.getByLabelText('What needs doing')).toHaveDisplayValue('Weld the');
});

test('an assignee ticks their own action', async () => {
  await renderHazard({
    role: 'worker',
    actions: [(team) => ({ ...buildAction(), assigneeId: team.worker.id })],
  });

  await press('Weld the bracket', 'checkbox');

  expect(await screen.findByText('Done by Lee Chen · 9:00 AM')).toBeOnTheScreen();
});

test('removes a control action', async () => {
  const { team, waitUntilIdle } = await renderHazard({ actions: [buildAction] });
  await press('Edit Weld the bracket');

  await press('Remove');
  await press('Remove action');
  await waitUntilIdle();

  expect(team.getRecords('controlAction')).toEqual([]);
});

test('refuses a deletion without a reason', async () => {
  await renderHazard({ role: 'admin' });
  await press('Delete hazard');

  await press('Delete for everyone');

  expect(await screen.findByText('Say why it is being deleted')).toBeOnTheScreen();
});

test('an admin deletes a hazard with a reason', async () => {
  const { getStoredHazard } = await renderHazard({ role: 'admin' });
  await press('Delete hazard');
  fill('Reason', 'Reported twice');

  await press('Delete for everyone');

  expect(await getStoredHazard()).toBeNull();
});

test('explains a hazard that was deleted while it was open', async () => {
  const { team, id, sync } = await renderHazard();
  team.deleteRecord('hazard', id);

  await sync();

  expect(screen.getByText('This hazard isn’t on this phone')).toBeOnTheScreen();
});
