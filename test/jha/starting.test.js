import { screen } from '@testing-library/react-native';
import { buildJha, buildStep } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';
import { buildCrew, CREW_NAMES, getStepLabels } from './support';

const YESTERDAY_SIGNED_AT = '2027-01-12T13:00:00.000Z';

function addYesterdayJha(team, crew) {
  const values = buildJha(team.site, { date: '2027-01-12', crew });
  return team.addRecord('jha', values, { member: team.supervisor });
}

async function openStartScreen(role) {
  const team = createTeam();
  team.addRecord('jhaTemplate', { name: 'Deck pour', steps: [buildStep('Check the forms')] });
  const app = await renderApp({ team, role });
  await app.navigate('JhaStart');
  return app;
}

test('repeats yesterday’s JHA for a crew of 8 from Home in 12 taps and no typing', async () => {
  const team = createTeam();
  const yesterdayJha = addYesterdayJha(team, buildCrew(CREW_NAMES, YESTERDAY_SIGNED_AT));
  const app = await renderApp({ team });
  const taps = [
    ['Repeat Gutter repair'],
    ['Next: steps'],
    ['Next: crew'],
    ...CREW_NAMES.map((name) => [name, 'checkbox']),
    ['Submit JHA'],
  ];

  for (const tap of taps) await press(...tap);
  await app.waitUntilIdle();

  expect(taps).toHaveLength(12);
  expect(team.getRecords('jha').find(({ id }) => id !== yesterdayJha.id)).toMatchObject({
    status: 'submitted',
    date: '2027-01-13',
    steps: yesterdayJha.steps,
    crew: buildCrew(CREW_NAMES, '2027-01-13T15:00:00.000Z'),
  });
});

test('stops offering a repeat on Home once the job has a JHA for today', async () => {
  const team = createTeam();
  addYesterdayJha(team, buildCrew(['Dana Ruiz'], YESTERDAY_SIGNED_AT));
  team.addRecord('jha', buildJha(team.site));

  await renderApp({ team });

  expect(screen.getByText('Today · Crew of 1')).toBeOnTheScreen();
  expect(screen.queryByText('Repeat')).toBeNull();
});

test('starts from a template of the organization', async () => {
  await openStartScreen('worker');

  await press(/^Deck pour/);
  await press('Use template');
  await press('Next: steps');

  expect(getStepLabels()).toEqual(['Step 1: Check the forms']);
});

test('finds a starter by one of its hazards', async () => {
  await openStartScreen();

  fill('Search', 'hot oil');

  expect(screen.getByText('Drain and clean a deep fryer')).toBeOnTheScreen();
  expect(screen.queryByText('Roof work')).toBeNull();
});

test('cuts a long search to the length of a title when starting blank', async () => {
  await openStartScreen();
  fill('Search', 'x'.repeat(300));

  await press('Start blank');

  expect(screen.getByLabelText('Job title').props.value).toHaveLength(200);
});

test('lets a supervisor delete a template', async () => {
  const app = await openStartScreen('supervisor');

  await press(/^Deck pour/);
  await press('Delete template');
  await press('Delete');
  await app.waitUntilIdle();

  expect(app.team.getRecords('jhaTemplate')).toEqual([]);
});

test('does not offer a worker the deletion of a template', async () => {
  await openStartScreen('worker');

  await press(/^Deck pour/);

  expect(screen.getByText('Use template')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete template' })).toBeNull();
});
