import { screen } from '@testing-library/react-native';
import { buildIncident } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';
import { planTask } from '../tasks/support';

const notifyWorker = (team, title, targetEntity, targetId) =>
  team.addRecord('notification', {
    recipientId: team.worker.id,
    title,
    body: 'You have new work at North Yard.',
    targetEntity,
    targetId,
  });

async function openInbox(team) {
  const app = await renderApp({ team, role: 'worker' });
  await press(/^Notifications/);
  return app;
}

test('opening a notification shows its record', async () => {
  const team = createTeam();
  notifyWorker(team, 'Task assigned to you', 'safetyTask', (await planTask(team)).id);
  await openInbox(team);

  await press(/^Unread, Task assigned to you, First aid kits/);

  expect(await screen.findByRole('button', { name: 'Start checklist' })).toBeOnTheScreen();
});

test('opening a notification marks it read', async () => {
  const team = createTeam();
  notifyWorker(team, 'Task assigned to you', 'safetyTask', (await planTask(team)).id);
  const app = await openInbox(team);

  await press(/^Unread, Task assigned to you, First aid kits/);
  await app.waitUntilIdle();

  expect(team.getRecords('notification')).toMatchObject([{ read: true }]);
});

test("a weekly task's notification opens its next task", async () => {
  const team = createTeam();
  const { recurrenceId } = await planTask(team, { repeatWeekly: true });
  notifyWorker(team, 'Weekly task assigned to you', 'taskRecurrence', recurrenceId);
  await openInbox(team);

  await press(/Weekly task assigned to you/);

  expect(screen.getByText('Wednesday, Jan 20')).toBeOnTheScreen();
});

test('an assignee completes an action without seeing its incident', async () => {
  const team = createTeam();
  const incident = team.addRecord('incident', buildIncident(team.site));
  const values = { incidentId: incident.id, text: 'Fit a guard', assigneeId: team.worker.id };
  const action = team.addRecord('controlAction', values);
  notifyWorker(team, 'Action assigned to you', 'controlAction', action.id);
  const app = await openInbox(team);

  await press(/Action assigned to you/);
  await press('Mark as done');
  await app.waitUntilIdle();

  expect(screen.queryByText(incident.description)).toBeNull();
  expect(team.getRecord('controlAction', action.id).done).toBe(true);
});

test('marking all as read clears the bell, offline too', async () => {
  const team = createTeam();
  const task = await planTask(team);
  notifyWorker(team, 'Task assigned to you', 'safetyTask', task.id);
  notifyWorker(team, 'Task assigned to you', 'safetyTask', task.id);
  const app = await openInbox(team);
  await app.goOffline();

  await press('Mark all as read');
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});
