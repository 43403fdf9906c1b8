import { fireEvent, screen, within } from '@testing-library/react-native';
import { getDaysAgo } from '../equipment/support';
import { FakeDatePicker } from '../support/FakeDatePicker';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { fill, openTab, press, select, selectDate } from '../support/userActions';
import { addCase, addInjury, createOshaTeam, ESTABLISHMENT, openRoute } from './support';

const REPORT_PROMPT = /^Report to OSHA within/;

async function openCaseForm(incidentValues, reportedAt) {
  const team = createOshaTeam();
  const { id } = addInjury(team, incidentValues, reportedAt);
  const app = await openRoute(team, 'IncidentDetail', { id });
  await press('Add a case');
  fill('Job title', 'Framer');
  fill('Where it happened', 'Level 2');
  for (const label of [
    'Do they work for you?',
    'Did work cause it, or make it worse?',
    'Is it a new case?',
  ]) {
    fireEvent.press(within(screen.getByLabelText(label)).getByRole('radio', { name: 'Yes' }));
  }
  return app;
}

async function chooseTreatment(label) {
  await press(/^Care given or advised: /);
  await press(label, 'checkbox');
  await press('Done');
}

async function chooseFinding(label) {
  await press(/^Diagnoses and events: /);
  await press(new RegExp(`^${label}`), 'checkbox');
  await press('Done');
}

test('an admin turns recordkeeping on with the establishment’s details', async () => {
  await renderApp({ role: 'admin' });
  await openTab('More');
  await press(/^OSHA log/);
  await press('Set up OSHA records');

  fill('Address', ESTABLISHMENT.address);
  fill('Industry description', ESTABLISHMENT.industryDescription);
  fill('NAICS code', ESTABLISHMENT.naicsCode);
  await press('Save settings');

  expect(await screen.findByText('No cases in 2027')).toBeOnTheScreen();
});

test('closure strips show first aid before the case is saved', async () => {
  await openCaseForm();

  await chooseTreatment('Bandages or closure strips');

  expect(screen.getByText(/^First aid alone is not recordable/)).toBeOnTheScreen();
});

describe('a case with days away, saved offline', () => {
  async function saveCaseOffline() {
    const app = await openCaseForm({ occurredAt: '2027-01-08T15:00:00.000Z' });
    await app.goOffline();
    await press('Add days away');
    await selectDate('Cleared to return on', '2027-01-12T09:00');
    await press('Save case');
    return app;
  }

  test('shows its day count', async () => {
    await saveCaseOffline();

    expect(await screen.findByText('3')).toBeOnTheScreen();
  });

  test('is marked on the log as not sent', async () => {
    const app = await saveCaseOffline();

    await app.navigate('OshaLog');

    expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
  });

  test('is sent on reconnect', async () => {
    const app = await saveCaseOffline();

    await app.goOnline();

    expect(app.team.getRecords('injuryCase')).toMatchObject([
      { employeeName: 'Lee Chen', classification: 'days_away' },
    ]);
  });
});

test('a case starts with as much of its incident’s description as it can hold', async () => {
  await openCaseForm({ description: 'x'.repeat(501) });

  expect(await screen.findByLabelText('Injury or illness')).toHaveDisplayValue('x'.repeat(500));
});

test.each([
  ['Medical removal', 'Poisoning'],
  ['Hearing loss', 'Hearing loss'],
  ['Tuberculosis', 'Respiratory condition'],
])('choosing %s sets the type to %s', async (finding, expectedType) => {
  await openCaseForm();

  await chooseFinding(finding);

  expect(screen.getByRole('button', { name: `Type: ${expectedType}` })).toBeOnTheScreen();
});

test('a type chosen after a medical removal survives another diagnosis', async () => {
  await openCaseForm();
  await chooseFinding('Medical removal');
  await select('Type', 'Other illness');

  await chooseFinding('Lost consciousness');

  expect(screen.getByRole('button', { name: 'Type: Other illness' })).toBeOnTheScreen();
});

test('a recordable case says that form 301 is needed too', async () => {
  const team = createOshaTeam();

  await openRoute(team, 'InjuryCaseDetail', { id: addCase(team).id });

  expect(await screen.findByText(/^OSHA also requires form 301/)).toBeOnTheScreen();
});

test('an injury at 23:30 site time on December 31 is on that year’s log', async () => {
  const app = await openCaseForm({ occurredAt: '2027-01-01T05:30:00.000Z' });
  await chooseTreatment('Stitches, staples or surgical glue');
  await press('Save case');
  await screen.findByText('Dec 31, 2026');

  await app.navigate('OshaLog');

  expect(await screen.findByRole('radio', { name: '2026' })).toBeChecked();
  expect(screen.getByText(/^Dec 31 · No/)).toBeOnTheScreen();
});

test('a case with unanswered questions is not saved', async () => {
  await openRoute(createOshaTeam(), 'InjuryCaseForm');

  await press('Save case');

  expect(await screen.findAllByText('Choose Yes or No')).toHaveLength(3);
});

test('Home gives an admin 8 hours for a death, and says that the app reports nothing', async () => {
  const team = createOshaTeam();
  addInjury(team, { severeOutcomes: ['fatality'] });

  await renderApp({ team, role: 'admin' });

  expect(await screen.findByText('Report to OSHA within 8 hours')).toBeOnTheScreen();
  expect(screen.getByText('Death: due by Jan 13, 2027, 5:00 PM')).toBeOnTheScreen();
  expect(screen.getByText(/^Midrail doesn’t report to OSHA/)).toBeOnTheScreen();
});

test('the 24-hour prompt stays after the case is saved', async () => {
  await openCaseForm({ severeOutcomes: ['amputation'] });

  await press('Save case');

  await screen.findByRole('button', { name: 'Edit case' });
  expect(screen.getByText('Amputation: due by Jan 14, 2027, 9:00 AM')).toBeOnTheScreen();
});

test('the prompt ends once an admin notes the call', async () => {
  await openCaseForm({ severeOutcomes: ['amputation'], occurredAt: '2027-01-10T15:00:00.000Z' });

  await selectDate('When you told OSHA', '2027-01-12T09:00');
  await press('Save case');

  expect(await screen.findByText(/An admin noted telling OSHA/)).toBeOnTheScreen();
  expect(screen.queryByText(REPORT_PROMPT, { includeHiddenElements: true })).toBeNull();
});

test('the call can be noted at a time after the form was opened', async () => {
  const app = await openCaseForm({ severeOutcomes: ['amputation'] });
  app.team.clock.set('2027-01-13T15:20:00.000Z');

  await press(/^When you told OSHA: /);

  const { maximumDate } = screen.UNSAFE_getByType(FakeDatePicker).props;
  expect(maximumDate).toEqual(new Date('2027-01-13T15:20:00.000Z'));
});

test('Home reminds an admin of an injury without a case, 7 days from its report', async () => {
  const team = createOshaTeam();
  addInjury(team);
  addCase(team, { incidentId: addInjury(team).id });

  await renderApp({ team, role: 'admin' });

  expect(await screen.findByText('1 injury to classify for OSHA')).toBeOnTheScreen();
  expect(screen.getByText(/^Due Jan 20\./)).toBeOnTheScreen();
});

test('a supervisor sees the prompt on a severe incident, and no case', async () => {
  const team = createOshaTeam();
  const { id } = addInjury(team, { severeOutcomes: ['eye_loss'] });
  addCase(team, { incidentId: id });

  await openRoute(team, 'IncidentDetail', { id }, 'supervisor');

  expect(await screen.findByText('Report to OSHA within 24 hours')).toBeOnTheScreen();
  expect(screen.queryByText(/OSHA cases|Peñaloza/)).toBeNull();
});

test('an incident says nothing of OSHA while recordkeeping is off', async () => {
  const team = createTeam();
  const { id } = addInjury(team, { severeOutcomes: ['eye_loss'] });

  await openRoute(team, 'IncidentDetail', { id });

  await screen.findByText('People involved');
  expect(screen.queryByText(/OSHA/)).toBeNull();
});

test('a supervisor cannot open the log', async () => {
  await openRoute(createOshaTeam(), 'OshaLog', undefined, 'supervisor');

  expect(await screen.findByText('You don’t have access to this')).toBeOnTheScreen();
});

describe('an incident that has left the phone', () => {
  const OLD_TIME = getDaysAgo(200);
  const OLD_VALUES = { status: 'closed', occurredAt: OLD_TIME };

  test('takes a new case', async () => {
    await openCaseForm(OLD_VALUES, OLD_TIME);

    await press('Save case');

    expect(await screen.findByRole('button', { name: 'Edit case' })).toBeOnTheScreen();
  });

  test('opens from its case', async () => {
    const team = createOshaTeam();
    const incidentId = addInjury(team, OLD_VALUES, OLD_TIME).id;
    await openRoute(team, 'InjuryCaseDetail', { id: addCase(team, { incidentId }).id });

    await press('See the incident');

    expect(await screen.findByText(/This is an older record/)).toBeOnTheScreen();
  });
});

test('a medical removal is not saved without days away or restricted', async () => {
  await openCaseForm();
  await chooseFinding('Medical removal');

  await press('Save case');

  expect(await screen.findByText(/^A medical removal is logged as days away/)).toBeOnTheScreen();
});
