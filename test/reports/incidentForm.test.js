import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRecord } from '../../src/store/slices/recordsSlice';
import { buildJha, buildObservation } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { START_TIME } from '../support/fakeTime';
import { fill, press, selectDate } from '../support/userActions';
import { losePushResponses, refuseItems, restoreNetwork, RETRY_DELAYS_MS } from '../sync/support';
import { pressAndWait, renderIncidentForm, takePhoto } from './support';

const submitReport = (app) => pressAndWait(app, 'Submit report');

test('sends a near miss with the current site and time, and confirms it', async () => {
  const app = await renderIncidentForm();

  await submitReport(app);

  expect(screen.getByText('Report sent')).toBeOnTheScreen();
  expect(app.team.getRecords('incident')).toMatchObject([
    { type: 'near_miss', injury: false, siteId: app.team.site.id, occurredAt: START_TIME },
  ]);
});

test('stores an earlier time', async () => {
  const app = await renderIncidentForm();

  await selectDate('When', '2027-01-12T16:30');
  await submitReport(app);

  const occurredAt = new Date('2027-01-12T16:30').toISOString();
  expect(app.team.getRecords('incident')).toMatchObject([{ occurredAt }]);
});

test("shows the time at a site in another time zone than the phone's", async () => {
  const team = createTeam();
  const site = team.addRecord('site', { name: 'Wharf', timeZone: 'Pacific/Auckland' });

  const app = await renderIncidentForm({ team, params: { initialValues: { siteId: site.id } } });
  await app.waitUntilIdle();

  expect(screen.getByText('That is Jan 14, 2027, 4:00 AM at the site')).toBeOnTheScreen();
});

test('stores a picked member and a name that was typed but not added', async () => {
  const app = await renderIncidentForm();

  await press('Sam Okafor');
  fill('People involved', 'Delivery driver');
  await submitReport(app);

  expect(app.team.getRecords('incident')[0].peopleInvolved).toEqual([
    'Sam Okafor',
    'Delivery driver',
  ]);
});

test('sends the link fields that the form was opened with', async () => {
  const team = createTeam();
  const jhaId = team.addRecord('jha', buildJha(team.site)).id;
  const app = await renderIncidentForm({ team, params: { initialValues: { jhaId } } });

  await submitReport(app);

  expect(team.getRecords('incident')).toMatchObject([{ jhaId }]);
});

test('asks whether anyone was hurt in property damage', async () => {
  const app = await renderIncidentForm({ typeLabel: 'Property damage' });

  await submitReport(app);

  expect(screen.getByText('Say whether anyone was hurt')).toBeOnTheScreen();
});

test('an injury needs an answer about severe outcomes', async () => {
  const app = await renderIncidentForm({ typeLabel: 'Injury' });

  await submitReport(app);

  expect(screen.getByText('Tick what happened, or “None of these”')).toBeOnTheScreen();
  expect(app.team.getRecords('incident')).toEqual([]);
});

describe.each([
  ['Someone died', 'fatality'],
  ['Someone was admitted to hospital', 'hospitalization'],
  ['Someone lost a body part', 'amputation'],
  ['Someone lost an eye', 'eye_loss'],
])('"%s"', (label, outcome) => {
  test('says to call the supervisor now, offline too', async () => {
    const app = await renderIncidentForm({ typeLabel: 'Injury' });
    await app.goOffline();

    await press(label, 'checkbox');

    expect(screen.getByText('Call your supervisor now')).toBeOnTheScreen();
  });

  test('is stored', async () => {
    const app = await renderIncidentForm({ typeLabel: 'Injury' });

    await press(label, 'checkbox');
    await submitReport(app);

    expect(app.phone.getRecords('incident')).toMatchObject([{ severeOutcomes: [outcome] }]);
  });
});

test('a severe outcome tells an admin to call the regulator', async () => {
  await renderIncidentForm({ typeLabel: 'Injury', role: 'admin' });

  await press('Someone lost an eye', 'checkbox');

  expect(screen.getByText('Call your safety regulator now')).toBeOnTheScreen();
});

test('"None of these" asks for no call', async () => {
  await renderIncidentForm({ typeLabel: 'Injury' });

  await press('None of these', 'checkbox');

  expect(screen.queryByText('Call your supervisor now')).not.toBeOnTheScreen();
});

test('"None of these" is stored as an empty list', async () => {
  const app = await renderIncidentForm({ typeLabel: 'Injury' });

  await press('None of these', 'checkbox');
  await submitReport(app);

  expect(app.team.getRecords('incident')).toMatchObject([{ injury: true, severeOutcomes: [] }]);
});

test('a double tap on Submit makes one incident', async () => {
  const app = await renderIncidentForm();
  const button = screen.getByRole('button', { name: 'Submit report' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await app.waitUntilIdle();

  expect(app.team.getRecords('incident')).toHaveLength(1);
});

test('a lost response leaves one incident, with its photo', async () => {
  const app = await renderIncidentForm();
  await takePhoto(app);
  losePushResponses(app.phone);
  await submitReport(app);

  restoreNetwork(app.phone);
  await app.sync();

  expect(app.team.getRecords('incident')).toMatchObject([{ photoKeys: [expect.any(String)] }]);
  expect(app.phone.getSyncStatus()).toMatchObject({ pendingCount: 0, noticeCount: 0 });
});

describe('behind an observation that is always refused', () => {
  async function reportInjury() {
    const app = await renderIncidentForm({ typeLabel: 'Injury' });
    refuseItems(app.team, (item) => item.entity === 'observation');
    await app.goOffline();
    await app.dispatch(createRecord('observation', randomUUID(), buildObservation(app.team.site)));
    await press('None of these', 'checkbox');
    await submitReport(app);
    await app.goOnline();
    return app;
  }

  test('an injury report goes in the first sync', async () => {
    const app = await reportInjury();

    expect(app.team.getRecords('incident')).toMatchObject([{ type: 'injury' }]);
  });

  test('the observation fails with its content kept for editing', async () => {
    const app = await reportInjury();
    for (const delayMs of RETRY_DELAYS_MS) await app.advanceTime(delayMs);

    await app.navigate('Sync');
    expect(screen.getByText(/Failed, tap to retry/)).toBeOnTheScreen();
    await press(/^Edit/);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Offcuts on the stairs');
  });
});
