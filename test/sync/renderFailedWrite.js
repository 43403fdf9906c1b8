import { createRecord, updateRecord } from '../../src/store/slices/recordsSlice';
import { buildHazard } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { createId, refuseItems, RETRY_DELAYS_MS } from './support';

/** Opens the Sync screen with `write` failed. The server accepts it from then on. */
export async function renderFailedWrite(team, write) {
  const app = await renderApp({ team, role: 'admin' });
  refuseItems(team, () => true);
  await app.dispatch(write);
  for (const delayMs of RETRY_DELAYS_MS) await app.advanceTime(delayMs);
  refuseItems(team, () => false);
  await app.navigate('Sync');
  return app;
}

export function renderFailedHazard() {
  const team = createTeam();
  return renderFailedWrite(team, createRecord('hazard', createId(), buildHazard(team.site)));
}

export function renderFailedHazardUpdate() {
  const team = createTeam();
  const { id } = team.addRecord('hazard', buildHazard(team.site));
  return renderFailedWrite(team, updateRecord('hazard', id, { severity: 5 }));
}
