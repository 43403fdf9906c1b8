import { screen } from '@testing-library/react-native';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { fill, openTab, press } from '../support/userActions';

async function openFromMore(title, options) {
  const app = await renderApp({ role: 'admin', ...options });
  await openTab('More');
  await press(title);
  return app;
}

function createTeamWithDepot(values) {
  const team = createTeam();
  return { team, depot: team.addRecord('site', { name: 'Harbor Depot', ...values }) };
}

test("adds a site with the phone's time zone and position", async () => {
  const location = { getCoordinates: async () => ({ lat: 41.88, lng: -87.63 }) };
  const app = await openFromMore('Sites', { services: { location } });
  await press('Add site');
  fill('Site name', 'Mill Street');
  fill('Headcount', '12');
  await press('Add my location');
  await press('Save site');
  await app.waitUntilIdle();

  expect(app.team.getRecords('site').at(-1)).toMatchObject({
    name: 'Mill Street',
    timeZone: 'America/Chicago',
    headcount: 12,
    lat: 41.88,
    lng: -87.63,
  });
});

test('asks for the name of a site', async () => {
  await openFromMore('Sites');
  await press('Add site');
  await press('Save site');
  expect(await screen.findByText('Enter the site’s name')).toBeOnTheScreen();
});

test("changes a site's time zone", async () => {
  const app = await openFromMore('Sites');
  await press(/North Yard/);
  await press(/^Time zone: /);
  fill('Search', 'los angeles');
  await press('Los Angeles (America)', 'radio');
  await press('Save site');
  await app.waitUntilIdle();
  expect(app.team.getRecord('site', app.team.site.id).timeZone).toBe('America/Los_Angeles');
});

test('finds a US time zone by its everyday name', async () => {
  await openFromMore('Sites');
  await press(/North Yard/);
  await press(/^Time zone: /);
  fill('Search', 'eastern time');
  expect(screen.getByRole('radio', { name: 'New York (America)' })).toBeOnTheScreen();
});

test('warns of members who work only at a site that is about to be archived', async () => {
  const { team, depot } = createTeamWithDepot();
  team.updateRecord('member', team.worker.id, { siteIds: [depot.id] });
  await openFromMore('Sites', { team });
  await press(/Harbor Depot/);
  await press('Archive site');
  expect(screen.getByText(/^1 member works only here/)).toBeOnTheScreen();
});

test('archives a site', async () => {
  const { team, depot } = createTeamWithDepot();
  const app = await openFromMore('Sites', { team });
  await press(/Harbor Depot/);
  await press('Archive site');
  await press('Archive');
  await app.waitUntilIdle();
  expect(team.getRecord('site', depot.id).archived).toBe(true);
});

test('restores an archived site', async () => {
  const { team, depot } = createTeamWithDepot({ archived: true });
  const app = await openFromMore('Sites', { team });
  await press(/Harbor Depot/);
  await press('Restore site');
  await app.waitUntilIdle();
  expect(team.getRecord('site', depot.id).archived).toBe(false);
});

test('does not offer to archive the only site', async () => {
  await openFromMore('Sites');
  await press(/North Yard/);
  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('North Yard');
  expect(screen.queryByRole('button', { name: 'Archive site' })).toBeNull();
});

test('a worker can read the list of sites but not change it', async () => {
  await openFromMore('Sites', { role: 'worker' });
  expect(screen.getByText('Chicago time')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /North Yard|Add site|Import/ })).toBeNull();
});

test('renames the organization', async () => {
  await openFromMore('Organization settings');
  fill('Organization name', 'Northline Group');
  await press('Save changes');
  expect(await screen.findByText('Admin · Northline Group')).toBeOnTheScreen();
});
