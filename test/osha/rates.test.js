import { screen } from '@testing-library/react-native';
import { fill, press } from '../support/userActions';
import { addCase, addHours, createOshaTeam, openRoute } from './support';

function createTeamWithTwoSites() {
  const team = createOshaTeam();
  const otherSite = team.addRecord('site', { name: 'Harbor Depot', timeZone: 'America/Chicago' });
  addCase(team, { absences: [{ kind: 'away', startDate: '2027-01-12', returnDate: null }] });
  addCase(team);
  addHours(team, 20_000);
  addHours(team, 140_000, otherSite);
  return team;
}

test('hours typed with a comma give the log its rate', async () => {
  const team = createOshaTeam();
  addCase(team);
  const app = await openRoute(team, 'SiteHours');

  await press(/^January/);
  fill('Hours worked', '80,000');
  fill('Average employees', '480');
  await press('Save hours');
  await screen.findByText('80,000 hours · 480 employees');
  await app.navigate('OshaLog');

  expect(await screen.findByText('2.50')).toBeOnTheScreen();
});

test('hours that are not a number are refused beside the field', async () => {
  await openRoute(createOshaTeam(), 'SiteHours');
  await press(/^January/);

  fill('Hours worked', '5k');
  await press('Save hours');

  expect(await screen.findByText('This isn’t a valid value')).toBeOnTheScreen();
});

test('a year without hours shows dashes for its totals', async () => {
  await openRoute(createOshaTeam(), 'SiteHours');

  expect(await screen.findAllByText('–')).toHaveLength(2);
});

test('the log says why it has no rates', async () => {
  await openRoute(createOshaTeam(), 'OshaLog');

  expect(await screen.findByText('Needed for TRIR and DART')).toBeOnTheScreen();
});

test('missing hours open at the site that lacks them', async () => {
  const team = createOshaTeam();
  team.addRecord('site', { name: 'Wharf' });
  addHours(team, 20_000);
  team.clock.set('2027-02-03T15:00:00.000Z');
  await openRoute(team, 'OshaLog');

  await press(/1 monthly total missing/);

  expect(await screen.findByRole('button', { name: 'Site: Wharf' })).toBeOnTheScreen();
});

test('Insights sums cases and hours across sites, beside the industry’s rates', async () => {
  await openRoute(createTeamWithTwoSites(), 'Insights');

  expect(await screen.findByText('2.50')).toBeOnTheScreen();
  expect(screen.getByText('1.25')).toBeOnTheScreen();
  expect(screen.getByText('Industry 2.2')).toBeOnTheScreen();
});

test('Insights shows no rate without hours', async () => {
  const team = createOshaTeam();
  addCase(team);

  await openRoute(team, 'Insights');

  expect(await screen.findByText('Enter hours worked to see TRIR and DART')).toBeOnTheScreen();
});

test('Insights shows a supervisor no injury rates', async () => {
  const app = await openRoute(createTeamWithTwoSites(), 'Insights', undefined, 'supervisor');

  await app.waitUntilIdle();

  expect(screen.getByRole('heading', { name: 'Insights' })).toBeOnTheScreen();
  expect(screen.queryByText('Injury rates')).toBeNull();
});
