import { screen } from '@testing-library/react-native';
import { buildHazard } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { START_TIME } from '../support/fakeTime';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';

const getListedTitles = () => screen.queryAllByText(/^Test /).map((text) => text.props.children);

async function renderHazardList() {
  const team = createTeam();
  const depot = team.addRecord('site', { name: 'Harbor Depot', timeZone: 'America/Chicago' });
  team.addRecord('hazard', buildHazard(team.site, { title: 'Test rail' }));
  team.addRecord('hazard', buildHazard(depot, { title: 'Test hole', likelihood: 4, severity: 5 }));
  team.addRecord('hazard', buildHazard(team.site, { title: 'Test spill', status: 'closed' }));
  const app = await renderApp({ team });
  await app.navigate('HazardList');
}

async function applyFilter(optionLabel) {
  await press('Filters');
  await press(optionLabel, 'radio');
  await press('Show results');
}

test('lists open hazards, the highest risk first', async () => {
  await renderHazardList();

  expect(getListedTitles()).toEqual(['Test hole', 'Test rail']);
});

test('filters by status', async () => {
  await renderHazardList();

  await press('Closed 1', 'radio');

  expect(getListedTitles()).toEqual(['Test spill']);
});

test('filters by band', async () => {
  await renderHazardList();

  await applyFilter('Critical');

  expect(getListedTitles()).toEqual(['Test hole']);
});

test('filters by site', async () => {
  await renderHazardList();

  await applyFilter('North Yard');

  expect(getListedTitles()).toEqual(['Test rail']);
});

test('searches titles regardless of case', async () => {
  await renderHazardList();

  fill('Search', 'RAIL');

  expect(getListedTitles()).toEqual(['Test rail']);
});

test('prompts for the first hazard', async () => {
  const { navigate } = await renderApp({ team: createTeam({ createdAt: START_TIME }) });

  await navigate('HazardList');

  expect(screen.getByText('No hazards yet — report the first one')).toBeOnTheScreen();
});
