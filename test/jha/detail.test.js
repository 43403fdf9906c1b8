import { screen } from '@testing-library/react-native';
import { buildHazard, buildJha } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';
import { createSoloTeam, openDetail } from './support';

const CONFIRMATION = 'I have read the steps, hazards and controls';

test('lets a supervisor mark a JHA reviewed with a comment', async () => {
  const app = await openDetail({ role: 'supervisor' });

  await press('Review');
  fill('Comment', 'Good detail');
  await press('Mark as reviewed');
  await app.waitUntilIdle();

  expect(screen.getByText('Reviewed by Sam Okafor · 9:00 AM')).toBeOnTheScreen();
  expect(app.team.getRecord('jha', app.jha.id)).toMatchObject({
    status: 'reviewed',
    reviewComment: 'Good detail',
  });
});

test.each([
  ['a worker', () => ({ role: 'worker' })],
  ['an organization of one', () => ({ team: createSoloTeam(), role: 'admin' })],
])('hides review from %s', async (_description, createOptions) => {
  await openDetail(createOptions());

  expect(screen.getByRole('button', { name: 'Repeat' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
});

test('lets a late arrival sign offline', async () => {
  const app = await openDetail();
  await app.goOffline();

  await press('Late arrival');
  fill('Your name', 'Ben Carter');
  await press(CONFIRMATION, 'checkbox');
  await press('Sign');
  expect(await screen.findByText('Crew · 2 signed')).toBeOnTheScreen();
  await app.goOnline();

  expect(app.team.getRecords('jhaSignature')).toMatchObject([
    { jhaId: app.jha.id, name: 'Ben Carter', signedInMemberId: app.member.id },
  ]);
});

test('needs the tick of a late arrival', async () => {
  const app = await openDetail();

  await press('Late arrival');
  await press('Sign');

  expect(screen.getByText('Tick the box to sign')).toBeOnTheScreen();
  expect(app.phone.getRecords('jhaSignature')).toEqual([]);
});

test.each([
  ['a late signature', 'Late arrival', 'Your name'],
  ['a review', 'Review', 'Comment'],
  ['a template', 'Save as template', 'Template name'],
])('asks before discarding the text of %s', async (_description, buttonName, fieldLabel) => {
  await openDetail({ role: 'supervisor' });
  await press(buttonName);
  fill(fieldLabel, 'Ben');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('closes an unchanged late signature without asking', async () => {
  await openDetail();
  await press('Late arrival');

  await press('Close');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.queryByLabelText('Your name')).toBeNull();
});

test('refuses a second signature by the same person', async () => {
  await openDetail();

  await press('Late arrival');
  fill('Your name', 'lee chen');
  await press(CONFIRMATION, 'checkbox');
  await press('Sign');

  expect(screen.getByText('This person has already signed')).toBeOnTheScreen();
});

test('tracks a step’s hazard with its rating and controls', async () => {
  const app = await openDetail();

  await press('Track as hazard: Soft ground');
  await press('Save hazard');
  await app.waitUntilIdle();

  expect(app.team.getRecords('hazard')).toMatchObject([
    { title: 'Soft ground', riskScore: 9, controlPlan: 'Use a base plate', status: 'open' },
  ]);
});

test('offers the hazard that the site already tracks instead of a second one', async () => {
  const team = createTeam();
  team.addRecord('hazard', buildHazard(team.site, { title: 'Soft ground' }));

  await openDetail({ team });

  expect(screen.getByText('Open tracked hazard')).toBeOnTheScreen();
});

test('lets a supervisor save a JHA as a template', async () => {
  const app = await openDetail({ role: 'supervisor' });

  await press('Save as template');
  await press('Save template');
  await app.waitUntilIdle();

  expect(app.team.getRecords('jhaTemplate')).toMatchObject([
    { name: 'Gutter repair', steps: app.jha.steps },
  ]);
});

test('shows a submitted JHA instead of its form', async () => {
  const team = createTeam();
  const { id } = team.addRecord('jha', buildJha(team.site));
  const app = await renderApp({ team });

  await app.navigate('JhaForm', { id });

  expect(screen.getByText('Submitted')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Steps' })).toBeNull();
});

test('names a draft that has no title', async () => {
  await openDetail({ role: 'worker', values: { status: 'draft', jobTitle: '' } });

  expect(screen.getByRole('heading', { name: 'Untitled JHA' })).toBeOnTheScreen();
});

test('opens the form from the detail of a draft', async () => {
  await openDetail({ role: 'worker', values: { status: 'draft' } });

  await press('Continue draft');

  expect(await screen.findByRole('tab', { name: 'Steps' })).toBeOnTheScreen();
});
