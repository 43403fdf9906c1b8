import { screen } from '@testing-library/react-native';
import {
  buildEquipment,
  buildHazard,
  buildIncident,
  buildInsights,
  buildJha,
  buildObservation,
} from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { fill, openTab, press } from '../support/userActions';

const TEAM_WORDING = /owner|assign|review|supervisor|reported by|^mine|^everyone|^members/i;

const RECORD_BUILDERS = {
  equipment: ({ site }) => buildEquipment(site),
  hazard: ({ site, admin }) => buildHazard(site, { ownerId: admin.id }),
  incident: ({ site }) => buildIncident(site),
  jha: ({ site }) => buildJha(site),
  observation: ({ site }) => buildObservation(site),
  safetyTask: ({ site, admin }) => ({
    siteId: site.id,
    title: 'Walk the yard',
    type: 'observation',
    assigneeId: admin.id,
    weekday: 5,
    weekStart: '2027-01-11',
  }),
};

// Route name, and the entity of the record that it opens.
const ROUTES = [
  ['HazardList'],
  ['HazardForm'],
  ['HazardDetail', 'hazard'],
  ['JhaList'],
  ['JhaStart'],
  ['JhaForm'],
  ['JhaDetail', 'jha'],
  ['ObservationList'],
  ['ObservationForm'],
  ['ObservationDetail', 'observation'],
  ['IncidentList'],
  ['IncidentForm'],
  ['IncidentDetail', 'incident'],
  ['TaskForm'],
  ['TaskDetail', 'safetyTask'],
  ['EquipmentForm'],
  ['EquipmentDetail', 'equipment'],
  ['Predictor'],
  ['SiteList'],
  ['Profile'],
];

async function renderSoloApp() {
  const team = createTeam();
  for (const { id } of [team.supervisor, team.worker]) team.deleteRecord('member', id);
  for (const [entity, buildRecord] of Object.entries(RECORD_BUILDERS)) {
    team.addRecord(entity, buildRecord(team));
  }
  return renderApp({ team, role: 'admin' });
}

const listTeamWording = () =>
  screen.queryAllByText(TEAM_WORDING).map(({ props }) => props.children);

test.each(['Home', 'Tasks', 'Report', 'Equipment', 'More'])(
  'the %s tab has no team wording in an organization of one',
  async (tab) => {
    await renderSoloApp();
    await openTab(tab);
    expect(listTeamWording()).toEqual([]);
  },
);

test.each(ROUTES.map(([route, entity]) => ({ route, entity })))(
  '$route has no team wording in an organization of one',
  async ({ route, entity }) => {
    const app = await renderSoloApp();
    await app.navigate(route, entity && { id: app.team.getRecords(entity)[0].id });
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
    expect(listTeamWording()).toEqual([]);
  },
);

test('Insights has no team figures in an organization of one', async () => {
  const app = await renderSoloApp();
  app.team.server.setRoute('GET /insights', () => buildInsights(app.team, 0.86));
  await app.navigate('Insights');
  await screen.findByText('86%');
  expect(listTeamWording()).toEqual([]);
  expect(screen.queryByText(/people/i)).toBeNull();
});

test('the hazard list names no owner in an organization of one', async () => {
  const app = await renderSoloApp();
  await app.navigate('HazardList');
  expect(screen.getByText('Loose handrail')).toBeOnTheScreen();
  expect(screen.queryByText(/Maria Santos/)).toBeNull();
});

test('an organization of one can invite its first colleague', async () => {
  const app = await renderSoloApp();
  await openTab('More');
  await press('Invite a colleague');
  await press('Invite someone');
  fill('E-mail', 'noor@example.com');
  await press('Send invite');
  await app.waitUntilIdle();
  expect(app.team.getRecords('invite')).toMatchObject([{ email: 'noor@example.com' }]);
});

test('assignment appears once a colleague has joined', async () => {
  const app = await renderSoloApp();
  await app.navigate('HazardForm');
  app.team.addMember('Noor Aziz', 'worker');
  await app.sync();
  expect(listTeamWording()).toEqual(['Owner']);
});
