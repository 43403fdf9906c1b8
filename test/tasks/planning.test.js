import { fireEvent, screen } from '@testing-library/react-native';
import { expandRecurrence } from '../../domain/tasks';
import { createTeam } from '../support/createTeam';
import { DAY_MS } from '../support/fakeTime';
import { renderApp } from '../support/renderApp';
import { fill, openTab, press, select } from '../support/userActions';
import { findTaskRow, planTask, renderTasks } from './support';

async function addRepeatingTask(weekdayName) {
  await openTab('Tasks');
  await press('Add task');
  fill('Title', 'Loading dock walk');
  await press('Observation', 'radio');
  await select('Assignee', 'Lee Chen');
  await press(weekdayName, 'radio');
  fireEvent(screen.getByLabelText('Repeat weekly'), 'valueChange', true);
  await press('Save task');
}

async function editTask() {
  await press('Edit tasks');
  await press('Edit First aid kits');
}

test('acceptance check 10: a repeating Wednesday task appears next week and is overdue on Thursday', async () => {
  const app = await renderApp({ role: 'supervisor' });
  await addRepeatingTask('Wednesday');
  expect(await findTaskRow(/Loading dock walk.*Pending/)).toBeOnTheScreen();

  await press('Next week');
  expect(screen.getByText('Jan 18 – 24')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Wednesday' })).toBeOnTheScreen();
  expect(await findTaskRow(/Loading dock walk.*Pending/)).toBeOnTheScreen();

  await press('This week');
  await app.advanceTime(DAY_MS);
  expect(await findTaskRow(/Loading dock walk.*Overdue/)).toBeOnTheScreen();
});

test('acceptance check 12: a worker sees no Add task button', async () => {
  await renderTasks('worker');

  expect(await findTaskRow(/First aid kits/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add task' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Edit tasks' })).toBeNull();
});

test('a repeating task planned offline after its weekday starts next week', async () => {
  const app = await renderApp({ role: 'supervisor' });
  await app.goOffline();

  await addRepeatingTask('Monday');

  expect(await screen.findByText('Jan 18 – 24')).toBeOnTheScreen();
  expect(await findTaskRow(/Loading dock walk.*Pending/)).toBeOnTheScreen();
});

test('the form starts from initialValues', async () => {
  const app = await renderApp({ role: 'supervisor' });

  await app.navigate('TaskForm', { initialValues: { title: 'Ladder sweep' } });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ladder sweep');
});

test('the form asks for the items of a checklist', async () => {
  const app = await renderApp({ role: 'supervisor' });
  await app.navigate('TaskForm', { initialValues: { title: 'Ladder sweep', type: 'checklist' } });

  await press('Save task');

  expect(screen.getByText('Add at least one item')).toBeOnTheScreen();
});

test('an edit for every week changes this task and the following ones', async () => {
  const app = await renderTasks('supervisor', { repeatWeekly: true });
  await editTask();

  await press('Friday', 'radio');
  await press('Save changes');
  await app.waitUntilIdle();

  expect(app.team.getRecord('safetyTask', app.task.id).dueDate).toBe('2027-01-15');
  expect(app.team.getRecord('taskRecurrence', app.task.recurrenceId).weekday).toBe(5);
});

test('an edit of one upcoming week leaves the recurrence as it is', async () => {
  const app = await renderTasks('supervisor', { repeatWeekly: true });
  await press('Next week');
  await editTask();

  await press('Friday', 'radio');
  await press('This week only', 'radio');
  await press('Save changes');
  await app.waitUntilIdle();

  const dueDates = app.team.getRecords('safetyTask').map((task) => task.dueDate);
  expect(dueDates.sort()).toEqual(['2027-01-13', '2027-01-22']);
  expect(app.team.getRecord('taskRecurrence', app.task.recurrenceId).weekday).toBe(3);
});

test("an unsaved edit of next week's task survives the server storing that task", async () => {
  const app = await renderTasks('supervisor', { repeatWeekly: true });
  await press('Next week');
  await editTask();
  fill('Title', 'First aid kits and eyewash');
  await press('Back');

  const recurrence = app.team.getRecord('taskRecurrence', app.task.recurrenceId);
  app.team.addRecord('safetyTask', expandRecurrence(recurrence, '2027-01-18'));
  await app.sync();
  await press('Edit First aid kits');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('First aid kits and eyewash');
});

test('a task that stops repeating is gone from next week', async () => {
  await renderTasks('supervisor', { repeatWeekly: true });
  await editTask();

  await press('Stop repeating');
  await press('Stop');
  await press('Next week');

  expect(await screen.findByText('No tasks that week — plan the first one')).toBeOnTheScreen();
});

test('a removed task leaves the week', async () => {
  await renderTasks('supervisor');
  await editTask();

  await press('Remove task');
  await press('Remove');

  expect(await screen.findByText('No tasks this week — plan the first one')).toBeOnTheScreen();
});

test("Mine hides other people's tasks", async () => {
  await renderTasks('supervisor');

  await press('Mine', 'radio');

  expect(screen.getByText('Nothing is assigned to you this week')).toBeOnTheScreen();
});

test("Mine lists the member's tasks at each of their sites", async () => {
  const team = createTeam();
  const quarry = team.addRecord('site', { name: 'South Quarry', timeZone: 'America/Chicago' });
  await renderTasks('worker', { siteId: quarry.id }, team);

  await press('Mine', 'radio');

  expect(await findTaskRow(/First aid kits.*South Quarry.*Pending/)).toBeOnTheScreen();
});

test("Mine shows a task's status by the date at its own site", async () => {
  const team = createTeam();
  const wharf = team.addRecord('site', { name: 'Wharf', timeZone: 'Pacific/Auckland' });
  await renderTasks('worker', { siteId: wharf.id }, team);

  await press('Mine', 'radio');

  expect(await findTaskRow(/First aid kits.*Wharf.*Overdue/)).toBeOnTheScreen();
});

test('selecting a day hides the tasks of other days', async () => {
  await renderTasks('worker');

  await press('Friday, Jan 15, 0 tasks', 'checkbox');

  expect(screen.getByText('No tasks on this day')).toBeOnTheScreen();
});

test('an empty past week does not offer to plan a task in it', async () => {
  await renderTasks('supervisor');

  await press('Previous week');

  expect(screen.getByText('No tasks that week')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Plan a task' })).toBeNull();
});

test('a task of a past week cannot start repeating', async () => {
  await renderTasks('supervisor', { weekStart: '2026-12-21' });

  await editTask();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('First aid kits');
  expect(screen.queryByLabelText('Repeat weekly')).toBeNull();
});

test('a missed task stays visible after Sunday, offline too', async () => {
  const app = await renderTasks('worker');
  await app.goOffline();

  await app.advanceTime(5 * DAY_MS);

  expect(screen.getByRole('heading', { name: 'Missed earlier' })).toBeOnTheScreen();
  expect(await findTaskRow(/First aid kits.*Wed, Jan 13.*Overdue/)).toBeOnTheScreen();
});

test.each(['Pacific/Honolulu', 'America/Chicago', 'Pacific/Auckland'])(
  "a phone in %s shows the site's due date and status",
  async (timeZone) => {
    const team = createTeam();
    const task = await planTask(team, { weekStart: '2027-03-15', weekday: 1 });
    team.clock.set('2027-03-15T23:30:00-05:00');
    const clock = { ...team.clock, getTimeZone: () => timeZone };
    const app = await renderApp({ team, role: 'worker', services: { clock } });

    await app.navigate('TaskDetail', { id: task.id });

    expect(screen.getByText('Monday, Mar 15')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  },
);

test("a pending checklist task's details list its items", async () => {
  const app = await renderTasks('worker');

  await app.navigate('TaskDetail', { id: app.task.id });

  expect(screen.getByText('Kit is stocked')).toBeOnTheScreen();
});

test('the due date of a task of another year includes the year', async () => {
  const app = await renderTasks('worker', { weekStart: '2026-12-21' });

  await app.navigate('TaskDetail', { id: app.task.id });

  expect(screen.getByText('Wednesday, Dec 23, 2026')).toBeOnTheScreen();
});

test("Home lists the week's open tasks", async () => {
  const team = createTeam();
  await planTask(team);

  await renderApp({ team, role: 'worker' });

  expect(await findTaskRow(/First aid kits.*Today · You.*Pending/)).toBeOnTheScreen();
});
