import { screen } from '@testing-library/react-native';
import { buildHazard, buildIncident, buildObservation } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { DAY_MS } from '../support/fakeTime';
import { renderApp } from '../support/renderApp';
import { fill, pickValue, press } from '../support/userActions';

const CRITICAL_VALUES = { title: 'Open floor hole', likelihood: 4, severity: 5 };

/** The score is 2 × (20 + 6) ÷ 2 + 10 + 3 − 2 = 37. */
function createTeamWithRecords() {
  const team = createTeam();
  team.addRecord('hazard', buildHazard(team.site, CRITICAL_VALUES));
  team.addRecord('hazard', buildHazard(team.site));
  team.addRecord('incident', buildIncident(team.site));
  team.addRecord('observation', buildObservation(team.site));
  team.addRecord('observation', buildObservation(team.site, { kind: 'safe' }));
  return team;
}

test('acceptance check 1: a new organization’s Home shows score 0 and empty-state prompts', async () => {
  await renderApp({ member: null });
  fill('Work e-mail', 'jo@example.com');
  await press('Send me a code');
  await screen.findByLabelText('Six-digit code');
  fill('Six-digit code', '123456');
  await press('Create an organization');
  fill('Your name', 'Jo Petrov');
  fill('Organization name', 'Petrov Roofing');
  pickValue('Industry', 'construction');

  await press('Create organization');

  expect(await screen.findByRole('button', { name: 'Why 0?' })).toBeOnTheScreen();
  expect(screen.getByText('No data yet')).toBeOnTheScreen();
  expect(screen.getByText('No JHAs yet — plan your first job')).toBeOnTheScreen();
  expect(screen.getByText('No open hazards — report one when you see it')).toBeOnTheScreen();
});

test('shows the site score', async () => {
  await renderApp({ team: createTeamWithRecords() });

  expect(screen.getByText('37')).toBeOnTheScreen();
});

test('breaks the score into its four terms', async () => {
  await renderApp({ team: createTeamWithRecords() });

  await press('Why 37?');

  const points = screen.getAllByText(/^[+−]\d+$/).map((text) => text.props.children);
  expect(points).toEqual(['+26', '+10', '+3', '−2']);
});

test('the term for safe observations opens the list of safe ones', async () => {
  await renderApp({ team: createTeamWithRecords() });
  await press('Why 37?');

  await press(/1 safe observation/);

  expect(screen.getByRole('radio', { name: 'Safe 1' })).toBeChecked();
});

test('shows the change since the same day last week', async () => {
  const { team, advanceTime, sync } = await renderApp();
  await advanceTime(7 * DAY_MS);
  team.addRecord('hazard', buildHazard(team.site));

  await sync();

  expect(screen.getByText('Up 12 since last week')).toBeOnTheScreen();
});

test('shows the cached score with its time after an offline restart', async () => {
  const app = await renderApp({ team: createTeamWithRecords() });
  await app.goOffline();
  await app.advanceTime(DAY_MS);

  await app.restart();

  expect(screen.getByText('37')).toBeOnTheScreen();
  expect(screen.getByText('As of yesterday, 9:00 AM')).toBeOnTheScreen();
});

test('shows a Critical hazard even when safe observations bring the score to 0', async () => {
  const team = createTeam();
  team.addRecord('hazard', buildHazard(team.site, CRITICAL_VALUES));
  for (let count = 0; count < 20; count += 1) {
    team.addRecord('observation', buildObservation(team.site, { kind: 'safe' }));
  }

  await renderApp({ team });

  expect(screen.getByRole('button', { name: 'Why 0?' })).toBeOnTheScreen();
  expect(screen.getByText('Critical: Open floor hole')).toBeOnTheScreen();
});

test('a band’s tile opens the list of that band', async () => {
  await renderApp({ team: createTeamWithRecords() });

  await press('1 Medium hazard');

  expect(screen.getByText('Loose handrail')).toBeOnTheScreen();
  expect(screen.queryByText('Open floor hole')).toBeNull();
});

test('the site switcher gives no band to a site without records', async () => {
  const team = createTeamWithRecords();
  team.addRecord('site', { name: 'Workshop', timeZone: 'America/Chicago' });
  await renderApp({ team });

  await press('Switch site: North Yard');

  expect(screen.getByRole('radio', { name: 'Workshop' })).toHaveTextContent(/No data yet/);
});

test('switches to another site’s score', async () => {
  const team = createTeamWithRecords();
  team.addRecord('site', { name: 'Workshop', timeZone: 'America/Chicago' });
  await renderApp({ team });

  await press('Switch site: North Yard');
  await press('Workshop', 'radio');

  expect(await screen.findByRole('button', { name: 'Why 0?' })).toBeOnTheScreen();
});
