import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { ApiError } from '../../domain/errors';
import { getDaysAgo } from '../equipment/support';
import {
  buildEquipment,
  buildHazard,
  buildIncident,
  buildJha,
  buildObservation,
} from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';
import { shareDocument } from './support';

const OLD_TIME = getDaysAgo(200);
const OLDER_NOTICE = /This is an older record/;

let team;

beforeEach(() => {
  team = createTeam();
});

const addOldRecord = (entity, values) => team.addRecord(entity, values, { now: OLD_TIME });

async function openRoute(route, params) {
  const app = await renderApp({ team, role: 'admin' });
  await app.navigate(route, params);
  return app;
}

function addOldSignedJha() {
  const jha = addOldRecord('jha', buildJha(team.site));
  addOldRecord('jhaSignature', { jhaId: jha.id, name: 'Ana Ruiz', signedAt: OLD_TIME });
  return jha;
}

test('offers no older search to a new organization', async () => {
  team = createTeam({ createdAt: getDaysAgo(10) });

  await openRoute('ObservationList');

  expect(screen.queryByText('Search older records')).toBeNull();
});

test.each([
  ['HazardList', 'No open hazards'],
  ['IncidentList', 'No recent incidents'],
  ['ObservationList', 'No recent observations'],
])('an empty %s does not deny that older records exist', async (route, title) => {
  await openRoute(route);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('finds an older JHA and shares it with its late signature', async () => {
  addOldSignedJha();
  const app = await openRoute('JhaList');

  fill('Search', 'gutter');
  await press('Search older records');
  await press(/Gutter repair/);

  expect((await shareDocument(app)).text).toContain('Ana Ruiz');
});

test('finds an older hazard from the open list and shows its actions', async () => {
  const hazard = addOldRecord('hazard', buildHazard(team.site, { status: 'closed' }));
  addOldRecord('controlAction', { hazardId: hazard.id, text: 'Weld the bracket', done: true });
  await openRoute('HazardList');

  fill('Search', 'handrail');
  await press('Search older records');
  await press(/Loose handrail/);

  expect(await screen.findByRole('checkbox', { name: 'Weld the bracket' })).toBeDisabled();
});

test('finds an older incident and shows its notes', async () => {
  const incident = addOldRecord('incident', buildIncident(team.site, { status: 'closed' }));
  addOldRecord('investigationNote', { incidentId: incident.id, text: 'Spoke to the driver' });
  await openRoute('IncidentList');

  await press('Search older records');
  await press(/A pallet slid/);

  expect(await screen.findByText('Spoke to the driver')).toBeOnTheScreen();
});

test('finds an older observation and shows its photos', async () => {
  addOldRecord('observation', buildObservation(team.site, { photoKeys: [randomUUID()] }));
  await openRoute('ObservationList');

  await press('Search older records');
  await press(/Offcuts on the stairs/);

  expect(await screen.findByText('Photos')).toBeOnTheScreen();
});

test("finds an item's older inspection", async () => {
  const equipmentId = addOldRecord('equipment', buildEquipment(team.site)).id;
  addOldRecord('inspection', {
    equipmentId,
    items: [{ label: 'Mast chains', result: 'pass', note: '' }],
  });
  await openRoute('InspectionList', { equipmentId });

  await press('Search older records');
  await press(/Passed periodic inspection/);

  expect(await screen.findByText('Mast chains')).toBeOnTheScreen();
});

test("finds an old week's done task and opens the record that completed it", async () => {
  const weekStart = '2026-06-22';
  addOldRecord('safetyTask', {
    siteId: team.site.id,
    title: 'Stair walk',
    type: 'observation',
    weekday: 3,
    weekStart,
    status: 'done',
    linkedRecordId: addOldRecord('observation', buildObservation(team.site)).id,
    completedAt: OLD_TIME,
    completedBy: team.worker.id,
  });
  await openRoute('Tabs', { screen: 'Tasks', params: { weekStart } });

  await press('Search older records');
  await press(/Stair walk/);
  await press(/Open the record/);

  expect(await screen.findByText(/Offcuts on the stairs/)).toBeOnTheScreen();
});

test.each([
  ['jha', 'JhaDetail', (site) => buildJha(site), /Review|Late arrival|Delete/],
  [
    'hazard',
    'HazardDetail',
    (site) => buildHazard(site, { status: 'closed' }),
    /Reopen|Owner|Delete/,
  ],
  [
    'incident',
    'IncidentDetail',
    (site) => buildIncident(site, { status: 'closed' }),
    /Reopen|Add note|Delete/,
  ],
])('an older %s offers no changes', async (entity, route, buildValues, name) => {
  await openRoute(route, { id: addOldRecord(entity, buildValues(team.site)).id });

  expect(await screen.findByText(OLDER_NOTICE)).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name })).toEqual([]);
});

test('continues past empty pages until it finds a record', async () => {
  const observation = addOldRecord('observation', buildObservation(team.site));
  team.server.setRoute('GET /history/:entity', ({ query }) =>
    query.cursor
      ? { records: [observation], next: { cursor: observation.id, month: '2026-06' } }
      : { records: [], next: { cursor: randomUUID(), month: '2026-09' } },
  );
  await openRoute('ObservationList');

  await press('Search older records');

  expect(
    await screen.findByText('1 older record found · Searched back to June 2026'),
  ).toBeOnTheScreen();
});

test('a new query offers a new search', async () => {
  await openRoute('ObservationList');
  await press('Search older records');
  await screen.findByText('No older records found');

  fill('Search', 'stairs');

  expect(screen.getByRole('button', { name: 'Search older records' })).toBeEnabled();
});

test('a failed search says so and can be repeated', async () => {
  team.server.setRoute('GET /history/:entity', () => {
    throw new ApiError('internal_error', 'The query failed');
  });
  await openRoute('JhaList');

  await press('Search older records');

  expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search older records' })).toBeEnabled();
});

test('searching needs a connection', async () => {
  const app = await openRoute('JhaList');

  await app.goOffline();

  expect(screen.getByRole('button', { name: 'Needs connection' })).toBeDisabled();
});

test('an older record opens once the connection returns', async () => {
  const { id } = addOldSignedJha();
  const app = await renderApp({ team, role: 'worker' });
  await app.goOffline();
  await app.navigate('JhaDetail', { id });
  await screen.findByText(/Older records need a connection/);

  await app.goOnline();

  expect(await screen.findByText('Gutter repair')).toBeOnTheScreen();
});

describe('an old JHA that was reviewed today', () => {
  function addReviewedJha() {
    return team.updateRecord('jha', addOldSignedJha().id, { status: 'reviewed' });
  }

  test('shows the signature that the phone no longer keeps', async () => {
    await openRoute('JhaDetail', { id: addReviewedJha().id });

    expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
    expect(screen.queryByText(OLDER_NOTICE)).not.toBeOnTheScreen();
  });

  test('warns in an offline PDF that signatures may be missing', async () => {
    const { id } = addReviewedJha();
    const app = await renderApp({ team, role: 'worker' });
    await app.goOffline();
    await app.navigate('JhaDetail', { id });

    expect((await shareDocument(app)).text).toContain(
      'late signatures from over 90 days ago may be missing',
    );
  });
});
