import { screen } from '@testing-library/react-native';
import { createRecord } from '../../src/store/slices/recordsSlice';
import { buildHazard, buildJha } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { TIME_ZONE } from '../support/fakeTime';
import { renderApp } from '../support/renderApp';

function createTeamWithDepot() {
  const team = createTeam();
  team.clock.set('2027-01-13T16:00:00.000Z');
  return { team, depot: team.addRecord('site', { name: 'Harbor Depot', timeZone: TIME_ZONE }) };
}

const getSiteSwitcher = (name) => screen.getByRole('button', { name: `Switch site: ${name}` });

test('a new phone opens on the oldest site of a member with no records', async () => {
  const { team, depot } = createTeamWithDepot();
  team.addRecord('hazard', buildHazard(depot), { member: team.worker });

  await renderApp({ team });

  expect(getSiteSwitcher('North Yard')).toBeOnTheScreen();
});

test('a new phone opens on the site where the member last worked', async () => {
  const { team, depot } = createTeamWithDepot();
  const member = team.supervisor;
  team.addRecord('hazard', buildHazard(team.site), { member, now: '2027-01-11T15:00:00.000Z' });
  team.addRecord('jha', buildJha(depot), { member, now: '2027-01-12T15:00:00.000Z' });

  await renderApp({ team });

  expect(getSiteSwitcher('Harbor Depot')).toBeOnTheScreen();
});

test('reporting at another site does not switch Home', async () => {
  const { team, depot } = createTeamWithDepot();
  const app = await renderApp({ team });

  await app.dispatch(createRecord('hazard', app.phone.services.createId(), buildHazard(depot)));

  expect(getSiteSwitcher('North Yard')).toBeOnTheScreen();
});
