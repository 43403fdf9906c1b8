import { screen } from '@testing-library/react-native';
import { describeMetric } from '../../src/utils/describeMetric';
import { buildInsights } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';

async function startApp(role = 'supervisor') {
  const app = await renderApp({ role });
  app.team.server.setRoute('GET /insights', ({ query }) =>
    buildInsights(app.team, query.period === 'year' ? 0.71 : 0.86),
  );
  return app;
}

async function openInsights(role) {
  const app = await startApp(role);
  await press(/^Insights/);
  await screen.findByText('86%');
  return app;
}

test('shows a figure with its change', async () => {
  await openInsights();

  expect(screen.getByText('+6 points')).toBeOnTheScreen();
});

test('shows a site with its band and change', async () => {
  await openInsights();

  expect(screen.getByText('High · Up 8')).toBeOnTheScreen();
});

test('gives no band to a site without records', async () => {
  const { team } = await renderApp();
  const sites = [{ id: team.site.id, name: team.site.name, score: 0, previousScore: null }];
  team.server.setRoute('GET /insights', () => ({ ...buildInsights(team, 0.86), sites }));

  await press(/^Insights/);
  await screen.findByText('86%');

  expect(screen.getByText('No data yet')).toBeOnTheScreen();
  expect(screen.queryByText('Low')).toBeNull();
});

test('loads another period', async () => {
  await openInsights();

  await press('Year', 'radio');

  expect(await screen.findByText('71%')).toBeOnTheScreen();
});

test('keeps the last result readable offline, with its time', async () => {
  const app = await openInsights();
  await app.goOffline();
  await app.restart();

  await app.navigate('Insights');

  expect(await screen.findByText('As of Jan 13, 2027, 9:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('86%')).toBeOnTheScreen();
});

test('offers no filter by a site that the member has lost since the last result', async () => {
  const app = await startApp();
  const insights = buildInsights(app.team, 0.86);
  const formerSite = { id: 'former-site', name: 'Harbor Depot', score: 20, previousScore: 20 };
  const sites = [...insights.sites, formerSite];
  app.team.server.setRoute('GET /insights', () => ({ ...insights, sites }));

  await press(/^Insights/);

  expect(await screen.findByText('Harbor Depot')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Harbor Depot/ })).toBeNull();
});

test('shows an error, not zeros, when nothing has been loaded', async () => {
  const app = await startApp();
  await app.goOffline();

  await app.navigate('Insights');

  expect(await screen.findByText('Couldn’t load insights')).toBeOnTheScreen();
});

test('leads a supervisor from a recurring category to a weekly task', async () => {
  await openInsights();

  await press('Schedule a weekly check: Fire');

  expect(await screen.findByDisplayValue('Weekly check: Fire')).toBeOnTheScreen();
});

test('leads a worker from a recurring category to an observation', async () => {
  await openInsights('worker');

  await press('Log an observation: Fire');

  expect(await screen.findByRole('radio', { name: 'Fire' })).toBeChecked();
});

test('marks a rise as bad where lower is better', () => {
  const metric = { label: 'Days to control', unit: 'days', isLowerBetter: true };

  const { badge } = describeMetric(metric, { value: 4.2, previousValue: 3.1 });

  expect(badge).toEqual({ label: '+1.1 days', tone: 'danger' });
});
