import { addDaysToInstant } from '../../domain/dates';
import { buildEquipment } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { START_TIME } from '../support/fakeTime';
import { renderApp } from '../support/renderApp';
import { fill, openTab, press } from '../support/userActions';

export const getDaysAgo = (dayCount) => addDaysToInstant(START_TIME, -dayCount);

/** Opens the Equipment tab with one item for each of `itemValues`, and a two-item checklist. */
export async function renderEquipment(
  itemValues = [{}],
  { role = 'worker', team = createTeam(), services } = {},
) {
  team.addRecord('checklistTemplate', { category: 'Forklift', items: ['Tires', 'Brakes'] });
  const items = itemValues.map((values) =>
    team.addRecord('equipment', buildEquipment(team.site, values)),
  );
  const app = await renderApp({ team, role, services });
  await openTab('Equipment');

  async function getStoredRecords(entity) {
    await app.waitUntilIdle();
    return team.getRecords(entity);
  }

  return { ...app, items, getStoredRecords };
}

export async function openInspection() {
  await press(/Forklift FL-02/);
  await press('Inspect');
}

/** Passes the tires and gives the brakes `brakesAnswer`: Pass or Fail. */
export async function answerChecklist(brakesAnswer) {
  await press('Tires: Pass', 'radio');
  await press(`Brakes: ${brakesAnswer}`, 'radio');
  if (brakesAnswer === 'Fail') fill('Note on Brakes', 'Pedal sinks to the floor');
}

export async function submitInspection(brakesAnswer) {
  await answerChecklist(brakesAnswer);
  await press('Submit inspection');
}
