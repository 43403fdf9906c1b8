import { screen } from '@testing-library/react-native';
import { createRecord } from '../../src/store/slices/recordsSlice';
import { startPhone } from '../support/createPhone';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { openTab } from '../support/userActions';

/** Has the supervisor plan a task for the worker, due on the Wednesday that tests start on. */
export async function planTask(team, values) {
  const phone = await startPhone(team, team.supervisor);
  const task = await phone.dispatch(
    createRecord('safetyTask', phone.services.createId(), {
      siteId: team.site.id,
      title: 'First aid kits',
      type: 'checklist',
      checklistItems: ['Kit is stocked'],
      assigneeId: team.worker.id,
      weekday: 3,
      weekStart: '2027-01-11',
      ...values,
    }),
  );
  phone.stop();
  return task;
}

/** Renders the Tasks tab as `role`, with one planned task. */
export async function renderTasks(role, values, team = createTeam()) {
  const task = await planTask(team, values);
  const app = await renderApp({ team, role });
  await openTab('Tasks');
  return { ...app, task };
}

export const findTaskRow = (pattern) => screen.findByRole('button', { name: pattern });
