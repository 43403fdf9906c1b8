import { buildHazard } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';

/** Opens the detail screen of a hazard that the admin reported. `getValues(team)` overrides fields. */
export async function renderHazard({
  role = 'supervisor',
  getValues = () => ({}),
  actions = [],
} = {}) {
  const team = createTeam();
  const { id } = team.addRecord('hazard', buildHazard(team.site, getValues(team)));
  for (const getActionValues of actions) {
    team.addRecord('controlAction', { hazardId: id, ...getActionValues(team) });
  }
  const app = await renderApp({ team, role });
  await app.navigate('HazardDetail', { id });

  async function getStoredHazard() {
    await app.waitUntilIdle();
    return team.getRecord('hazard', id);
  }

  return { ...app, id, getStoredHazard };
}
