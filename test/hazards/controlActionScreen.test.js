import { screen } from '@testing-library/react-native';
import { buildIncident } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';

/** Opens an action that the supervisor added to an incident and assigned to the worker. */
async function renderAction(role, actionValues) {
  const team = createTeam();
  const incidentId = team.addRecord('incident', buildIncident(team.site)).id;
  const values = { incidentId, text: 'Wrap pallets', assigneeId: team.worker.id, ...actionValues };
  const { id } = team.addRecord('controlAction', values, { member: team.supervisor });
  const app = await renderApp({ team, role });
  await app.navigate('ControlActionDetail', { id });
  return app;
}

test('the assignee marks the action as done', async () => {
  const { team, waitUntilIdle } = await renderAction('worker');

  await press('Mark as done');
  await waitUntilIdle();

  expect(team.getRecords('controlAction')).toMatchObject([{ done: true }]);
});

test('the assignee marks a done action as not done', async () => {
  const { team, waitUntilIdle } = await renderAction('worker', { done: true });

  await press('Mark as not done');
  await waitUntilIdle();

  expect(team.getRecords('controlAction')).toMatchObject([{ done: false }]);
});

test('marks an action that is past its due date as overdue', async () => {
  await renderAction('worker', { dueDate: '2027-01-04' });

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('tells an assignee who cannot see the incident who added the action', async () => {
  await renderAction('worker');

  expect(screen.getByText('Sam Okafor')).toBeOnTheScreen();
});

test('offers Mark as done to the assignee alone', async () => {
  await renderAction('supervisor');

  expect(screen.queryByRole('button', { name: 'Mark as done' })).not.toBeOnTheScreen();
});
