import { screen } from '@testing-library/react-native';
import { buildObservation } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { START_TIME } from '../support/fakeTime';
import { renderApp } from '../support/renderApp';
import { fill, openTab, press } from '../support/userActions';
import { pressAndWait, renderObservationForm, takePhoto } from './support';

test('an observation takes five taps from Home', async () => {
  const app = await renderApp({ role: 'worker' });

  await openTab('Report');
  await press(/^Observation\./);
  await press('Safe', 'radio');
  await press('PPE', 'radio');
  await pressAndWait(app, 'Save observation');

  expect(app.team.getRecords('observation')).toMatchObject([
    { kind: 'safe', category: 'ppe', siteId: app.team.site.id, authorId: app.member.id },
  ]);
});

test('acceptance check 5: an observation with a photo is listed offline and syncs on reconnect', async () => {
  const app = await renderObservationForm();
  await app.goOffline();
  fill('Note', 'Offcuts on the stairs');
  await takePhoto(app);
  await pressAndWait(app, 'Save observation');

  await app.navigate('ObservationList');
  expect(screen.getByRole('button', { name: /Offcuts on the stairs/ })).toBeOnTheScreen();
  await app.navigate('Tabs', { screen: 'More' });
  expect(screen.getByText(/1 pending/)).toBeOnTheScreen();

  await app.goOnline();

  expect(screen.queryByText(/1 pending/)).not.toBeOnTheScreen();
  expect(app.phone.getSyncStatus().pendingCount).toBe(0);
  expect(app.team.server.photos.size).toBe(1);
  expect(app.team.getRecords('observation')).toMatchObject([
    { photoKeys: [...app.team.server.photos.keys()] },
  ]);
});

test('asks for the type and the category', async () => {
  const app = await renderApp();
  await app.navigate('ObservationForm');

  await press('Save observation');

  expect(await screen.findByText('Choose safe or at-risk')).toBeOnTheScreen();
  expect(screen.getByText('Choose a category')).toBeOnTheScreen();
});

test('keeps an unfinished observation through a restart', async () => {
  const app = await renderObservationForm();
  fill('Note', 'Offcuts on the stairs');
  await app.waitUntilIdle();

  await app.restart();
  await openTab('Report');
  await press(/Offcuts on the stairs/);

  expect(screen.getByRole('radio', { name: 'Housekeeping' })).toBeChecked();
});

test('lists an unfinished observation without a note by its category', async () => {
  await renderObservationForm();
  await press('Back');

  await openTab('Report');

  expect(screen.getByRole('button', { name: /^Housekeeping/ })).toBeOnTheScreen();
});

test('stores the location when asked to', async () => {
  const app = await renderObservationForm();

  await pressAndWait(app, 'Add my location');
  await pressAndWait(app, 'Save observation');

  expect(app.team.getRecords('observation')).toMatchObject([{ lat: 41.87811, lng: -87.6298 }]);
});

test('leaves a denied location empty', async () => {
  const location = { getCoordinates: async () => null, canAskAgain: async () => false };
  const app = await renderObservationForm({ services: { location } });

  await pressAndWait(app, 'Add my location');
  await pressAndWait(app, 'Save observation');

  expect(app.team.getRecords('observation')).toMatchObject([{ lat: null, lng: null }]);
});

test('completes the task that opened the form', async () => {
  const team = createTeam();
  const task = team.addRecord('safetyTask', {
    siteId: team.site.id,
    title: 'Walk the yard',
    type: 'observation',
    weekday: 3,
    weekStart: '2027-01-11',
  });
  const initialValues = { taskLink: { id: task.id, recurrenceId: null, weekStart: '2027-01-11' } };
  const app = await renderObservationForm({ team, params: { initialValues } });

  await pressAndWait(app, 'Save observation');

  expect(team.getRecord('safetyTask', task.id).status).toBe('done');
});

test('an at-risk observation starts a hazard with its note and photo', async () => {
  const app = await renderObservationForm();
  fill('Note', 'Offcuts on the stairs');
  await takePhoto(app);
  await pressAndWait(app, 'Save observation');

  await press('Create hazard');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Offcuts on the stairs');
  expect(screen.getByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
});

test('a long note starts a hazard whose title fits and ends on a whole character', async () => {
  const app = await renderObservationForm();
  fill('Note', `${'a'.repeat(199)}🔥 by the exit`);
  await pressAndWait(app, 'Save observation');

  await press('Create hazard');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(199));
});

describe('the list', () => {
  async function renderList() {
    const team = createTeam();
    const addObservation = (values) =>
      team.addRecord('observation', buildObservation(team.site, values));
    addObservation({ note: 'Offcuts on the stairs' });
    addObservation({ kind: 'safe', category: 'ppe', note: 'Everyone in gloves' });
    await (await renderApp({ team })).navigate('ObservationList');
  }

  function expectOnlyGloves() {
    expect(screen.getByText('Everyone in gloves')).toBeOnTheScreen();
    expect(screen.queryByText('Offcuts on the stairs')).not.toBeOnTheScreen();
  }

  test('searches notes', async () => {
    await renderList();

    fill('Search', 'gloves');

    expectOnlyGloves();
  });

  test('filters by type', async () => {
    await renderList();

    await press('Safe 1', 'radio');

    expectOnlyGloves();
  });

  test('filters by category', async () => {
    await renderList();

    await press('Filters');
    await press('PPE', 'radio');
    await press('Show results');

    expectOnlyGloves();
  });

  test('prompts for the first observation when empty', async () => {
    const team = createTeam({ createdAt: START_TIME });

    await (await renderApp({ team })).navigate('ObservationList');

    expect(screen.getByText('No observations yet — log the first one')).toBeOnTheScreen();
  });
});
